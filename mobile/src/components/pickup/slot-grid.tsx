import type { PickupSlot } from '@home-delivery/core';
import { clsx } from 'clsx';
import { Platform, View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { haptics } from '@/lib/haptics';

export interface SlotChoice {
  slots: PickupSlot[];
  timeZone: string;
  value: string | null;
  onChange: (at: string) => void;
}

interface SlotGridProps extends SlotChoice {
  label: string;
  /** How many slots it leaves room for, so that the tabs above stay put under the thumb. */
  room: number;
}

const CELL = 'w-1/4 min-w-[4.5rem] p-1';

export function SlotGrid({ label, room, slots, timeZone, value, onChange }: SlotGridProps) {
  const { clock } = useFormat();
  const open = slots.filter(({ available }) => available);
  const entry = open.find(({ at }) => at === value) ?? open[0];

  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {slots.map(({ at, available }) => (
        <Slot
          key={at}
          label={clock(at, timeZone)}
          available={available}
          chosen={available && at === value}
          isEntry={at === entry?.at}
          onPress={() => onChange(at)}
        />
      ))}
      {Array.from({ length: room - slots.length }, (_, gap) => (
        <View key={gap} className={CELL}>
          <View className="min-h-11" />
        </View>
      ))}
    </View>
  );
}

interface SlotProps {
  label: string;
  available: boolean;
  chosen: boolean;
  /** In a browser, Tab stops at one of a day's many slots, and the arrow keys reach the rest. */
  isEntry: boolean;
  onPress: () => void;
}

function Slot({ label, available, chosen, isEntry, onPress }: SlotProps) {
  const idle = available ? 'border-outline bg-quiet' : 'border-dashed border-control';
  return (
    <View className={CELL}>
      <Pressable
        role="radio"
        aria-checked={chosen}
        disabled={!available}
        {...(Platform.OS === 'web' && !isEntry && { tabIndex: -1 })}
        onPress={() => {
          haptics.light();
          onPress();
        }}
        className={clsx(
          'min-h-11 items-center justify-center rounded-full border',
          chosen ? 'border-brand bg-brand-wash' : idle,
        )}
      >
        <Text
          variant="label"
          weight={chosen ? 'semibold' : 'medium'}
          color={chosen ? 'brandInk' : available ? 'ink' : 'muted'}
          numeric
          className={clsx('text-center', !available && 'line-through')}
        >
          {label}
        </Text>
        {!available && (
          <Text variant="tiny" weight="regular" color="muted">
            Full
          </Text>
        )}
      </Pressable>
    </View>
  );
}
