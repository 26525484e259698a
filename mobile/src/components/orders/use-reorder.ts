import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAddLines } from '@/components/products/cart-actions';
import { type PastLine, planReorder } from '@/lib/cart/refresh';
import { haptics } from '@/lib/haptics';
import { api, errorMessage } from '@/services/api';
import { editCart } from '@/stores/cart';
import { showToast } from '@/stores/toasts';

/** Puts a past order in the cart at today's prices. The cart then says what is gone or repriced. */
export function useReorder() {
  const addLines = useAddLines();
  const { mutate, isPending } = useMutation({
    async mutationFn(past: readonly PastLine[]) {
      const ids = past.map((line) => line.productId);
      return planReorder(past, await api.lookUpProducts({ body: { ids } }));
    },
    onSuccess({ lines, leftOut }) {
      if (lines.length === 0) {
        showToast('Nothing from that order is available today');
        return;
      }
      if (addLines(lines)) haptics.success();
      editCart((cart) => ({ ...cart, leftOut }));
      router.navigate('/cart');
    },
    onError: (error) => showToast(errorMessage(error)),
  });
  return { reorder: (past: readonly PastLine[]) => mutate(past), busy: isPending };
}
