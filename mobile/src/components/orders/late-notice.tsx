import { canMove, type Order } from '@home-delivery/core';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Notice } from '@/components/ui/notice';
import { SupportButton } from './help/support-button';

function whereItIs(order: Order) {
  const { store, status, agentName } = order;
  if (status === 'picked_up_by_agent') return `${agentName ?? 'Your agent'} still has your order`;
  return canMove(order, 'cancelled', 'customer')
    ? `${store.name} hasn't accepted your order yet, so you can still cancel it`
    : `Your order hasn't left ${store.name} yet`;
}

/** Where an overdue delivery is, and whom to ask about it. */
export function LateNotice({ order }: { order: Order }) {
  const { phone } = order.store;
  return (
    <Notice tone="warning" title={whereItIs(order)} className="mt-2">
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Button
          variant="outlined"
          size="small"
          icon={MessageCircle}
          label={order.agentId ? 'Ask your agent' : 'Ask in the chat'}
          onPress={() => router.push(`/orders/${order.id}/chat`)}
        />
        {phone ? <CallButton phone={phone} variant="outlined" label="Call the store" /> : null}
        <SupportButton />
      </View>
    </Notice>
  );
}
