import type { MapFeatureKind } from '@home-delivery/core';
import { randomFor } from '../random';
import {
  avenueName,
  BANK_HALF_WIDTH,
  blocksOf,
  DISTRICT,
  districtOf,
  isByRiver,
  isInPark,
  isMainRoad,
  type Park,
  parkOf,
  RIVER_HALF_WIDTH,
  riverNear,
  streetName,
} from './plan';
import type { GridPoint } from './street-grid';

export interface Shape {
  kind: MapFeatureKind;
  name?: string;
  /** An area ends where it began. */
  outline: GridPoint[];
}

/** The width that a street takes from the block on each side. */
const KERB = 0.09;

const steps = (count: number) => Array.from({ length: count }, (_, step) => step);
/** Distances along a district's side, from end to end. */
const marks = (perBlock: number) => steps(DISTRICT * perBlock + 1).map((step) => step / perBlock);
const closed = (spots: GridPoint[]) => [...spots, ...spots.slice(0, 1)];

const rectangle = (west: number, south: number, east: number, north: number) =>
  closed([
    { x: west, y: south },
    { x: east, y: south },
    { x: east, y: north },
    { x: west, y: north },
  ]);

/** The two ends of each stretch of a straight line that nothing interrupts. */
function stretches(line: GridPoint[], isInTheWay: (spot: GridPoint) => boolean): GridPoint[][] {
  const runs: GridPoint[][] = [[]];
  for (const spot of line) {
    if (isInTheWay(spot)) runs.push([]);
    else runs.at(-1)?.push(spot);
  }
  return runs.filter((run) => run.length > 1).map((run) => [...run.slice(0, 1), ...run.slice(-1)]);
}

function streets(district: GridPoint, park: Park): Shape[] {
  const isInTheWay = (spot: GridPoint) => isByRiver(spot) || isInPark(spot, park);
  const road = (line: number, name: string) => (outline: GridPoint[]) =>
    ({ kind: isMainRoad(line) ? 'major' : 'street', name, outline }) as const;

  return steps(DISTRICT).flatMap((step) => {
    const [x, y] = [district.x + step, district.y + step];
    const across = marks(16).map((mark) => ({ x: district.x + mark, y }));
    const up = marks(16).map((mark) => ({ x, y: district.y + mark }));
    return [
      // Main roads have bridges.
      ...stretches(across, isMainRoad(y) ? () => false : isInTheWay).map(road(y, streetName(y))),
      ...stretches(up, isInTheWay).map(road(x, avenueName(x))),
    ];
  });
}

function river(district: GridPoint): Shape[] {
  const x = district.x + DISTRICT / 2;
  // Each piece runs on a little, so that no hairline shows between two of them.
  const course = [...marks(4), DISTRICT + 0.02]
    .map((mark) => ({ x, y: district.y + mark }))
    .map((spot) => ({ ...spot, x: riverNear(spot) }));
  const [source] = course;
  if (!source || districtOf(source).x !== district.x) return [];

  const side = (offset: number) => course.map((spot) => ({ ...spot, x: spot.x + offset }));
  const band = (halfWidth: number) => closed([...side(-halfWidth), ...side(halfWidth).reverse()]);
  return [
    { kind: 'park', outline: band(BANK_HALF_WIDTH) },
    { kind: 'water', outline: band(RIVER_HALF_WIDTH) },
  ];
}

function garden({ name, west, south, east, north }: Park): Shape[] {
  const path = steps(13).map((step) => ({
    x: west + ((east - west) * step) / 12,
    y: south + 0.3 + step / 10 + 0.25 * Math.sin(step / 1.9),
  }));
  return [
    {
      kind: 'park',
      name,
      outline: rectangle(west + KERB, south + KERB, east - KERB, north - KERB),
    },
    ...(path.some(isByRiver) ? [] : [{ kind: 'path', outline: path } as const]),
  ];
}

/** Two to four to a block: it is cut in two, and each half may be cut again. */
function blockOfBuildings({ x, y }: GridPoint): GridPoint[][] {
  const [near, far, gap] = [KERB + 0.03, 1 - KERB - 0.03, 0.025];
  const cut = (key: string) => 0.36 + 0.28 * randomFor(x, y, key);
  const lot = (west: number, south: number, east: number, north: number) =>
    rectangle(x + west, y + south, x + east, y + north);
  const half = (side: string, west: number, east: number) =>
    randomFor(x, y, side, 'whole') < 0.35
      ? [lot(west, near, east, far)]
      : [lot(west, near, east, cut(side) - gap), lot(west, cut(side) + gap, east, far)];
  return [...half('west', near, cut('x') - gap), ...half('east', cut('x') + gap, far)];
}

export function groundOf(district: GridPoint): Shape[] {
  const park = parkOf(district);
  return [...garden(park), ...river(district), ...streets(district, park)];
}

export function buildingsOf(district: GridPoint): Shape[] {
  const park = parkOf(district);
  return blocksOf(district)
    .flatMap(blockOfBuildings)
    .filter((outline) => !outline.some((spot) => isByRiver(spot) || isInPark(spot, park)))
    .map((outline) => ({ kind: 'building', outline }));
}
