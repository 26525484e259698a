import { hasDelivery, itemCount, type Quote, sum } from '@home-delivery/core';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/amount-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { useFormat } from '@/hooks/use-format';
import { type CartGroup, payableLines } from '@/lib/cart/model';
import { joinFacts } from '@/lib/join-facts';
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
  const rows = [
    ...groups.map(({ store, lines }) => ({
      label: joinFacts(store.name, plural(itemCount(payableLines(lines)), 'item')),
      minor: orders.find((order) => order.storeId === store.id)?.subtotalMinor ?? 0,
    })),
    {
      label: joinFacts('Delivery', fees.length > 1 && fees.map(money).join(' + ')),
      minor: sum(fees),
    },
    {
      label: joinFacts('Tip', percent > 0 && hasDelivery(groups) && `${percent}%`),
      minor: sum(orders.map((order) => order.tipMinor)),
    },
  ];

  return (
    <Card role="list" aria-label="Fees" className="gap-1.5">
      {rows.map((row, index) => (
        <View key={index} role="listitem">
          <AmountRow {...row} />
        </View>
      ))}
      <View role="listitem" aria-live="polite" className="gap-2.5 pt-1">
        <Divider />
        <AmountRow isTotal label="Total" minor={totalMinor} />
      </View>
    </Card>
  );
}
