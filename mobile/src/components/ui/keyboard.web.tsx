// The keyboard controller does nothing in a browser, whose keyboard shrinks the window instead.
import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { FormScrollProps } from './keyboard';

export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

window.addEventListener('resize', () => {
  document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
});

/** The arrow keys scroll whatever holds the focus, so a page with no controls takes it itself. */
function keepScrollableByKeys(scroller: unknown) {
  if (!(scroller instanceof HTMLElement)) return;
  if (scroller.querySelector('[tabindex="0"], input, textarea'))
    scroller.removeAttribute('tabindex');
  else scroller.tabIndex = 0;
}

export function FormScroll({ ref, footer, ...props }: FormScrollProps) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);
  return (
    <>
      <ScrollView
        ref={scroller}
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={() => keepScrollableByKeys(scroller.current)}
        {...props}
      />
      {footer}
    </>
  );
}
