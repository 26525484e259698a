import type { Order } from '@home-delivery/core';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { UnsentTag } from '@/components/chat/unsent-tag';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { isActive } from '@/lib/orders/changes';

export function AgentCard({ order }: { order: Order }) {
  const { agentName, unreadMessages } = order;
  const isOpen = isActive(order);
  const label = isOpen ? 'Message agent' : 'Read chat';
  return (
    <Card padding="tight" className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4">
      {agentName ? <Avatar name={agentName} /> : <IconTile icon={Bike} size={44} />}
      <View className="max-w-full grow">
        <Text variant="row">{agentName ?? 'Your agent'}</Text>
        <Text variant="secondary">{agentName ? 'Your agent' : 'Not assigned yet'}</Text>
        <UnsentTag orderId={order.id} />
      </View>
      <View className="max-w-full">
        <Button
          variant={isOpen ? 'main' : 'quiet'}
          size="small"
          icon={MessageCircle}
          label={label}
          aria-label={unreadMessages > 0 ? `${label}, ${unreadMessages} unread` : label}
          onPress={() => router.push(`/orders/${order.id}/chat`)}
        />
        {unreadMessages > 0 && (
          <View aria-hidden pointerEvents="none" className="absolute -right-1 -top-0.5">
            <CountBadge inverse count={unreadMessages} />
          </View>
        )}
      </View>
    </Card>
  );
}
