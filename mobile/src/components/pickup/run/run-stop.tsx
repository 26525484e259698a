import { MINUTE, type Order, type RunVisit } from '@home-delivery/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { durationText, minutesUntil } from '@/lib/duration';
import { joinFacts } from '@/lib/join-facts';
import { clockText } from '@/lib/orders/order-words';
import { readyTime } from '@/lib/orders/times';
import { useTravelMode } from '@/stores/travel-mode';
import { useColors } from '@/theme/use-colors';
import { opensOrClosesText } from '../pass-words';
import { PickupCode, spellCode } from '../pickup-code';
import { needsId, type OrderStop } from '../pickups';
import { travelText } from '../travel';
import { StopPin } from './run-map';

const CLOSING_SOON_MS = 30 * MINUTE;

export function PassButton({ order }: { order: Order }) {
  const code = order.pickupCode ?? '';
  return (
    <Pressable
      aria-label={`${spellCode(code)}. Show pass for ${order.store.name}`}
      className="min-h-11 justify-center rounded-tile"
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <View className="flex-row items-center gap-2 rounded-tile border border-outline bg-quiet px-2.5 py-1.5">
        <PickupCode code={code} />
        <Icon icon={QrCode} size={15} color="muted" />
      </View>
    </Pressable>
  );
}

function StopTags({ visit, now }: { visit: RunVisit<OrderStop>; now: number }) {
  const format = useFormat();
  const { order, closesAt } = visit.stop;
  const hours = opensOrClosesText(order, format, now);
  const isTight = closesAt !== null && closesAt - visit.arriveAt <= CLOSING_SOON_MS;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {order.status === 'ready' ? (
        <Tag tone="success" icon={Check} label="Ready now" />
      ) : (
        <Tag icon={Clock} label={`Ready at ${clockText(readyTime(order), order, format, now)}`} />
      )}
      {hours && visit.stop.readyAt > Math.max(now, readyTime(order)) && (
        <Tag icon={Clock} label={hours} />
      )}
      {visit.closed && (
        <Tag
          tone="danger"
          icon={TriangleAlert}
          label={joinFacts('Closed when you arrive', hours)}
        />
      )}
      {!visit.closed && isTight && (
        <Tag
          tone="warning"
          icon={TriangleAlert}
          label={`Closes in ${durationText(minutesUntil(closesAt, now))}`}
        />
      )}
      {needsId(order) && <Tag tone="age" icon={IdCard} label="Bring ID" />}
    </View>
  );
}

interface RunStopProps {
  visit: RunVisit<OrderStop>;
  number: number;
  isLast: boolean;
  now: number;
}

export function RunStop({ visit, number, isLast, now }: RunStopProps) {
  const format = useFormat();
  const { control } = useColors();
  const { mode } = useTravelMode();
  const { order } = visit.stop;

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <StopPin order={order} number={number} />
        {!isLast && (
          <View className="mt-1 w-0.5 flex-1">
            <Svg width={2} height="100%" style={{ position: 'absolute' }}>
              <Line
                x1={1}
                x2={1}
                y2="100%"
                stroke={control}
                strokeWidth={2}
                strokeDasharray="2 4"
              />
            </Svg>
          </View>
        )}
      </View>
      <View className="flex-1 gap-1.5 pb-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink grow basis-[7rem]">
            <Text variant="item">{order.store.name}</Text>
            <Text variant="secondary" numeric>
              {joinFacts(
                travelText(visit.km, mode),
                `arrive ${format.time(visit.arriveAt, order.store.timeZone)}`,
              )}
            </Text>
          </View>
          <PassButton order={order} />
        </View>
        <StopTags visit={visit} now={now} />
      </View>
    </View>
  );
}
