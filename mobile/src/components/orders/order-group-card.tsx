import { sum } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divided } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { netTotalMinor } from '@/lib/orders/amounts';
import { plural } from '@/lib/plural';
import type { OrderGroup } from './groups';
import { OrderRow } from './order-row';
import { ReorderButton } from './reorder-button';

export function OrderGroupCard({ group, isPast }: { group: OrderGroup; isPast: boolean }) {
  const format = useFormat();
  const [{ createdAt, groupSize, store }] = group;
  const when = format.dayAndTime(createdAt, store.timeZone);
  const stores = `${group.length < groupSize ? `${group.length} of ` : ''}${plural(groupSize, 'store')}`;

  return (
    <Card padding="rows" role="group" aria-label={`${when}, ${stores}`}>
      <Divided>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
          <Text weight="semibold" heading={2} className="max-w-full">
            {when}
            <Text color="muted" weight="regular">{` · ${stores}`}</Text>
          </Text>
          <Text variant="row" weight="bold" numeric>
            {format.money(sum(group.map(netTotalMinor)))}
          </Text>
        </View>
        {group.map((order) => (
          <OrderRow key={order.id} order={order} offersReorder={isPast} />
        ))}
        {isPast && group.length > 1 && (
          <ReorderButton orders={group} variant="text" className="my-1" />
        )}
      </Divided>
    </Card>
  );
}
