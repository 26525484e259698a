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

/** The nearest place to build: beside a street, and not in a park or the river. */
export function plotNear({ x, y }: GridPoint): GridPoint & { address: string } {
  const street = Math.round(y);
  const plot = { x, y: street + SETBACK };
  if (isByRiver(plot) || isInPark(plot, parkOf(districtOf(plot)))) return plotNear({ x: x + 1, y });
  return { ...plot, address: `${1 + (Math.floor(Math.abs(x) * 8) % 120)} ${streetName(street)}` };
}
