import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useBrowserExit } from '@/hooks/use-browser-exit';
import { ConfirmSheet } from './confirm-sheet';

/**
 * Asks before a page with unsaved edits is left, by any way back or by closing the tab. Render
 * `discardSheet` in the page, and call `allowLeaving` after a save, before navigating.
 */
export function useUnsavedGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [heldBack, setHeldBack] = useState<{ leave: () => void } | null>(null);

  function allowLeaving() {
    isAllowed.current = true;
  }

  function ask(leave: () => void) {
    if (isAllowed.current) leave();
    else setHeldBack({ leave });
  }

  usePreventRemove(isDirty, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useBrowserExit(isDirty, ask);

  const discardSheet = (
    <ConfirmSheet
      danger
      visible={heldBack !== null}
      title="Discard your changes?"
      message="What you typed hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        allowLeaving();
        heldBack?.leave();
      }}
    />
  );
  return { discardSheet, allowLeaving };
}
