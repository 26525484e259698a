import { type FileBytes, HOUR } from '@home-delivery/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { attachPhoto, detachPhoto } from '@/lib/cart/edits';
import { shrinkPhoto } from '@/lib/checkout/shrink-photo';
import { deleteCachedFile } from '@/lib/files';
import { withUploadProgress } from '@/lib/upload';
import { editCart } from '@/stores/cart';
import { api, isMissing } from './api';

const dataUrlOf = ({ bytes, contentType }: FileBytes) =>
  `data:${contentType};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;

/** Read with the customer's token and kept in memory only, since it is health data. */
export const usePrescriptionPhoto = (id: string) =>
  useQuery({
    queryKey: ['prescription', id],
    async queryFn({ signal }) {
      try {
        return dataUrlOf(await api.getPrescription({ params: { id } }, { signal }));
      } catch (error) {
        // The server deletes a photo that stays unused for a day, so Checkout must ask again.
        if (isMissing(error)) editCart((cart) => detachPhoto(cart, id));
        throw error;
      }
    },
    staleTime: HOUR,
  });

/** The picture's file goes as soon as it is read, so a failed upload is repeated from memory. */
const readPhoto = (uri: string) => shrinkPhoto(uri).finally(() => deleteCachedFile(uri));

/** Sends a picture on this device, and attaches it to the product's line. */
export function useAddPrescriptionPhoto(productId: string, onAdded: () => void) {
  const [progress, setProgress] = useState(0);
  const [lastPhoto, setLastPhoto] = useState<Promise<FileBytes> | null>(null);
  const { mutate, isIdle, isPending, error } = useMutation({
    async mutationFn(photo: Promise<FileBytes>) {
      setLastPhoto(photo);
      setProgress(0);
      const file = await photo;
      return api.uploadPrescription({ file }, withUploadProgress(file, setProgress));
    },
    onSuccess: ({ id }) => editCart((cart) => attachPhoto(cart, productId, id)),
  });
  const send = (photo: Promise<FileBytes>) => mutate(photo, { onSuccess: onAdded });
  return {
    add: (uri: string) => send(readPhoto(uri)),
    retry: () => lastPhoto && send(lastPhoto),
    /** The server is back and its error has gone, but the photo is still to be sent. */
    isWaiting: isIdle && lastPhoto !== null,
    isPending,
    progress,
    error,
  };
}
