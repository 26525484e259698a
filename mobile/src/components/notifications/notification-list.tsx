import type { OrderNotification } from '@home-delivery/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { dayNumber } from '@/lib/format';
import { bodyOf, notificationUrl } from '@/services/notifications';
import { useColors } from '@/theme/use-colors';

function NotificationRow({ notification }: { notification: OrderNotification }) {
  const { kind, title, at, read, timeZone } = notification;
  const { brandTint } = useColors();
  const format = useFormat();
  const time = format.time(at, timeZone);
  const body = bodyOf(notification, format);

  return (
    <Card
      padding="tight"
      className="flex-row items-center gap-3"
      style={!read && { backgroundColor: brandTint }}
      aria-label={[!read && 'Unread', title, body, time].filter(Boolean).join(', ')}
      onPress={() => router.push(notificationUrl(notification))}
    >
      <IconTile
        icon={kind === 'message' ? MessageCircle : Package}
        tone={read ? 'neutral' : 'brand'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="item" weight={read ? 'medium' : 'semibold'} className="max-w-full">
            {title}
          </Text>
          <Text variant="secondary" numeric>
            {time}
          </Text>
        </View>
        {body ? (
          <Text variant="secondary" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
      {!read && <View className="h-2 w-2 rounded-full bg-brand" />}
    </Card>
  );
}

const dayOf = ({ at, timeZone }: OrderNotification) => dayNumber(at, timeZone);

interface NotificationListProps {
  notifications: OrderNotification[];
  paging: UseInfiniteQueryResult;
}

export function NotificationList({ notifications, paging }: NotificationListProps) {
  const format = useFormat();
  const rows = notifications.map((notification, index) => {
    const newer = notifications[index - 1];
    return {
      notification,
      startsDay: !newer || dayOf(newer) !== dayOf(notification),
    };
  });

  return (
    <PagedList
      data={rows}
      keyExtractor={(row) => row.notification.id}
      contentContainerStyle={PAGE_PADDING}
      paging={paging}
      renderItem={({ item }) => (
        <View className="gap-2 pb-2">
          {item.startsDay && (
            <Text variant="caption" heading={2} className="px-1 pt-2">
              {format.day(item.notification.at, item.notification.timeZone)}
            </Text>
          )}
          <NotificationRow notification={item.notification} />
        </View>
      )}
    />
  );
}
