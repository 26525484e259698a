import type { Point } from '@home-delivery/core';
import { nearestMainRoad } from './plan';
import { sheetAt } from './sheet';

/** A way along the made-up streets. It crosses town by a main road, since those have bridges. */
export function wayBetween(from: Point, to: Point): Point[] {
  const sheet = sheetAt(from);
  const [start, end] = [sheet.spotOf(from), sheet.spotOf(to)];
  const road = nearestMainRoad((start.y + end.y) / 2);
  const corners = [
    { x: start.x, y: Math.round(start.y) },
    { x: Math.round(start.x), y: Math.round(start.y) },
    { x: Math.round(start.x), y: road },
    { x: Math.round(end.x), y: road },
    { x: Math.round(end.x), y: end.y },
  ];
  return [from, ...corners.map(sheet.pointOf), to].map(({ lat, lng }) => ({ lat, lng }));
}
