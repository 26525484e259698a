import { setTimeout as sleep } from 'node:timers/promises';
import { type Api, MAX_PAGE_SIZE, OPEN_STATUSES, type PartnerOrder } from '@home-delivery/core';

const LONG_POLL_SECONDS = 25;
export const RETRY_MS = 1000;

/** Every order that hasn't ended, or the newest `limit` at each status. */
export async function listOpenOrders(api: Api, limit = Infinity) {
  // By id, because an order that moves on meanwhile is listed twice.
  const orders = new Map<string, PartnerOrder>();
  for (const status of OPEN_STATUSES) {
    let [cursor, count] = [undefined as string | undefined, 0];
    do {
      const query = { status, cursor, limit: Math.min(limit, MAX_PAGE_SIZE) };
      const { items, nextCursor } = await api.listPartnerOrders({ query });
      for (const order of items) orders.set(order.id, order);
      [cursor, count] = [nextCursor ?? undefined, count + items.length];
    } while (cursor && count < limit);
  }
  return [...orders.values()];
}

async function follow(api: Api, onOrder: (order: PartnerOrder) => void, signal: AbortSignal) {
  const read = (after: string | undefined, wait: number) =>
    api.listEvents(
      { query: { after, wait, limit: MAX_PAGE_SIZE } },
      { signal, timeout: 2 * LONG_POLL_SECONDS * 1000 },
    );

  // A real system would store its cursor. This one skips to the end and looks at what is open.
  let page = await read(undefined, 0);
  while (page.items.length > 0) page = await read(page.nextCursor, 0);
  (await listOpenOrders(api)).forEach(onOrder);

  for (;;) {
    page = await read(page.nextCursor, LONG_POLL_SECONDS);
    for (const id of new Set(page.items.map((event) => event.orderId))) {
      onOrder(await api.getPartnerOrder({ params: { id } }, { signal }));
    }
  }
}

/** Calls back with each open order, and again whenever something happens to an order. */
export async function followOrders(...[api, onOrder, signal]: Parameters<typeof follow>) {
  while (!signal.aborted) {
    // Starting over misses nothing, whether the server was away or its database was restored.
    await follow(api, onOrder, signal)
      .catch(() => sleep(RETRY_MS, undefined, { signal }))
      .catch(() => undefined);
  }
}
