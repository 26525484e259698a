import type { Category } from '@home-delivery/core';
import type { LucideIcon } from 'lucide-react-native';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import alcohol from '../../assets/categories/alcohol.webp';
import food from '../../assets/categories/food.webp';
import grocery from '../../assets/categories/grocery.webp';
import medicine from '../../assets/categories/medicine.webp';

/** A category's colour is the theme role of the same name. */
export const CATEGORY_LOOKS: Record<Category, { label: string; icon: LucideIcon; art: number }> = {
  food: { label: 'Food', icon: Utensils, art: food },
  medicine: { label: 'Medicine', icon: Pill, art: medicine },
  grocery: { label: 'Grocery', icon: ShoppingBasket, art: grocery },
  alcohol: { label: 'Alcohol', icon: Wine, art: alcohol },
};

/** What is drawn on a category's colour. Only the violet is too deep for dark ink. */
export const inkOn = (category: Category) => (category === 'alcohol' ? 'onAlcohol' : 'onBrand');
