import type { Order } from '@home-delivery/core';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/amount-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { recipientWords, streetAndUnit } from '@/lib/address-words';
import { joinFacts } from '@/lib/join-facts';
import { itemsText } from '@/lib/orders/order-words';
import { ReceiptSeller } from './receipt-seller';
import { amountsOf, lineText, paymentText } from './receipt-words';

export function Receipt({ order }: { order: Order }) {
  const format = useFormat();
  const { address } = order;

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
      {amountsOf(order, format).map((amount) => (
        <AmountRow key={amount.label} {...amount} />
      ))}
      <Text variant="secondary">
        {joinFacts(
          paymentText(order),
          address && `To ${streetAndUnit(address)}, ${address.city}`,
          address && recipientWords(address),
          address?.notes && `“${address.notes}”`,
        )}
      </Text>
      <ReceiptSeller order={order} />
    </Card>
  );
}
