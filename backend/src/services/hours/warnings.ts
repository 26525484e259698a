import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';
import { DAY, MINUTE } from '../../lib/time';
import { partsOf, withKnownHolidays } from './holidays';
import { askParser, type HolidayRegion } from './parser';
import { ambiguousRange, inParserSpelling } from './typed-times';
import { ANY_MONDAY } from './wall-clock';
import { hasOneRuleADay, readWeekly } from './weekly';

const UNREADABLE = 'Use OpenStreetMap opening_hours, such as Mo-Fr 09:00-17:00';
const RUN_TOGETHER =
  'Put a semicolon between rules, as in Mo-Fr 09:00-17:00; Sa 10:00-14:00; Su off';

/** The parser's warnings after which it goes on with a guess that is usually wrong. */
const ADVICE: Partial<Record<string, string>> = {
  use_multi: RUN_TOGETHER,
  vague: 'Give each rule its times, as in Mo-Fr 09:00-17:00 or Sa 00:00-24:00',
  ambiguous_word: 'Write days and months in English, as in Jun-Aug Mo-Fr 09:00-17:00',
  interpreted_as_year: 'Write times with a colon, as in 19:00-23:00',
};

const CLOSED = /\b(off|closed)\b/;
const YEAR_END = ANY_MONDAY + 366 * DAY;

/** The start, middle and end of each day's open time, over a year. */
function* momentsWhenOpen(parsed: OpeningHours) {
  const changes = parsed.getIterator(new Date(ANY_MONDAY));
  for (let from = ANY_MONDAY; from < YEAR_END;) {
    const isOpen = changes.getState();
    const end = changes.advance(new Date(YEAR_END)) ? changes.getDate().getTime() : YEAR_END;
    for (; isOpen && from < end; from += DAY) {
      const to = Math.min(end, from + DAY);
      yield* [from, (from + to) / 2, to - MINUTE];
    }
    from = end;
  }
}

/** A rule that would apply at some time, but never does, since later ones replace it. */
function cancelledRule(parsed: OpeningHours, text: string, region: HolidayRegion) {
  const rules = text.replace(/"[^"]*"/g, '"…"').split(/; |, | \|\| /);
  return rules.slice(0, -1).find((rule, index) => {
    // A rule that is only repeated is no mistake.
    if (rules.includes(rule, index + 1)) return false;
    return askParser(rule.replace(CLOSED, 'open'), region, (alone) => {
      let wouldApply = false;
      for (const moment of momentsWhenOpen(alone)) {
        if (parsed.getMatchingRule(new Date(moment)) === index) return false;
        wouldApply = true;
      }
      return wouldApply;
    });
  });
}

function findDoubt(hours: string, parsed: OpeningHours, region: HolidayRegion) {
  const warnings: string[] = parsed.getStructuredWarnings().map(({ type }) => type);
  const text = parsed.prettifyValue();
  const range = ambiguousRange(hours, text);
  if (range) return `"${range.typed}" could mean two things. Write ${range.readings.join(' or ')}`;

  const advice = warnings.map((type) => ADVICE[type]).find(Boolean);
  if (advice) return advice;
  // The parser takes "9-17 closed Sunday" for one rule, which opens on no day.
  if (warnings.includes('switched') && /(:\d\d|24\/7) (off|closed)/.test(text)) return RUN_TOGETHER;

  const cancelled = cancelledRule(parsed, text, region);
  return cancelled
    ? `"${cancelled}" is cancelled by a later rule for the same days. Put exceptions last, and a day's times in one rule, as in Mo-Su 11:00-14:00,17:00-22:00`
    : '';
}

const cache = new LRUCache<string, string>({ max: 20_000 });

/** Why these hours may be misread, and how to write them. Null if they are clear. */
export function hoursWarning(hours: string, wholeRegion: HolidayRegion): string | null {
  const weekly = readWeekly(hours);
  if (weekly && hasOneRuleADay(weekly) && !ambiguousRange(hours)) return null;

  const [region = wholeRegion] = partsOf(wholeRegion);
  const key = `${region.country} ${region.state ?? ''} ${hours}`;
  const warning =
    cache.get(key) ??
    withKnownHolidays(inParserSpelling(hours), (text) =>
      askParser(text, region, (parsed) => findDoubt(hours, parsed, region)),
    ) ??
    UNREADABLE;
  cache.set(key, warning);
  return warning || null;
}
