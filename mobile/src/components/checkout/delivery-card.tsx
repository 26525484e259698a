import {
  type Address,
  isDelivery,
  isOnlyForCustomer,
  isSameDestination,
} from '@home-delivery/core';
import { useState } from 'react';
import { iconOfLabel } from '@/components/addresses/labels';
import { DismissButton } from '@/components/cart/notices';
import { Notice } from '@/components/ui/notice';
import { usePlace } from '@/hooks/use-place';
import { recipientWords, streetAndUnit } from '@/lib/address-words';
import type { OnRemedy } from '@/lib/checkout/obstacles';
import { joinFacts } from '@/lib/join-facts';
import { useCart } from '@/stores/cart';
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
        subtitle={
          address
            ? joinFacts(streetAndUnit(address), recipientWords(address))
            : 'The agent needs a door to come to'
        }
        isChosen={Boolean(address)}
        onPress={() => onRemedy({ to: 'choose_address' })}
      />
      {address?.recipient && <HandedToCustomerNotice recipientName={address.recipient.name} />}
    </>
  );
}

/** Names the orders that the customer has agreed to take in place of the recipient. */
function HandedToCustomerNotice({ recipientName }: { recipientName: string }) {
  const { groups, handToCustomer } = useCart();
  const stores = groups
    .filter(({ fulfilment }) => isDelivery(fulfilment))
    .filter(({ lines }) => lines.some(({ product }) => isOnlyForCustomer(product)))
    .map(({ store }) => store.name);
  if (!handToCustomer || stores.length === 0) return null;
  return (
    <Notice
      title={`The agent hands you what comes from ${stores.join(' and ')}`}
      message={`Be at the address yourself. ${recipientName} can't take it for you.`}
    />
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
