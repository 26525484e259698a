import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { ignore } from './ignore';

// Failures are ignored, since a browser and some phones can't vibrate.
const feel = (play: () => Promise<void>) => () => {
  if (Platform.OS !== 'web') play().catch(ignore);
};

export const haptics = {
  light: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
