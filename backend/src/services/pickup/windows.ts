import { isDelivery } from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Dependencies } from '../../lib/dependencies';
import { DAY } from '../../lib/time';
import { openIntervals } from '../hours/timetable';

const LOOK_AHEAD_MS = 7 * DAY;

const isWaiting = (order: Order) => !isDelivery(order.fulfilment) && !order.closedAt;

/**
 * Returns the function that gives the opening in which a waiting takeaway can next be collected,
 * by the hours that its store has today.
 */
export async function pickupWindowsFor({ db, clock, settings }: Dependencies, orders: Order[]) {
  const ids = [...new Set(orders.filter(isWaiting).map((order) => order.storeId))];
  const select = { id: true, hours: true, timeZone: true };
  const stores =
    ids.length > 0 ? await db.read.store.findMany({ where: { id: { in: ids } }, select }) : [];
  const now = clock().getTime();
  const horizon = now + LOOK_AHEAD_MS;
  // Openings are cut off at both ends of the week, where nothing really opens or closes.
  const realMoment = (at = now) => (at > now && at < horizon ? new Date(at).toISOString() : null);

  return (order: Order) => {
    const store = isWaiting(order) && stores.find(({ id }) => id === order.storeId);
    const openings = store ? openIntervals(store, settings.region, now, horizon) : [];
    const due = Math.max(order.readyAt.getTime(), order.pickupAt?.getTime() ?? now);
    const next = openings.find(({ to }) => to > due);
    return { storeOpensAt: realMoment(next?.from), storeClosesAt: realMoment(next?.to) };
  };
}
