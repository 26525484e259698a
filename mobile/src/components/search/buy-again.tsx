import type { ListedStore, Point, Product } from '@home-delivery/core';
import { View } from 'react-native';
import { AddToCart } from '@/components/products/add-to-cart';
import { openProduct } from '@/components/products/open-product';
import { ProductPrice } from '@/components/products/product-price';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFarAway } from '@/hooks/use-far-away';
import { useBuyAgain } from '@/services/search';

function Favourite({ product, store }: { product: Product; store: ListedStore }) {
  // Add is one tap, so whatever would surprise the customer in the cart is said here.
  const caveat =
    useFarAway(store) ?? (!store.isOpen ? 'Closed now' : !store.delivers && 'Takeaway only');

  return (
    <Card padding="none" className="mb-1 min-w-[7.25rem] p-1.5 pb-1">
      <Pressable className="grow rounded-tile" onPress={() => openProduct(product, store)}>
        <Picture category={store.category} of={product} size={68} width="100%" />
        <View className="w-[6.5rem] grow pl-1.5 pt-2">
          <Text variant="label" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="tiny" weight="regular" color="muted" numberOfLines={1}>
            {store.name}
          </Text>
          {caveat ? (
            <Text variant="tiny" color="warning">
              {caveat}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <View className="min-h-11 flex-row items-center justify-between gap-1.5 pl-1.5">
        <ProductPrice product={product} />
        <AddToCart product={product} store={store} compact />
      </View>
    </Card>
  );
}

export function BuyAgain({ place }: { place: Point }) {
  const favourites = useBuyAgain(place).data?.items ?? [];
  if (favourites.length === 0) return null;

  return (
    <View role="group" aria-label="Buy again">
      <SectionHeader title="Buy again" />
      <Rail>
        {favourites.map(({ product, store }) => (
          <Favourite key={product.id} product={product} store={store} />
        ))}
      </Rail>
    </View>
  );
}
