import { type Address, isSameDestination } from '@home-delivery/core';
import { useState } from 'react';
import { iconOfLabel } from '@/components/addresses/labels';
import { DismissButton } from '@/components/cart/notices';
import { Notice } from '@/components/ui/notice';
import { usePlace } from '@/hooks/use-place';
import type { OnRemedy } from '@/lib/checkout/obstacles';
import { usePlaceChoice } from '@/stores/place';
import { ChoiceCard } from './choice-card';

export function DeliveryCard({ onRemedy }: { onRemedy: OnRemedy }) {
  const address = usePlace().place?.address;
  // The customer's own choice needs no notice, so each choice resets it.
  const chosenId = usePlaceChoice((choice) => choice.addressId);
  return (
    <>
      {address && <AddressChangedNotice key={chosenId} address={address} />}
      <ChoiceCard
        icon={iconOfLabel(address?.label ?? '')}
        title={address?.label ?? 'Delivery address'}
        subtitle={address?.line ?? 'The agent needs a door to come to'}
        isChosen={Boolean(address)}
        onPress={() => onRemedy({ to: 'choose_address' })}
      />
    </>
  );
}

/** Warns when the address changes while Checkout is open, as it can from another device. */
function AddressChangedNotice({ address }: { address: Address }) {
  const [seen, setSeen] = useState(address);
  if (isSameDestination(seen, address)) return null;
  return (
    <Notice
      tone="warning"
      title="Your delivery address has changed"
      message="Check it before you pay."
      action={<DismissButton onPress={() => setSeen(address)} />}
    />
  );
}
