import { ALLERGENS, type Category } from '@home-delivery/core';
import Leaf from 'lucide-react-native/icons/leaf';
import { useWindowDimensions, View } from 'react-native';
import { Decoration } from '@/components/ui/decoration';
import { Picture } from '@/components/ui/picture';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { hasOptions } from '@/lib/cart/choosing';
import type { CartProduct, CartStore } from '@/lib/cart/model';
import { allergensText, DIET_LABELS } from '@/lib/food-labels';
import { useCramped } from '@/theme/use-cramped';
import { FavouriteButton } from './favourite-button';
import { ProductPrice } from './product-price';
import { ProductTags } from './product-tags';

/** Silence is never shown as "none", since the store may not have looked. */
function allergenNote(product: CartProduct, category: Category) {
  const { allergens } = product;
  if (allergens === null)
    return category === 'medicine' ? null : 'Not declared. Ask the store if you have an allergy.';
  const declared =
    allergens.length > 0
      ? `Contains ${allergensText(allergens)}.`
      : `The store declares none of the ${ALLERGENS.length} major allergens.`;
  return hasOptions(product) ? `${declared} Choices may add others.` : declared;
}

/** The head of the product sheet: all that the store says of the product. */
export function ProductFacts({ product, store }: { product: CartProduct; store: CartStore }) {
  const pictureHeight = Math.min(176, useWindowDimensions().height * 0.2);
  // The sheet's title has two lines, so a name that may not fit them is given again.
  const isNameLong = product.name.length > (useCramped() ? 18 : 44);
  const allergens = allergenNote(product, store.category);

  return (
    <>
      <Decoration>
        <Picture category={store.category} of={product} size={pictureHeight} width="100%" />
      </Decoration>
      <View className="gap-1.5">
        {isNameLong && <Text variant="item">{product.name}</Text>}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ProductPrice product={product} variant="heading" />
          <View className="-my-1.5 max-w-full flex-row items-center gap-1">
            <Text variant="secondary" className="min-w-0 shrink">
              {store.name}
            </Text>
            <FavouriteButton kind="product" of={product} />
          </View>
        </View>
        {product.description ? <Text selectable>{product.description}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">
          <ProductTags product={product} />
          {product.diets.map((diet) => (
            <Tag key={diet} tone="success" icon={Leaf} label={DIET_LABELS[diet]} />
          ))}
        </View>
        {allergens ? (
          <Text variant="secondary">
            <Text weight="semibold" color="ink">
              {'Allergens: '}
            </Text>
            {allergens}
          </Text>
        ) : null}
      </View>
    </>
  );
}
