import OpeningHours, { type nominatim_object as Place } from 'opening_hours';

/** Whose public and school holidays `PH` and `SH` stand for. */
export interface HolidayRegion {
  country: string;
  /** An ISO 3166-2 code, with or without its country, or the name in the local language. */
  state?: string;
}

/** Milliseconds. `from` is inside and `to` is not. */
export interface Interval {
  from: number;
  to: number;
}

/**
 * Parses OpenStreetMap `opening_hours` text and asks about it, with every time as if in UTC. Null
 * if the parser can't read the text, or doesn't know the holidays that it names.
 */
export function askParser<Answer>(
  hours: string,
  { country, state = '' }: HolidayRegion,
  ask: (parsed: OpeningHours) => Answer,
): Answer | null {
  const address = { country_code: country.toLowerCase(), state, 'ISO3166-2-lvl4': state };
  const place: Pick<Place, 'address'> = { address };
  // The parser reads times in the process's zone, whose clock changes are not the store's.
  const zone = process.env.TZ;
  process.env.TZ = 'UTC';
  try {
    return ask(new OpeningHours(hours, place as Place));
  } catch {
    return null;
  } finally {
    if (zone === undefined) delete process.env.TZ;
    else process.env.TZ = zone;
  }
}

/** Leaves out the times that the text calls "unknown". */
export const parsedIntervals = (hours: string, region: HolidayRegion, { from, to }: Interval) =>
  askParser(hours, region, (parsed) =>
    parsed
      .getOpenIntervals(new Date(from), new Date(to))
      .filter(([, , isUnknown]) => !isUnknown)
      .map(([opens, closes]): Interval => ({ from: opens.getTime(), to: closes.getTime() })),
  );
