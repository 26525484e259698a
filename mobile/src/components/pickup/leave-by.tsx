import { type Order, ordersOn, type OrderTrip, tripStage } from '@home-delivery/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { durationText, minutesUntil } from '@/lib/duration';
import { joinFacts } from '@/lib/join-facts';
import { plural } from '@/lib/plural';
import { leaveText } from './pass-words';
import { TRAVEL_WORDS } from './travel';
import { TravelModeChooser } from './travel-mode-chooser';
import type { PickupPlan } from './use-pickup-plan';

const STAGE_TITLES = { waiting: 'Waiting for the store', under_way: 'On your way' };

interface LeaveByProps {
  trip: OrderTrip<Order>;
  plan: Pick<PickupPlan, 'from' | 'mode' | 'now'>;
  /** For the pass, where it shares the first screen with the code. */
  compact?: boolean;
}

export function LeaveBy({ trip, plan: { from, mode, now }, compact = false }: LeaveByProps) {
  const format = useFormat();
  const [first] = ordersOn(trip);
  if (!first) return null;
  const stage = tripStage(trip);
  const wait = stage === 'planned' ? minutesUntil(trip.leaveAt, now) : 0;
  const way = `${durationText(Math.max(1, trip.minutes))} ${TRAVEL_WORDS[mode].label.toLowerCase()}`;

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant={compact ? 'heading' : 'greeting'} heading={2} numeric>
          {stage === 'planned' ? leaveText(trip.leaveAt, first, format, now) : STAGE_TITLES[stage]}
        </Text>
        <Text variant="secondary" numeric>
          {joinFacts(
            wait > 0 && `In ${durationText(wait)}`,
            compact && trip.stops.length > 1 && plural(trip.stops.length, 'stop'),
            format.distance(trip.km),
            from ? `${way} from ${from.name}` : way,
          )}
        </Text>
      </View>
      <TravelModeChooser />
    </View>
  );
}
