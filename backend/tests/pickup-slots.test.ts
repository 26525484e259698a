import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { describe, expect, test } from 'vitest';
import { isReadableHours } from '../src/services/hours/wall-clock';
import { slotTimes } from '../src/services/pickup/slots';
import { hasRealData, realData } from './support/real-data';

const timeZone = 'Europe/Helsinki';
const CLOCK_CHANGES = ['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(Date.parse);
const [MINUTE, QUARTER, DAY] = [60_000, 900_000, 86_400_000];

const helsinkiClock = new Intl.DateTimeFormat('sv', {
  timeZone,
  dateStyle: 'short',
  timeStyle: 'short',
});
const readings = new Map<number, string>();
function onTheWall(at: number) {
  if (!readings.has(at)) readings.set(at, helsinkiClock.format(at));
  return readings.get(at)!;
}

/** Asks the reference parser about every quarter hour, as a clock in the store shows it. */
function expectedSlots(hours: OpeningHours, now: number, prepMinutes: number) {
  const lastDay = Date.parse(onTheWall(now).slice(0, 10)) + DAY;
  const slots: number[] = [];
  // The parser reads times in the process's zone, and so does this constructor.
  const isOpen = (at: number) => hours.getState(new Date(onTheWall(at).replace(' ', 'T')));
  const first = Math.ceil((now + prepMinutes * MINUTE) / QUARTER) * QUARTER;
  for (let at = first; Date.parse(onTheWall(at).slice(0, 10)) <= lastDay; at += QUARTER) {
    // Real hours change on multiples of five minutes.
    const cooking = Array.from({ length: prepMinutes / 5 + 1 }, (_, i) => at - i * 5 * MINUTE);
    if (cooking.every(isOpen)) slots.push(at);
  }
  return slots;
}

function checkOverClockChanges(hours: string) {
  const place = { lat: 60.17, lon: 24.94, address: { country_code: 'fi', state: '' } };
  const reference = isReadableHours(hours, { country: 'FI' })
    ? new OpeningHours(hours, place)
    : null;
  for (const change of CLOCK_CHANGES) {
    const minutesBefore = fc.integer({ min: 0, max: 26 * 60 });
    const property = fc.property(
      minutesBefore,
      fc.constantFrom(0, 5, 20),
      (before, prepMinutes) => {
        const now = change - before * MINUTE;
        const offered = slotTimes(
          { hours, timeZone, prepMinutes, paused: false, preorders: true },
          { country: 'FI' },
          new Date(now),
        );
        expect(offered, hours).toEqual(reference ? expectedSlots(reference, now, prepMinutes) : []);
      },
    );
    fc.assert(property, { numRuns: 2 });
  }
}

describe('over a clock change, the slots are just the quarter hours with time to prepare', () => {
  test.each(['24/7', 'Sa 20:00-05:00', 'Su 03:30-09:10', 'Mo-Su 11:00-14:00,17:00-24:00'])(
    'of %s',
    checkOverClockChanges,
  );

  test.skipIf(!hasRealData)("of all of Helsinki's opening hours", () => {
    const all = readFileSync(realData('helsinki/opening_hours.txt'), 'utf8').trim().split('\n');
    expect(all.length).toBeGreaterThan(300);
    all.forEach(checkOverClockChanges);
  });
});
