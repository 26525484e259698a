import type { Order } from '../api/orders';
import { MINUTE } from '../rules/time';

/** A ready time that moves by less than this is no delay, and an order overdue by less is not late. */
export const NOTICEABLE_DELAY_MS = 5 * MINUTE;

/** What the times of a takeaway are worked out from. */
export type PickupOrder = Pick<
  Order,
  | 'id'
  | 'storeId'
  | 'status'
  | 'timeline'
  | 'createdAt'
  | 'pickupAt'
  | 'readyAt'
  | 'promisedAt'
  | 'storeOpensAt'
  | 'storeClosesAt'
  | 'storeUnavailable'
  | 'arrival'
> & { store: Pick<Order['store'], 'lat' | 'lng' | 'category'> };

/** Times are epoch milliseconds. */
export interface PickupPromise {
  /** When the order was, or is expected to be, at the counter. */
  readyAt: number;
  /** When to collect it: once it is ready, its booked time has come and its store is open. */
  dueAt: number;
  /** What had been promised, if the store has put that off and the order is not ready yet. */
  delayedFrom: number | null;
  /** Null for a store that stays open. */
  closesAt: number | null;
}

const timeOf = (instant: string | null) => (instant === null ? null : Date.parse(instant));

export function promiseOf(order: PickupOrder): PickupPromise {
  const bookedAt = timeOf(order.pickupAt) ?? -Infinity;
  const readySince = order.timeline.find(({ status }) => status === 'ready')?.at;
  const estimate = Math.max(bookedAt, Date.parse(order.readyAt ?? order.createdAt));
  const readyAt = readySince ? Date.parse(readySince) : estimate;
  const promisedAt = timeOf(order.promisedAt) ?? readyAt;
  return {
    readyAt,
    dueAt: Math.max(readyAt, bookedAt, timeOf(order.storeOpensAt) ?? -Infinity),
    delayedFrom: !readySince && readyAt - promisedAt >= NOTICEABLE_DELAY_MS ? promisedAt : null,
    closesAt: timeOf(order.storeClosesAt),
  };
}
