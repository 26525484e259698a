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
import { clockText, statusLook } from '@/lib/orders/order-words';
import { arrivalTime, isLate, lastStepTime } from '@/lib/orders/times';
import { useSocketConnected } from '@/services/socket';
import { LateNotice } from './late-notice';

const LIVE_FOR_MS = MINUTE;

function heroWords(order: Order, format: Format, now: number) {
  const { label } = statusLook(order);
  if (!isActive(order)) {
    return { above: format.dayAndTime(lastStepTime(order), order.store.timeZone), figure: label };
  }
  const arrival = arrivalTime(order);
  const minutes = minutesUntil(arrival, now);
  const isUnderWay = order.status === 'picked_up_by_agent';
  const due = clockText(arrival, order, format, now);
  if (isLate(order, now))
    return { above: joinFacts(label, `was due ${due}`), figure: 'Running late' };
  if (minutes === 0) return { above: label, figure: 'Any minute' };
  const arrives = isUnderWay ? 'arrives' : 'arrives about';
  return {
    above: joinFacts(label, `${arrives} ${due}`),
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
  const now = useNow(5000);
  const { above, figure } = heroWords(order, useFormat(), now);
  return (
    <View>
      <Text color="muted" numeric>
        {above}
      </Text>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text
          variant={isActive(order) && !isLate(order, now) ? 'figure' : 'greeting'}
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
      {isLate(order, now) && <LateNotice order={order} />}
    </View>
  );
}
