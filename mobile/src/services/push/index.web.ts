import Bell from 'lucide-react-native/icons/bell';
import { showToast } from '@/stores/toasts';
import { createLocalPushService } from './local-push';

export const pushService = createLocalPushService();

// In a browser a push is a toast inside the app.
pushService.onNotification((push) => {
  if (push.quiet) return;
  const view = { label: 'View', onPress: () => pushService.tap(push) };
  // Away from an order's own page, only the body says which order this is about.
  if (location.pathname === push.url) showToast(push.title, { icon: Bell });
  else showToast(push.title, { icon: Bell, detail: push.body, action: view });
});
