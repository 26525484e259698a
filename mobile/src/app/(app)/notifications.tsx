import { useInfiniteQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { NotificationList } from '@/components/notifications/notification-list';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useOnline } from '@/services/connectivity';
import {
  markNotificationsRead,
  notificationsQuery,
  useUnreadCount,
} from '@/services/notifications';

export default function NotificationsScreen() {
  const query = useInfiniteQuery(notificationsQuery);
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isOnline = useOnline();
  const markAll = useUnreadCount() > 0 && (
    <Button
      variant="text"
      size="small"
      label="Mark all read"
      disabled={!isOnline}
      onPress={() => markNotificationsRead()}
    />
  );

  return (
    <Page title="Notifications" accessory={markAll} scroll={notifications.length === 0}>
      <QueryState
        query={query}
        isEmpty={() => notifications.length === 0}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            hint="News of your orders will be kept here."
          />
        }
      >
        {() => <NotificationList notifications={notifications} paging={query} />}
      </QueryState>
    </Page>
  );
}
