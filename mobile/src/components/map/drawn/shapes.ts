import type { MapFeatureKind } from '@home-delivery/core';
import { offsetIn, type WorldCamera, worldSize } from '../shared/camera';
import type { Size } from '../shared/types';
import { STEPS, type Tile } from './tiles';

/** Points right of and below the middle of the drawing. */
export interface Offset {
  x: number;
  y: number;
}

export interface Shape {
  id: string;
  kind: MapFeatureKind;
  name: string | null;
  lines: Offset[][];
  bounds: { left: number; top: number; right: number; bottom: number };
}

function boundsOf(line: Offset[]) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of line) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Gives a function from a tile's steps to the drawing. */
function placerOf({ level, column, row }: Tile, view: WorldCamera) {
  const corner = offsetIn(view, { x: column / 2 ** level, y: row / 2 ** level });
  const step = worldSize(view.zoom - level) / STEPS;
  return (x = 0, y = 0): Offset => ({ x: corner.x + x * step, y: corner.y + y * step });
}

export interface HouseNumber extends Offset {
  text: string;
}

export const houseNumbersIn = (tiles: Tile[], view: WorldCamera): HouseNumber[] =>
  tiles.flatMap((tile) => {
    const at = placerOf(tile, view);
    return tile.houseNumbers.map(([text, x, y]) => ({ text, ...at(x, y) }));
  });

/** What reaches into the drawing, each shape once however many tiles hold it. */
export function shapesIn(tiles: Tile[], view: WorldCamera, { width, height }: Size): Shape[] {
  const shapes = new Map<string, Shape>();
  for (const tile of tiles) {
    const at = placerOf(tile, view);
    const place = (line: number[]) =>
      Array.from({ length: line.length / 2 }, (_, index) =>
        at(line[2 * index], line[2 * index + 1]),
      );

    for (const [id, kind, name, steps] of tile.shapes) {
      if (shapes.has(id)) continue;
      const lines = steps.map(place);
      const bounds = boundsOf(lines[0] ?? []);
      const isOutside =
        Math.max(bounds.left, -bounds.right) > width / 2 ||
        Math.max(bounds.top, -bounds.bottom) > height / 2;
      if (!isOutside) shapes.set(id, { id, kind, name, lines, bounds });
    }
  }
  return [...shapes.values()];
}

const tenths = (value: number) => Math.round(value * 10) / 10;

export const pathOf = (line: Offset[]) =>
  `M${line.map(({ x, y }) => `${tenths(x)} ${tenths(y)}`).join('L')}`;

/** One path per kind, since a phone draws a few long paths far quicker than many short ones. */
export function pathsByKind(shapes: Shape[]) {
  const paths: Partial<Record<MapFeatureKind, string>> = {};
  for (const { kind, lines } of shapes)
    paths[kind] = (paths[kind] ?? '') + lines.map(pathOf).join('');
  return paths;
}
