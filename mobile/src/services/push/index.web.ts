import { createLocalPushService } from './local-push';

export const pushService = createLocalPushService();
