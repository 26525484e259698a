import type { PickupSlot } from '@home-delivery/core';
import { useState } from 'react';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { ZoneNote } from '@/components/ui/zone-note';
import { hourOfDay } from '@/lib/format';
import { type SlotChoice, SlotGrid } from './slot-grid';

const PART_NAMES = ['Night', 'Morning', 'Afternoon', 'Evening'] as const;
const HOURS_IN_PART = 24 / PART_NAMES.length;

/** One day's slots by the store's own clock, without the parts that have none. */
function partsOfDay(slots: PickupSlot[], timeZone: string) {
  const indexOf = ({ at }: PickupSlot) => Math.floor(hourOfDay(at, timeZone) / HOURS_IN_PART);
  return PART_NAMES.map((name, index) => ({
    name,
    slots: slots.filter((slot) => indexOf(slot) === index),
  })).filter((part) => part.slots.length > 0);
}

/** The part with the first of these times that the day has. Otherwise a day begins with its morning. */
const partToOpen = (parts: ReturnType<typeof partsOfDay>, times: (string | null | undefined)[]) =>
  times.flatMap((time) => parts.filter(({ slots }) => slots.some(({ at }) => at === time)))[0] ??
  parts.find(({ name }) => name !== 'Night') ??
  parts[0];

const DAYS = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
] as const;

/** Six rows, which fit a phone's sheet. */
const MOST_AT_ONCE = 24;

export function SlotPicker({ slots, ...choice }: SlotChoice) {
  const next = slots.find(({ available }) => available);
  const [day, setDay] = useState(
    (slots.find(({ at }) => at === choice.value) ?? next)?.day ?? 'today',
  );
  const slotsOn = (wanted: string) => slots.filter((slot) => slot.day === wanted);
  const ofDay = slotsOn(day);
  const mostInADay = Math.max(...DAYS.map(({ value }) => slotsOn(value).length));

  return (
    <>
      <Text variant="caption">Or choose a time</Text>
      <SegmentedControl role="tab" label="Day" options={DAYS} value={day} onChange={setDay} />
      {ofDay[0] && <ZoneNote at={ofDay[0].at} timeZone={choice.timeZone} />}
      {ofDay.length === 0 ? (
        <Text color="muted" className="py-6 text-center">
          {`No pickup times ${day}.`}
        </Text>
      ) : mostInADay > MOST_AT_ONCE ? (
        <LongDay key={day} slots={ofDay} next={next?.at} {...choice} />
      ) : (
        <SlotGrid label={`Times ${day}`} room={mostInADay} slots={ofDay} {...choice} />
      )}
    </>
  );
}

/** A store that never closes has 96 slots a day, so they are shown a part of the day at a time. */
function LongDay({ slots, next, ...choice }: SlotChoice & { next: string | undefined }) {
  const parts = partsOfDay(slots, choice.timeZone);
  const [name, setName] = useState<string>();
  const shown = parts.find((part) => part.name === name) ?? partToOpen(parts, [choice.value, next]);

  return (
    <>
      <Rail
        className="-my-2"
        role="tablist"
        aria-label="Part of the day"
        contentContainerClassName="grow gap-1.5 px-5 py-1"
      >
        {parts.map((part) => (
          <Chip
            key={part.name}
            role="tab"
            label={part.name}
            selected={part === shown}
            className="grow"
            onPress={() => setName(part.name)}
          />
        ))}
      </Rail>
      {shown && (
        <SlotGrid
          label={`${shown.name} times`}
          room={MOST_AT_ONCE}
          slots={shown.slots}
          {...choice}
        />
      )}
    </>
  );
}
