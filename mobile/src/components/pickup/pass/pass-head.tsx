import type { Order, PickupKind } from '@home-delivery/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { BrandGradient } from '@/components/ui/brand-gradient';
import { Decoration } from '@/components/ui/decoration';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { itemsText, statusLook } from '@/lib/orders/order-words';
import { paymentText, stateWords } from '../pass-words';
import type { PickupPlan } from '../use-pickup-plan';

const ICONS: Partial<Record<PickupKind, LucideIcon>> = {
  ready: CircleCheck,
  waiting_for_store: Hourglass,
  delayed: ClockAlert,
  running_late: ClockAlert,
  store_closed: DoorClosed,
};

export function PassHead({ order, plan }: { order: Order; plan: PickupPlan }) {
  const format = useFormat();
  const state = plan.stateOf(order);
  const words = isActive(order) ? stateWords(order, state, format, plan.now) : null;
  const ink = words ? 'onBrand' : 'ink';

  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      {words && <BrandGradient />}
      <Picture category={order.store.category} of={order.store} />
      <View className="flex-1">
        <Text variant="title" heading={2} color={ink} numeric>
          {words?.title ?? statusLook(order).label}
        </Text>
        {words && (
          <Text variant="label" color={ink} numeric>
            {words.detail}
          </Text>
        )}
        <Text variant="label" color={ink} numeric>
          {joinFacts(itemsText(order), paymentText(order, format))}
        </Text>
      </View>
      {words && (
        <Decoration>
          <Icon icon={ICONS[state.kind] ?? Clock} size={26} color={ink} />
        </Decoration>
      )}
    </View>
  );
}
