import type { Point } from '@home-delivery/core';
import { nearestMainRoad } from './plan';
import { streetGridAt } from './street-grid';

/** A route along the made-up streets. It crosses town by a main road, since those have bridges. */
export function routeBetween(from: Point, to: Point): Point[] {
  const grid = streetGridAt(from);
  const [start, end] = [grid.gridPointOf(from), grid.gridPointOf(to)];
  const road = nearestMainRoad((start.y + end.y) / 2);
  const corners = [
    { x: start.x, y: Math.round(start.y) },
    { x: Math.round(start.x), y: Math.round(start.y) },
    { x: Math.round(start.x), y: road },
    { x: Math.round(end.x), y: road },
    { x: Math.round(end.x), y: end.y },
  ];
  return [from, ...corners.map(grid.pointOf), to].map(({ lat, lng }) => ({ lat, lng }));
}
