import { isDelivery, type Order } from '@home-delivery/core';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import { UnsentTag } from '@/components/chat/unsent-tag';
import { adviceText, stateWords } from '@/components/pickup/pass-words';
import { PickupCode } from '@/components/pickup/pickup-code';
import { usePickupPlan } from '@/components/pickup/use-pickup-plan';
import { Button } from '@/components/ui/button';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { ProgressSegments } from '@/components/ui/progress-segments';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { now } from '@/lib/clock';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { amountText, itemsText, progressOf, statusLook, whenText } from '@/lib/orders/order-words';
import { ReorderButton } from './reorder-button';

/** Apart from the row, so that only a waiting takeaway follows the plan. */
function PickupFacts({ order, rest }: { order: Order; rest: string }) {
  const format = useFormat();
  const { stateOf, now } = usePickupPlan();
  const state = stateOf(order);
  const { line } = stateWords(order, state, format, now);
  return joinFacts(line, adviceText(order, state, format, now), rest);
}

export function OrderRow({ order, offersReorder }: { order: Order; offersReorder: boolean }) {
  const format = useFormat();
  const { store, pickupCode } = order;
  const open = () => router.push(`/orders/${order.id}`);
  const contents = joinFacts(itemsText(order), amountText(order, format));
  const number = !isActive(order) && `Order ${order.number}`;
  const showsCode = isActive(order) && pickupCode;

  return (
    <View>
      <Pressable role="link" className="gap-3 pb-1 pt-3.5" onPress={open}>
        <View className="flex-row items-center gap-3">
          <Picture category={store.category} of={store} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="row" className="max-w-full">
                {store.name}
              </Text>
              <Tag {...statusLook(order)} />
            </View>
            <Text variant="secondary" numeric>
              {isActive(order) && !isDelivery(order.fulfilment) ? (
                <PickupFacts order={order} rest={contents} />
              ) : (
                joinFacts(number, whenText(order, format, now()), contents)
              )}
            </Text>
            {isActive(order) && <UnsentTag orderId={order.id} />}
          </View>
        </View>
        {isActive(order) && <ProgressSegments {...progressOf(order)} />}
      </Pressable>
      <View className="min-h-3 flex-row flex-wrap items-center justify-between gap-x-3">
        {showsCode && (
          <>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="secondary">Pickup code</Text>
              <PickupCode code={pickupCode} />
            </View>
            <Button
              variant="text"
              size="small"
              icon={QrCode}
              label="Show pass"
              aria-label={`Show pass for ${store.name}`}
              onPress={open}
            />
          </>
        )}
        {offersReorder && (
          <>
            <Text variant="secondary" numberOfLines={1} className="shrink grow basis-[6rem]">
              {order.lines.map((line) => line.name).join(', ')}
            </Text>
            <ReorderButton orders={[order]} variant="wash" size="small" className="mb-1.5" />
          </>
        )}
      </View>
    </View>
  );
}
