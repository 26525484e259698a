import { setImmediate as yieldToRequests } from 'node:timers/promises';
import pLimit from 'p-limit';
import { selectRows } from '../../lib/database/bulk';
import type { Selector } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { HOUR } from '../../lib/time';
import { VERSION_COUNTER } from '../catalog/changes';
import type { AnyStoreRow } from '../catalog/replies';
import { prepareTimetables, timetableOf } from '../hours/timetable';
import { type LocalWord, Vocabulary } from '../vocabulary/vocabulary';
import { productsChangedAfter } from './product-feed';
import { StoreIndex } from './store-index';

/** The search index of a running server, which follows the catalogue in the database. */
export interface LiveIndex {
  readonly index: StoreIndex;
  /** Applies every change committed so far. If the database is down, the next poll does. */
  catchUp(): Promise<void>;
  /** Reads everything again, since versions can't be compared across a restore. */
  rebuild(): Promise<void>;
  close(): Promise<void>;
}

/** How often to look for what other processes wrote. */
const POLL_EVERY_MS = 250;
const STORES_PER_READ = 200;
/** With fewer stores, starting a scan would take longer than it saves. */
const STORES_WORTH_A_SCAN = 1000;
/** How long indexing may run before it yields to requests. */
const SLICE_MS = 15;

async function forEachInSlices<Item>(items: Item[], visit: (item: Item) => void) {
  let until = performance.now() + SLICE_MS;
  for (let at = 0; at < items.length; at += 1) {
    visit(items[at] as Item);
    if (at % 16 > 0 || performance.now() < until) continue;
    await yieldToRequests();
    until = performance.now() + SLICE_MS;
  }
}

const changedAfter = <Row>(db: Selector, table: string, columns: string, version: number) =>
  db.select<Row>(
    `SELECT ${columns} FROM "${table}" WHERE "version" > CAST(? AS BIGINT) ORDER BY "version"`,
    version,
  );

async function loadStores(deps: Dependencies, db: Selector, index: StoreIndex, ids: string[]) {
  for (let start = 0; start < ids.length; start += STORES_PER_READ) {
    const values = ids.slice(start, start + STORES_PER_READ);
    const rows = await selectRows<AnyStoreRow>(db, { table: 'Store', key: 'id', values });
    const timetables = rows.map((row) => timetableOf(row, deps.settings.region));
    await prepareTimetables(timetables, deps.clock().getTime());
    for (const row of rows) index.putStore(row);
    if (ids.length > STORES_PER_READ) await yieldToRequests();
  }
}

async function loadProducts(db: Selector, index: StoreIndex) {
  let batches = 0;
  for await (const batch of productsChangedAfter(db, index.version)) {
    if (batches++ > 0) await yieldToRequests();
    await forEachInSlices(batch, (tuple) => index.putProduct(tuple));
    index.pack();
  }
}

/** Removals come first, since whatever was made again afterwards is among the changes. */
async function applyRemovals(db: Selector, index: StoreIndex) {
  type Removed = { id: string; storeId: string };
  const stores = await changedAfter<Removed>(db, 'RemovedStore', '"id"', index.version);
  for (const { id } of stores) index.removeStore(id);
  const products = await changedAfter<Removed>(
    db,
    'RemovedProduct',
    '"id", "storeId"',
    index.version,
  );
  await forEachInSlices(products, ({ storeId, id }) => index.removeProduct(storeId, id));
}

async function emptyIndex({ db, settings }: Dependencies) {
  const words = await changedAfter<LocalWord>(db, 'SearchWord', '"word", "means"', -1);
  const vocabulary = new Vocabulary(settings.region.country, words);
  await yieldToRequests();
  return new StoreIndex(settings.region, vocabulary);
}

/**
 * Versions follow commit order, and the newest is read first. Whatever is committed while this
 * runs has a later one, so the next call reads it again.
 */
async function bringUpToDate(deps: Dependencies, current: StoreIndex | undefined) {
  const { db } = deps;
  const counter = await db.read.counter.findUnique({ where: { name: VERSION_COUNTER } });
  const newest = Number(counter?.value ?? 0);
  if (newest === current?.version) return current;

  // The version goes back when a backup is restored. New words can change what any product is.
  const isUsable =
    current &&
    current.version < newest &&
    !current.needsRebuild &&
    (await changedAfter(db, 'SearchWord', '"id"', current.version)).length === 0;
  const index = isUsable ? current : await emptyIndex(deps);
  if (isUsable) await applyRemovals(db, index);

  const changed = await changedAfter<{ id: string }>(db, 'Store', '"id"', index.version);
  const ids = changed.map(({ id }) => id);
  const loadFrom = async (selector: Selector) => {
    await loadStores(deps, selector, index, ids);
    await loadProducts(selector, index);
  };
  await (ids.length < STORES_WORTH_A_SCAN ? loadFrom(db) : db.scan(loadFrom));
  if (!isUsable) index.listings.trim();
  index.version = newest;
  return index;
}

/** Builds the index from the database, and keeps it following every process's writes. */
export async function openSearchIndex(deps: Dependencies): Promise<LiveIndex> {
  let index = await bringUpToDate(deps, undefined);
  const closing = new AbortController();
  let isFailing = false;
  const oneAtATime = pLimit(1);

  const catchUp = () =>
    oneAtATime(async () => {
      try {
        index = await bringUpToDate(deps, index);
        isFailing = false;
      } catch (err) {
        if (!isFailing) deps.log.warn({ err }, 'the search index is falling behind');
        isFailing = true;
      }
    });

  const polling = setInterval(() => {
    if (oneAtATime.activeCount === 0) void catchUp();
  }, POLL_EVERY_MS).unref();
  const preparing = setInterval(() => {
    const timetables = index.stores.flatMap((indexed) => indexed?.timetable ?? []);
    void prepareTimetables(timetables, deps.clock().getTime(), closing.signal);
  }, HOUR).unref();

  return {
    get index() {
      return index;
    },
    catchUp,
    rebuild: () =>
      oneAtATime(async () => {
        index = await bringUpToDate(deps, undefined);
      }),
    close() {
      closing.abort();
      clearInterval(polling);
      clearInterval(preparing);
      return oneAtATime(() => undefined);
    },
  };
}
