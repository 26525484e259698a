import { HANDOVER, type Order, isDelivery, suppliedMinor } from '@home-delivery/core';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/amount-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { wishesText } from '@/lib/cart/choosing';
import { recipientWords, streetAndUnit } from '@/lib/address-words';
import type { Format } from '@/lib/format';
import { joinFacts } from '@/lib/join-facts';
import { deductedMinor, isUncharged, netTotalMinor } from '@/lib/orders/amounts';
import { itemsText } from '@/lib/orders/order-words';
import { supplyText } from './supply-words';

const FEE_LABELS = { standard: 'Standard delivery', express: 'Express delivery' };

function paymentText(order: Order) {
  if (isUncharged(order) || order.refundDelayed) return null;
  if (order.paymentMethodId === HANDOVER)
    return `Payment to ${isDelivery(order.fulfilment) ? 'the agent' : 'the counter'}`;
  return netTotalMinor(order) < order.totalMinor
    ? 'Refunds go back the way you paid'
    : 'Paid in the app';
}

/** What was ordered, and under it what the store supplied, if that differs. */
function lineText(order: Order, line: Order['lines'][number], { money }: Format) {
  const lessMinor =
    order.status === 'cancelled' ? 0 : line.qty * line.priceMinor - suppliedMinor(line);
  const supply = joinFacts(supplyText(line), lessMinor > 0 && `${money(lessMinor)} less`);
  return [wishesText(line), `${line.qty} × ${money(line.priceMinor)}`, supply]
    .filter(Boolean)
    .join('\n');
}

/** The total, and then whatever was taken off it. */
function Totals({ order }: { order: Order }) {
  const deductions = [
    { label: 'Not charged', minor: isUncharged(order) ? order.totalMinor : 0 },
    { label: 'Taken off', minor: isUncharged(order) ? 0 : deductedMinor(order) },
    { label: 'Refunded', minor: order.refundedMinor },
    { label: 'To be refunded', minor: order.refundOwedMinor },
  ].filter(({ minor }) => minor > 0);

  return (
    <>
      <AmountRow isTotal={deductions.length === 0} label="Total" minor={order.totalMinor} />
      {deductions.map(({ label, minor }) => (
        <AmountRow key={label} label={label} minor={-minor} />
      ))}
      {deductions.length > 0 && (
        <AmountRow isTotal label="Final total" minor={netTotalMinor(order)} />
      )}
    </>
  );
}

export function Receipt({ order }: { order: Order }) {
  const format = useFormat();
  const { address, fulfilment } = order;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="row" heading={2}>
          {itemsText(order)}
        </Text>
        <Text variant="secondary" selectable>{`Order ${order.number}`}</Text>
      </View>
      <View>
        {order.lines.map((line, index) => (
          <ListRow
            key={index}
            leading={<Picture category={order.store.category} of={line} size={40} />}
            title={line.name}
            subtitle={lineText(order, line, format)}
            value={format.money(line.qty * line.priceMinor)}
          />
        ))}
      </View>
      {order.note ? (
        <Text variant="secondary">{`Your note for the store: “${order.note}”`}</Text>
      ) : null}
      <Divider />
      <AmountRow label="Subtotal" minor={order.subtotalMinor} />
      {fulfilment !== 'takeaway' && (
        <>
          <AmountRow label={FEE_LABELS[fulfilment]} minor={order.deliveryFeeMinor} />
          <AmountRow label="Tip" minor={order.tipMinor} />
        </>
      )}
      <Totals order={order} />
      <Text variant="secondary">
        {joinFacts(
          paymentText(order),
          address && `To ${streetAndUnit(address)}, ${address.city}`,
          address && recipientWords(address),
          address?.notes && `“${address.notes}”`,
        )}
      </Text>
    </Card>
  );
}
