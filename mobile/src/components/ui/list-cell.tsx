import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A row's frame in a FlashList. A layout is reported a moment late, and the list throws if it has
 * shrunk past that row meanwhile. So a report goes to the row as it is now, or to nobody.
 */
export function ListCell({ onLayout, ...frame }: ViewProps & { ref?: Ref<View> }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...frame} onLayout={(event) => report.current?.(event)} />;
}
