import { itemCount, type OrderAgainStore, type Point } from '@home-delivery/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { useReorder } from '@/components/orders/use-reorder';
import { openStore } from '@/components/stores/open-store';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { plural } from '@/lib/plural';
import { useOrderAgain } from '@/services/search';
import { useCaveat } from './use-caveat';

const SHOWN = 3;

function LastOrder({ store }: { store: OrderAgainStore }) {
  const format = useFormat();
  const { reorder, busy } = useReorder();
  const caveat = useCaveat(store);
  const { lines, subtotalMinor, createdAt } = store.lastOrder;
  const items = plural(itemCount(lines), 'item');

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <ListRow
        className="max-w-full shrink grow basis-[10rem]"
        leading={<Picture category={store.category} of={store} />}
        title={store.name}
        subtitle={joinFacts(
          items,
          format.money(subtotalMinor),
          caveat ?? format.day(createdAt, store.timeZone),
        )}
        trailing={false}
        onPress={() => openStore(store)}
      />
      <Button
        variant="wash"
        size="small"
        icon={RotateCcw}
        label="Reorder"
        aria-label={`Reorder from ${store.name}`}
        busy={busy}
        onPress={() => reorder(lines)}
      />
    </View>
  );
}

export function OrderAgain({ place, onSeeAll }: { place: Point; onSeeAll: () => void }) {
  const stores = useOrderAgain(place).data?.items ?? [];
  if (stores.length === 0) return null;

  return (
    <View role="group" aria-label="Order again">
      <SectionHeader title="Order again" action={{ label: 'See all', onPress: onSeeAll }} />
      <Card padding="none" className="px-3 py-0.5">
        <Divided>
          {stores.slice(0, SHOWN).map((store) => (
            <LastOrder key={store.id} store={store} />
          ))}
        </Divided>
      </Card>
    </View>
  );
}
