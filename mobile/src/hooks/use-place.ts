import type { Address, Point } from '@home-delivery/core';
import { streetAndUnit } from '@/lib/address-words';
import { useMe } from '@/services/account';
import { useAddresses } from '@/services/addresses';
import { usePlaceChoice } from '@/stores/place';

export interface Place extends Point {
  label: string;
  line: string;
  /** `null` for the current location or a postal code, which will do for takeaway only. */
  address: Address | null;
}

/** Where the customer is shopping from: what they last chose, or else their default address. */
export function usePlace(): { place: Place | null; loading: boolean } {
  const { defaultAddressId } = useMe();
  const { data: addresses = [], isPending } = useAddresses();
  const addressId = usePlaceChoice((choice) => choice.addressId);
  const spot = usePlaceChoice((choice) => choice.spot);
  if (spot) return { place: { ...spot, address: null }, loading: false };

  const address =
    addresses.find(({ id }) => id === addressId) ??
    addresses.find(({ id }) => id === defaultAddressId) ??
    addresses[0];
  if (!address) return { place: null, loading: isPending };
  const { lat, lng, label } = address;
  return { place: { lat, lng, label, line: streetAndUnit(address), address }, loading: false };
}
