import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { openingOf, openIntervals } from '../src/services/hours/timetable';
import { isReadableHours } from '../src/services/hours/wall-clock';
import { isTimeZone, localDate, startOfLocalDay } from '../src/services/hours/zones';
import { hasRealData, realData } from './support/real-data';

const opening = (hours, at, timeZone = 'UTC', country = 'US') =>
  openingOf({ hours, timeZone, paused: false }, { country }, new Date(at));

const intervals = (hours, timeZone, from, to) =>
  openIntervals({ hours, timeZone }, { country: 'US' }, Date.parse(from), Date.parse(to)).map(
    (open) => [open.from, open.to].map((at) => new Date(at).toISOString().slice(5, 16)).join(' '),
  );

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
    const quiet = vi.spyOn(console, 'error').mockReturnValue();
    const hours = 'Mo-Sa 10:00-18:00; Su,PH 12:00-14:00; PH off';
    expect(opening(hours, '2027-01-04T11:00Z', 'UTC', 'IN').isOpen).toBe(true);
    expect(opening(hours, '2027-01-10T13:00Z', 'UTC', 'IN').isOpen).toBe(true);
    quiet.mockRestore();
  });

  test.skipIf(!hasRealData)("nearly all of Helsinki's real hours can be read", () => {
    const lines = readFileSync(realData('helsinki/opening_hours.txt'), 'utf8').trim().split('\n');
    const readable = lines.filter((hours) => isReadableHours(hours, { country: 'FI' }));
    expect(readable.length / lines.length).toBeGreaterThan(0.97);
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
