import { TRAVEL_MODES } from '@home-delivery/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Radio } from '@/components/ui/toggles';
import { useTravelMode } from '@/stores/travel-mode';
import { TRAVEL_ICONS, TRAVEL_WORDS } from './travel';

const TITLE = 'How you get there';

export function TravelModeChooser() {
  const { mode, setMode } = useTravelMode();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Pressable
        aria-label={`${TITLE}: ${TRAVEL_WORDS[mode].label}`}
        className="rounded-input"
        onPress={() => setOpen(true)}
      >
        <IconTile essential icon={TRAVEL_ICONS[mode]} size={44} />
      </Pressable>
      <Sheet visible={isOpen} title={TITLE} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={TITLE}>
          <Divided>
            {TRAVEL_MODES.map((option) => (
              <Radio
                key={option}
                icon={TRAVEL_ICONS[option]}
                title={TRAVEL_WORDS[option].label}
                checked={option === mode}
                onChange={() => {
                  setMode(option);
                  setOpen(false);
                }}
              />
            ))}
          </Divided>
        </View>
        <Text variant="secondary">Travel times are estimates from the straight line.</Text>
      </Sheet>
    </>
  );
}
