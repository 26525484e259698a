import type { ListedStore } from '@home-delivery/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Rating } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';

interface StoreSummaryProps extends PropsWithChildren {
  store: ListedStore;
  subtitle: string;
}

/** A store's picture, name and rating, over a wrapping line of facts. */
export function StoreSummary({ store, subtitle, children }: StoreSummaryProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Picture category={store.category} of={store} size={64} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="row" numberOfLines={2} className="max-w-full">
            {store.name}
          </Text>
          <Rating average={store.ratingAvg} count={store.ratingCount} showCount />
        </View>
        <Text variant="secondary">{subtitle}</Text>
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">{children}</View>
      </View>
    </View>
  );
}
