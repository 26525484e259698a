export interface Point {
  lat: number;
  lng: number;
}

/** West, south, east, north, in degrees. */
export type Box = readonly [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_KM = 6371.0088;

/** One degree. */
export const RADIANS = Math.PI / 180;

/** The position alone, of anything that has one. */
export const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

/** Six decimals are a tenth of a metre. */
export const roundDegrees = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** The haversine distance. Never round it before a fee or a range test. */
export function distanceKm(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine =
    northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Boxes that hold every point within `radiusKm`: two where the circle crosses the date line. */
export function boxesAround({ lat, lng }: Point, radiusKm: number): Box[] {
  // The margin keeps a point at exactly the radius inside despite rounding.
  const angle = radiusKm / EARTH_RADIUS_KM + 1e-9;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  if (south <= -90 || north >= 90) return [[-180, Math.max(south, -90), 180, Math.min(north, 90)]];

  const halfWidth = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  const west = lng - halfWidth;
  const east = lng + halfWidth;
  const boxes: Box[] = [[Math.max(west, -180), south, Math.min(east, 180), north]];
  if (west < -180) boxes.push([west + 360, south, 180, north]);
  if (east > 180) boxes.push([-180, south, east - 360, north]);
  return boxes;
}
