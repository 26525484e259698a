import { isDelivery } from '@home-delivery/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Composer } from '@/components/chat/composer';
import { Thread } from '@/components/chat/thread';
import { OrderPending } from '@/components/orders/order-pending';
import { Page } from '@/components/shell/page';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { useOrder } from '@/services/orders';
import { useSocketConnected } from '@/services/socket';

export default function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, query } = useOrder(id);
  const isConnected = useSocketConnected();

  if (!order) return <OrderPending title="Chat" query={query} />;
  if (!isDelivery(order.fulfilment)) return <Redirect href={`/orders/${id}`} />;

  const { agentName, store } = order;
  const isOpen = isActive(order);
  return (
    <Page
      title={agentName ?? 'Your agent'}
      subtitle={joinFacts(agentName && 'Your agent', `${store.name} order`)}
      leading={agentName && <Avatar name={agentName} size={38} />}
      back={`/orders/${id}`}
      offlineHint="New messages will load later."
      scroll={false}
      footer={
        isOpen ? (
          <Composer orderId={id} canSend={isConnected} />
        ) : (
          <Text color="muted" className="text-center">
            This order has closed, so the chat is read-only.
          </Text>
        )
      }
    >
      <Thread order={order} canSend={isOpen && isConnected} />
    </Page>
  );
}
