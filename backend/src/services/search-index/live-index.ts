import { setImmediate as yieldToRequests } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Basics } from '../../context';
import { selectColumns, selectRows } from '../../lib/database/bulk';
import type { Selector } from '../../lib/database/database';
import { HOUR } from '../../lib/time';
import { VERSION_COUNTER } from '../catalog/changes';
import type { AnyStoreRow } from '../catalog/replies';
import { prepareTimetables, timetableOf } from '../hours/timetable';
import { NO_PRODUCTS, PRODUCT_COLUMNS, type ProductColumns } from './product-table';
import { StoreIndex } from './store-index';

/** The search index of a running server, which follows the catalogue in the database. */
export interface LiveIndex {
  readonly index: StoreIndex;
  /** Takes in every change committed so far. If the database is away, the next poll does. */
  catchUp(): Promise<void>;
  /** Reads everything again, since after a restore the versions say nothing. */
  rebuild(): Promise<void>;
  close(): Promise<void>;
}

/** How often to look for what other processes wrote. */
const POLL_EVERY_MS = 250;
/** Few enough that requests don't wait long. */
const STORES_PER_READ = 100;
const READS_AT_ONCE = 4;
/** With fewer stores, starting a scan would take longer than it saves. */
const STORES_WORTH_A_SCAN = 1000;

/** The stores, each with its products if those are not the ones in the index. */
async function readStores(db: Selector, index: StoreIndex, ids: string[]) {
  const rows = await selectRows<AnyStoreRow>(db, { table: 'Store', key: 'id', values: ids });
  const hasNewProducts = (row: AnyStoreRow) =>
    index.get(row.id)?.productsVersion !== Number(row.productsVersion);
  const values = rows.filter(hasNewProducts).map(({ id }) => id);
  const selection = { table: 'Product', columns: PRODUCT_COLUMNS, key: 'storeId', values };
  const products = await selectColumns<ProductColumns>(db, selection);
  return rows.map((row) => ({
    row,
    table: hasNewProducts(row) ? (products.get(row.id) ?? NO_PRODUCTS) : undefined,
  }));
}

/** Reads a few batches ahead, so that the database prepares one while we take in another. */
async function load({ settings, clock }: Basics, db: Selector, index: StoreIndex, ids: string[]) {
  const reads: ReturnType<typeof readStores>[] = [];
  while (ids.length > 0 || reads.length > 0) {
    while (ids.length > 0 && reads.length < READS_AT_ONCE) {
      const read = readStores(db, index, ids.splice(0, STORES_PER_READ));
      // It fails in its turn, unless an earlier one has.
      read.catch(() => undefined);
      reads.push(read);
    }
    const stores = (await reads.shift()) ?? [];
    const timetables = stores.map(({ row }) => timetableOf(row, settings.region));
    await prepareTimetables(timetables, clock().getTime());
    for (const { row, table } of stores) index.put(row, table);
    if (reads.length > 0) await yieldToRequests();
  }
}

/**
 * Versions follow commit order, and the newest is read first. Whatever is committed while this
 * runs has a later one, so the next call reads it again.
 */
async function bringUpToDate(basics: Basics, current: StoreIndex | undefined) {
  const { read } = basics.db;
  const counter = await read.counter.findUnique({ where: { name: VERSION_COUNTER } });
  const newest = Number(counter?.value ?? 0);
  if (newest === current?.version) return current;

  // The version goes back when the database is restored from a backup.
  const isUsable = current && current.version < newest && !current.needsRebuild;
  const index = isUsable ? current : new StoreIndex(basics.settings.region);
  const where = { version: { gt: index.version } };
  const changed = await basics.db.select<{ id: string }>(
    'SELECT "id" FROM "Store" WHERE "version" > CAST(? AS BIGINT) ORDER BY "version"',
    index.version,
  );
  const ids = changed.map(({ id }) => id);
  const loadFrom = (selector: Selector) => load(basics, selector, index, ids);
  await (ids.length < STORES_WORTH_A_SCAN ? loadFrom(basics.db) : basics.db.scan(loadFrom));
  for (const { id, version } of await read.removedStore.findMany({ where })) {
    index.remove(id, Number(version));
  }
  index.version = newest;
  return index;
}

/** Builds the index from the database, and keeps it following every process's writes. */
export async function openSearchIndex(basics: Basics): Promise<LiveIndex> {
  let index = await bringUpToDate(basics, undefined);
  const closing = new AbortController();
  let isFailing = false;
  const oneAtATime = pLimit(1);

  const catchUp = () =>
    oneAtATime(async () => {
      try {
        index = await bringUpToDate(basics, index);
        isFailing = false;
      } catch (err) {
        if (!isFailing) basics.log.warn({ err }, 'the search index is falling behind');
        isFailing = true;
      }
    });

  const polling = setInterval(() => {
    if (oneAtATime.activeCount === 0) void catchUp();
  }, POLL_EVERY_MS).unref();
  const preparing = setInterval(() => {
    const timetables = index.stores.flatMap((indexed) => indexed?.timetable ?? []);
    void prepareTimetables(timetables, basics.clock().getTime(), closing.signal);
  }, HOUR).unref();

  return {
    get index() {
      return index;
    },
    catchUp,
    rebuild: () =>
      oneAtATime(async () => {
        index = await bringUpToDate(basics, undefined);
      }),
    close() {
      closing.abort();
      clearInterval(polling);
      clearInterval(preparing);
      return oneAtATime(() => undefined);
    },
  };
}
