import type { ListedStore, Point, Product } from '@home-delivery/core';
import { View } from 'react-native';
import { ProductCard } from '@/components/products/product-card';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useBuyAgain } from '@/services/search';
import { useCaveat } from './use-caveat';

function Purchase({ product, store }: { product: Product; store: ListedStore }) {
  const caveat = useCaveat(store);
  return (
    <ProductCard product={product} store={store}>
      <Text variant="tiny" weight="regular" color="muted" numberOfLines={1} className="max-w-full">
        {store.name}
      </Text>
      {caveat ? (
        <Text variant="tiny" color="warning">
          {caveat}
        </Text>
      ) : null}
    </ProductCard>
  );
}

export function BuyAgain({ place }: { place: Point }) {
  const purchases = useBuyAgain(place).data?.items ?? [];
  if (purchases.length === 0) return null;

  return (
    <View role="group" aria-label="Buy again">
      <SectionHeader title="Buy again" />
      <Rail>
        {purchases.map(({ product, store }) => (
          <Purchase key={product.id} product={product} store={store} />
        ))}
      </Rail>
    </View>
  );
}
