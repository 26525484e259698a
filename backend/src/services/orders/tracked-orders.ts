import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Reader } from '../../lib/database/database';
import { assertOpen, orderOrNotFound, seenBy } from './order-row';

const MAX_IDS_PER_QUERY = 500;

/**
 * Returns the function that gives an open delivery's customer and stored position. Calls that come
 * together share a query, since after a restart every agent's next report needs one.
 */
export function createOrderReader(read: Reader) {
  let waiting: ReturnType<typeof startBatch> | null = null;

  function startBatch() {
    const ids: string[] = [];
    const orders = nextTurn().then(() => {
      waiting = null;
      return read.order.findMany({
        where: { id: { in: ids }, ...seenBy('delivery') },
        select: { id: true, userId: true, closedAt: true, position: true },
      });
    });
    return { ids, orders };
  }

  return async (id: string) => {
    if (!waiting || waiting.ids.length === MAX_IDS_PER_QUERY) waiting = startBatch();
    waiting.ids.push(id);
    const order = orderOrNotFound((await waiting.orders).find((each) => each.id === id) ?? null);
    assertOpen(order);
    return { userId: orderOrNotFound(order.userId), stored: order.position };
  };
}
