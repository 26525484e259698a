import { useEffect, useEffectEvent } from 'react';
import { holdHistory } from '@/lib/browser/history-moves';

/** Lets the browser's Back close a sheet, and not the page under it. */
export function useBrowserBack(isActive: boolean, onBack: () => void) {
  const onHeld = useEffectEvent(onBack);
  useEffect(() => (isActive ? holdHistory(() => onHeld()) : undefined), [isActive]);
}
