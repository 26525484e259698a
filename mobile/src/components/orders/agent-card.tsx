import type { Order } from '@home-delivery/core';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { isActive } from '@/lib/orders/changes';

export function AgentCard({ order }: { order: Order }) {
  const { agentName } = order;
  const isOpen = isActive(order);
  return (
    <Card padding="tight" className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4">
      {agentName ? <Avatar name={agentName} /> : <IconTile icon={Bike} size={44} />}
      <View className="max-w-full grow">
        <Text variant="row">{agentName ?? 'Your agent'}</Text>
        <Text variant="secondary">{agentName ? 'Your agent' : 'Not assigned yet'}</Text>
      </View>
      <Button
        variant={isOpen ? 'main' : 'quiet'}
        size="small"
        icon={MessageCircle}
        label={isOpen ? 'Message agent' : 'Read chat'}
        onPress={() => router.push(`/orders/${order.id}/chat`)}
      />
    </Card>
  );
}
