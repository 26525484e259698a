import { type AgentPosition, MINUTE, type Order } from '@home-delivery/core';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { durationText, minutesUntil } from '@/lib/duration';
import type { Format } from '@/lib/format';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { arrivalTime, lastStepTime } from '@/lib/orders/times';
import { useSocketConnected } from '@/services/socket';
import { clockText, statusLook } from './order-words';

const LIVE_FOR_MS = MINUTE;

function heroWords(order: Order, format: Format, now: number) {
  const { label } = statusLook(order);
  if (!isActive(order)) {
    return { above: format.dayAndTime(lastStepTime(order), order.store.timeZone), figure: label };
  }
  const arrival = arrivalTime(order);
  const minutes = minutesUntil(arrival, now);
  const isUnderWay = order.status === 'picked_up_by_agent';
  if (minutes === 0) return { above: label, figure: isUnderWay ? 'Any minute' : 'Running late' };
  const arrives = isUnderWay ? 'arrives' : 'arrives about';
  return {
    above: joinFacts(label, `${arrives} ${clockText(arrival, order, format, now)}`),
    figure: durationText(minutes),
  };
}

function PositionAge({ position, zone }: { position: AgentPosition; zone: string }) {
  const format = useFormat();
  const isRecent = useNow() - Date.parse(position.at) < LIVE_FOR_MS;
  return useSocketConnected() && isRecent ? (
    <Tag tone="success" icon={Radio} label="Live · just now" className="mb-1.5" />
  ) : (
    <Tag tone="warning" label={`Last seen ${format.time(position.at, zone)}`} className="mb-1.5" />
  );
}

export function DeliveryHero({ order }: { order: Order }) {
  const { above, figure } = heroWords(order, useFormat(), useNow(5000));
  return (
    <View>
      <Text color="muted" numeric>
        {above}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text
          variant={isActive(order) ? 'figure' : 'greeting'}
          heading={2}
          numeric
          className="max-w-full"
        >
          {figure}
        </Text>
        {isActive(order) && order.agentPosition && (
          <PositionAge position={order.agentPosition} zone={order.store.timeZone} />
        )}
      </View>
    </View>
  );
}
