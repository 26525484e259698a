import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { z } from 'zod';
import { ignore } from '@/lib/ignore';
import { persistedStore } from '@/stores/persisted';

// Without exact alarms, Android 12 and later may hold a reminder back for an hour. Versions 12 and
// 13 grant them to an app that declares them. From 14, which is API level 34, the customer has to.
const NEEDS_ASKING = Platform.OS === 'android' && Platform.Version >= 34;

/** Expo has no call that says whether they are allowed, so the app asks once. */
const useQuestion = persistedStore({
  name: 'exact-alarms',
  keptFor: 'device',
  schema: z.object({ isAnswered: z.boolean() }),
  initial: { isAnswered: false },
});

export const useShouldAskForExactAlarms = () =>
  useQuestion(({ isAnswered }) => NEEDS_ASKING && !isAnswered);

export const stopAskingForExactAlarms = () => void useQuestion.setState({ isAnswered: true });

/** Opens the system's switch for this app, and ends when the customer comes back. */
export async function askForExactAlarms() {
  const data = `package:${Constants.expoConfig?.android?.package ?? ''}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(ignore);
  stopAskingForExactAlarms();
}
