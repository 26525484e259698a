import { type Order, isOpenStatus, pickupQrText } from '@home-delivery/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { BrandGradient } from '@/components/ui/brand-gradient';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { countdownText, itemsText, statusLook, whenText } from '@/lib/orders/order-words';
import { useColors } from '@/theme/use-colors';
import { paymentText } from '../pass-words';
import { PickupCode } from '../pickup-code';
import { PassStore } from './pass-store';
import { QrCode } from './qr-code';

function PassHead({ order }: { order: Order }) {
  const format = useFormat();
  const now = useNow(5000);
  const isWaiting = isActive(order);
  const ink = isWaiting ? 'onBrand' : 'ink';

  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      {isWaiting && <BrandGradient />}
      <Picture category={order.store.category} imageUrl={order.store.imageUrl} />
      <View className="flex-1">
        <Text variant="title" heading={2} color={ink} numeric>
          {isWaiting ? countdownText(order, now) : statusLook(order).label}
        </Text>
        {isWaiting && order.status !== 'ready' && (
          <Text variant="label" color={ink} numeric>
            {whenText(order, format, now)}
          </Text>
        )}
        <Text variant="label" color={ink} numeric>
          {joinFacts(itemsText(order), paymentText(order, format))}
        </Text>
      </View>
      {isWaiting && (
        <Icon icon={order.status === 'ready' ? CircleCheck : Clock} size={26} color={ink} />
      )}
    </View>
  );
}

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

export function PassCard({ order }: { order: Order }) {
  return (
    <Card padding="none" className="overflow-hidden">
      <PassHead order={order} />
      {isOpenStatus(order.status) && order.pickupCode && (
        <CounterCode order={order} code={order.pickupCode} />
      )}
      <Perforation />
      <PassStore order={order} />
    </Card>
  );
}
