import { HANDOVER, type Order } from '@home-delivery/core';
import type { Format } from '@/lib/format';
import { clockText } from '@/lib/orders/order-words';
import { closingTime } from '@/lib/orders/times';

export function paymentText({ paymentMethodId, status, totalMinor }: Order, format: Format) {
  const amount = format.money(totalMinor);
  if (status === 'cancelled') return amount;
  const isDue = paymentMethodId === HANDOVER && status !== 'collected';
  return isDue ? `${amount} to pay at the counter` : `${amount} paid`;
}

/** "Closes 21:00", "Opens 9:00 tomorrow", or nothing for a store that stays open. */
export function opensOrClosesText(order: Order, format: Format, now: number) {
  const opensAt = Date.parse(order.storeOpensAt ?? '');
  if (opensAt > now) return `Opens ${clockText(opensAt, order, format, now)}`;
  const closesAt = closingTime(order);
  if (closesAt === null) return null;
  return `${closesAt > now ? 'Closes' : 'Closed at'} ${clockText(closesAt, order, format, now)}`;
}
