import type { PostalPlace } from '@home-delivery/core';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import type { FieldProps } from '@/components/ui/field';
import { Rail } from '@/components/ui/rail';
import { Text } from '@/components/ui/text';
import { useConfig } from '@/services/config';

/** What makes a field one for postal codes, which have letters in many countries. */
export function usePostalCodeInput(find: () => void, busy: boolean) {
  const { examplePostalCode } = useConfig();
  return {
    label: 'Postal code',
    placeholder: examplePostalCode ?? undefined,
    autoComplete: 'postal-code',
    autoCapitalize: 'characters',
    autoCorrect: false,
    maxLength: 20,
    enterKeyHint: 'search',
    onSubmitEditing: find,
    accessory: (
      <Button
        variant="text"
        size="small"
        label="Find"
        icon={Search}
        busy={busy}
        className="pr-3"
        onPress={find}
      />
    ),
  } satisfies FieldProps;
}

interface PlaceChoicesProps {
  places: PostalPlace[];
  chosenCity?: string;
  onChoose: (place: PostalPlace) => void;
}

/** For a code that covers several places. */
export function PlaceChoices({ places, chosenCity, onChoose }: PlaceChoicesProps) {
  const question = `This code covers ${places.length} places. Which is yours?`;
  return (
    <View role="radiogroup" aria-label={question}>
      <Text variant="secondary" weight="medium" aria-live="polite">
        {question}
      </Text>
      <Rail>
        {places.map((place) => (
          <Chip
            key={place.city}
            role="radio"
            label={place.city}
            selected={place.city === chosenCity}
            onPress={() => onChoose(place)}
          />
        ))}
      </Rail>
    </View>
  );
}
