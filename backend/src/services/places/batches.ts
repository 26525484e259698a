import { setImmediate as nextTurn } from 'node:timers/promises';
import { Prisma } from '../../generated/sqlite/client';
import type { Database } from '../../lib/database/database';

const BATCH_ROWS = 1000;

/** Inserts rows a short transaction at a time, so that other writers never wait long. */
export async function insertInBatches(
  db: Database,
  rows: (string | number | null)[][],
  insert: (values: Prisma.Sql) => Prisma.Sql,
) {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    const statement = insert(Prisma.join(batch.map((row) => Prisma.sql`(${Prisma.join(row)})`)));
    await db.write((tx) => tx.$executeRaw(statement));
    await nextTurn();
  }
}
