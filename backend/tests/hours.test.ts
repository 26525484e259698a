import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { hasOwnHolidays } from '../src/services/hours/holidays';
import { parsedIntervals } from '../src/services/hours/parser';
import { openingOf, openIntervals } from '../src/services/hours/timetable';
import { isReadableHours } from '../src/services/hours/wall-clock';
import { hoursWarning } from '../src/services/hours/warnings';
import { readWeekly, weeklyIntervals } from '../src/services/hours/weekly';
import { isTimeZone, localDate, startOfLocalDay } from '../src/services/hours/zones';
import { hasRealData, realData } from './support/real-data';

const opening = (hours, at, timeZone = 'UTC', country = 'US', state?: string) =>
  openingOf({ hours, timeZone, paused: false }, { country, state }, new Date(at));

const intervals = (hours, timeZone, from, to) =>
  openIntervals({ hours, timeZone }, { country: 'US' }, Date.parse(from), Date.parse(to)).map(
    (open) => [open.from, open.to].map((at) => new Date(at).toISOString().slice(5, 16)).join(' '),
  );

// The parser prints a complaint about each kind of holiday that it doesn't know.
beforeAll(() => void vi.spyOn(console, 'error').mockReturnValue());

describe('opening hours', () => {
  // 4 January 2027 is a Monday.
  test.each([
    ['Mo 19:00-02:00', '2027-01-04T22:46Z', true],
    ['Mo 19:00-02:00', '2027-01-05T01:30Z', true],
    ['Mo 19:00-02:00', '2027-01-04T01:30Z', false],
    ['Mo 19:00-02:00', '2027-01-05T02:00Z', false],
    ['09:30-22:00', '2027-01-04T12:15Z', true],
    ['09:30-22:00', '2027-01-04T09:30Z', true],
    ['24/7; PH off', '2027-01-01T12:00Z', false],
    ['"by appointment"', '2027-01-04T12:00Z', false],
    ['whenever we like', '2027-01-04T12:00Z', false],
  ])('%s at %s: open is %s', (hours, at, isOpen) => {
    expect(opening(hours, at).isOpen).toBe(isOpen);
  });

  test("go by the store's zone, whatever the server's is", () => {
    vi.stubEnv('TZ', 'Europe/London');
    expect(opening('09:00-17:00', '2027-01-06T17:24Z', 'America/Los_Angeles')).toEqual({
      isOpen: true,
      opensAt: null,
      closesAt: '2027-01-07T01:00:00.000Z',
    });
    // London's clocks skip 01:30 on this day, and Tokyo's don't.
    expect(opening('01:30-05:00', '2027-03-27T16:30Z', 'Asia/Tokyo').isOpen).toBe(true);
    expect(process.env.TZ).toBe('Europe/London');
    vi.unstubAllEnvs();
  });

  test('say when a closed store next opens, and nothing for one that never changes', () => {
    expect(opening('Sa 18:00-23:00', '2027-01-09T10:30Z').opensAt).toBe('2027-01-09T18:00:00.000Z');
    expect(opening('Sa 18:00-23:00', '2027-01-09T23:00Z').opensAt).toBe('2027-01-16T18:00:00.000Z');
    expect(opening('24/7', '2027-03-10T10:30Z', 'America/New_York').closesAt).toBeNull();
  });

  test('a paused store is closed and promises no time', () => {
    const store = { hours: '24/7', timeZone: 'UTC', paused: true };
    expect(openingOf(store, { country: 'US' }, new Date())).toEqual({
      isOpen: false,
      opensAt: null,
      closesAt: null,
    });
  });

  test('a night is an hour shorter or longer when the clocks change', () => {
    const night = (from, to) => intervals('Sa 22:00-04:00', 'America/New_York', from, to);
    expect(night('2027-03-13', '2027-03-15')).toEqual(['03-14T03:00 03-14T08:00']);
    expect(night('2027-11-06', '2027-11-08')).toEqual(['11-07T02:00 11-07T09:00']);
  });

  test("holiday rules are left out in a country whose holidays aren't known", () => {
    const hours = 'Mo-Sa 10:00-18:00; Su,PH 12:00-14:00; PH off';
    expect(opening(hours, '2027-01-04T11:00Z', 'UTC', 'IN').isOpen).toBe(true);
    expect(opening(hours, '2027-01-10T13:00Z', 'UTC', 'IN').isOpen).toBe(true);
  });

  test.skipIf(!hasRealData)("nearly all of Helsinki's real hours can be read", () => {
    const lines = readFileSync(realData('helsinki/opening_hours.txt'), 'utf8').trim().split('\n');
    const readable = lines.filter((hours) => isReadableHours(hours, { country: 'FI' }));
    expect(readable.length / lines.length).toBeGreaterThan(0.97);
  });
});

