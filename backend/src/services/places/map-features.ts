import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Box, MapData, MapFeature, MapFeatureKind } from '@home-delivery/core';
import { Prisma } from '../../generated/sqlite/client';
import { insertRows } from '../../lib/database/bulk';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { sha256 } from '../../lib/ids';
import { boundsOf, type Geometry, isDrawable, mapLines, rounded, thinned } from './geometry';
import { cellOf, cellsFor, levelOfCell, spanOf } from './grid';

export type MapFeatureInput = Pick<MapFeature, 'geometry' | 'properties'> & {
  /** Its id in the data that it came from. */
  sourceId?: string | null;
};

const BATCH_ROWS = 1000;
const MAX_FEATURES = 8000;
/** Detail finer than this share of the box would be under a pixel. */
const TOLERANCE = 1 / 1024;

interface ShapeRow {
  id: string;
  cell: number;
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

async function shapesIn(read: Reader, box: Box, view: Box) {
  const [west, south, east, north] = box;
  const rows = await read.$queryRaw<ShapeRow[]>`
    SELECT "id", "cell", "kind", "name", "geometry", "credit" FROM "MapShape"
    WHERE "cell" IN (${Prisma.join(cellsFor(box, view))})
      AND "west" <= ${east} AND "east" >= ${west} AND "south" <= ${north} AND "north" >= ${south}
    ORDER BY "cell" LIMIT ${MAX_FEATURES + 1}`;
  const firstLeftOut = rows[MAX_FEATURES];
  if (!firstLeftOut) return rows;
  // Dropping a whole level of detail looks better than drawing only part of it.
  const coarser = rows.filter(({ cell }) => levelOfCell(cell) < levelOfCell(firstLeftOut.cell));
  return coarser.length > 0 ? coarser : rows;
}

/** What is in a box, thinned to suit its size. Its west may lie across the date line. */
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
  const rows = (await Promise.all(parts.map((part) => shapesIn(db.read, part, view)))).flat();

  const tolerance = spanOf(view) * TOLERANCE;
  return {
    type: 'FeatureCollection',
    features: rows.map(({ id, kind, name, geometry }) => ({
      type: 'Feature',
      id,
      geometry: mapLines(JSON.parse(geometry) as Geometry, (line) => thinned(line, tolerance)),
      properties: { kind, name },
    })),
    credits: [...new Set(rows.map((row) => row.credit))],
  };
}

/** Whether the built-in map has anything to show. */
export const hasMap = async ({ db }: Pick<Dependencies, 'db'>) =>
  (await db.read.mapShape.findFirst({ select: { id: true } })) !== null;
