import { MINUTE } from '@home-delivery/core';

const hoursPastNoon = new Date().getUTCHours() - 12;

/**
 * A zone where it is about noon and the clocks never change, so that no test meets a midnight.
 * The server's own tests cover those, with a clock that they set. In these names, + is west.
 */
export const TIME_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

const clockIn = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE).toLocaleTimeString('en-GB', {
    timeZone: TIME_ZONE,
    timeStyle: 'short',
  });

/** Opening hours that begin and end so many minutes from now. */
export const hoursFromNow = (opens: number, closes: number) =>
  `${clockIn(opens)}-${clockIn(closes)}`;
