import type { GpsPosition } from '@home-delivery/core';
import { useEffect, useRef, useState } from 'react';
import { locate, type LocateFailure } from '@/services/location/locate';

/**
 * "Use my location". `onLocated` gets the first fix, and then a better one if it comes. Those that
 * come after `cancel`, or after the screen has gone, are dropped.
 */
export function useLocate(onLocated: (position: GpsPosition) => void) {
  const [status, setStatus] = useState<'idle' | 'busy' | LocateFailure>('idle');
  const attempt = useRef(0);
  useEffect(() => () => void (attempt.current += 1), []);

  return {
    start: () => {
      const current = (attempt.current += 1);
      setStatus('busy');
      void locate((outcome) => {
        if (attempt.current !== current) return;
        setStatus(typeof outcome === 'string' ? outcome : 'idle');
        if (typeof outcome !== 'string') onLocated(outcome);
      });
    },
    cancel: () => {
      attempt.current += 1;
      setStatus('idle');
    },
    busy: status === 'busy',
    failure: status === 'idle' || status === 'busy' ? null : status,
  };
}
export type Locating = ReturnType<typeof useLocate>;
