import { isSameWording } from '@home-delivery/core';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { Text } from '@/components/ui/text';
import type { AddressEditor } from './use-address-form';

const MAX_DOORS = 6;
const QUESTION = 'Doors near the pin. Is one of them yours?';

/** After a GPS fix or a move of the map. Typed text gives way only to a press on one of these. */
export function NearbyDoors({ editor: { form, pinning } }: { editor: AddressEditor }) {
  const line = useWatch({ control: form.control, name: 'line' });
  // A building's shops each repeat its address.
  const doors = pinning.doors
    .filter((door, index, all) => all.findIndex((one) => one.line === door.line) === index)
    .slice(0, MAX_DOORS);
  if (doors.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={QUESTION}>
      <Text variant="secondary" weight="medium" aria-live="polite">
        {QUESTION}
      </Text>
      <Rail>
        {doors.map((door) => (
          <Chip
            key={door.line}
            role="radio"
            label={door.line}
            selected={isSameWording(door.line, line)}
            onPress={() => pinning.choose(door, { keepPin: pinning.pin?.source === 'hand' })}
          />
        ))}
      </Rail>
    </View>
  );
}