describe('hours as shopkeepers type them', () => {
  const warning = (hours) => hoursWarning(hours, { country: 'US' });

  test.each([
    ['9am-5:30pm', '09:00', '17:30'],
    ['Mon to Fri 9 a.m. to 5.30 p.m.', '09:00', '17:30'],
    ['Mon–Fri: 9:00 AM – 5:00 PM', '09:00', '17:00'],
    ['Sun closed\nMon-Fri 9a-5p\nSat 10am-2pm', '09:00', '17:00'],
    ['9-5pm', '09:00', '17:00'],
    ['12-3pm', '12:00', '15:00'],
    ['12:30am-noon', '00:30', '12:00'],
    ['Mo-Fr 9-17; Sa 9-12; Feb 1-5 off; bank holidays closed', '09:00', '17:00'],
    ['Mo-Su 09:00-17:00; Jan-Mar Mo-Su 10:00-16:00', '10:00', '16:00'],
  ])('%j opens from %s to %s on a Monday', (hours, from, to) => {
    expect(warning(hours)).toBeNull();
    expect(intervals(hours, 'UTC', '2027-01-04', '2027-01-05')).toEqual([
      `01-04T${from} 01-04T${to}`,
    ]);
  });

  test.each([
    'Mo-Su 10:00-05:30',
    '22:00-2:00',
    'Su-Th 15-00; Fr-Sa 15-02',
    '11am-2am',
    '5pm-2',
    '11-midnight',
    'Mo-Su 11:00-14:00, Mo-Su 17:00-22:00',
    'Mo 09:00-17:00; Mo 12:00-14:00 off',
    'Mo 00:00-24:00; Tu 00:00-24:00',
    '24/7; PH off',
    'off',
  ])('%j is not doubted', (hours) => {
    expect(warning(hours)).toBeNull();
  });

  test.each([
    ['Mon-Sat 9:00-5:30', '"9:00-5:30" could mean two things. Write 09:00-17:30 or 09:00-05:30'],
    ['Mo-Fr 9-5', '09:00-17:00'],
    ['Mon-Sun 11-2, 5-10', '11:00-14:00'],
    ['Tu-Su 5-10', '17:00-22:00'],
    ['Mo-Fr 08:00-12:00, 1:00-5:00', '13:00-17:00'],
    ['5-10pm', '17:00-22:00'],
    ['9am-5', '09:00-17:00'],
    ['9am-11', '09:00-23:00'],
    ['Daily 7 to 11', '07:00-23:00'],
    ['11:00-10:00', '11:00-22:00 or the times with am and pm'],
    ['Mo-Su 11:00-14:00; Mo-Su 17:00-22:00', '"Mo-Su 11:00-14:00" is cancelled'],
    ['Mo-Fr 11:00-14:00; Mo-Th 17:00-22:00; Fr 17:00-02:00', '"Mo-Fr 11:00-14:00" is cancelled'],
    ['PH off; Mo-Su 09:00-17:00', '"PH off" is cancelled'],
    ['Mo-Fr 08:00-19:00 Sa 09:00-15:00', 'semicolon'],
    ['9-17 closed Sunday', 'semicolon'],
    ['Mo-Fr', 'Give each rule its times'],
  ])('%j is doubted: %s', (hours, advice) => {
    expect(warning(hours)).toContain(advice);
  });

  test('doubted hours that are already stored are read as they were', () => {
    expect(opening('Mo-Fr 9-5', '2027-01-05T03:00Z').isOpen).toBe(true);
  });

  test.skipIf(!hasRealData)("few of Helsinki's are doubted, and none for a late night", () => {
    const lines = readFileSync(realData('helsinki/opening_hours.txt'), 'utf8').trim().split('\n');
    const warnings = lines.flatMap((hours) => hoursWarning(hours, { country: 'FI' }) ?? []);
    expect(warnings.length / lines.length).toBeLessThan(0.04);
    const ranges = warnings.flatMap((text) => /^"(.+)" could mean/.exec(text)?.[1] ?? []);
    expect(ranges).toEqual(['12:00-10:00', '7:00-8:00']);
  });
});

