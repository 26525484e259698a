import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Holds back what the router can't: closing the tab, and the browser's Back and Forward. */
export function useBrowserExit(isGuarded: boolean, ask: (leave: () => void) => void) {
  const pathname = usePathname();
  const isActive = useIsFocused() && isGuarded;
  const askFirst = useEffectEvent(ask);

  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    const entry = () => ({ state: history.state as unknown, url: location.href });
    let here = entry();

    function onMove(event: PopStateEvent) {
      if (location.pathname === pathname) return void (here = entry());
      // The address has changed already. The router mustn't hear of it, and it is put back.
      event.stopImmediatePropagation();
      history.pushState(here.state, '', here.url);
      askFirst(() => {
        listening.abort();
        history.back();
      });
    }

    window.addEventListener('popstate', onMove, options);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, [isActive, pathname]);
}
