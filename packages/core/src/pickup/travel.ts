import { distanceKm, type Point } from '../rules/geo';
import { MINUTE } from '../rules/time';

export const TRAVEL_MODES = ['walk', 'bike', 'car'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** Town paces, for a kilometre of street. */
const MINUTES_PER_KM: Record<TravelMode, number> = { walk: 12.5, bike: 4, car: 2.5 };

/** How much longer a route is than the straight line: the medians in central Helsinki. */
const DETOUR: Record<TravelMode, number> = { walk: 1.21, bike: 1.44, car: 1.73 };

/** For a distance in a straight line. */
export const travelMinutes = (km: number, mode: TravelMode) =>
  Math.ceil(km * DETOUR[mode] * MINUTES_PER_KM[mode]);

export const travelMs = (from: Point, to: Point, mode: TravelMode) =>
  travelMinutes(distanceKm(from, to), mode) * MINUTE;
