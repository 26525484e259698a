import { isDelivery } from '@home-delivery/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { adviceText, stateWords } from '@/components/pickup/pass-words';
import { usePickupPlan } from '@/components/pickup/use-pickup-plan';
import { BrandGradient } from '@/components/ui/brand-gradient';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { ProgressSegments } from '@/components/ui/progress-segments';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { countdownText, progressOf } from '@/lib/orders/order-words';
import { dueTime } from '@/lib/orders/times';
import { useActiveOrders } from '@/services/orders';
import { shadows } from '@/theme/shadows';

/** The open order that is due first, or nothing. */
export function ActiveOrderHero() {
  const format = useFormat();
  const { stateOf, now } = usePickupPlan();
  const orders = useActiveOrders().data ?? [];
  const [order, ...others] = [...orders].sort((a, b) => dueTime(a) - dueTime(b));
  if (!order) return null;
  const state = isDelivery(order.fulfilment) ? null : stateOf(order);
  const words = state && stateWords(order, state, format, now);

  return (
    <Pressable
      role="link"
      className="gap-3 rounded-card p-3.5"
      style={shadows.glow}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <BrandGradient radius={20} />
      <View className="flex-row items-center gap-3">
        <Picture category={order.store.category} of={order.store} />
        <View className="flex-1">
          <Text variant="heading" color="onBrand" numeric>
            {words?.title ?? countdownText(order, now)}
          </Text>
          <Text variant="label" weight="medium" color="onBrand">
            {joinFacts(
              order.store.name,
              state?.kind === 'delayed' && words?.detail,
              state && adviceText(order, state, format, now),
              others.length > 0 && `${others.length} more active`,
            )}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onBrand" />
      </View>
      <ProgressSegments {...progressOf(order)} onBrand />
    </Pressable>
  );
}
