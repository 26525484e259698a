import Bell from 'lucide-react-native/icons/bell';
import { showToast } from '@/components/shell/toast';
import { createLocalPushService } from './local-push';

export const pushService = createLocalPushService();

// In a browser a push is a toast inside the app.
pushService.onNotification((push) => {
  if (push.quiet) return;
  const view = { label: 'View', onPress: () => pushService.tap(push) };
  showToast(push.title, { icon: Bell, action: location.pathname === push.url ? undefined : view });
});
