import type { Order } from '@home-delivery/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { tickOff } from '@/stores/ticked-off';
import { useColors } from '@/theme/use-colors';
import { PickupCode, spellCode } from '../pickup-code';
import { travelText } from '../travel';
import { StopPin } from './run-map';
import { type StopProps, StopTags } from './stop-tags';

export function PassButton({ order }: { order: Order }) {
  const code = order.pickupCode ?? '';
  return (
    <Pressable
      aria-label={`${spellCode(code)}. Show pass for ${order.store.name}`}
      className="ml-auto min-h-11 justify-center rounded-tile"
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <View className="flex-row items-center gap-2 rounded-tile border border-outline bg-quiet px-2.5 py-1.5">
        <PickupCode code={code} />
        <Icon icon={QrCode} size={15} color="muted" />
      </View>
    </Pressable>
  );
}

interface RunStopProps extends StopProps {
  number: number;
  isLast: boolean;
}

export function RunStop({ stop, number, isLast, plan }: RunStopProps) {
  const format = useFormat();
  const { control } = useColors();
  const { order } = stop.pickups[0];
  const orders = stop.pickups.map((pickup) => pickup.order);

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
                travelText(stop.km, plan.mode),
                `arrive ${format.time(stop.arriveAt, order.store.timeZone)}`,
              )}
            </Text>
          </View>
          {orders.map((each) => (
            <PassButton key={each.id} order={each} />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full">
            <StopTags stop={stop} plan={plan} />
          </View>
          <Button
            variant="text"
            size="small"
            icon={Check}
            label="Tick off"
            aria-label={`Tick off ${order.store.name}`}
            className="-my-1 ml-auto"
            onPress={() => tickOff(orders.map(({ id }) => id))}
          />
        </View>
      </View>
    </View>
  );
}
