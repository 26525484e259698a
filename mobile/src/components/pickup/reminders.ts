import {
  distanceKm,
  leaveBy,
  MINUTE,
  type Order,
  type RunStart,
  travelMinutes,
} from '@home-delivery/core';
import type { Format } from '@/lib/format';
import { closingTime, collectableTime } from '@/lib/orders/times';
import { plural } from '@/lib/plural';
import type { Push } from '@/services/push/push-service';
import { planRun } from './pickups';

/** The closing reminder's margin, on top of the travel time. */
const CLOSING_NOTICE_MS = 15 * MINUTE;

export type Reminder = Push & { at: number };

type Start = Omit<RunStart, 'from'> & { from: RunStart['from'] | null };

/** An order that is ready has had a push of its own. */
const isBeingMade = ({ status }: Order) => status === 'accepted' || status === 'preparing';

function leaveReminders(orders: Order[], start: RunStart, format: Format): Reminder[] {
  const notSetOff = orders.filter((order) => order.status !== 'placed' && !order.arrival);
  const run = planRun(notSetOff, start);
  const onRun = run.visits.length > 1 ? run.visits.map((visit) => visit.stop.order) : [];

  const reminders = notSetOff
    .filter((order) => isBeingMade(order) && !onRun.includes(order))
    .map((order) => {
      const { name, timeZone } = order.store;
      const readyAt = collectableTime(order);
      return {
        id: `leave:${order.id}`,
        at: leaveBy(readyAt, distanceKm(start.from, order.store), start.mode),
        title: `Time to leave for ${name}`,
        body: `Your order should be ready at ${format.time(readyAt, timeZone)}.`,
        url: `/orders/${order.id}`,
      };
    });
  if (!onRun.some(isBeingMade)) return reminders;
  const forRun = {
    id: 'leave:run',
    at: run.leaveAt,
    title: 'Time to leave for your pickup run',
    body: `${plural(onRun.length, 'stop')}: ${onRun.map((order) => order.store.name).join(', ')}.`,
    url: '/pickup-run',
  };
  return [forRun, ...reminders];
}

function closingReminders(order: Order, { from, now, mode }: Start, format: Format): Reminder[] {
  const { store, status, arrival } = order;
  const closesAt = closingTime(order);
  if (closesAt === null || closesAt <= now) return [];
  if (status === 'placed' || arrival?.state === 'here') return [];

  const wayMs = from ? travelMinutes(distanceKm(from, store), mode) * MINUTE : 0;
  const at = Math.max(closesAt - wayMs - CLOSING_NOTICE_MS, collectableTime(order));
  if (at >= closesAt) return [];
  return [
    {
      id: `closing:${order.id}`,
      at,
      title: `${store.name} closes at ${format.time(closesAt, store.timeZone)}`,
      body: 'Your order is still waiting there.',
      url: `/orders/${order.id}`,
    },
  ];
}

/** Every reminder that these waiting orders call for, those already due included. */
export const pickupReminders = (orders: Order[], start: Start, format: Format) => [
  ...(start.from ? leaveReminders(orders, { ...start, from: start.from }, format) : []),
  ...orders.flatMap((order) => closingReminders(order, start, format)),
];
