import { MINUTE } from '@home-delivery/core';

/** Rounded up, so that a countdown reaches zero at the moment itself. */
export const minutesUntil = (moment: number, now: number) =>
  Math.max(0, Math.ceil((moment - now) / MINUTE));

/** From this length on, minutes are left out. */
const ROUGH_FROM_MINUTES = 6 * 60;

/** "5 min", "2 h", "1 h 20 min", "34 h" */
export function durationText(minutes: number) {
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= ROUGH_FROM_MINUTES) return `${Math.round(minutes / 60)} h`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}
