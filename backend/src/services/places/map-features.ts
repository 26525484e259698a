import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Box, MapData, MapFeature, MapFeatureKind } from '@home-delivery/core';
import { insertRows } from '../../lib/database/bulk';
import type { Selector } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { sha256 } from '../../lib/ids';
import {
  boundsOf,
  clipped,
  type Geometry,
  isDrawable,
  mapLines,
  rounded,
  thinned,
} from './geometry';
import { cellOf, cellsFor, LEVEL_OF_CELL, spanOf } from './grid';

export type MapFeatureInput = Pick<MapFeature, 'geometry' | 'properties'> & {
  /** Its id in the data that it came from. */
  sourceId?: string | null;
};

const BATCH_ROWS = 1000;
const MAX_FEATURES = 8000;
/** Detail finer than this share of the box would be under a pixel. */
const TOLERANCE = 1 / 1024;
/** Shapes are cut this share of the box outside it, so that no seam shows between two boxes. */
const CLIP_MARGIN = 1 / 100;

interface ShapeRow {
  id: string;
  kind: MapFeatureKind;
  name: string | null;
  geometry: string;
  credit: string;
}

/** Adds features, with the credit that any map showing them carries. Repeating it is harmless. */
export async function saveMapFeatures(
  { db }: Pick<Dependencies, 'db'>,
  features: MapFeatureInput[],
  credit: string,
) {
  const shapes = features
    .filter(({ geometry }) => isDrawable(geometry))
    .map(({ geometry, properties: { kind, name }, sourceId = null }) => {
      const shape = mapLines(geometry, rounded);
      const content = { kind, name, geometry: JSON.stringify(shape), credit };
      const id = sha256(Object.values(content).join('\t')).slice(0, 16);
      const bounds = boundsOf(shape);
      const [west, south, east, north] = bounds;
      const cell = cellOf(kind, bounds);
      const row = { id, sourceId, cell, ...content, west, south, east, north };
      return { id, sourceId, kind, shape, bounds, row };
    });
  const rows = shapes.map(({ row }) => row);
  // A short transaction at a time, so that other writers never wait long.
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    await db.write((tx) => insertRows(db.dialect, tx, 'MapShape', batch, 'ON CONFLICT DO NOTHING'));
    await nextTurn();
  }
  return shapes;
}
export type SavedShape = Awaited<ReturnType<typeof saveMapFeatures>>[number];

/** Past the limit, the finest level gives way. Ids are hashes, so it thins evenly over the box. */
function shapesIn(db: Selector, box: Box, view: Box) {
  const [west, south, east, north] = box;
  const cells = cellsFor(box, view);
  return db.select<ShapeRow>(
    `SELECT "id", "kind", "name", "geometry", "credit" FROM "MapShape"
     WHERE "cell" IN (${cells.map(() => '?').join()})
       AND "west" <= ? AND "east" >= ? AND "south" <= ? AND "north" >= ?
     ORDER BY ${LEVEL_OF_CELL}, "id" LIMIT ${MAX_FEATURES}`,
    ...[...cells, east, west, north, south],
  );
}

function toFeatures(rows: ShapeRow[], [west, south, east, north]: Box, span: number) {
  const margin = span * CLIP_MARGIN;
  const frame: Box = [west - margin, south - margin, east + margin, north + margin];
  const frameId = sha256(frame.join()).slice(0, 6);
  return rows.flatMap(({ id, kind, name, geometry }) => {
    const shape = JSON.parse(geometry) as Geometry;
    const isWhole = boundsOf(shape).every((edge, side) =>
      side < 2 ? edge >= (frame[side] ?? 0) : edge <= (frame[side] ?? 0),
    );
    return (isWhole ? [shape] : clipped(shape, frame))
      .map((part) => mapLines(part, (line) => thinned(line, span * TOLERANCE)))
      .filter(isDrawable)
      .map((part, index): MapFeature => ({
        type: 'Feature',
        id: isWhole ? id : `${id}.${frameId}.${index}`,
        geometry: part,
        properties: { kind, name },
      }));
  });
}

/** What is in a box, clipped to it and thinned to suit its size. Its west may lie across the date line. */
export async function readMap({ db }: Pick<Dependencies, 'db'>, box: Box): Promise<MapData> {
  const [west, south, east, north] = box;
  const wraps = west > east;
  const view: Box = wraps ? [west, south, east + 360, north] : box;
  const parts: Box[] = wraps
    ? [
        [west, south, 180, north],
        [-180, south, east, north],
      ]
    : [box];
  const found = await Promise.all(
    parts.map(async (part) => ({ part, rows: await shapesIn(db, part, view) })),
  );
  return {
    type: 'FeatureCollection',
    features: found.flatMap(({ part, rows }) => toFeatures(rows, part, spanOf(view))),
    credits: [...new Set(found.flatMap(({ rows }) => rows.map((row) => row.credit)))],
  };
}

/** Whether the built-in map has anything to show. */
export const hasMap = async ({ db }: Pick<Dependencies, 'db'>) =>
  (await db.read.mapShape.findFirst({ select: { id: true } })) !== null;
