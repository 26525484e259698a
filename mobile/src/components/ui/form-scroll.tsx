import { createContext, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, View } from 'react-native';
import { ignore } from '@/lib/ignore';
import { keepKeyboardScrollable } from './keyboard-scrolling';

const GAP = 8;

/** How a field tells the scroller around it that it has the focus, or has lost it. */
export const ReportFocus = createContext<(field: View | null) => void>(ignore);

/**
 * Scrolls the focused field, with its hint, back into view when a keyboard takes its room. iOS
 * would leave it behind the footer, and the others show only the line that is being typed.
 */
export function FormScroll({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const noteFocus = useCallback((focused: View | null) => void (field.current = focused), []);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);

  function keepFieldInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const before = shown.current;
    shown.current = { ...before, height: layout.height };
    if (layout.height >= before.height || !content.current) return;

    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + GAP - layout.height);
      const wasInView = top < before.top + before.height;
      if (wasInView && y > before.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={keepFieldInView}
      onContentSizeChange={() => keepKeyboardScrollable(scroller.current)}
      {...props}
    >
      <View ref={content} collapsable={false} className="grow">
        <ReportFocus value={noteFocus}>{children}</ReportFocus>
      </View>
    </ScrollView>
  );
}
