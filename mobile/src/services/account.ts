import { MAX_PAGE_SIZE, type ProfileChanges } from '@home-delivery/core';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { ignore } from '@/lib/ignore';
import { forgetSavedFile, saveJsonFile } from '@/lib/save-file';
import { claimDeviceFor, endSession, onSignOut, useSession } from '@/stores/session';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

export const meQuery = queryOptions({
  queryKey: ['me'],
  async queryFn({ signal }) {
    const me = await api.getMe({}, { signal });
    claimDeviceFor(me.id);
    return me;
  },
  ...SAVED_OFFLINE,
});

export const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: async () => (await api.listDevices({ query: { limit: MAX_PAGE_SIZE } })).items,
  ...SAVED_OFFLINE,
});

export async function updateMe(changes: ProfileChanges) {
  const me = await api.updateMe({ body: changes });
  // A read that began before the change would bring the old profile back.
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, me);
  return me;
}

/** Works offline too: the device forgets the token, whether or not the server hears of it. */
export function signOut() {
  if (useSession.getState().token) api.signOut().catch(ignore);
  endSession('left');
}

export const useSignOutDevice = () =>
  useMutation({
    mutationFn: (id: string) => api.signOutDevice({ params: { id } }),
    onSettled: () => queryClient.invalidateQueries(devicesQuery),
  });

export const useDeleteAccount = () =>
  useMutation({ mutationFn: () => api.deleteMe(), onSuccess: () => endSession('left') });

const EXPORT_NAME = 'home-delivery-data.json';
onSignOut(() => forgetSavedFile(EXPORT_NAME));

export const useDownloadMyData = () =>
  useMutation({
    mutationFn: async () =>
      saveJsonFile(EXPORT_NAME, JSON.stringify(await api.exportMe(), null, 2)),
  });
