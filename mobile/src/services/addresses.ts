import {
  type Address,
  type AddressChanges,
  type AddressInput,
  MAX_ADDRESSES,
} from '@home-delivery/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { meQuery } from './account';
import { api, isMissing } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async ({ signal }) =>
    (await api.listAddresses({ query: { limit: MAX_ADDRESSES } }, { signal })).items,
  ...SAVED_OFFLINE,
});

/** Oldest first. */
export const useAddresses = () => useQuery(addressesQuery);

/** The profile comes too, since it says which address is the default. */
export const refreshAccount = () =>
  Promise.all([
    queryClient.invalidateQueries(addressesQuery),
    queryClient.invalidateQueries(meQuery),
  ]);

/** Shows a change on every screen at once, then checks it against the server. */
async function showChange(change: (addresses: Address[]) => Address[]) {
  // A read that began before the change would bring the old list back.
  await queryClient.cancelQueries(addressesQuery);
  queryClient.setQueryData(addressesQuery.queryKey, (addresses = []) => change(addresses));
  void refreshAccount();
}

export const newAddressId = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Safe to repeat, since the id is ours. */
export async function addAddress(id: string, body: AddressInput) {
  const added = await api.addAddress({ headers: { 'idempotency-key': id }, body });
  await showChange((addresses) => [...addresses.filter((each) => each.id !== id), added]);
  return added;
}

export async function changeAddress(id: string, body: AddressChanges) {
  const updated = await api.changeAddress({ params: { id }, body });
  await showChange((addresses) => addresses.map((each) => (each.id === id ? updated : each)));
  return updated;
}

export async function deleteAddress(id: string) {
  await api.deleteAddress({ params: { id } }).catch((error: unknown) => {
    // An earlier try, or another device, has deleted it already.
    if (!isMissing(error)) throw error;
  });
  await showChange((addresses) => addresses.filter((each) => each.id !== id));
}
