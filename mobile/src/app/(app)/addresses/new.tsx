import type { Address } from '@home-delivery/core';
import { router, useLocalSearchParams } from 'expo-router';
import { AddressForm } from '@/components/addresses/form/address-form';
import { goBack } from '@/components/shell/go-back';
import { Page } from '@/components/shell/page';
import { QueryState } from '@/components/ui/query-state';
import { useAddresses } from '@/services/addresses';
import { chooseAddress } from '@/stores/place';
import { showToast } from '@/stores/toasts';

const TITLE = 'Add address';

export default function AddAddressScreen() {
  const isFromList = useLocalSearchParams().from === 'list';
  const addresses = useAddresses();
  const others = addresses.data;

  /** Chooses the new address, unless it was added from the list and is not the first. */
  function moveOn(address: Address) {
    const isFirst = others?.every(({ id }) => id === address.id);
    showToast(`"${address.label}" saved`);
    if (isFirst || !isFromList) chooseAddress(address);
    if (isFirst && isFromList) router.dismissTo('/');
    else goBack(isFromList ? '/addresses' : '/');
  }

  if (others) return <AddressForm title={TITLE} others={others} onSaved={moveOn} />;
  return (
    <Page title={TITLE} back="/addresses">
      <QueryState query={addresses} />
    </Page>
  );
}
