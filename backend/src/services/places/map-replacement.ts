import type { Box } from '@home-delivery/core';
import type { MapShape } from '../../generated/sqlite/client';
import type { Dependencies } from '../../lib/dependencies';
import { type Geometry, pointsOf } from './geometry';
import type { SavedShape } from './map-features';

type OlderShape = Pick<MapShape, 'id' | 'sourceId' | 'kind' | 'geometry'>;

const PAGE_ROWS = 1000;
/** About 1 km: how far outside the file's shapes to look for their older versions. */
const MARGIN = 0.01;

/** Squares of about 500 m. */
const squareOf = (lng: number, lat: number) =>
  Math.floor(lng * 200) * 40_000 + Math.floor(lat * 200);

const grown = (box: Box, [west, south, east, north]: Box): Box => [
  Math.min(box[0], west),
  Math.min(box[1], south),
  Math.max(box[2], east),
  Math.max(box[3], north),
];

/** Identifies a line where its file has no ids. */
const endsOf = (kind: string, { type, coordinates }: Geometry) =>
  type === 'LineString' ? JSON.stringify([kind, coordinates[0], coordinates.at(-1)]) : null;

const isBetween = (value: number, one: number, other: number) =>
  value >= Math.min(one, other) && value <= Math.max(one, other);

/**
 * The shapes of one map file, which replace older ones in its area. A file doesn't say what its area
 * is, and its long roads and coasts reach far into the next town's map. So the area is the smallest
 * box that touches every shape, less the squares in which the file has nothing.
 */
export class MapReplacement {
  readonly #ids = new Set<string>();
  /** What identifies a shape across versions: its source's id, or else its ends. */
  readonly #marks = new Set<string>();
  readonly #kinds = new Set<string>();
  readonly #squares = new Set<number>();
  #around: Box = [180, 90, -180, -90];
  #touching: Box = [180, 90, -180, -90];

  constructor(private readonly credit: string) {}

  add(shapes: SavedShape[]) {
    for (const { id, sourceId, kind, shape, bounds } of shapes) {
      const [west, south, east, north] = bounds;
      this.#ids.add(id);
      const mark = sourceId ?? endsOf(kind, shape);
      if (mark) this.#marks.add(mark);
      this.#kinds.add(kind);
      for (const [lng, lat] of pointsOf(shape)) this.#squares.add(squareOf(lng, lat));
      this.#around = grown(this.#around, bounds);
      this.#touching = grown(this.#touching, [east, north, west, south]);
    }
  }

  #covers(shape: Geometry) {
    const [west, south, east, north] = this.#touching;
    return pointsOf(shape).some(
      ([lng, lat]) =>
        isBetween(lng, west, east) &&
        isBetween(lat, south, north) &&
        this.#squares.has(squareOf(lng, lat)),
    );
  }

  /** A file of streets alone leaves the buildings, since only kinds that it has are replaced. */
  async removeOlder({ db }: Pick<Dependencies, 'db'>, onRemoved: () => void) {
    const [west, south, east, north] = this.#around;
    const nearby = {
      credit: this.credit,
      west: { lte: east + MARGIN },
      east: { gte: west - MARGIN },
      south: { lte: north + MARGIN },
      north: { gte: south - MARGIN },
    };
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: OlderShape[] = await db.read.mapShape.findMany({
        where: { ...nearby, id: { gt: after } },
        select: { id: true, sourceId: true, kind: true, geometry: true },
        orderBy: { id: 'asc' },
        take: PAGE_ROWS,
      });
      const older = rows.filter((row) => this.#replaces(row)).map(({ id }) => id);
      if (older.length > 0)
        await db.write((tx) => tx.mapShape.deleteMany({ where: { id: { in: older } } }));
      older.forEach(onRemoved);
      after = rows[PAGE_ROWS - 1]?.id;
    }
  }

  #replaces({ id, sourceId, kind, geometry }: OlderShape) {
    if (this.#ids.has(id)) return false;
    const shape = JSON.parse(geometry) as Geometry;
    const isRedrawn = [sourceId, endsOf(kind, shape)].some((mark) => mark && this.#marks.has(mark));
    return isRedrawn || (this.#kinds.has(kind) && this.#covers(shape));
  }
}
