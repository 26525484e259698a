import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

function useAskBeforeUnload(isDirty: boolean) {
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);
}

/**
 * Asks before a page with unsaved edits is left, by any way back or by closing the tab. Render
 * `discardSheet` in the page, and call `allowLeaving` after a save, before navigating.
 */
export function useUnsavedGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  useAskBeforeUnload(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action);
    else setHeldBack(data.action);
  });

  function allowLeaving() {
    isAllowed.current = true;
  }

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
        if (heldBack) navigation.dispatch(heldBack);
      }}
    />
  );
  return { discardSheet, allowLeaving };
}
