import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

const inZone = (timeZone: string, at: number) =>
  Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(timeZone);

const knownZones = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod(name) {
    try {
      inZone(name, 0);
      // Temporal also takes offsets and whole timestamps, which no phone would understand.
      return /^[A-Za-z]/.test(name);
    } catch {
      return false;
    }
  },
});

/** Whether this is an IANA name, such as `Europe/Helsinki`. */
export const isTimeZone = (name: string) => knownZones.memo(name);

/** The `YYYY-MM-DD` date that a calendar in the zone shows at that moment. */
export const localDate = (timeZone: string, at: Date) =>
  inZone(timeZone, at.getTime()).toPlainDate().toString();

/** When the zone's day begins, `daysAhead` days after the one that `at` falls on. */
export const startOfLocalDay = (timeZone: string, at: Date, daysAhead = 0) =>
  new Date(inZone(timeZone, at.getTime()).add({ days: daysAhead }).startOfDay().epochMilliseconds);

/** A stretch of time between clock changes. A clock in the zone shows UTC plus `offset`. */
interface Stretch {
  from: number;
  to: number;
  offset: number;
}

const stretches = new LRUCache<string, Stretch[]>({ max: 2000 });

export function stretchesBetween(timeZone: string, from: number, to: number): Stretch[] {
  const key = `${timeZone} ${from} ${to}`;
  const found = stretches.get(key) ?? [];
  for (let start = found.at(-1)?.to ?? from; start < to;) {
    const zoned = inZone(timeZone, start);
    const end = Math.min(to, zoned.getTimeZoneTransition('next')?.epochMilliseconds ?? to);
    found.push({ from: start, to: end, offset: zoned.offsetNanoseconds / 1e6 });
    start = end;
  }
  stretches.set(key, found);
  return found;
}
