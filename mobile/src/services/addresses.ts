import { type Address, type AddressInput, MAX_ADDRESSES } from '@home-delivery/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { meQuery } from './account';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async ({ signal }) =>
    (await api.listAddresses({ query: { limit: MAX_ADDRESSES } }, { signal })).items,
  ...SAVED_OFFLINE,
});

/** Oldest first. */
export const useAddresses = () => useQuery(addressesQuery);

/** Shows a change on every screen at once, then checks it against the server. */
async function showChange(change: (addresses: Address[]) => Address[]) {
  // A read that began before the change would bring the old list back.
  await queryClient.cancelQueries(addressesQuery);
  queryClient.setQueryData(addressesQuery.queryKey, (addresses = []) => change(addresses));
  void queryClient.invalidateQueries(addressesQuery);
  // The server may have picked another default.
  void queryClient.invalidateQueries(meQuery);
}

export async function addAddress(body: AddressInput) {
  const added = await api.addAddress({ body });
  await showChange((addresses) => [...addresses.filter(({ id }) => id !== added.id), added]);
  return added;
}

export async function updateAddress(id: string, body: AddressInput) {
  const updated = await api.updateAddress({ params: { id }, body });
  await showChange((addresses) => addresses.map((each) => (each.id === id ? updated : each)));
  return updated;
}

export async function deleteAddress(id: string) {
  await api.deleteAddress({ params: { id } });
  await showChange((addresses) => addresses.filter((each) => each.id !== id));
}
