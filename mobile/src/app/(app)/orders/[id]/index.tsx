import { isDelivery } from '@home-delivery/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { DeliveryPage } from '@/components/orders/delivery-page';
import { OrderPending } from '@/components/orders/order-pending';
import { PickupPage } from '@/components/orders/pickup-page';
import { markNotificationsRead } from '@/services/notifications';
import { useOrder } from '@/services/orders';

export default function OrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, query } = useOrder(id);
  const status = order?.status;
  useEffect(() => {
    if (status) markNotificationsRead({ orderId: id, kind: 'status' });
  }, [id, status]);

  if (!order) return <OrderPending title="Order" query={query} />;
  if (isDelivery(order.fulfilment)) return <DeliveryPage order={order} />;
  return <PickupPage order={order} />;
}
