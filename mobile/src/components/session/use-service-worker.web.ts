import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { ignore } from '@/lib/ignore';

/**
 * The worker caches the whole build, and a newer build's worker replaces it by itself. The open
 * page then reloads on its next navigation, when nothing typed can be lost.
 */
export function useServiceWorker() {
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    const workers = navigator.serviceWorker;
    const registered = workers.register('/service-worker.js').catch(ignore);
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) registered.then((worker) => worker?.update()).catch(ignore);
    });

    let hadWorker = workers.controller !== null;
    workers.addEventListener('controllerchange', () => {
      const { pathname } = location;
      // The router writes the new address after it reports its state.
      const reloadIfMoved = () =>
        setTimeout(() => location.pathname !== pathname && location.reload());
      if (hadWorker) navigation.addListener('state', reloadIfMoved);
      hadWorker = true;
    });
  }, [navigation]);
}
