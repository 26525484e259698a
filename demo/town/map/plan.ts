import { between, nth } from '../random';
import type { GridPoint } from './street-grid';

/** The map is drawn a district at a time: a square of this many blocks, with one park. */
export const DISTRICT = 9;
const MAIN_ROAD_EVERY = 3;
const PARK_BLOCKS = 2;
const RIVER_EVERY = 3 * DISTRICT;
/** With its bends and banks, a river stays inside one column of districts. */
const RIVER_OFFSET = 6.3;
export const RIVER_HALF_WIDTH = 0.42;
export const BANK_HALF_WIDTH = 0.68;

const STREETS = `Station Road, Baker's Row, Cooper Street, Castle Road, Hazel Street, Weaver Lane,
  Bridge Street, Orchard Lane, Chapel Street, Market Road, Wren Street, Tanner Lane, Harbour Road,
  Maple Street, Dyer's Walk, Rowan Street, Alder Street, Potter Lane, Mill Road, Finch Street,
  Garden Row, Ferry Road, Birch Street, Lantern Lane`.split(/,\s+/);

const AVENUES = `Foundry, Elm, Kiln, Meadow, Juniper, Quarry, Beacon, Larch, Heron, Granary, Cedar,
  Union, Summit, Willow, Clover, Library, Aspen, Copper, Fountain, Laurel, Sparrow`.split(/,\s+/);

const PARKS = [
  'Larkfield Park',
  'Fernhill Gardens',
  'Kite Meadow',
  'Old Mill Green',
  'Linden Park',
];

export const streetName = (y: number) => nth(STREETS, y);
export const avenueName = (x: number) => `${nth(AVENUES, x)} Avenue`;
export const isMainRoad = (line: number) => line % MAIN_ROAD_EVERY === 0;
export const nearestMainRoad = (line: number) =>
  Math.round(line / MAIN_ROAD_EVERY) * MAIN_ROAD_EVERY;

const cornerOf = (blocks: number) => Math.floor(blocks / DISTRICT) * DISTRICT;

/** A district is identified by its south-west corner. */
export const districtOf = ({ x, y }: GridPoint): GridPoint => ({ x: cornerOf(x), y: cornerOf(y) });

export const blocksOf = ({ x, y }: GridPoint): GridPoint[] =>
  Array.from({ length: DISTRICT ** 2 }, (_, block) => ({
    x: x + (block % DISTRICT),
    y: y + Math.floor(block / DISTRICT),
  }));

/** A park lies between main roads, so that it interrupts only side streets. */
export function parkOf({ x, y }: GridPoint) {
  const inset = (axis: string) =>
    between(0, 2, 'green', x, y, axis) * MAIN_ROAD_EVERY +
    between(0, 1, 'green', x, y, axis, 'side');
  const [west, south] = [x + inset('x'), y + inset('y')];
  const name = nth(PARKS, (x + 2 * y) / DISTRICT);
  return { name, west, south, east: west + PARK_BLOCKS, north: south + PARK_BLOCKS };
}
export type Park = ReturnType<typeof parkOf>;

/** Where the nearest river crosses this spot's row. */
export function riverNear({ x, y }: GridPoint) {
  const course = Math.round((x - RIVER_OFFSET) / RIVER_EVERY) * RIVER_EVERY + RIVER_OFFSET;
  return course + 1.5 * Math.sin(y / 4.5) + 0.5 * Math.sin(y / 1.9);
}

export const isByRiver = (spot: GridPoint) => Math.abs(spot.x - riverNear(spot)) < BANK_HALF_WIDTH;

export const isInPark = ({ x, y }: GridPoint, park: Park) =>
  x > park.west && x < park.east && y > park.south && y < park.north;

const SETBACK = 0.2;
/** Each side of a block has room for this many houses. The first and the last are at the corners. */
const PLOTS_PER_BLOCK = 8;
const HIGHEST_NUMBER = 960;

export interface Plot extends GridPoint {
  street: string;
  number: string;
}

/** Numbers rise along a street, with the odd ones on one side. */
function houseNumber(along: number, side: number) {
  const number = 2 * Math.floor(along * PLOTS_PER_BLOCK) + (side > 0 ? 0 : 1);
  return String(1 + number - Math.floor(number / HIGHEST_NUMBER) * HIGHEST_NUMBER);
}

/** The houses along a block's south and west edges, on both sides, outside the park and the river. */
export function plotsAt({ x, y }: GridPoint): Plot[] {
  // Houses across the street can be in the district to the west or the south.
  const parks = [
    { x, y },
    { x: x - 1, y },
    { x, y: y - 1 },
  ].map((block) => parkOf(districtOf(block)));
  const middles = (...plots: number[]) => plots.map((plot) => (plot + 0.5) / PLOTS_PER_BLOCK);
  return [SETBACK, -SETBACK]
    .flatMap((side) => [
      ...middles(1, 2, 3, 4, 5, 6).map((step) => ({
        x: x + step,
        y: y + side,
        street: streetName(y),
        number: houseNumber(x + step, side),
      })),
      ...middles(3, 4).map((step) => ({
        x: x + side,
        y: y + step,
        street: avenueName(x),
        number: houseNumber(y + step, side),
      })),
    ])
    .filter((plot) => !isByRiver(plot) && !parks.some((park) => isInPark(plot, park)));
}

/** The nearest house on the north side of a street. */
export function plotNear({ x, y }: GridPoint): Plot {
  const street = Math.round(y);
  const [nearest] = plotsAt({ x: Math.floor(x), y: street })
    .filter((plot) => plot.y === street + SETBACK)
    .sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x));
  return nearest ?? plotNear({ x: x + 1, y });
}
