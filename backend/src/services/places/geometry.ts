import { type Box, type MapFeature, roundDegrees } from '@home-delivery/core';

export type Geometry = MapFeature['geometry'];
type Position = [lng: number, lat: number];

const linesOf = (geometry: Geometry) =>
  geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];

export function mapLines(geometry: Geometry, change: (line: Position[]) => Position[]): Geometry {
  return geometry.type === 'Polygon'
    ? { type: 'Polygon', coordinates: geometry.coordinates.map(change) }
    : { type: 'LineString', coordinates: change(geometry.coordinates) };
}

export const isDrawable = (geometry: Geometry) => (linesOf(geometry)[0]?.length ?? 0) > 1;

export const pointsOf = (geometry: Geometry) => linesOf(geometry).flat();

export function boundsOfPoints(points: Position[]): Box {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const [lng, lat] of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export const boundsOf = (geometry: Geometry) => boundsOfPoints(pointsOf(geometry));

export const rounded = (line: Position[]) =>
  line.map(([lng, lat]): Position => [roundDegrees(lng), roundDegrees(lat)]);

/** Drops each point within `tolerance` degrees of the one kept before it. Both ends stay. */
export function thinned(line: Position[], tolerance: number): Position[] {
  let kept: Position | undefined;
  return line.filter((position, index) => {
    const isClose =
      kept && Math.abs(position[0] - kept[0]) + Math.abs(position[1] - kept[1]) < tolerance;
    if (isClose && index < line.length - 1) return false;
    kept = position;
    return true;
  });
}
