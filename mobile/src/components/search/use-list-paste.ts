import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Only a browser lets the app see a paste before the field takes it. */
export const useListPaste = (
  _field: RefObject<TextInput | null>,
  _onChange: (text: string) => void,
): void => undefined;
