import { useEffect, useState } from 'react';
import { usePickupReminders } from '@/components/pickup/use-pickup-reminders';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { statusLook } from '@/lib/orders/order-words';
import { receiveMessage, resendUnsent } from '@/services/chat';
import { applyPosition, applyStatus, refreshOrders, useFreshPickups } from '@/services/orders';
import { useSocketConnected, useSocketEvent } from '@/services/socket';

/** Mounted once while signed in: keeps every screen's orders and chats up to date. */
export function OrderEvents() {
  const [news, setNews] = useState('');
  useAnnouncement(news);
  useFreshPickups();
  usePickupReminders();

  const isConnected = useSocketConnected();
  useEffect(() => {
    if (isConnected) void resendUnsent();
  }, [isConnected]);

  useSocketEvent('order:status', (change) => {
    const order = applyStatus(change);
    if (order) setNews(`${order.store.name} order: ${statusLook(order).label}`);
  });
  useSocketEvent('order:changed', () => void refreshOrders());
  useSocketEvent('agent:position', applyPosition);
  useSocketEvent('chat:message', receiveMessage);

  return (
    <Text
      role="status"
      aria-live="polite"
      numberOfLines={1}
      className="absolute h-px w-px overflow-hidden opacity-0"
    >
      {news}
    </Text>
  );
}
