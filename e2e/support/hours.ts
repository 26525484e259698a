import { TIME_ZONE } from './world';

const clockIn = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toLocaleTimeString('en-GB', {
    timeZone: TIME_ZONE,
    timeStyle: 'short',
  });

/** Opening hours that begin and end so many minutes from now. */
export const hoursFromNow = (opens: number, closes: number) =>
  `${clockIn(opens)}-${clockIn(closes)}`;
