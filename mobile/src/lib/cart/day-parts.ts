import type { PickupSlot } from '@home-delivery/core';
import { hourOfDay } from '../format';

const PART_NAMES = ['Night', 'Morning', 'Afternoon', 'Evening'] as const;
const HOURS_IN_PART = 24 / PART_NAMES.length;

/** One day's slots by the store's own clock, without the parts that have none. */
export function partsOfDay(slots: PickupSlot[], timeZone: string) {
  const indexOf = ({ at }: PickupSlot) => Math.floor(hourOfDay(at, timeZone) / HOURS_IN_PART);
  return PART_NAMES.map((name, index) => ({
    name,
    slots: slots.filter((slot) => indexOf(slot) === index),
  })).filter((part) => part.slots.length > 0);
}

/** The part with the chosen time, or else the soonest. Tomorrow begins with its morning. */
export const partToOpen = (parts: ReturnType<typeof partsOfDay>, chosen: string | null) =>
  parts.find(({ slots }) => slots.some(({ at }) => at === chosen)) ??
  parts.find(({ name, slots }) => name !== 'Night' || slots[0]?.day === 'today') ??
  parts[0];
