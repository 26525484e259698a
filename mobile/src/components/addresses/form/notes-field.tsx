import { MAX_NOTES_LENGTH } from '@home-delivery/core';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { type AddressFormApi, fill } from './values';

const PHRASES = ['Leave at door', 'Ring twice', 'Call me'];

function withPhrase(notes: string, phrase: string) {
  const before = notes.trim();
  if (!before) return phrase;
  return `${before}${/[.!?,;]$/.test(before) ? '' : '.'} ${phrase}`;
}

export function NotesField({ form }: { form: AddressFormApi }) {
  const notes = useWatch({ control: form.control, name: 'notes' }) ?? '';
  return (
    <View className="gap-1">
      <FormField
        control={form.control}
        name="notes"
        label="Delivery notes"
        placeholder="For the agent: gate code, which bell"
        counter={MAX_NOTES_LENGTH}
        multiline
        style={{ minHeight: 64 }}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {PHRASES.map((phrase) => {
          const longer = withPhrase(notes, phrase);
          return (
            <Chip
              key={phrase}
              className="grow"
              icon={Plus}
              label={phrase}
              disabled={notes.includes(phrase) || longer.length > MAX_NOTES_LENGTH}
              onPress={() => fill(form, 'notes', longer)}
            />
          );
        })}
      </View>
    </View>
  );
}
