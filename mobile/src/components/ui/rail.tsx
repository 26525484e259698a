import { clsx } from 'clsx';
import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A row that scrolls sideways, out through the page's side padding to the screen's edges. */
export function Rail({ className, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={clsx('-mx-5 -my-1 shrink-0 grow-0', className)}
      // The room above and below keeps a focus ring from being cut off.
      contentContainerClassName="gap-2 px-5 py-1"
      {...props}
    />
  );
}
