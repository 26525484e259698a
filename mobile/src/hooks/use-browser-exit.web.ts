import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { interceptHistoryMoves } from '@/lib/browser/history-moves';

const askBeforeClosing = (event: Event) => event.preventDefault();

/** Holds back what the router can't: closing the tab, and the browser's Back and Forward. */
export function useBrowserExit(isGuarded: boolean, ask: (leave: () => void) => void) {
  const pathname = usePathname();
  const isActive = useIsFocused() && isGuarded;
  const askFirst = useEffectEvent(ask);

  useEffect(() => {
    if (!isActive) return;
    const entry = () => ({ state: history.state as unknown, url: location.href });
    let here = entry();

    const stopIntercepting = interceptHistoryMoves((event) => {
      if (location.pathname === pathname) return void (here = entry());
      // The address has changed already. The router mustn't hear of it, and it is put back.
      event.stopImmediatePropagation();
      history.pushState(here.state, '', here.url);
      askFirst(() => {
        stopIntercepting();
        history.back();
      });
    });
    window.addEventListener('beforeunload', askBeforeClosing);
    return () => {
      stopIntercepting();
      window.removeEventListener('beforeunload', askBeforeClosing);
    };
  }, [isActive, pathname]);
}
