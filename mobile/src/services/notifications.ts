import type { NotificationFilter, OrderNotification } from '@home-delivery/core';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import type { Format } from '@/lib/format';
import { ignore } from '@/lib/ignore';
import { clockText } from '@/lib/orders/order-words';
import { api } from './api';
import { refreshOrders } from './orders';
import { PAGED, queryClient, SAVED_OFFLINE } from './query-client';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: ['notifications'],
  queryFn: ({ pageParam: cursor, signal }) =>
    api.listNotifications({ query: { cursor: cursor || undefined, limit: 30 } }, { signal }),
  ...PAGED,
  ...SAVED_OFFLINE,
});

export const useUnreadCount = () =>
  useInfiniteQuery({ ...notificationsQuery, select: ({ pages }) => pages[0]?.unread }).data ?? 0;

/** Each order counts its unread messages, so news of those makes the orders stale too. */
export function refreshNotifications({ kind }: NotificationFilter) {
  void queryClient.invalidateQueries(notificationsQuery);
  if (kind !== 'status') void refreshOrders();
}

/** If that fails they stay unread, which the list shows. */
export function markNotificationsRead(body: NotificationFilter = {}) {
  api.markNotificationsRead({ body }).then(() => refreshNotifications(body), ignore);
}

export const notificationUrl = ({ kind, orderId }: Pick<OrderNotification, 'kind' | 'orderId'>) =>
  kind === 'message' ? `/orders/${orderId}/chat` : `/orders/${orderId}`;

/** The server leaves a delay's times to the app, which knows how the customer writes them. */
export function bodyOf({ body, delay, at, timeZone }: OrderNotification, format: Format) {
  if (!delay || !timeZone) return body;
  const clock = (moment: string) =>
    clockText(Date.parse(moment), { store: { timeZone } }, format, Date.parse(at));
  return `${body} Now ${clock(delay.to)}, instead of ${clock(delay.from)}.`;
}
