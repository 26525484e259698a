import { type Address, MAX_ADDRESSES } from '@home-delivery/core';
import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FadeUp } from '@/components/ui/fade-up';
import { Text } from '@/components/ui/text';
import { useMe } from '@/services/account';
import { AddressCard } from './address-card';
import { useMakeDefault, useReadOnlyReason } from './use-address-actions';

const FULL = `You have ${MAX_ADDRESSES} addresses, which is the most. Delete one to add another.`;

export function AddressList({ addresses }: { addresses: Address[] }) {
  const me = useMe();
  const readOnlyReason = useReadOnlyReason();
  const makeDefault = useMakeDefault();
  const defaultId = makeDefault.isPending ? makeDefault.variables.id : me.defaultAddressId;
  const add = {
    label: 'Add address',
    icon: Plus,
    disabledReason: readOnlyReason ?? (addresses.length >= MAX_ADDRESSES ? FULL : null),
    onPress: () => router.push('/addresses/new?from=list'),
  };

  if (addresses.length === 0) {
    return (
      <EmptyState
        icon={MapPinned}
        title="Add an address to see stores near you."
        hint="Type your street and number, or use your location."
        action={add}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Default address" className="gap-3">
        {addresses.map((address, index) => (
          <FadeUp key={address.id} index={index}>
            <AddressCard
              address={address}
              isDefault={address.id === defaultId}
              isReadOnly={readOnlyReason !== null}
              onMakeDefault={() => makeDefault.mutate(address)}
            />
          </FadeUp>
        ))}
      </View>
      <Button variant="dashed" size="large" {...add} />
      {!readOnlyReason && (
        <Text variant="secondary" className="text-center">
          Tap a circle to make that address your default. Swipe left to delete one.
        </Text>
      )}
    </>
  );
}
