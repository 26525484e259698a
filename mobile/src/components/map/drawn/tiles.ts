import { type Box, MAP_FEATURE_KINDS, type MapData, type Point } from '@home-delivery/core';
import { z } from 'zod';
import { clamp, panned, toPoint, toWorld, type WorldCamera } from '../shared/camera';
import type { Size } from '../shared/types';

/** The server has no more detail past this level. */
const FINEST_LEVEL = 15;
/** A tile's points are whole steps from its corner, which keeps it small enough to save. */
export const STEPS = 16_384;

/** One of the 2^level by 2^level squares of the world. */
const addressSchema = z.object({ level: z.int(), column: z.int(), row: z.int() });
export type TileAddress = z.output<typeof addressSchema>;

export const tileSchema = addressSchema.extend({
  credits: z.array(z.string()),
  /** Id, kind, name and lines. A line is x, y, x, y and so on. */
  shapes: z.array(
    z.tuple([
      z.string(),
      z.enum(MAP_FEATURE_KINDS),
      z.string().nullable(),
      z.array(z.array(z.number())),
    ]),
  ),
  /** Text, x and y. Only the finest tiles have them. */
  houseNumbers: z.array(z.tuple([z.string(), z.number(), z.number()])).default([]),
});
export type Tile = z.output<typeof tileSchema>;

export function tilesFor(view: WorldCamera, { width, height }: Size): TileAddress[] {
  const level = clamp(Math.round(view.zoom), 0, FINEST_LEVEL);
  const stepOf = (share: number) => Math.min(Math.floor(share * 2 ** level), 2 ** level - 1);
  const from = panned(view, -width / 2, -height / 2);
  const to = panned(view, width / 2, height / 2);
  const tiles: TileAddress[] = [];
  for (let row = stepOf(from.y); row <= stepOf(to.y); row += 1) {
    for (let column = stepOf(from.x); column <= stepOf(to.x); column += 1) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function boxOf({ level, column, row }: TileAddress): Box {
  const corner = (x: number, y: number) => toPoint({ x: x / 2 ** level, y: y / 2 ** level });
  const [southWest, northEast] = [corner(column, row + 1), corner(column + 1, row)];
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function contains(outer: TileAddress, inner: TileAddress) {
  const levels = inner.level - outer.level;
  return (
    levels >= 0 && inner.column >> levels === outer.column && inner.row >> levels === outer.row
  );
}

type Step = [x: number, y: number];

/** Outlines run one way and holes the other, so that many areas can be filled as one path. */
function wound(ring: Step[], isHole: boolean) {
  const turn = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return turn < 0 === isHole ? ring : ring.reverse();
}

export function toTile(address: TileAddress, map: MapData): Tile {
  const { level, column, row } = address;
  const { features, credits, houseNumbers = [] } = map;
  function toStep(point: Point): Step {
    const { x, y } = toWorld(point);
    return [
      Math.round((x * 2 ** level - column) * STEPS),
      Math.round((y * 2 ** level - row) * STEPS),
    ];
  }
  const toSteps = (line: [number, number][]) => line.map(([lng, lat]) => toStep({ lat, lng }));
  return {
    ...address,
    credits,
    houseNumbers: houseNumbers.map((door) => [door.number, ...toStep(door)]),
    shapes: features.map(({ id, geometry, properties: { kind, name } }) => [
      id,
      kind,
      name,
      geometry.type === 'LineString'
        ? [toSteps(geometry.coordinates).flat()]
        : geometry.coordinates.map((ring, index) => wound(toSteps(ring), index > 0).flat()),
    ]),
  };
}
