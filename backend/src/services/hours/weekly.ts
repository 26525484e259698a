import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../../lib/time';
import { partsOf } from './holidays';
import { type HolidayRegion, type Interval, parsedIntervals } from './parser';

/*
 * Nine stores in ten have hours of only weekdays, `PH`, times and `off`. The parser takes over a
 * millisecond for a text, so these are read here, to the same result.
 */

const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const HOLIDAY = 1 << DAYS.length;
const EVERY_DAY = HOLIDAY - 1;

const WEEKDAY = `(?:${DAYS.join('|')})`;
const listOf = (item: string) => `(?:${item})(?:, ?(?:${item}))*`;
const TIME = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
const RULE = new RegExp(
  `^(${listOf(`${WEEKDAY}(?:-${WEEKDAY})?|PH`)}) (?:off|closed|(${listOf(`${TIME}-(?:${TIME}|24:00)`)}))$`,
);
const BETWEEN_RULES = /( ?; ?|(?<=\d), ?(?=[A-Z]))/;

export interface WeeklyRule {
  /** A bit for each weekday, and one for public holidays. */
  days: number;
  /** From the day's midnight, and past the next for a late night. None for a day off. */
  times: Interval[];
  /** After a comma it adds to the rules before it. Otherwise it replaces them on its days. */
  adds: boolean;
}

function bitsOf(range: string) {
  if (range === 'PH') return HOLIDAY;
  const [first = 0, last = first] = range.split('-').map((day) => DAYS.indexOf(day));
  const between = (from: number, to: number) => (2 << to) - (1 << from);
  return first <= last ? between(first, last) : between(first, 6) | between(0, last);
}

function intervalOf(range: string): Interval {
  const [from = 0, to = 0] = range
    .split('-')
    .map((time) => (parseInt(time) * 60 + Number(time.slice(-2))) * MINUTE);
  return { from, to: to > from ? to : to + DAY };
}

/** Null if the hours say anything more. */
export function readWeekly(hours: string) {
  if (hours === '24/7') return [{ days: EVERY_DAY, times: [{ from: 0, to: DAY }], adds: false }];
  const parts = hours.split(BETWEEN_RULES);
  const rules: WeeklyRule[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const [, days, times] = RULE.exec(parts[at] ?? '') ?? [];
    if (!days) return null;
    rules.push({
      days: days.split(/, ?/).reduce((bits, range) => bits | bitsOf(range), 0),
      times: times?.split(/, ?/).map(intervalOf) ?? [],
      adds: parts[at - 1]?.includes(',') ?? false,
    });
  }
  return rules;
}

/** Whether each day has one rule at most, and holidays come last, so that no rule cancels another. */
export function hasOneRuleADay(rules: WeeklyRule[]) {
  let taken = 0;
  for (const { days } of rules) {
    if (taken & (days | HOLIDAY)) return false;
    taken |= days;
  }
  return true;
}

const holidayLists = new LRUCache<string, Interval[][]>({ max: 100 });

function isHoliday(day: number, region: HolidayRegion, span: Interval) {
  const key = `${region.country} ${region.state ?? ''} ${span.from} ${span.to}`;
  const lists =
    holidayLists.get(key) ?? partsOf(region).map((part) => parsedIntervals('PH', part, span) ?? []);
  holidayLists.set(key, lists);
  return lists.every((list) => list.some(({ from, to }) => from <= day && day < to));
}

export function weeklyIntervals(rules: WeeklyRule[], region: HolidayRegion, span: Interval) {
  const withEve = { from: span.from - DAY, to: span.to };
  const namesHolidays = rules.some(({ days }) => days & HOLIDAY);
  const bitsOn = (day: number) =>
    (1 << new Date(day).getUTCDay()) |
    (namesHolidays && isHoliday(day, region, withEve) ? HOLIDAY : 0);

  const intervals: Interval[] = [];
  for (let day = span.from, eve = bitsOn(withEve.from); day < span.to; day += DAY) {
    const today = bitsOn(day);
    let open: Interval[] = [];
    for (const { days, times, adds } of rules) {
      if (days & today && (!adds || times.length === 0)) open = [];
      for (const { from, to } of times) {
        if (days & today) open.push({ from: day + from, to: day + Math.min(to, DAY) });
        if (days & eve && to > DAY) open.push({ from: day, to: day + to - DAY });
      }
    }
    for (const next of open.sort((a, b) => a.from - b.from)) {
      const last = intervals.at(-1);
      if (last && next.from <= last.to) last.to = Math.max(last.to, next.to);
      else intervals.push(next);
    }
    eve = today;
  }
  return intervals;
}
