import { type HolidayRegion, isReadableHours } from './wall-clock';

/** Why these hours can't be taken at their word, and how to write them. Null if they can. */
export const doubtAboutHours = (hours: string, region: HolidayRegion): string | null =>
  isReadableHours(hours, region)
    ? null
    : 'Use OpenStreetMap opening_hours, such as Mo-Fr 09:00-17:00';
