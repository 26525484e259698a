import { id, type Page, type PageQuery } from '@home-delivery/core';
import { z } from 'zod';
import { invalid } from './errors';

export const writeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
  field = 'cursor',
) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid(field, 'Use the nextCursor of the previous page');
  }
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that there are more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}

/** A page of a short list that is worked out whole. */
export function pageOfList<Item>(list: Item[], { limit, cursor }: PageQuery) {
  const skipped = readCursor(z.int().min(0), cursor) ?? 0;
  return toPage(
    list.slice(skipped),
    limit,
    () => skipped + limit,
    (item) => item,
  );
}

const LAST_MOMENT = Date.UTC(3000, 0);
const creationPosition = z.tuple([z.int().min(0).max(LAST_MOMENT), id]);

/** Paging by `createdAt`, with ties by id: the query's parts, and the page of its rows. */
export function byCreation({ limit, cursor }: PageQuery, direction: 'asc' | 'desc') {
  const after = readCursor(creationPosition, cursor);
  const [past, from] = direction === 'asc' ? (['gt', 'gte'] as const) : (['lt', 'lte'] as const);
  const createdAt = after && new Date(after[0]);
  return {
    where: after
      ? {
          createdAt: { [from]: createdAt },
          OR: [{ createdAt: { [past]: createdAt } }, { id: { [past]: after[1] } }],
        }
      : {},
    window: { orderBy: [{ createdAt: direction }, { id: direction }], take: limit + 1 },
    toPage: <Row extends { id: string; createdAt: Date }, Item>(
      rows: Row[],
      toItem: (row: Row) => Item,
    ) => toPage(rows, limit, (row) => [row.createdAt.getTime(), row.id], toItem),
  };
}
