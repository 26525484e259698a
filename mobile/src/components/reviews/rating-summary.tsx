import { shownRating, type Store } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { plural } from '@/lib/plural';

export function RatingSummary({ store }: { store: Pick<Store, 'ratingAvg' | 'ratingCount'> }) {
  const average = shownRating(store.ratingAvg).toFixed(1);
  return (
    <Card className="mb-3 flex-row flex-wrap items-center gap-x-4">
      <Text variant="figure" numeric>
        {average}
      </Text>
      <View className="items-start gap-1">
        <Stars value={Number(average)} size={18} />
        <Text variant="secondary">{plural(store.ratingCount, 'rating')}</Text>
      </View>
    </Card>
  );
}
