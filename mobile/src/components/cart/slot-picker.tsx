import type { PickupSlot } from '@home-delivery/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { haptics } from '@/lib/haptics';

const DAYS = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
] as const;

interface SlotPickerProps {
  slots: PickupSlot[];
  timeZone: string;
  value: string | null;
  onChange: (at: string) => void;
}

export function SlotPicker({ slots, timeZone, value, onChange }: SlotPickerProps) {
  const { time } = useFormat();
  const [day, setDay] = useState(
    (slots.find(({ at }) => at === value) ?? slots[0])?.day ?? 'today',
  );
  const shown = slots.filter((slot) => slot.day === day);
  const open = shown.filter(({ available }) => available);
  const entry = open.find(({ at }) => at === value) ?? open[0];

  return (
    <>
      <Text variant="caption">Or choose a time</Text>
      <SegmentedControl role="tab" label="Day" options={DAYS} value={day} onChange={setDay} />
      {shown.length > 0 ? (
        <View role="radiogroup" aria-label={`Times ${day}`} className="-m-1 flex-row flex-wrap">
          {shown.map(({ at, available }) => (
            <Slot
              key={at}
              label={time(at, timeZone)}
              available={available}
              chosen={available && at === value}
              isEntry={at === entry?.at}
              onPress={() => onChange(at)}
            />
          ))}
        </View>
      ) : (
        <Text color="muted" className="py-6 text-center">
          {`No pickup times ${day}.`}
        </Text>
      )}
    </>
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
    <View className="w-1/4 min-w-[4.5rem] p-1">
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
