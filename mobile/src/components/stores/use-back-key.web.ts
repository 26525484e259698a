import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { holdHistory } from '@/lib/browser/history-moves';

export function useBackKey(onBack: () => void) {
  const pathname = usePathname();
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(onBack);
  useEffect(
    () => (isFocused ? holdHistory(() => goBack(), pathname) : undefined),
    [isFocused, pathname],
  );
}
