import {
  MINUTE,
  type Order,
  ordersOn,
  type OrderTrip,
  pickupState,
  type PickupState,
  planPickups,
  promiseOf,
  type RunStart,
  travelMs,
  tripStage,
} from '@home-delivery/core';
import type { Format } from '@/lib/format';
import { plural } from '@/lib/plural';
import type { Push } from '@/services/push/push-service';

/** What the closing reminder allows beyond the way there. */
const CLOSING_NOTICE_MS = 15 * MINUTE;

export type Reminder = Push & { at: number };

type Start = Omit<RunStart, 'from'> & { from: RunStart['from'] | null };

/** "Ready" is a push of its own, which will do unless the order waits for its slot or its store. */
function hasHadItsPush(order: Order, now: number) {
  const { readyAt, dueAt } = promiseOf(order);
  return order.status === 'ready' && dueAt <= Math.max(readyAt, now);
}

function leaveReminder(trip: OrderTrip<Order>, now: number, format: Format): Reminder | null {
  const orders = ordersOn(trip).sort((a, b) => promiseOf(a).dueAt - promiseOf(b).dueAt);
  const [first] = orders;
  const stage = tripStage(trip);
  const isNews = !orders.every((order) => hasHadItsPush(order, now));
  if (!first || stage === 'under_way' || !isNews) return null;

  const { name, timeZone } = first.store;
  const names = trip.stops.map(({ pickups }) => pickups[0].order.store.name);
  const isRun = names.length > 1;
  const due = format.time(promiseOf(first).dueAt, timeZone);
  const reminder = {
    id: `leave:${first.id}`,
    at: trip.leaveAt,
    url: isRun ? '/pickup-run' : `/orders/${first.id}`,
  };
  if (stage === 'waiting') {
    // A closed app never hears that the store accepted, so this one asks the customer to look.
    const body = `Your pickup at ${name} is at ${due}. See that the store has accepted it.`;
    return trip.leaveAt > now ? { ...reminder, title: 'Check your order, then leave', body } : null;
  }
  return {
    ...reminder,
    title: `Time to leave for ${isRun ? 'your pickup run' : name}`,
    body: isRun
      ? `${plural(names.length, 'stop')}: ${names.join(', ')}.`
      : `Your order should be ready at ${due}.`,
  };
}

/** Stands in for the store's own word, which reaches only a running app. */
function readyReminder(order: Order, { kind, dueAt }: PickupState, now: number): Reminder | null {
  const isKnown = order.status === 'ready' || kind === 'store_closed';
  if (isKnown || dueAt <= now || order.arrival?.state === 'here') return null;
  return {
    id: `ready:${order.id}`,
    at: dueAt,
    title: `Your ${order.store.name} order should be ready now`,
    body: 'Open your pass for the latest.',
    url: `/orders/${order.id}`,
  };
}

function closingReminder(order: Order, start: Start, format: Format): Reminder | null {
  const { store, status, arrival } = order;
  const { dueAt, closesAt } = promiseOf(order);
  if (closesAt === null || closesAt <= start.now || order.storeUnavailable) return null;
  if (status === 'placed' || arrival?.state === 'here') return null;

  const wayMs = start.from ? travelMs(start.from, store, start.mode) : 0;
  const at = Math.max(closesAt - wayMs - CLOSING_NOTICE_MS, dueAt);
  if (at >= closesAt) return null;
  return {
    id: `closing:${order.id}`,
    at,
    title: `${store.name} closes at ${format.time(closesAt, store.timeZone)}`,
    body: 'Your order is still waiting there.',
    url: `/orders/${order.id}`,
  };
}

/** Every reminder that these waiting orders call for, those already due included. */
export function pickupReminders(orders: Order[], start: Start, format: Format) {
  const { from, now } = start;
  const trips = from ? planPickups(orders, { ...start, from }) : [];
  return [
    ...trips.map((trip) => leaveReminder(trip, now, format)),
    ...orders.map((order) => readyReminder(order, pickupState(order, trips, now), now)),
    ...orders.map((order) => closingReminder(order, start, format)),
  ].filter((reminder) => reminder !== null);
}
