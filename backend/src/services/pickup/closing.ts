import { isDelivery } from '@home-delivery/core';
import type { Basics } from '../../context';
import type { Order } from '../../generated/sqlite/client';
import { openIntervals } from '../catalog/hours';
import { DAY } from '../../lib/time';

const LOOK_AHEAD_MS = 7 * DAY;

const isWaiting = (order: Order) => !isDelivery(order.fulfilment) && !order.closedAt;

/**
 * Returns the function that gives a waiting takeaway's closing time: the end of the opening in
 * which it can next be collected, by the hours that its store has today.
 */
export async function closingTimesFor({ db, clock, settings }: Basics, orders: Order[]) {
  const ids = [...new Set(orders.filter(isWaiting).map((order) => order.storeId))];
  const select = { id: true, hours: true, timeZone: true };
  const stores = ids.length
    ? await db.read.store.findMany({ where: { id: { in: ids } }, select })
    : [];

  return (order: Order) => {
    const store = isWaiting(order) && stores.find(({ id }) => id === order.storeId);
    if (!store) return null;
    const from = Math.max(...[clock(), order.readyAt, order.pickupAt].map(Number));
    const [next] = openIntervals(store, settings.region.country, from, from + LOOK_AHEAD_MS);
    return next && next.to < from + LOOK_AHEAD_MS ? new Date(next.to).toISOString() : null;
  };
}
