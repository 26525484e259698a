import { type Order, type OrderStatus, isDelivery, statusPath } from '@home-delivery/core';
import { durationText, minutesUntil } from '@/lib/duration';
import { dayNumber, type Format } from '@/lib/format';
import { dueTime } from '@/lib/order-times';
import { plural } from '@/lib/plural';
import type { Tone } from '@/theme/tones';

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

export const itemsText = ({ lines }: Order) =>
  plural(
    lines.reduce((count, line) => count + line.qty, 0),
    'item',
  );

/** A time on the store's clock, with its day unless that is today: "19:45", "Tomorrow, 9:00". */
export function clockText(moment: number, { store }: Order, format: Format, now: number) {
  const isToday = dayNumber(moment, store.timeZone) === dayNumber(now, store.timeZone);
  return (isToday ? format.time : format.dayAndTime)(moment, store.timeZone);
}

/** An open order in a few words: "Arriving in 5 min", "Ready for pickup". */
export function countdownText(order: Order, now: number) {
  if (order.status === 'ready') return 'Ready for pickup';
  const minutes = minutesUntil(dueTime(order), now);
  const verb = isDelivery(order.fulfilment) ? 'Arriving' : 'Ready';
  return minutes > 0 ? `${verb} in ${durationText(minutes)}` : `${verb} soon`;
}

export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
