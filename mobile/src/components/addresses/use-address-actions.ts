import type { Address } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import { haptics } from '@/lib/haptics';
import { updateMe, useMe } from '@/services/account';
import { addAddress, deleteAddress } from '@/services/addresses';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { chooseAddress } from '@/stores/place';
import { showToast, showUndo } from '@/stores/toasts';

/** Why addresses can't be changed just now, or `null` when they can. */
export const useReadOnlyReason = () =>
  useOnline() ? null : 'Addresses can be changed once you are back online.';

const showFailure = (error: unknown) => showToast(errorMessage(error));

/** Under its old id, so that a device that had chosen it has it again. */
async function restore({ id, userId, ...input }: Address, wasDefault: boolean) {
  await addAddress(id, input);
  if (wasDefault) await updateMe({ defaultAddressId: id });
}

function offerUndo(message: string, undo: () => Promise<void>) {
  const tryUndo = () => void undo().catch((error: unknown) => offerUndo(errorMessage(error), undo));
  showUndo(message, tryUndo);
}

export function useDeleteAddress() {
  const { defaultAddressId } = useMe();
  return useMutation({
    async mutationFn(address: Address) {
      await deleteAddress(address.id);
      haptics.warning();
      offerUndo(`"${address.label}" deleted`, () =>
        restore(address, address.id === defaultAddressId),
      );
    },
    onError: showFailure,
  });
}

/** The new default also becomes the chosen place, so that Home agrees with the list. */
export const useMakeDefault = () =>
  useMutation({
    async mutationFn(address: Address) {
      haptics.light();
      await updateMe({ defaultAddressId: address.id });
      chooseAddress(address);
    },
    onError: showFailure,
  });
