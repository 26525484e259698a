import { useEffect, useState } from 'react';

/**
 * The value, one paint late: a control answers first, and its list follows. `useDeferredValue` is
 * not safe for that, because FlashList changes its layouts in the middle of a render, and throws
 * when a row reports in before that render has ended.
 */
export function useAfterPaint<Value extends string | undefined>(value: Value) {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return shown;
}
