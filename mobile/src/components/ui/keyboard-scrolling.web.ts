import type { ScrollView } from 'react-native';

/** The arrow keys scroll whatever holds the focus, so a page with no controls takes it itself. */
export function keepKeyboardScrollable(scroller: ScrollView | null) {
  if (!(scroller instanceof HTMLElement)) return;
  if (scroller.querySelector('[tabindex="0"], input, textarea'))
    scroller.removeAttribute('tabindex');
  else scroller.tabIndex = 0;
}
