import type { Point } from '@home-delivery/core';
import { View } from 'react-native';
import { AddToCart } from '@/components/cart/add-to-cart';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useBuyAgain } from '@/services/search';

export function BuyAgain({ place }: { place: Point }) {
  const format = useFormat();
  const favourites = useBuyAgain(place).data?.items ?? [];
  if (favourites.length === 0) return null;

  return (
    <View role="group" aria-label="Buy again">
      <SectionHeader title="Buy again" />
      <Rail>
        {favourites.map(({ product, store }) => (
          <Card key={product.id} padding="none" className="mb-1 min-w-[7.25rem] p-1.5 pb-1">
            <Picture category={store.category} imageUrl={product.imageUrl} size={68} width="100%" />
            <View className="w-[6.5rem] grow pl-1.5 pt-2">
              <Text variant="label" numberOfLines={2}>
                {product.name}
              </Text>
              <Text variant="tiny" weight="regular" color="muted" numberOfLines={1}>
                {store.name}
              </Text>
            </View>
            <View className="min-h-11 flex-row items-center justify-between gap-1.5 pl-1.5">
              <Text weight="bold" numeric>
                {format.money(product.priceMinor)}
              </Text>
              <AddToCart product={product} store={store} compact />
            </View>
          </Card>
        ))}
      </Rail>
    </View>
  );
}
