import { ApiError, MAX_PAGE_SIZE, type ProfileChanges, type User } from '@home-delivery/core';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { deleteCachedFiles, saveExport } from '@/lib/files';
import { claimDeviceFor, endSession, onSignOut, useDeletion } from '@/stores/session';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

const DELETION = { mutationKey: ['delete-account'] };

export const meQuery = queryOptions({
  queryKey: ['me'],
  async queryFn({ signal }) {
    const me = await api.getMe({}, { signal });
    claimDeviceFor(me.id);
    // The account is still there, so a deletion whose reply was lost never arrived.
    if (!queryClient.isMutating(DELETION)) useDeletion.setState({ isAsked: false });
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

export const useSignOutDevice = () =>
  useMutation({
    mutationFn: (id: string) => api.signOutDevice({ params: { id } }),
    onSettled: () => queryClient.invalidateQueries(devicesQuery),
  });

/** If the reply is lost, the next call shows whether the account went: see `endRefusedSession`. */
async function deleteAccount() {
  // Shows that the session is alive, so that a 401 from here on can only mean the deletion.
  await api.getMe();
  useDeletion.setState({ isAsked: true });
  try {
    await api.deleteMe();
    endSession('deleted');
  } catch (error) {
    const isRefusal = error instanceof ApiError && !error.unreachable && error.status < 500;
    if (isRefusal) useDeletion.setState({ isAsked: false });
    throw error;
  }
}

export const useDeleteAccount = () => useMutation({ ...DELETION, mutationFn: deleteAccount });

onSignOut(deleteCachedFiles);

export const useDownloadMyData = () =>
  useMutation({
    mutationFn: async () => saveExport(JSON.stringify(await api.exportMe(), null, 2)),
  });

export const MeContext = createContext<User | null>(null);

/** The signed-in customer. The signed-in layout waits for them, so no screen has to. */
export function useMe() {
  const me = use(MeContext);
  if (!me) throw new Error('useMe() needs the signed-in layout above it');
  return me;
}
