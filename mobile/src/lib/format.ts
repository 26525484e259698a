import { type Currency, DAY, moneyFormatter } from '@home-delivery/core';
import { now } from './clock';

/** An ISO 8601 text, milliseconds since 1970, or a date. */
type Moment = string | number | Date;

const MILE_COUNTRIES = ['US', 'GB', 'LR', 'MM'];
const KM_PER_MILE = 1.609344;
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Building a formatter costs far more than using one, so each zone's is kept. */
function inAnyZone(locale: string, options: Intl.DateTimeFormatOptions) {
  const byZone = new Map<string | number, Intl.DateTimeFormat>();
  function build(timeZone?: string) {
    try {
      return new Intl.DateTimeFormat(locale, { ...options, timeZone });
    } catch {
      // An older phone doesn't know the newest zones.
      return new Intl.DateTimeFormat(locale, options);
    }
  }
  return (moment: Moment, zone?: string) => {
    // The device's own zone changes when its owner travels.
    const key = zone ?? new Date().getTimezoneOffset();
    const formatter = byZone.get(key) ?? build(zone);
    byZone.set(key, formatter);
    return formatter.format(new Date(moment));
  };
}

// Hermes on iOS has no reliable formatToParts(), so the parts are read from a known layout.
const monthDayYear = inAnyZone('en-US', { year: 'numeric', month: 'numeric', day: 'numeric' });

/** Days since 1970 on the zone's calendar, or on the device's. Equal for moments of one day. */
export function dayNumber(moment: Moment, zone?: string) {
  const [month = 1, day, year = 0] = monthDayYear(moment, zone).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day) / DAY;
}

/** `YYYY-MM-DD` in the zone, or on the device. */
export const calendarDate = (moment: Moment, zone?: string) =>
  new Date(dayNumber(moment, zone) * DAY).toISOString().slice(0, 10);

const hourAlone = inAnyZone('en-US', { hour: 'numeric', hour12: false });

/** 0 to 23, in the zone or on the device. Some engines call midnight 24. */
export const hourOfDay = (moment: Moment, zone?: string) => parseInt(hourAlone(moment, zone)) % 24;

export function createFormat(
  region: Currency & { country: string },
  locale: string,
  digits = locale,
) {
  const unit = MILE_COUNTRIES.includes(region.country)
    ? { label: 'mi', km: KM_PER_MILE }
    : { label: 'km', km: 1 };
  const tenths = new Intl.NumberFormat(digits, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const whole = new Intl.NumberFormat(digits, { maximumFractionDigits: 0 });
  const clock = inAnyZone(locale, { hour: 'numeric', minute: '2-digit' });
  const clockAndZone = inAnyZone(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const weekdayAndDate = inAnyZone(locale, { weekday: 'short', day: 'numeric', month: 'short' });
  const date = inAnyZone(locale, { day: 'numeric', month: 'short', year: 'numeric' });

  const isOnDeviceClock = (moment: Moment, zone?: string) =>
    clock(moment, zone) === clock(moment) && dayNumber(moment, zone) === dayNumber(moment);

  const time = (moment: Moment, zone?: string) =>
    (isOnDeviceClock(moment, zone) ? clock : clockAndZone)(moment, zone);

  function zoneNote(moment: Moment, zone: string) {
    if (isOnDeviceClock(moment, zone)) return null;
    const name = clockAndZone(moment, zone).split(/\s/).at(-1) ?? zone;
    return `Times are the store's (${name})`;
  }

  function day(moment: Moment, zone?: string) {
    const daysAhead = dayNumber(moment, zone) - dayNumber(now(), zone);
    return NEAR_DAYS[daysAhead] ?? (daysAhead < -300 ? date : weekdayAndDate)(moment, zone);
  }

  return {
    money: moneyFormatter(region, digits),
    /** "25.5%" */
    percent: (value: number) => `${value.toLocaleString(digits)}%`,
    /** What distances are shown in, and how many kilometres one of it is. */
    unit,
    /** "0.4 mi", "14 km" */
    distance(km: number) {
      const amount = Math.max(km / unit.km, 0.1);
      return `${(amount < 9.95 ? tenths : whole).format(amount)} ${unit.label}`;
    },
    /**
     * "5:24 PM", "17:24". All that happens at a store or to an order is told on the store's clock,
     * and names its zone where the device's clock differs: "5:24 PM EST".
     */
    time,
    /** The time without its zone, for a row or a grid of them that has one `zoneNote`. */
    clock,
    /** "Times are the store's (EST)", or null if they are the device's too. */
    zoneNote,
    /** "Today", "Tomorrow", "Yesterday", "Mon, Jan 4" */
    day,
    /** "Jan 4, 2027" */
    date,
    /** "Today, 5:24 PM" */
    dayAndTime: (moment: Moment, zone?: string) => `${day(moment, zone)}, ${time(moment, zone)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
