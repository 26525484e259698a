import { isDelivery } from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { DAY } from '../../lib/time';
import { openIntervals } from '../hours/timetable';

const LOOK_AHEAD_MS = 7 * DAY;

/**
 * Returns the function that gives the first opening of one of these stores to end after a moment,
 * by the hours that it has today. A store that is paused or gone has none.
 */
export async function nextOpeningsFor(
  { clock, settings }: Dependencies,
  read: Reader,
  storeIds: string[],
) {
  const where = { id: { in: [...new Set(storeIds)] }, paused: false };
  const select = { id: true, hours: true, timeZone: true };
  const stores = storeIds.length > 0 ? await read.store.findMany({ where, select }) : [];
  const now = clock().getTime();
  const horizon = now + LOOK_AHEAD_MS;
  // Openings are cut off at both ends of the week, where nothing really opens or closes.
  const realMoment = (at: number) => (at > now && at < horizon ? new Date(at) : null);

  return (storeId: string, after: Date) => {
    const store = stores.find(({ id }) => id === storeId);
    const openings = store ? openIntervals(store, settings.region, now, horizon) : [];
    const next = openings.find(({ to }) => to > after.getTime());
    return next && { opensAt: realMoment(next.from), closesAt: realMoment(next.to) };
  };
}

const isWaiting = (order: Order) => !isDelivery(order.fulfilment) && !order.closedAt;

/** Returns the function that gives the opening in which a waiting takeaway can next be collected. */
export async function pickupWindowsFor(deps: Dependencies, orders: Order[]) {
  const storeIds = orders.filter(isWaiting).map((order) => order.storeId);
  const nextOpening = await nextOpeningsFor(deps, deps.db.read, storeIds);

  return (order: Order) => {
    const { storeId, readyAt, pickupAt } = order;
    const dueAt = pickupAt && pickupAt > readyAt ? pickupAt : readyAt;
    const opening = isWaiting(order) ? nextOpening(storeId, dueAt) : undefined;
    return {
      storeOpensAt: opening?.opensAt?.toISOString() ?? null,
      storeClosesAt: opening?.closesAt?.toISOString() ?? null,
      storeUnavailable: isWaiting(order) && !opening,
    };
  };
}
