import { type Address, distanceKm, isAwayFrom, nearerAddress } from '@home-delivery/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { useAddresses } from '@/services/addresses';
import { chooseAddress, usePlaceChoice } from '@/stores/place';

interface FarFromAddressProps {
  onSwitch?: () => void;
  /** Offered when no saved address is nearer. */
  onChooseAnother?: () => void;
}

/** Warns when the phone is far from the chosen address, until the customer has answered. */
export function FarFromAddressNotice({ onSwitch, onChooseAnother }: FarFromAddressProps) {
  const format = useFormat();
  const own = useOwnPosition();
  const address = usePlace().place?.address;
  const { data: addresses = [] } = useAddresses();
  const keptFrom = usePlaceChoice((choice) => choice.keptFrom);

  if (!own || !address || !isAwayFrom(own, address)) return null;
  if (keptFrom?.addressId === address.id && !isAwayFrom(own, keptFrom)) return null;

  const nearer = nearerAddress(own, address, addresses);
  const keep = ({ id }: Address) =>
    usePlaceChoice.setState({ keptFrom: { addressId: id, lat: own.lat, lng: own.lng } });
  // After a move, both may be called Home.
  const nameOf = ({ label, line }: Address) => (nearer?.label === address.label ? line : label);
  const howFar = `You're ${format.distance(distanceKm(own, address))} from ${nameOf(address)}.`;

  return (
    <Notice
      tone="warning"
      icon={Navigation}
      title={`${howFar} ${nearer ? `Deliver to ${nameOf(nearer)}?` : 'Is that the right address?'}`}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {nearer && (
          <Button
            size="small"
            className="grow"
            label={`Deliver to ${nameOf(nearer)}`}
            onPress={() => {
              chooseAddress(nearer);
              keep(nearer);
              onSwitch?.();
            }}
          />
        )}
        {!nearer && onChooseAnother && (
          <Button size="small" className="grow" label="Choose another" onPress={onChooseAnother} />
        )}
        <Button
          size="small"
          variant="outlined"
          className="grow"
          label={`Keep ${nameOf(address)}`}
          onPress={() => keep(address)}
        />
      </View>
    </Notice>
  );
}
