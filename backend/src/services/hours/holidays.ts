import { DAY } from '../../lib/time';
import { type HolidayRegion, type Interval, parsedIntervals } from './parser';

/** Countries for which the parser has each state's public holidays, and no national list. */
const STATES: Partial<Record<string, string[]>> = { GB: ['ENG', 'SCT', 'WLS', 'NIR'] };

/** The region itself or, if the parser needs a state and there is none, each of its states. */
export const partsOf = ({ country, state }: HolidayRegion): HolidayRegion[] =>
  (state ? undefined : STATES[country])?.map((each) => ({ country, state: each })) ?? [
    { country, state },
  ];

function without(hours: string, kind: 'PH' | 'SH') {
  const inList = new RegExp(`\\b${kind}, ?(?=[A-Z])|(?<=[A-Za-z]), ?${kind}\\b`, 'g');
  return hours
    .replace(inList, '')
    .split(new RegExp(`;|(?<=\\d), ?(?=${kind}\\b)`))
    .filter((rule) => !new RegExp(`\\b${kind}\\b`).test(rule))
    .join(';');
}

/**
 * Reads the hours whole if it can. Holidays that the parser doesn't know are ordinary days, so it
 * tries next without the school holidays, and then without the public ones too.
 */
export function withKnownHolidays<Answer>(hours: string, read: (hours: string) => Answer | null) {
  const withoutSchool = without(hours, 'SH');
  for (const text of new Set([hours, withoutSchool, without(withoutSchool, 'PH')])) {
    const answer = read(text);
    if (answer !== null) return answer;
  }
  return null;
}

/**
 * The open times when `PH` is only the days that all of these states share. Each day is read in a
 * state where it is no holiday, if there is one.
 */
export function onSharedHolidays(hours: string, states: HolidayRegion[], span: Interval) {
  const readings = [];
  for (const state of states) {
    const open = parsedIntervals(hours, state, span);
    if (!open) return null;
    readings.push({ open, holidays: parsedIntervals('PH', state, span) ?? [] });
  }
  const intervals: Interval[] = [];
  for (let day = span.from; day < span.to; day += DAY) {
    const has = (holidays: Interval[], at: number) =>
      Number(holidays.some(({ from, to }) => from <= at && at < to));
    // The day before counts too, since its hours may run past midnight.
    const weight = ({ holidays }: { holidays: Interval[] }) =>
      2 * has(holidays, day) + has(holidays, day - DAY);
    const { open } = readings.reduce((best, next) => (weight(next) < weight(best) ? next : best));
    for (const { from, to } of open) {
      const part = { from: Math.max(from, day), to: Math.min(to, day + DAY) };
      if (part.from < part.to) intervals.push(part);
    }
  }
  return intervals;
}

/** False for a misspelt state, which the parser would silently take for the whole country. */
export function hasOwnHolidays(region: HolidayRegion, now: Date) {
  const span = { from: now.getTime(), to: now.getTime() + 366 * DAY };
  const listed = (kind: string, where: HolidayRegion) =>
    JSON.stringify(parsedIntervals(kind, where, span));
  const { country } = region;
  if (STATES[country]) return parsedIntervals('PH', region, span) !== null;
  return ['PH', 'SH'].some((kind) => listed(kind, region) !== listed(kind, { country }));
}
