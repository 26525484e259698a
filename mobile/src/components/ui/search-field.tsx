import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

/** Once it holds text, a button that clears it takes the place of the accessory. */
export function SearchField({ ref, accessory, ...field }: FieldProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current);

  function clear() {
    field.onChangeText?.('');
    input.current?.focus();
  }

  return (
    <Field
      ref={input}
      role="searchbox"
      hideLabel
      icon={Search}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      accessory={
        field.value ? (
          <IconButton variant="plain" icon={CircleX} label="Clear search" onPress={clear} />
        ) : (
          accessory
        )
      }
      {...field}
    />
  );
}
