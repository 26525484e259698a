import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object as Place } from 'opening_hours';
import { DAY } from '../../lib/time';

/** Milliseconds. `from` is inside and `to` is not. */
export interface Interval {
  from: number;
  to: number;
}

/** Whose public and school holidays `PH` and `SH` stand for. */
export interface HolidayRegion {
  country: string;
  state?: string;
}

/** The parser reads times in the process's zone, whose clock changes are not the store's. */
function inUtc<Result>(work: () => Result): Result {
  const zone = process.env.TZ;
  process.env.TZ = 'UTC';
  try {
    return work();
  } finally {
    if (zone === undefined) delete process.env.TZ;
    else process.env.TZ = zone;
  }
}

function expand(
  hours: string,
  { country }: HolidayRegion,
  from: number,
  to: number,
): Interval[] | null {
  const place = { address: { country_code: country.toLowerCase(), state: '' } } as Place;
  try {
    return inUtc(() =>
      new OpeningHours(hours, place).getOpenIntervals(new Date(from), new Date(to)),
    )
      .filter(([, , isUnknown]) => !isUnknown)
      .map(([opens, closes]) => ({ from: opens.getTime(), to: closes.getTime() }));
  } catch {
    return null;
  }
}

const HOLIDAY = /\b[PS]H\b/;

/** For a country whose holidays the parser doesn't know, every day is an ordinary one. */
const withoutHolidays = (hours: string) =>
  hours
    .replace(/\b[PS]H, ?(?=[A-Z])|(?<=[A-Za-z]), ?[PS]H\b/g, '')
    .split(/;|(?<=\d), ?(?=[PS]H\b)/)
    .filter((rule) => !HOLIDAY.test(rule))
    .join(';');

const expansions = new LRUCache<string, { intervals: Interval[] | null }>({ max: 20_000 });

/**
 * When OpenStreetMap `opening_hours` text says "open", by the clock on the wall, counted as if
 * that clock showed UTC. Null if the text can't be read. Parsing is slow, so answers are kept.
 */
export function wallClockIntervals(hours: string, region: HolidayRegion, from: number, to: number) {
  const key = `${region.country} ${from} ${to} ${hours}`;
  let expansion = expansions.get(key);
  if (!expansion) {
    const intervals =
      expand(hours, region, from, to) ??
      (HOLIDAY.test(hours) ? expand(withoutHolidays(hours), region, from, to) : null);
    expansions.set(key, (expansion = { intervals }));
  }
  return expansion.intervals;
}

const ANY_MONDAY = Date.UTC(2024, 0, 1);

export const isReadableHours = (hours: string, region: HolidayRegion) =>
  wallClockIntervals(hours, region, ANY_MONDAY, ANY_MONDAY + DAY) !== null;
