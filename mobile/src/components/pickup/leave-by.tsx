import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { durationText, minutesUntil } from '@/lib/duration';
import { joinFacts } from '@/lib/join-facts';
import { useTravelMode } from '@/stores/travel-mode';
import { TRAVEL_WORDS } from './travel';
import { TravelModeChooser } from './travel-mode-chooser';

interface LeaveByProps {
  trip: { leaveAt: number; km: number; minutes: number };
  /** `leaveAt` on the store's clock. */
  time: string;
  now: number;
}

export function LeaveBy({ trip, time, now }: LeaveByProps) {
  const format = useFormat();
  const { mode } = useTravelMode();
  const wait = minutesUntil(trip.leaveAt, now);

  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      <View className="flex-1">
        <Text variant="greeting" heading={2} numeric>
          {wait > 0 ? `Leave by ${time}` : 'Leave now'}
        </Text>
        <Text variant="secondary" numeric>
          {joinFacts(
            wait > 0 && `In ${durationText(wait)}`,
            format.distance(trip.km),
            `${durationText(Math.max(1, trip.minutes))} ${TRAVEL_WORDS[mode].label.toLowerCase()}`,
          )}
        </Text>
      </View>
      <TravelModeChooser />
    </View>
  );
}
