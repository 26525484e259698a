import { type Box, type MapFeature, roundDegrees } from '@home-delivery/core';
import lineclip from 'lineclip';
import simplify from 'simplify-js';

export type Geometry = MapFeature['geometry'];
type Position = [lng: number, lat: number];

const linesOf = (geometry: Geometry) =>
  geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];

/** Holes that shrink to nothing are dropped. */
export function mapLines(geometry: Geometry, change: (line: Position[]) => Position[]): Geometry {
  return geometry.type === 'Polygon'
    ? {
        type: 'Polygon',
        coordinates: geometry.coordinates
          .map(change)
          .filter((ring, index) => index === 0 || ring.length >= 4),
      }
    : { type: 'LineString', coordinates: change(geometry.coordinates) };
}

export const isDrawable = (geometry: Geometry) =>
  (linesOf(geometry)[0]?.length ?? 0) >= (geometry.type === 'Polygon' ? 4 : 2);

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

/** Drops the points that move a line by less than `tolerance` degrees. Both ends stay. */
export function thinned(line: Position[], tolerance: number): Position[] {
  const kept = simplify(
    line.map(([x, y]) => ({ x, y })),
    tolerance,
  );
  return kept.map(({ x, y }) => [x, y]);
}

/** The parts of a shape that are in a box. */
export function clipped(geometry: Geometry, box: Box): Geometry[] {
  if (geometry.type === 'LineString') {
    const parts = lineclip.polyline(geometry.coordinates, box);
    return parts.map((part) => ({ type: 'LineString', coordinates: rounded(part) }));
  }
  const rings = geometry.coordinates.map((ring) => rounded(lineclip.polygon(ring.slice(1), box)));
  const coordinates = rings
    .filter((ring) => ring.length > 2)
    .map((ring) => [...ring, ...ring.slice(0, 1)]);
  return (rings[0]?.length ?? 0) > 2 ? [{ type: 'Polygon', coordinates }] : [];
}
