import { MINUTE } from '../rules/time';

export const TRAVEL_MODES = ['walk', 'bike', 'car'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Town paces for a kilometre of straight line. */
const MINUTES_PER_KM: Record<TravelMode, number> = { walk: 12.5, bike: 4, car: 2.5 };

export const travelMinutes = (distanceKm: number, mode: TravelMode) =>
  Math.ceil(distanceKm * MINUTES_PER_KM[mode]);

/** When to set off so as to arrive as the order is ready. Times are epoch milliseconds. */
export const leaveBy = (readyAt: number, distanceKm: number, mode: TravelMode) =>
  readyAt - travelMinutes(distanceKm, mode) * MINUTE;
