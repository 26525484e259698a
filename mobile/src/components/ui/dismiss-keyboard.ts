import { Platform } from 'react-native';

/** For a list under a search field: a drag puts away the keyboard, which covers the list's end. */
export const DISMISS_KEYBOARD_ON_DRAG = {
  keyboardShouldPersistTaps: 'handled',
  // A browser would also drop the focus when the list returns to its top by itself.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
