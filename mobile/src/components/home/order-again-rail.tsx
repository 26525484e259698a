import type { OrderAgainStore, Point } from '@home-delivery/core';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { useReorder } from '@/components/orders/use-reorder';
import { openStore } from '@/components/stores/open-store';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useFarAway } from '@/hooks/use-far-away';
import { orderedText } from '@/lib/store-texts';
import { useOrderAgain } from '@/services/search';

function Favourite({ store }: { store: OrderAgainStore }) {
  const { reorder, busy } = useReorder();
  const farAway = useFarAway(store);
  return (
    <Card padding="none" className="mb-1 flex-row items-center pr-1">
      <Pressable
        className="flex-row items-center gap-2.5 rounded-card p-2 pr-1.5"
        onPress={() => openStore(store)}
      >
        <Picture category={store.category} of={store} size={42} />
        <View className="max-w-[9rem]">
          <Text variant="label" numberOfLines={1}>
            {store.name}
          </Text>
          <Text variant="secondary">{farAway ?? orderedText(store.history?.orderCount ?? 1)}</Text>
        </View>
      </Pressable>
      <IconButton
        variant="wash"
        icon={RotateCcw}
        label={`Reorder from ${store.name}`}
        disabled={busy}
        onPress={() => reorder(store.lastOrder.lines)}
      />
    </Card>
  );
}

export function OrderAgainRail({ place }: { place: Point }) {
  const stores = useOrderAgain(place).data?.items ?? [];
  if (stores.length === 0) return null;

  const seeAll = () => router.navigate('/search?previouslyOrdered=true');
  return (
    <View role="group" aria-label="Order again" className="-my-2">
      <SectionHeader title="Order again" action={{ label: 'See all', onPress: seeAll }} />
      <Rail>
        {stores.map((store) => (
          <Favourite key={store.id} store={store} />
        ))}
      </Rail>
    </View>
  );
}
