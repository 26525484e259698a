import { HANDOVER, type Order, type PickupState, promiseOf } from '@home-delivery/core';
import { durationText, minutesUntil } from '@/lib/duration';
import type { Format } from '@/lib/format';
import { joinFacts } from '@/lib/join-facts';
import { netTotalMinor } from '@/lib/orders/amounts';
import { clockText } from '@/lib/orders/order-words';

export const isPaidAtCounter = ({ paymentMethodId, status }: Order) =>
  paymentMethodId === HANDOVER && status !== 'collected';

export function paymentText(order: Order, format: Format) {
  if (order.status === 'cancelled') return format.money(order.totalMinor);
  const amount = format.money(netTotalMinor(order));
  return isPaidAtCounter(order) ? `${amount} to pay at the counter` : `${amount} paid`;
}

/** "Closes 21:00", "Opens 9:00 tomorrow", or nothing for a store that stays open. */
export function opensOrClosesText(order: Order, format: Format, now: number) {
  if (order.storeUnavailable) return null;
  const opensAt = Date.parse(order.storeOpensAt ?? '');
  if (opensAt > now) return `Opens ${clockText(opensAt, order, format, now)}`;
  const { closesAt } = promiseOf(order);
  if (closesAt === null) return null;
  return `${closesAt > now ? 'Closes' : 'Closed at'} ${clockText(closesAt, order, format, now)}`;
}

/** A state as a `title` over its `detail`, or as one `line`. */
export function stateWords(order: Order, state: PickupState, format: Format, now: number) {
  const { kind, readyAt, dueAt, delayedFrom } = state;
  const clock = (at: number) => clockText(at, order, format, now);
  const expected = order.pickupAt ? `Pick up at ${clock(dueAt)}` : `Ready about ${clock(dueAt)}`;
  const words = (title: string, detail: string, line = joinFacts(title, detail)) => ({
    title,
    detail,
    line,
  });

  switch (kind) {
    case 'store_closed': {
      const opens = !order.storeUnavailable && dueAt > now;
      return words('Store closed', opens ? `Pick up from ${clock(dueAt)}` : 'Ask before you go');
    }
    case 'waiting_for_store':
      return words('Waiting for the store', expected);
    case 'ready': {
      const when =
        order.pickupAt && dueAt > now
          ? `Booked for ${clock(dueAt)}`
          : `Ready since ${clock(readyAt)}`;
      return words('Ready for pickup', when, when);
    }
    case 'running_late':
      return words(
        'Running late',
        `Was due ${clock(dueAt)}`,
        `Running late, was due ${clock(dueAt)}`,
      );
    case 'delayed': {
      const times = `${clock(delayedFrom ?? dueAt)} to ${clock(dueAt)}`;
      return words('Delayed', `Moved from ${times}`, `Delayed from ${times}`);
    }
    default: {
      const minutes = minutesUntil(dueAt, now);
      return words(
        minutes > 0 ? `Ready in ${durationText(minutes)}` : 'Ready soon',
        expected,
        expected,
      );
    }
  }
}

/** "Leave by 19:40", "Leave now" */
export const leaveText = (leaveAt: number, order: Order, format: Format, now: number) =>
  leaveAt > now ? `Leave by ${clockText(leaveAt, order, format, now)}` : 'Leave now';

/** The time to leave, for a list. Nothing where none is advised. */
export const adviceText = (order: Order, { leaveAt }: PickupState, format: Format, now: number) =>
  leaveAt !== null && leaveText(leaveAt, order, format, now);
