import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

const isOnShow = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement &&
  element.closest('[aria-hidden=true]') === null &&
  element.offsetParent !== null;

function focusTitle() {
  const title = [...document.querySelectorAll('h1')].find(isOnShow);
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
}

/**
 * The control that opens a page is hidden by it, and takes the keyboard's focus along. So a new
 * page starts at its title, and going back returns to that control.
 */
export function usePageFocus() {
  const lastFocused = useRef<EventTarget>(null);

  useFocusEffect(
    useCallback(() => {
      const remember = ({ target }: FocusEvent) => (lastFocused.current = target);
      const frame = requestAnimationFrame(() => {
        if (isOnShow(document.activeElement)) return;
        if (isOnShow(lastFocused.current)) lastFocused.current.focus({ preventScroll: true });
        else focusTitle();
      });
      document.addEventListener('focusin', remember);
      return () => {
        cancelAnimationFrame(frame);
        document.removeEventListener('focusin', remember);
      };
    }, []),
  );
}
