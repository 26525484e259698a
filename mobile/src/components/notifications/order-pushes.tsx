import { distanceKm, type OrderNotification } from '@home-delivery/core';
import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useFormat } from '@/hooks/use-format';
import { bodyOf, notificationUrl, refreshNotifications } from '@/services/notifications';
import { useActiveOrders } from '@/services/orders';
import { pushService } from '@/services/push';
import { useSocketEvent } from '@/services/socket';
import { onSignOut } from '@/stores/session';

onSignOut(() => pushService.cancelAll());

/** An order has one push for its progress, which each status and position replaces, and one for its chat. */
const pushId = ({ kind, orderId }: Pick<OrderNotification, 'kind' | 'orderId'>) =>
  `${kind}-${orderId}`;

/** Mounted once while signed in: shows socket events as pushes, and opens a tapped push's page. */
export function OrderPushes() {
  const format = useFormat();
  const pathname = usePathname();
  const orders = useActiveOrders().data ?? [];
  const hasOpenOrder = orders.length > 0;
  const shownProgress = useRef(new Map<string, string>());

  // Permission is asked for once there is something to be told about.
  useEffect(() => {
    if (hasOpenOrder) void pushService.register();
  }, [hasOpenOrder]);

  useEffect(() => pushService.onTap(({ url }) => router.navigate(url)), []);

  useSocketEvent('notification', (notification) => {
    const { kind, title } = notification;
    const body = bodyOf(notification, format);
    const url = notificationUrl(notification);
    const isBeingRead = kind === 'message' && pathname === url && focusManager.isFocused();
    refreshNotifications(notification);
    if (!isBeingRead) void pushService.show({ id: pushId(notification), title, body, url });
  });

  useSocketEvent('agent:position', (position) => {
    const order = orders.find(({ id }) => id === position.orderId);
    if (order?.status !== 'picked_up_by_agent' || !order.address) return;
    if (order.agentPosition && position.at < order.agentPosition.at) return;

    const away = format.distance(distanceKm(position, order.address));
    const body = `${order.agentName ?? 'Your agent'} is ${away} away.`;
    const before = shownProgress.current.get(order.id);
    if (body === before) return;
    shownProgress.current.set(order.id, body);
    const progress = { kind: 'status', orderId: order.id } as const;
    void pushService.show({
      id: pushId(progress),
      title: `Your ${order.store.name} order is on the way`,
      body,
      url: notificationUrl(progress),
      quiet: before !== undefined,
    });
  });

  return null;
}
