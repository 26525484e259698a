import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { hasTerm, type PageQuery, phraseOf, requiredTerms, termsOf } from '@home-delivery/core';
import type { Prisma } from '../../generated/sqlite/client';
import { byCreation } from '../../lib/cursor';
import type { Reader } from '../../lib/database/database';
import { replacementOf } from './lines';
import { numberOf, STEPS, storeOf } from './order-row';

const BATCH_SIZE = 100;

const SEARCHED = {
  id: true,
  createdAt: true,
  store: true,
  lines: { select: { name: true, replacement: true } },
  events: STEPS,
} satisfies Prisma.OrderSelect;

type SearchedOrder = Prisma.OrderGetPayload<{ select: typeof SEARCHED }>;

/** Every word must be in the store's name or an item's, or be the start of the order's number. */
function matcherFor(query: string) {
  const terms = requiredTerms(termsOf(query.replace(/^order\s*(?=#?\d)/i, '')));
  return (order: SearchedOrder) => {
    const items = order.lines.flatMap((line) => [line.name, replacementOf(line)?.name]);
    const names = phraseOf([storeOf(order).name, ...items].join(', '));
    return terms.every((term) => numberOf(order).startsWith(term.text) || hasTerm(names, term));
  };
}

/**
 * The ids of enough matching orders to fill a page, newest first. They are matched here and not in
 * SQL, since the two databases differ on case and neither ignores accents.
 */
export async function findMatchingOrders(
  read: Reader,
  where: Prisma.OrderWhereInput,
  query: string,
  page: PageQuery,
) {
  const matches = matcherFor(query);
  const ids: string[] = [];
  let { cursor } = page;
  do {
    const batch = byCreation({ limit: BATCH_SIZE, cursor }, 'desc');
    const rows = await read.order.findMany({
      where: { AND: [where, batch.where] },
      select: SEARCHED,
      ...batch.window,
    });
    const { items, nextCursor } = batch.toPage(rows, (row) => row);
    ids.push(...items.filter(matches).map(({ id }) => id));
    cursor = nextCursor ?? undefined;
    await yieldToRequests();
  } while (cursor && ids.length <= page.limit);
  return ids;
}
