import { MINUTE } from '../rules/time';
import { NOTICEABLE_DELAY_MS, type PickupOrder, type PickupPromise, promiseOf } from './promise';
import { type Pickup, planTrips, type RunStart, type Trip } from './run';

export type OrderPickup<Order> = Pickup & { order: Order };
export type OrderTrip<Order> = Trip<OrderPickup<Order>>;

export type PickupKind =
  | 'store_closed'
  | 'waiting_for_store'
  | 'ready'
  | 'running_late'
  | 'delayed'
  | 'leave_now'
  | 'leave_at'
  /** On time, with no advice to give: the customer has set off, or could be anywhere. */
  | 'on_time';

/** All that any screen or reminder says about when to collect an order. */
export interface PickupState extends PickupPromise {
  kind: PickupKind;
  /** When to set off on this order's trip. Null while it would be wrong to advise that. */
  leaveAt: number | null;
  /** The store would be closed by the time that the customer got there. */
  closedOnArrival: boolean;
}

/** Paused, gone, or past the closing time that was last heard of. No trip goes there. */
const isOutOfReach = (order: PickupOrder, now: number) =>
  order.storeUnavailable || (promiseOf(order).closesAt ?? Infinity) <= now;

function toPickup<Order extends PickupOrder>(order: Order): OrderPickup<Order> {
  const { storeId, store, pickupAt } = order;
  const { dueAt, closesAt } = promiseOf(order);
  const urgency = pickupAt ? 'booked' : store.category === 'food' ? 'hot' : 'keeps';
  return { order, storeId, lat: store.lat, lng: store.lng, dueAt, closesAt, urgency };
}

export const planPickups = <Order extends PickupOrder>(orders: readonly Order[], start: RunStart) =>
  planTrips(orders.filter((order) => !isOutOfReach(order, start.now)).map(toPickup), start);

export const ordersOn = <Order>({ stops }: OrderTrip<Order>) =>
  stops.flatMap(({ pickups }) => pickups.map(({ order }) => order));

export const tripOf = <Order extends PickupOrder>(order: Order, trips: OrderTrip<Order>[]) =>
  trips.find((trip) => ordersOn(trip).some(({ id }) => id === order.id));

/** Whether to set off: not before a store has accepted, and not a second time. */
export function tripStage(trip: OrderTrip<PickupOrder>) {
  const orders = ordersOn(trip);
  if (orders.some(({ arrival }) => arrival)) return 'under_way';
  return orders.every(({ status }) => status === 'placed') ? 'waiting' : 'planned';
}

function kindOf(order: PickupOrder, leaveAt: number | null, now: number): PickupKind {
  const { readyAt, dueAt, delayedFrom } = promiseOf(order);
  if (isOutOfReach(order, now)) return 'store_closed';
  if (order.status === 'placed') return 'waiting_for_store';

  const opensAt = Date.parse(order.storeOpensAt ?? order.createdAt);
  if (readyAt <= now && opensAt > now) return 'store_closed';
  if (order.status === 'ready') return 'ready';
  if (now >= dueAt + NOTICEABLE_DELAY_MS) return 'running_late';
  if (delayedFrom !== null) return 'delayed';
  if (leaveAt === null) return 'on_time';
  return leaveAt > now ? 'leave_at' : 'leave_now';
}

/** The state of a takeaway that is waiting. `trips` are from `planPickups`, or none without a start. */
export function pickupState(
  order: PickupOrder,
  trips: OrderTrip<PickupOrder>[],
  now: number,
): PickupState {
  const trip = tripOf(order, trips);
  const stop = trip?.stops.find(({ pickups }) => pickups.some((it) => it.order.id === order.id));
  const isAdvised = trip && order.status !== 'placed' && tripStage(trip) === 'planned';
  const leaveAt = isAdvised ? trip.leaveAt : null;
  return {
    ...promiseOf(order),
    kind: kindOf(order, leaveAt, now),
    leaveAt,
    closedOnArrival: stop?.closed === true && order.arrival?.state !== 'here',
  };
}

/** Someone who would get there this long before the order is due has probably tapped by mistake. */
const FAR_TOO_EARLY_MS = 30 * MINUTE;

export const isFarTooEarly = ({ kind, dueAt }: PickupState, arriveAt: number) =>
  kind !== 'ready' && dueAt - arriveAt > FAR_TOO_EARLY_MS;
