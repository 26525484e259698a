import { type ReactNode, type Ref, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Under the line that is being typed, for the field's edge and its hint. */
const HINT_ROOM = 48;

export interface FormScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Pinned under the content. */
  footer?: ReactNode;
}

/** Keeps its footer, and the field that has the focus, above the keyboard. */
export function FormScroll({ ref, footer, ...props }: FormScrollProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref as Ref<KeyboardAwareScrollViewRef>}
        // The content grows by the keyboard's height, which is what lifts a short sheet.
        mode="layout"
        bottomOffset={footerHeight + HINT_ROOM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        {...props}
      />
      <KeyboardStickyView
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
