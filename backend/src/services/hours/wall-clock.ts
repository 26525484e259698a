import { LRUCache } from 'lru-cache';
import { DAY } from '../../lib/time';
import { onSharedHolidays, partsOf, withKnownHolidays } from './holidays';
import { type HolidayRegion, type Interval, parsedIntervals } from './parser';
import { inParserSpelling } from './typed-times';
import { readWeekly, weeklyIntervals } from './weekly';

export type { HolidayRegion, Interval };

function expand(hours: string, region: HolidayRegion, span: Interval) {
  const parts = partsOf(region);
  return withKnownHolidays(inParserSpelling(hours), (text) =>
    parts.length > 1 && /\bPH\b/i.test(text)
      ? onSharedHolidays(text, parts, span)
      : parsedIntervals(text, region, span),
  );
}

const expansions = new LRUCache<string, { intervals: Interval[] | null }>({ max: 20_000 });

/**
 * When the hours say "open" between two midnights, by the clock on the wall, counted as if that
 * clock showed UTC. Null if the text can't be read. Parsing is slow, so answers are kept.
 */
export function wallClockIntervals(hours: string, region: HolidayRegion, from: number, to: number) {
  const weekly = readWeekly(hours);
  if (weekly) return weeklyIntervals(weekly, region, { from, to });

  const key = `${region.country} ${region.state ?? ''} ${from} ${to} ${hours}`;
  let expansion = expansions.get(key);
  if (!expansion)
    expansions.set(key, (expansion = { intervals: expand(hours, region, { from, to }) }));
  return expansion.intervals;
}

export const ANY_MONDAY = Date.UTC(2024, 0, 1);

export const isReadableHours = (hours: string, region: HolidayRegion) =>
  wallClockIntervals(hours, region, ANY_MONDAY, ANY_MONDAY + DAY) !== null;
