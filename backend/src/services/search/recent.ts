import { fold, MAX_RECENT_SEARCHES, type PageQuery } from '@home-delivery/core';
import { z } from 'zod';
import { readCursor, toPage } from '../../lib/cursor';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { unauthorized } from '../../lib/errors';
import { sha256 } from '../../lib/ids';

/** Hashed, because folding can make a text many times longer than a database key may be. */
const keyOf = (query: string) => sha256(fold(query).replace(/\s+/g, ' '));

const newestFirst = (reader: Reader, userId: string) =>
  reader.recentSearch.findMany({ where: { userId }, orderBy: { at: 'desc' } });

const pageOf = (rows: { query: string; at: Date }[], limit: number) =>
  toPage(
    rows,
    limit,
    (row) => row.at.getTime(),
    ({ query, at }) => ({ query, at: at.toISOString() }),
  );

export async function listRecentSearches({ db }: Dependencies, userId: string, query: PageQuery) {
  const before = readCursor(z.number(), query.cursor) ?? Infinity;
  const rows = await newestFirst(db.read, userId);
  return pageOf(
    rows.filter((row) => row.at.getTime() < before),
    query.limit,
  );
}

export function recordSearch({ db, clock }: Dependencies, userId: string, query: string) {
  return db.write(async (tx) => {
    await tx.lock(`searches:${userId}`);
    if ((await tx.user.count({ where: { id: userId } })) === 0) throw unauthorized();
    const earlier = await newestFirst(tx, userId);
    // No two share a millisecond, so the time alone orders them.
    const at = new Date(Math.max(clock().getTime(), (earlier[0]?.at.getTime() ?? 0) + 1));
    const search = { userId, folded: keyOf(query), query, at };

    const kept = earlier
      .filter(({ folded }) => folded !== search.folded)
      .slice(0, MAX_RECENT_SEARCHES - 1);
    await tx.recentSearch.deleteMany({
      where: { userId, folded: { notIn: kept.map(({ folded }) => folded) } },
    });
    await tx.recentSearch.create({ data: search });
    return pageOf([search, ...kept], MAX_RECENT_SEARCHES);
  });
}

export async function forgetSearches({ db }: Dependencies, userId: string, query?: string) {
  const where = { userId, ...(query !== undefined && { folded: keyOf(query) }) };
  await db.write((tx) => tx.recentSearch.deleteMany({ where }));
}
