import { type PageQuery, type Point, precedes } from '@home-delivery/core';
import { readCursor, toPage } from '../../lib/cursor';
import { LINES, toOrderLine } from '../orders/lines';
import { FLAG } from '../search-index/flags';
import { favouritesOf } from './favourites';
import { habitOf, purchasesOf, type SearchContext } from './history';
import { firstRanked, positionOf, rankSchema } from './ranked-page';
import { ReplyBuilder } from './reply-builder';
import { searchScopeOf } from './search-scope';

type Query = Point & PageQuery;

const ORDERED_BEFORE = { previouslyOrdered: true };

export async function listOrderAgain(context: SearchContext, userId: string, query: Query) {
  const after = readCursor(rankSchema, query.cursor);
  const scope = await searchScopeOf(context, userId, query);
  const known = scope.listed(ORDERED_BEFORE).flatMap((candidate) => {
    const { history, store } = candidate;
    return history ? { first: -habitOf(history), second: 0, id: store.id, candidate, history } : [];
  });

  const reply = new ReplyBuilder(context);
  const ranked = firstRanked(known, query.limit + 1, after);
  const { items, nextCursor } = toPage(ranked, query.limit, positionOf, (each) => each);
  const orders = await context.db.read.order.findMany({
    where: { id: { in: items.map(({ history }) => history.lastOrderId) } },
    select: { id: true, createdAt: true, subtotalMinor: true, lines: LINES },
  });
  return {
    items: items.flatMap(({ candidate, history }) => {
      const order = orders.find(({ id }) => id === history.lastOrderId);
      if (!order) return [];
      const lines = order.lines.map(toOrderLine);
      const lastOrder = { ...order, createdAt: order.createdAt.toISOString(), lines };
      return { ...reply.store(candidate), lastOrder };
    }),
    nextCursor,
  };
}

/** Leaves out what can't be bought from here today: removed, out of stock or out of range. */
export async function listBuyAgain(context: SearchContext, userId: string, query: Query) {
  const after = readCursor(rankSchema, query.cursor);
  const purchases = await purchasesOf(context, userId);
  const scope = await searchScopeOf(context, userId, query);
  const stores = new Map(scope.listed(ORDERED_BEFORE).map((each) => [each.store.id, each]));

  const ranked = [];
  for (const purchase of purchases) {
    if (after && !precedes(after, purchase)) continue;
    const candidate = stores.get(purchase.storeId);
    const slot = candidate?.table.slotOf(purchase.id);
    if (!candidate || slot === undefined || candidate.table.has(slot, FLAG.outOfStock)) continue;
    if (ranked.push({ ...purchase, candidate, slot }) > query.limit) break;
  }

  const reply = new ReplyBuilder(context);
  return reply.finish(
    toPage(ranked, query.limit, positionOf, ({ candidate, slot, times }) => ({
      product: reply.product(candidate, slot),
      store: reply.store(candidate),
      times,
    })),
  );
}

/** A favourite that is sold out stays, since the customer chose it and would look for it. */
export async function listFavouriteProducts(context: SearchContext, userId: string, query: Query) {
  const after = readCursor(rankSchema, query.cursor);
  const favourites = await favouritesOf(context, userId, 'product');
  const scope = await searchScopeOf(context, userId, query);
  const offered = favourites.flatMap(({ targetId: id, storeId, at }) => {
    const indexed = scope.index.get(storeId);
    const [candidate] = indexed ? scope.listedAmong([indexed.number], { maxKm: Infinity }) : [];
    const slot = candidate?.table.slotOf(id);
    if (!candidate || slot === undefined) return [];
    return { first: -at.getTime(), second: 0, id, candidate, slot };
  });

  const reply = new ReplyBuilder(context);
  const ranked = firstRanked(offered, query.limit + 1, after);
  return reply.finish(
    toPage(ranked, query.limit, positionOf, ({ candidate, slot }) => ({
      product: reply.product(candidate, slot),
      store: reply.store(candidate),
    })),
  );
}
