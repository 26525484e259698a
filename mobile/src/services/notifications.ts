import type { OrderNotification } from '@home-delivery/core';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { ignore } from '@/lib/ignore';
import { api } from './api';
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

export const refreshNotifications = () => queryClient.invalidateQueries(notificationsQuery);

/** One order's, or all. If that fails they stay unread, which the list shows. */
export function markNotificationsRead(orderId?: string) {
  api.markNotificationsRead({ body: { orderId } }).then(refreshNotifications).catch(ignore);
}

export const pageAbout = ({ kind, orderId }: Pick<OrderNotification, 'kind' | 'orderId'>) =>
  kind === 'message' ? `/orders/${orderId}/chat` : `/orders/${orderId}`;
