import { type RefObject, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReadingOrder } from './use-reading-order';

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/**
 * A row's frame in a FlashList. A layout is reported a moment late, and the list throws if it has
 * shrunk past that row meanwhile. So a report goes to the current row, or is dropped.
 */
export function ListCell({ index, ref, onLayout, ...frame }: ListCellProps) {
  useReadingOrder(ref, index);
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...frame} ref={ref} onLayout={(event) => report.current?.(event)} />;
}
