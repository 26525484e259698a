import { type Address, fold, MAX_LABEL_LENGTH } from '@home-delivery/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { USUAL_LABELS } from '../labels';
import { type AddressFormApi, fill } from './values';

export function LabelField({ form, others }: { form: AddressFormApi; others: Address[] }) {
  const chosen = useWatch({ control: form.control, name: 'label' });
  // Its own state, or the field would vanish halfway through typing "Workshop".
  const [isOther, setOther] = useState(!USUAL_LABELS.some(({ label }) => label === chosen));
  const namesake = others.find(({ label }) => fold(label) === fold(chosen));

  function choose(label: string) {
    setOther(label === '');
    fill(form, 'label', label);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Label" className="-mb-1">
        <Text variant="secondary" weight="medium" aria-hidden>
          Label
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {USUAL_LABELS.map(({ label, icon }) => (
            <Chip
              key={label}
              role="radio"
              className="grow"
              label={label}
              icon={icon}
              selected={!isOther && label === chosen}
              onPress={() => choose(label)}
            />
          ))}
          <Chip
            role="radio"
            className="grow"
            label="Other"
            icon={MapPin}
            selected={isOther}
            onPress={() => !isOther && choose('')}
          />
        </View>
      </View>
      {isOther && (
        <FormField
          control={form.control}
          name="label"
          label="Your label"
          placeholder="Gym, school, parents' house"
          counter={MAX_LABEL_LENGTH}
        />
      )}
      {namesake && (
        <Text variant="secondary" role="status">{`${namesake.line} has this label too.`}</Text>
      )}
    </>
  );
}
