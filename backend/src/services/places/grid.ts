import type { Box, MapFeatureKind } from '@home-delivery/core';

/*
 * Level n cuts the world into cells 360 / 2^n degrees wide. A shape is filed in one cell: the one
 * that holds its south-west corner, on the coarsest level at which it is worth drawing. A box
 * then needs at most nine cells of its own level and of each above, and that also thins the map.
 */

/** About 1 km. Cell numbers of this level still fit a 32-bit integer. */
const FINEST_LEVEL = 15;

const LINE_LEVELS = { coast: 5, major: 9, river: 9, street: 12, path: 14 };
const FIRST_BUILDING_LEVEL = 13;
/** An area is drawn once it spans about a hundredth of the box. */
const AREA_LEVELS_ABOVE = 6;

const cellSize = (level: number) => 360 / 2 ** level;

export const spanOf = ([west, south, east, north]: Box) => Math.max(east - west, north - south);

/** The finest level whose cells are as large as the box. The margin absorbs rounded corners. */
const levelThatFits = (box: Box) => Math.floor(Math.log2(360 / spanOf(box)) + 1e-3);

function firstLevelToDraw(kind: MapFeatureKind, fits: number) {
  if (kind === 'water' || kind === 'park') return fits - AREA_LEVELS_ABOVE;
  if (kind === 'building') return Math.max(fits - AREA_LEVELS_ABOVE, FIRST_BUILDING_LEVEL);
  return LINE_LEVELS[kind];
}

const stepOf = (degrees: number, level: number) =>
  Math.min(Math.max(Math.floor(degrees / cellSize(level)), 0), 2 ** level - 1);

/** Coarser levels have lower numbers. */
const cellNumber = (level: number, column: number, row: number) =>
  4 ** level + row * 2 ** level + column;

/** A cell's level, in SQL. The numbers of level n run from 4^n to twice that. */
export const LEVEL_OF_CELL = 'floor(ln("cell") / ln(4) + 0.25)';

export function cellOf(kind: MapFeatureKind, bounds: Box): number {
  const fits = levelThatFits(bounds);
  const level = Math.max(Math.min(firstLevelToDraw(kind, fits), fits, FINEST_LEVEL), 0);
  return cellNumber(level, stepOf(bounds[0] + 180, level), stepOf(bounds[1] + 90, level));
}

/** Every cell that can hold a shape to draw in `box`, when the whole view is as large as `view`. */
export function cellsFor(box: Box, view: Box): number[] {
  const [west, south, east, north] = box;
  const cells: number[] = [];
  for (let level = Math.min(levelThatFits(view), FINEST_LEVEL); level >= 0; level -= 1) {
    // A shape can reach out of its cell into the next one to the east and north.
    const firstColumn = Math.max(stepOf(west + 180, level) - 1, 0);
    const firstRow = Math.max(stepOf(south + 90, level) - 1, 0);
    for (let row = firstRow; row <= stepOf(north + 90, level); row += 1) {
      for (let column = firstColumn; column <= stepOf(east + 180, level); column += 1) {
        cells.push(cellNumber(level, column, row));
      }
    }
  }
  return cells;
}
