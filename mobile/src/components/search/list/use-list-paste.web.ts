import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';
import { toOneLine } from '@/lib/search/search-text';

/** A browser pastes lines into a one-line field as words, which would turn a list into a phrase. */
export function useListPaste(field: RefObject<TextInput | null>, onChange: (text: string) => void) {
  useEffect(() => {
    const input: unknown = field.current;
    if (!(input instanceof HTMLInputElement)) return;

    const keepItemsApart = (event: ClipboardEvent) => {
      const pasted = event.clipboardData?.getData('text').trim() ?? '';
      if (!pasted.includes('\n')) return;
      event.preventDefault();
      const { value, selectionStart, selectionEnd } = input;
      const around = [value.slice(0, selectionStart ?? 0), pasted, value.slice(selectionEnd ?? 0)];
      onChange(toOneLine(around.join('\n')));
    };
    input.addEventListener('paste', keepItemsApart);
    return () => input.removeEventListener('paste', keepItemsApart);
  }, [field, onChange]);
  return { onChangeText: onChange };
}
