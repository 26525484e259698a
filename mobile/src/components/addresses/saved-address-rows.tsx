import { type Address, distanceKm } from '@home-delivery/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RadioMark } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { recipientWords, streetAndUnit } from '@/lib/address-words';
import { haptics } from '@/lib/haptics';
import { joinFacts } from '@/lib/join-facts';
import { chooseAddress } from '@/stores/place';
import { iconOfLabel } from './labels';
import { PlaceRow } from './place-row';

interface SavedAddressRowsProps {
  addresses: Address[];
  onChosen: () => void;
}

/** Each with its distance from the phone, or from the chosen place when the phone's is unknown. */
export function SavedAddressRows({ addresses, onChosen }: SavedAddressRowsProps) {
  const format = useFormat();
  const own = useOwnPosition();
  const { place } = usePlace();

  return (
    <View role="radiogroup" aria-label="Saved addresses" className="gap-2">
      {addresses.map((address) => {
        const isChosen = address.id === place?.address?.id;
        const from = own ?? (isChosen ? null : place);
        return (
          <PlaceRow
            key={address.id}
            role="radio"
            aria-checked={isChosen}
            chosen={isChosen}
            icon={iconOfLabel(address.label)}
            title={address.label}
            subtitle={joinFacts(streetAndUnit(address), recipientWords(address))}
            value={from ? format.distance(distanceKm(from, address)) : undefined}
            trailing={<RadioMark checked={isChosen} />}
            onPress={() => {
              haptics.light();
              chooseAddress(address);
              onChosen();
            }}
          />
        );
      })}
      {!own && addresses.length > 1 && (
        <Text variant="secondary" className="text-center">
          Distances are from the chosen place.
        </Text>
      )}
    </View>
  );
}
