import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import { ignore } from '@/lib/ignore';
import type { Push, PushService } from './push-service';

const LOUD_CHANNEL = 'orders';
const QUIET_CHANNEL = 'progress';

const pushData = z.object({ url: z.string().regex(/^\/(?!\/)/), quiet: z.boolean().optional() });

function toPush({ request }: Notifications.Notification): Push | undefined {
  const { title, body, data } = request.content;
  const ours = pushData.safeParse(data).data;
  return ours && { id: request.identifier, title: title ?? '', body: body ?? undefined, ...ours };
}

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const loud = !toPush(notification)?.quiet;
    return Promise.resolve({
      shouldShowBanner: loud,
      shouldPlaySound: loud,
      shouldShowList: true,
      shouldSetBadge: false,
    });
  },
});

async function register() {
  // Android shows no permission prompt until a channel exists. iOS ignores channels.
  await Notifications.setNotificationChannelAsync(LOUD_CHANNEL, {
    name: 'Order updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(QUIET_CHANNEL, {
    name: 'Delivery progress',
    importance: Notifications.AndroidImportance.LOW,
  });
  const current = await Notifications.getPermissionsAsync();
  // Not by `status`: from Android 13 on, that reads "denied" before the first question too.
  const mayAsk = !current.granted && current.canAskAgain;
  const { granted, ios } = mayAsk ? await Notifications.requestPermissionsAsync() : current;
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

async function show({ id, title, body, url, quiet = false }: Push, afterMs = 0) {
  const channelId = quiet ? QUIET_CHANNEL : LOUD_CHANNEL;
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { url, quiet },
      sound: !quiet,
      interruptionLevel: quiet ? 'passive' : 'active',
    },
    trigger: afterMs > 0 ? { channelId, type, seconds: Math.ceil(afterMs / 1000) } : { channelId },
  });
}

// The list of notifications has the same content, so a failed push is ignored.
export const pushService: PushService = {
  register: () => register().catch(() => false),
  show: (push, afterMs) => show(push, afterMs).catch(ignore),
  onNotification(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const push = toPush(notification);
      if (push) handler(push);
    });
    return () => subscription.remove();
  },
  onTap(handler) {
    function handle(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const push = toPush(response.notification);
      if (push) handler(push);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id).catch(ignore);
    await Notifications.dismissNotificationAsync(id).catch(ignore);
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync().catch(ignore);
    await Notifications.dismissAllNotificationsAsync().catch(ignore);
  },
};
