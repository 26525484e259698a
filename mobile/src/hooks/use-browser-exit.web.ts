import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { holdHistory } from '@/lib/browser/history-moves';

const askBeforeClosing = (event: Event) => event.preventDefault();

/** Blocks the exits that the router can't: closing the tab, and the browser's Back and Forward. */
export function useBrowserExit(isGuarded: boolean, ask: (leave: () => void) => void) {
  const pathname = usePathname();
  const isActive = useIsFocused() && isGuarded;
  const askFirst = useEffectEvent(ask);

  useEffect(() => {
    if (!isActive) return;
    const release = holdHistory(
      () =>
        askFirst(() => {
          release();
          history.back();
        }),
      pathname,
    );
    window.addEventListener('beforeunload', askBeforeClosing);
    return () => {
      release();
      window.removeEventListener('beforeunload', askBeforeClosing);
    };
  }, [isActive, pathname]);
}
