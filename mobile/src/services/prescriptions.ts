import { type FileBytes, HOUR } from '@home-delivery/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { attachPhoto, detachPhoto } from '@/lib/cart/edits';
import { shrinkPhoto } from '@/lib/checkout/shrink-photo';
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

/** Takes the address of a picture on this device, and attaches it to the product's line. */
export const useAddPrescriptionPhoto = (productId: string) =>
  useMutation({
    mutationFn: async (uri: string) => api.uploadPrescription({ file: await shrinkPhoto(uri) }),
    onSuccess: ({ id }) => editCart((cart) => attachPhoto(cart, productId, id)),
  });
