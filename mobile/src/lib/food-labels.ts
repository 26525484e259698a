import type { Allergen, Diet, Product, User } from '@home-delivery/core';

export const DIET_LABELS: Record<Diet, string> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  gluten_free: 'Gluten-free',
  lactose_free: 'Lactose-free',
  halal: 'Halal',
  kosher: 'Kosher',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  peanuts: 'Peanuts',
  soy: 'Soy',
  milk: 'Milk',
  nuts: 'Tree nuts',
  celery: 'Celery',
  mustard: 'Mustard',
  sesame: 'Sesame',
  sulphites: 'Sulphites',
  lupin: 'Lupin',
  molluscs: 'Molluscs',
};

export const allergensText = (allergens: readonly Allergen[]) =>
  allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase()).join(', ');

/** The allergens that a product declares and the customer avoids. None never means that it is safe. */
export const avoidedIn = (
  { allergens }: Pick<Product, 'allergens'>,
  { avoidAllergens = [] }: Pick<User, 'avoidAllergens'>,
) => (allergens ?? []).filter((allergen) => avoidAllergens.includes(allergen));
