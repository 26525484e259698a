import { setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { takeNumbers } from '../../lib/database/counter';
import type { Database, Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { addCounts, type ChangeCounts, NO_CHANGES } from './change-counts';

/** A server updates its index at once. A command has no index, and the servers poll for changes. */
export type CatalogWriter = Dependencies & { searchIndex?: { catchUp(): Promise<void> } };

export const VERSION_COUNTER = 'catalog';

/** Catalogue writes run one at a time, so each can read a row, merge into it and write it back. */
export const lockCatalog = (tx: Transaction) => tx.lock(VERSION_COUNTER);

const queues = new WeakMap<Database, LimitFunction>();

/**
 * A transaction that holds the catalogue's lock. It waits for its turn without a connection, so a
 * checkout or a review is never behind more than one catalogue write of this process.
 */
export function writeCatalog<Result>(
  { db }: Dependencies,
  work: (tx: Transaction) => Promise<Result>,
) {
  const queue = queues.get(db) ?? pLimit(1);
  queues.set(db, queue);
  return queue(() => db.write((tx) => lockCatalog(tx).then(() => work(tx))));
}

/** The version to stamp on what this transaction changes. */
export function nextVersion({ searchIndex }: CatalogWriter, tx: Transaction) {
  tx.afterCommit(() => searchIndex?.catchUp());
  return takeNumbers(tx, VERSION_COUNTER);
}

/** Changes a store's rating by a review that is added (`count` 1), edited (0) or removed (-1). */
export async function addToRating(
  writer: CatalogWriter,
  tx: Transaction,
  storeId: string,
  { stars, count }: { stars: number; count: number },
) {
  await lockCatalog(tx);
  await tx.store.updateMany({
    // A store that was deleted and created again has no stars to subtract.
    where: { id: storeId, ...(count <= 0 && { reviewCount: { gt: 0 } }) },
    data: {
      reviewStars: { increment: stars },
      reviewCount: { increment: count },
      version: await nextVersion(writer, tx),
    },
  });
}

const BATCH_SIZE = 2000;
/** Longer than another process waits between its tries for SQLite's write lock. */
const PAUSE_MS = 5;

/** Writes in short transactions. SQLite has one writer, so a pause after each lets orders in. */
export async function writeInBatches<Item>(
  deps: Dependencies,
  items: readonly Item[],
  write: (tx: Transaction, batch: Item[]) => Promise<ChangeCounts>,
): Promise<ChangeCounts> {
  let total = NO_CHANGES;
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const counts = await writeCatalog(deps, (tx) =>
      write(tx, items.slice(start, start + BATCH_SIZE)),
    );
    total = addCounts(total, counts);
    if (deps.db.dialect === 'sqlite') await sleep(PAUSE_MS);
  }
  return total;
}

/** A field that is left out keeps its value. Null is a value: it clears the field. */
export const sentOrStored = <Value>(sent: Value | undefined, stored: Value) =>
  sent === undefined ? stored : sent;

/** Whether `stored` already has every value of `row`. */
export const isUnchanged = <Row extends object>(stored: Row, row: Row) =>
  (Object.keys(row) as (keyof Row)[]).every((field) => stored[field] === row[field]);
