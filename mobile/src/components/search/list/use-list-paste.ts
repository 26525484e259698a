import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { toOneLine } from '@/lib/search/search-text';

/**
 * Returns the search field's props. A phone's one-line field turns pasted line breaks into spaces,
 * so this one has several lines, of which it shows at most three. Its return key still searches.
 */
export const useListPaste = (
  _field: RefObject<TextInput | null>,
  onChange: (text: string) => void,
): TextInputProps => ({
  multiline: true,
  numberOfLines: 3,
  submitBehavior: 'blurAndSubmit',
  textAlignVertical: 'center',
  style: { minHeight: 46 },
  onChangeText: (text) => onChange(text.includes('\n') ? toOneLine(text) : text),
});
