import { HOUR, itemCount, type Order, type OrderStatus, statusPath } from '@home-delivery/core';
import type { Tone } from '@/theme/tones';
import { durationText, minutesUntil } from '../duration';
import { dayNumber, type Format } from '../format';
import { plural } from '../plural';
import { isUncharged, netTotalMinor } from './amounts';
import { isActive } from './changes';
import { arrivalTime, isLate, lastStepTime } from './times';

export const STATUS_LOOKS: Record<OrderStatus, { label: string; tone: Tone }> = {
  placed: { label: 'Placed', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'info' },
  preparing: { label: 'Preparing', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  picked_up_by_agent: { label: 'On the way', tone: 'brand' },
  delivered: { label: 'Delivered', tone: 'success' },
  collected: { label: 'Collected', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const statusLook = (order: Order): { label: string; tone: Tone } =>
  order.notCollected ? { label: 'Not collected', tone: 'warning' } : STATUS_LOOKS[order.status];

export function progressOf({ fulfilment, status }: Order) {
  const path = statusPath(fulfilment);
  return { done: path.indexOf(status) + 1, total: path.length };
}

export const itemsText = ({ lines }: Order) => plural(itemCount(lines), 'item');

/** A time on the store's clock, with its day unless that goes without saying: "19:45", "9:00 tomorrow". */
export function clockText(
  moment: number,
  { store }: { store: Pick<Order['store'], 'timeZone'> },
  format: Format,
  now: number,
) {
  const daysApart = Math.abs(dayNumber(moment, store.timeZone) - dayNumber(now, store.timeZone));
  const time = format.time(moment, store.timeZone);
  if (daysApart === 0 || Math.abs(moment - now) < HOUR) return time;
  const day = format.day(moment, store.timeZone);
  return `${time} ${daysApart === 1 ? day.toLowerCase() : `on ${day}`}`;
}

/** "$12.90", "$12.90 refunded", "$8.40 after refunds", "Not charged" */
export function amountText(order: Order, { money }: Format) {
  if (isUncharged(order)) return 'Not charged';
  const netMinor = netTotalMinor(order);
  if (netMinor > 0 && netMinor < order.totalMinor) return `${money(netMinor)} after refunds`;
  if (order.refundOwedMinor > 0) return `${money(order.refundOwedMinor)} to be refunded`;
  if (order.refundedMinor > 0) return `${money(order.refundedMinor)} refunded`;
  return money(netMinor);
}

/** For a delivery, or any order that has ended. A waiting takeaway has `stateWords`. */
export function whenText(order: Order, format: Format, now: number) {
  if (!isActive(order)) return `At ${format.time(lastStepTime(order), order.store.timeZone)}`;
  const due = clockText(arrivalTime(order), order, format, now);
  if (isLate(order, now)) return `Running late, was due ${due}`;
  return order.status === 'picked_up_by_agent' ? `Arrives ${due}` : `Arrives about ${due}`;
}

/** An open delivery in a few words: "Arriving in 5 min". */
export function countdownText(order: Order, now: number) {
  if (isLate(order, now)) return 'Running late';
  const minutes = minutesUntil(arrivalTime(order), now);
  return minutes > 0 ? `Arriving in ${durationText(minutes)}` : 'Arriving soon';
}
