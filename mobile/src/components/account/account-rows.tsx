import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Radio } from '@/components/ui/toggles';
import { useAddresses } from '@/services/addresses';
import { APPEARANCES, chooseAppearance, useAppearance } from '@/stores/appearance';
import { DietRow } from './diet-row';
import { RowGroup } from './row-group';

const APPEARANCE_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

function AppearanceRow() {
  const { choice } = useAppearance();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={APPEARANCE_NAMES[choice]}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={isChoosing} title="Appearance" onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label="Appearance">
          <Divided>
            {APPEARANCES.map((option) => (
              <Radio
                key={option}
                title={APPEARANCE_NAMES[option]}
                checked={option === choice}
                onChange={() => chooseAppearance(option)}
              />
            ))}
          </Divided>
        </View>
      </Sheet>
    </>
  );
}

export function AccountRows() {
  const addresses = useAddresses().data;
  return (
    <RowGroup caption="Account">
      <ListRow
        icon={User}
        title="Your details"
        value="Name, phone, birth date"
        onPress={() => router.push('/profile/details')}
      />
      <ListRow
        icon={MapPin}
        title="Addresses"
        value={addresses && `${addresses.length} saved`}
        onPress={() => router.push('/addresses')}
      />
      <DietRow />
      <AppearanceRow />
    </RowGroup>
  );
}
