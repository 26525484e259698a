import { distanceKm, EARTH_RADIUS_KM, type Point, RADIANS } from '@home-delivery/core';

/** A place on the street plan, counted in blocks. Streets run along the whole numbers. */
export interface GridPoint {
  x: number;
  y: number;
}

export const BLOCK_KM = 0.2;

/** A plan that isn't square to the screen looks less made up. */
const TILT = 14 * RADIANS;
const GRID_DEGREES = 360 / 64;

function bearing(from: Point, to: Point) {
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const eastward = (to.lng - from.lng) * RADIANS;
  return Math.atan2(
    Math.sin(eastward) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(eastward),
  );
}

function travel(from: Point, km: number, heading: number): Point {
  const [fromLat, arc] = [from.lat * RADIANS, km / EARTH_RADIUS_KM];
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(heading);
  const eastward = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS,
    lng: ((from.lng + eastward / RADIANS + 540) % 360) - 180,
  };
}

const middleOf = (degrees: number, limit: number) =>
  (Math.floor(Math.min(degrees, limit - 1e-9) / GRID_DEGREES) + 0.5) * GRID_DEGREES;

/**
 * One flat street plan can't cover a globe, so each large region has its own grid. The plan
 * depends on nothing but position, which is why neighbouring towns' streets always join up.
 */
export function streetGridAt(point: Point) {
  const origin = { lat: middleOf(point.lat, 90), lng: middleOf(point.lng, 180) };
  return {
    name: `${origin.lat},${origin.lng}`,
    holds: ({ lat, lng }: Point) =>
      middleOf(lat, 90) === origin.lat && middleOf(lng, 180) === origin.lng,
    pointOf: ({ x, y }: GridPoint) =>
      travel(origin, Math.hypot(x, y) * BLOCK_KM, Math.atan2(x, y) - TILT),
    gridPointOf(place: Point): GridPoint {
      const blocks = distanceKm(origin, place) / BLOCK_KM;
      const heading = bearing(origin, place) + TILT;
      return { x: blocks * Math.sin(heading), y: blocks * Math.cos(heading) };
    },
  };
}
export type StreetGrid = ReturnType<typeof streetGridAt>;
