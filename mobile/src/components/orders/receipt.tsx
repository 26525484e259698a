import { HANDOVER, type Order, isDelivery } from '@home-delivery/core';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { AmountRow } from './amount-row';
import { itemsText } from './order-words';

const FEE_LABELS = { standard: 'Standard delivery', express: 'Express delivery' };

export function Receipt({ order }: { order: Order }) {
  const { money } = useFormat();
  const { address, fulfilment } = order;
  const handedTo = isDelivery(fulfilment) ? 'the agent' : 'the counter';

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
            leading={<Picture category={order.store.category} imageUrl={line.imageUrl} size={40} />}
            title={line.name}
            subtitle={`${line.qty} × ${money(line.priceMinor)}`}
            value={money(line.qty * line.priceMinor)}
          />
        ))}
      </View>
      <Divider />
      <AmountRow label="Subtotal" minor={order.subtotalMinor} />
      {fulfilment !== 'takeaway' && (
        <>
          <AmountRow label={FEE_LABELS[fulfilment]} minor={order.deliveryFeeMinor} />
          <AmountRow label="Tip" minor={order.tipMinor} />
        </>
      )}
      <AmountRow isTotal label="Total" minor={order.totalMinor} />
      <Text variant="secondary">
        {joinFacts(
          order.paymentMethodId === HANDOVER ? `Payment to ${handedTo}` : 'Paid in the app',
          address && `To ${address.line}, ${address.city}`,
          address?.notes && `“${address.notes}”`,
        )}
      </Text>
    </Card>
  );
}
