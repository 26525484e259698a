import type { Store } from '@home-delivery/core';
import { View } from 'react-native';
import { ProductCard } from '@/components/products/product-card';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { useOrderedHere } from '@/services/stores';

export function OrderedHere({ store }: { store: Store }) {
  const products = useOrderedHere(store.id).data?.items.filter(({ inStock }) => inStock) ?? [];
  if (products.length === 0) return null;

  return (
    <View role="group" aria-label="You ordered here" className="px-5 pb-1">
      <SectionHeader title="You ordered here" />
      <Rail>
        {products.map((product) => (
          <ProductCard key={product.id} product={product} store={store} />
        ))}
      </Rail>
    </View>
  );
}
