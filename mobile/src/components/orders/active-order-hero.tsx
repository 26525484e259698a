import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { BrandGradient } from '@/components/ui/brand-gradient';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { ProgressSegments } from '@/components/ui/progress-segments';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { joinFacts } from '@/lib/join-facts';
import { countdownText, progressOf } from '@/lib/orders/order-words';
import { dueTime } from '@/lib/orders/times';
import { useActiveOrders } from '@/services/orders';
import { shadows } from '@/theme/shadows';

/** The open order that is due first, or nothing. */
export function ActiveOrderHero() {
  const now = useNow();
  const orders = useActiveOrders().data ?? [];
  const [order, ...others] = [...orders].sort((a, b) => dueTime(a) - dueTime(b));
  if (!order) return null;

  return (
    <Pressable
      role="link"
      className="gap-3 rounded-card p-3.5"
      style={shadows.glow}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <BrandGradient radius={20} />
      <View className="flex-row items-center gap-3">
        <Picture category={order.store.category} imageUrl={order.store.imageUrl} />
        <View className="flex-1">
          <Text variant="heading" color="onBrand" numeric>
            {countdownText(order, now)}
          </Text>
          <Text variant="label" weight="medium" color="onBrand">
            {joinFacts(order.store.name, others.length > 0 && `${others.length} more active`)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onBrand" />
      </View>
      <ProgressSegments {...progressOf(order)} onBrand />
    </Pressable>
  );
}
