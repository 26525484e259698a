import { useId } from 'react';
import { Platform, View } from 'react-native';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { TypedDate } from './profile-rules';

const PARTS = [
  { name: 'day', label: 'Day', placeholder: 'DD' },
  { name: 'month', label: 'Month', placeholder: 'MM' },
  { name: 'year', label: 'Year', placeholder: 'YYYY' },
] as const;

// Browsers and phones name these autofill hints differently.
const AUTOFILL = (Platform.OS === 'web' ? 'bday' : 'birthdate') as 'birthdate';

/** In place of `maxLength`, which would count the invisible marks of pasted text and cut a digit. */
const digitsOf = (typed: string, most: number) => typed.replace(/\D/g, '').slice(0, most);

interface BirthDateFieldProps {
  value: TypedDate;
  onChange: (value: TypedDate) => void;
  hint: string;
  error?: string;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function BirthDateField({
  value,
  onChange,
  hint,
  error,
  autoFocus,
  onSubmit,
}: BirthDateFieldProps) {
  const noteId = useId();
  useAnnouncement(error);

  return (
    <View role="group" aria-label="Date of birth" className="gap-1.5">
      <Text variant="label" aria-hidden>
        Date of birth
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {PARTS.map(({ name, ...part }) => (
          <Field
            key={name}
            {...part}
            className={name === 'year' ? 'grow-[1.5] basis-[4.5rem]' : 'grow basis-[3rem]'}
            inputMode="numeric"
            autoComplete={`${AUTOFILL}-${name}`}
            autoFocus={autoFocus && name === 'day'}
            aria-invalid={Boolean(error)}
            aria-describedby={noteId}
            value={value[name]}
            onChangeText={(typed) =>
              onChange({ ...value, [name]: digitsOf(typed, part.placeholder.length) })
            }
            onSubmitEditing={onSubmit}
          />
        ))}
      </View>
      <Text
        key={error ? 'error' : 'hint'}
        id={noteId}
        variant="secondary"
        {...(error && { role: 'alert', color: 'danger' })}
      >
        {error ?? hint}
      </Text>
    </View>
  );
}
