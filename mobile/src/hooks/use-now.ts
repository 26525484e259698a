import { useEffect, useState } from 'react';
import { now, useClockError } from '@/lib/clock';

/** Milliseconds since 1970, right even if the device's clock is not. Renders again on each tick. */
export function useNow(tickMs = 15_000) {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const tick = () => setTime(now());
    const timer = setInterval(tick, tickMs);
    const stopWatching = useClockError.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [tickMs]);
  return time;
}
