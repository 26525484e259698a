import type { StoreCopy } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import { postalPlaceQuery } from '@/services/places';

/** The store's address with its town, for someone who may not know where the store is. */
export function useWhereText(store: StoreCopy) {
  const town = useQuery(postalPlaceQuery(store)).data?.city;
  const address = store.address ?? `${store.lat.toFixed(5)}, ${store.lng.toFixed(5)}`;
  return town && !address.includes(town) ? `${address}, ${town}` : address;
}
