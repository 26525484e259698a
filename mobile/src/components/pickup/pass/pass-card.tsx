import { type Order, isOpenStatus, pickupQrText, tripOf } from '@home-delivery/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { useColors } from '@/theme/use-colors';
import { LeaveBy } from '../leave-by';
import { PickupCode } from '../pickup-code';
import type { PickupPlan } from '../use-pickup-plan';
import { PassHead } from './pass-head';
import { PassStore } from './pass-store';
import { QrCode } from './qr-code';

function CounterCode({ order, code }: { order: Order; code: string }) {
  return (
    <View className="items-center px-3 pt-4">
      <Text variant="caption" className="text-center">
        Show at the counter
      </Text>
      <PickupCode large code={code} />
      <QrCode text={pickupQrText(order.id, code)} label="QR code for the store to scan" />
      <View className="mt-1.5 max-w-full flex-row items-center gap-1.5">
        <Icon icon={CloudOff} size={14} color="muted" />
        <Text variant="secondary" className="shrink">
          {joinFacts(`Order ${order.number}`, isActive(order) && 'Works offline')}
        </Text>
      </View>
    </View>
  );
}

/** The tear-off line of a ticket, with a notch in each edge. */
function Perforation() {
  const { outline } = useColors();
  const notch = 'h-5 w-5 rounded-full border border-outline bg-page';
  return (
    <View aria-hidden className="-mx-2.5 flex-row items-center justify-between gap-1.5 py-1">
      <View className={notch} />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={outline} strokeWidth={1.5} strokeDasharray="4 4" />
        </Svg>
      </View>
      <View className={notch} />
    </View>
  );
}

export function PassCard({ order, plan }: { order: Order; plan: PickupPlan }) {
  const trip = plan.stateOf(order).leaveAt !== null && tripOf(order, plan.trips);
  return (
    <Card padding="none" className="overflow-hidden">
      <PassHead order={order} plan={plan} />
      {trip && <LeaveBy compact trip={trip} plan={plan} />}
      {trip && <Divider />}
      {isOpenStatus(order.status) && order.pickupCode && (
        <CounterCode order={order} code={order.pickupCode} />
      )}
      <Perforation />
      <PassStore order={order} plan={plan} />
    </Card>
  );
}
