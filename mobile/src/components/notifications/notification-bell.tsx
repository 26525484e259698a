import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/services/notifications';

export function NotificationBell() {
  const unread = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      dot={unread > 0}
      onPress={() => router.push('/notifications')}
    />
  );
}
