import { type OrderPrice, type Quote, sum } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { CartGroup } from '@/lib/cart/model';
import { hasDelivery } from '@/lib/cart/preview';
import { plural } from '@/lib/plural';
import { useCart } from '@/stores/cart';

interface FeeBreakdownProps {
  groups: CartGroup[];
  price: Pick<Quote, 'orders' | 'totalMinor'>;
}

export function FeeBreakdown({ groups, price: { orders, totalMinor } }: FeeBreakdownProps) {
  const { money } = useFormat();
  const percent = useCart(({ tip }) => ('percent' in tip ? tip.percent : 0));
  const fees = orders.map((order) => order.deliveryFeeMinor).filter((fee) => fee > 0);
  const orderOf = (storeId: string): OrderPrice | undefined =>
    orders.find((order) => order.storeId === storeId);

  return (
    <Card>
      <View role="list" aria-label="Fees" className="gap-1.5">
        {groups.map(({ store, lines }) => (
          <Row
            key={store.id}
            label={`${store.name} · ${plural(sum(lines.map((line) => line.qty)), 'item')}`}
            amount={money(orderOf(store.id)?.subtotalMinor ?? 0)}
          />
        ))}
        <Row
          label={fees.length > 1 ? `Delivery · ${fees.map(money).join(' + ')}` : 'Delivery'}
          amount={money(sum(fees))}
        />
        <Row
          label={percent > 0 && hasDelivery(groups) ? `Tip · ${percent}%` : 'Tip'}
          amount={money(sum(orders.map((order) => order.tipMinor)))}
        />
        <View role="listitem" className="gap-2.5 pt-1">
          <Divider />
          <View accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="row">Total</Text>
            <Text variant="heading" numeric aria-live="polite">
              {money(totalMinor)}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

function Row({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible role="listitem" className="flex-row justify-between gap-3">
      <Text color="muted" className="shrink">
        {label}
      </Text>
      <Text weight="medium" numeric>
        {amount}
      </Text>
    </View>
  );
}
