import type { OrderAgainStore, Point } from '@home-delivery/core';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { useReorder } from '@/components/orders/use-reorder';
import { useCaveat } from '@/components/search/use-caveat';
import { openStore } from '@/components/stores/open-store';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { orderedText } from '@/lib/store-texts';
import { useOrderAgain } from '@/services/search';
import { RailCard } from './rail-card';

function PastStore({ store }: { store: OrderAgainStore }) {
  const { reorder, busy } = useReorder();
  const caveat = useCaveat(store);
  return (
    <RailCard
      picture={<Picture category={store.category} of={store} size={42} />}
      title={store.name}
      subtitle={caveat ?? orderedText(store.history?.orderCount ?? 1)}
      onPress={() => openStore(store)}
    >
      <IconButton
        variant="wash"
        icon={RotateCcw}
        label={`Reorder from ${store.name}`}
        disabled={busy}
        onPress={() => reorder(store.lastOrder.lines)}
      />
    </RailCard>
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
          <PastStore key={store.id} store={store} />
        ))}
      </Rail>
    </View>
  );
}
