import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { deleteCachedFiles } from '@/lib/files';
import { ignore } from '@/lib/ignore';
import { watchConnectivity } from '@/services/connectivity';
import { startCrashReports } from '@/services/crash-reports';
import { finishSignOuts } from '@/services/sign-out';
import { loadPersistedStores } from '@/stores/persisted';
import { restoreSession } from '@/stores/session';

const RETRY_MS = 400;
/** After this many failures the splash screen gives way to an explanation, and a Retry button. */
const MAX_TRIES = 4;

SplashScreen.preventAutoHideAsync().catch(ignore);

/** Nothing here waits for the network, so a stored session opens the app at once. */
async function readDevice() {
  await loadPersistedStores();
  startCrashReports();
  await restoreSession();
}

/**
 * Reads what the device remembers. No page opens until that has worked, since a page would take
 * unread data for none, and save over it.
 */
export function useLaunch() {
  const [isReady, setReady] = useState(false);
  const [failures, setFailures] = useState(0);
  const hasFailed = failures === MAX_TRIES;

  useEffect(() => {
    if (hasFailed) {
      SplashScreen.hide();
      return;
    }
    readDevice().then(
      () => setReady(true),
      () => setTimeout(setFailures, RETRY_MS, failures + 1),
    );
  }, [failures, hasFailed]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    deleteCachedFiles();
    const stops = [watchConnectivity(), finishSignOuts()];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return { isReady, retry: hasFailed ? () => setFailures(0) : null };
}
