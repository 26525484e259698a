import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ignore } from '@/lib/ignore';
import { watchConnectivity } from '@/services/connectivity';
import { keepOfflineCacheSaved, restoreOfflineCache } from '@/stores/offline-cache';
import { loadPersistedStores } from '@/stores/persisted';
import { restoreSession } from '@/stores/session';

SplashScreen.preventAutoHideAsync().catch(ignore);

/** Nothing here waits for the network, so a stored session opens the app at once. */
async function readDevice() {
  await loadPersistedStores().catch(ignore);
  await restoreSession();
  restoreOfflineCache();
}

/** True once what the device remembers has been read. The splash screen stays until then. */
export function useLaunch() {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void readDevice().finally(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    const stops = [watchConnectivity(), keepOfflineCacheSaved()];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