describe('plain weekly hours, which are read without the parser', () => {
  const region = { country: 'FI' };
  // Three weeks with holidays on weekdays and weekends, alone and in a row.
  const span = { from: Date.UTC(2026, 11, 21), to: Date.UTC(2027, 0, 11) };
  function expectSame(hours) {
    // The parser also ends an interval where a holiday's name does.
    const edges = parsedIntervals(hours, region, span)!.flatMap(({ from, to }) => [from, to]);
    expect(
      weeklyIntervals(readWeekly(hours)!, region, span).flatMap(({ from, to }) => [from, to]),
      hours,
    ).toEqual(edges.filter((at, index) => at !== edges[index - 1] && at !== edges[index + 1]));
  }

  test('mean just what the parser says', () => {
    const listOf = (item) => fc.array(item, { minLength: 1, maxLength: 2 }).map(String);
    const day = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
    const range = (from, to) => fc.tuple(from, to).map((ends) => ends.join('-'));
    const time = fc.constantFrom('00:00', '02:00', '9:30', '12:00', '18:15', '23:00');
    const days = listOf(fc.oneof(day, range(day, day), fc.constant('PH')));
    const times = listOf(range(time, fc.oneof(time, fc.constant('24:00'))));
    const rule = fc.tuple(days, fc.oneof(times, times, fc.constant('off')));
    const text = fc
      .array(fc.tuple(fc.constantFrom('; ', ', '), rule), { minLength: 1, maxLength: 4 })
      .map((rules) =>
        rules
          .map(([before, parts]) => before + parts.join(' '))
          .join('')
          .slice(2),
      )
      .filter((hours) => readWeekly(hours) !== null);
    fc.assert(fc.property(text, expectSame), { numRuns: 300 });
  });

  test.skipIf(!hasRealData)("are nine in ten of Helsinki's", () => {
    const lines = readFileSync(realData('helsinki/opening_hours.txt'), 'utf8').trim().split('\n');
    const weekly = lines.filter((hours) => readWeekly(hours));
    expect(weekly.length / lines.length).toBeGreaterThan(0.9);
    weekly.forEach(expectSame);
  });
});

describe('public holidays', () => {
  const SHOP = 'Mo-Sa 08:00-20:00; PH off';
  const WITH_SCHOOL = 'Mo-Sa 08:00-20:00; SH Mo-Sa 10:00-16:00; PH off';
  test.each([
    ['GB', undefined, SHOP, '2027-01-01T12:00Z', false],
    ['GB', undefined, SHOP, '2027-03-29T12:00Z', true],
    ['GB', 'ENG', SHOP, '2027-03-29T12:00Z', false],
    ['GB', 'Scotland', SHOP, '2027-11-30T12:00Z', false],
    ['GB', undefined, SHOP, '2027-11-30T12:00Z', true],
    ['GB', undefined, 'Mo-Sa 08:00-17:00; PH 10:00-22:00', '2027-03-29T21:00Z', false],
    ['GB', undefined, 'Mo-Su 18:00-02:00; PH off', '2027-03-30T01:00Z', true],
    ['GB', undefined, WITH_SCHOOL, '2027-01-01T12:00Z', false],
    ['DE', undefined, WITH_SCHOOL, '2027-01-01T12:00Z', false],
    ['DE', undefined, WITH_SCHOOL, '2027-01-06T12:00Z', true],
    ['DE', 'DE-BY', WITH_SCHOOL, '2027-01-06T12:00Z', false],
    ['DE', 'Bayern', WITH_SCHOOL, '2027-01-04T09:00Z', false],
  ])('in %s, %s: %s at %s is open: %s', (country, state, hours, at, isOpen) => {
    expect(opening(hours, at, 'UTC', country, state).isOpen).toBe(isOpen);
    expect(hoursWarning(hours, { country, state })).toBeNull();
  });

  test('a misspelt state has none', () => {
    const has = (country, state) => hasOwnHolidays({ country, state }, new Date('2027-01-01'));
    expect([has('DE', 'BY'), has('GB', 'Wales')]).toEqual([true, true]);
    expect([has('DE', 'Bayren'), has('GB', 'Whales')]).toEqual([false, false]);
  });
});

describe('time zones', () => {
  test('give the local date and the start of local days', () => {
    const at = new Date('2027-03-14T03:00Z');
    expect(localDate('America/New_York', at)).toBe('2027-03-13');
    expect(startOfLocalDay('America/New_York', at, 2)).toEqual(new Date('2027-03-15T04:00Z'));
  });

  test('are IANA names only', () => {
    expect(['Asia/Kolkata', '+02:00', 'Mars/Base'].map(isTimeZone)).toEqual([true, false, false]);
  });
});
