import { byRank, type Rank, type StoreHistory } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import type { Reader, Selector } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { DAY, MINUTE } from '../../lib/time';
import type { LiveIndex } from '../search-index/live-index';

export interface KnownStore extends StoreHistory {
  lastOrderId: string;
  /** The orders there, each counting half as much per `HALF_LIFE` before the last one. */
  weight: number;
}

/** A product, by its `id`, ranked by how often and then how lately it was bought. */
interface Purchase extends Rank {
  storeId: string;
  /** How many orders had it. */
  times: number;
}

interface History {
  /** The number of the customer's latest order event when this was read. */
  stamp: string;
  stores: Promise<Map<string, KnownStore>>;
  purchases?: Promise<Purchase[]>;
}

export const createHistoryCache = () =>
  new LRUCache<string, History>({ max: 10_000, ttl: 10 * MINUTE });

export interface SearchContext extends Dependencies {
  searchIndex: LiveIndex;
  histories: ReturnType<typeof createHistoryCache>;
}

const HALF_LIFE = 30 * DAY;

/** How often and how lately, in one number whose order among stores doesn't change with time. */
export const habitOf = ({ weight, lastOrderedAt }: KnownStore) =>
  Math.log2(weight) + lastOrderedAt / HALF_LIFE;

async function readStores(read: Reader, userId: string) {
  const orders = await read.order.findMany({
    where: { userId, status: { not: 'cancelled' } },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
    select: { id: true, storeId: true, status: true, createdAt: true },
  });
  const reviews = await read.review.findMany({
    where: { userId },
    orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
    select: { storeId: true, stars: true },
  });
  const latestStars = new Map(reviews.map(({ storeId, stars }) => [storeId, stars]));

  const stores = new Map<string, KnownStore>();
  for (const { id, storeId, status, createdAt } of orders) {
    const known = stores.get(storeId) ?? {
      orderCount: 0,
      lastOrderedAt: createdAt.getTime(),
      pickedUp: false,
      myRating: latestStars.get(storeId) ?? null,
      lastOrderId: id,
      weight: 0,
    };
    known.orderCount += 1;
    known.pickedUp ||= status === 'collected';
    known.weight += 2 ** ((createdAt.getTime() - known.lastOrderedAt) / HALF_LIFE);
    stores.set(storeId, known);
  }
  return stores;
}

async function readPurchases(db: Selector, userId: string) {
  const rows = await db.select<{ id: string; storeId: string; times: number; at: Date | string }>(
    `SELECT "productId" AS "id", "storeId", CAST(count(DISTINCT "orderId") AS INTEGER) AS "times",
       max("createdAt") AS "at"
     FROM "Order" JOIN "OrderLine" ON "orderId" = "Order"."id"
     WHERE "userId" = ? AND "status" <> 'cancelled' GROUP BY "productId", "storeId"`,
    userId,
  );
  return rows
    .map(({ at, ...row }): Purchase => ({
      ...row,
      first: -row.times,
      second: -new Date(at).getTime(),
    }))
    .sort(byRank);
}

/** A failed read is not kept. */
function forgetOnFailure<T>({ histories }: SearchContext, userId: string, reading: Promise<T>) {
  reading.catch(() => histories.delete(userId));
  return reading;
}

/**
 * Each order, move and review writes an event, so one probe of an index tells whether the kept
 * history is current, whichever server made the change.
 */
async function currentHistory(context: SearchContext, userId: string) {
  const { read } = context.db;
  const [events] = await context.db.select<{ latest: string | number | null }>(
    'SELECT max("number") AS "latest" FROM "OrderEvent" WHERE "userId" = ?',
    userId,
  );
  const stamp = String(events?.latest);
  let history = context.histories.get(userId);
  if (history?.stamp !== stamp) {
    history = { stamp, stores: forgetOnFailure(context, userId, readStores(read, userId)) };
    context.histories.set(userId, history);
  }
  return history;
}

/** The stores that the customer has ordered from, by id. */
export const knownStoresOf = async (context: SearchContext, userId: string) =>
  (await currentHistory(context, userId)).stores;

/** In the order of their ranks. */
export async function purchasesOf(context: SearchContext, userId: string) {
  const history = await currentHistory(context, userId);
  history.purchases ??= forgetOnFailure(context, userId, readPurchases(context.db, userId));
  return history.purchases;
}
