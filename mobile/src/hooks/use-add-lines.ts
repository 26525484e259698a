import type { ShoppingMode } from '@home-delivery/core';
import { router } from 'expo-router';
import { showToast } from '@/components/shell/toast';
import { addLine, limitReached, type NewLine } from '@/lib/cart/edits';
import type { Cart } from '@/lib/cart/model';
import { editCart, useCart } from '@/stores/cart';
import { shoppingMode } from '@/stores/shopping-mode';
import { usePlace } from './use-place';

/** Changes the cart, or tells the customer why it can't be changed just now. */
export function editCartOrExplain(edit: (cart: Cart) => Cart) {
  const edited = editCart(edit);
  if (!edited) {
    showToast('Your cart is on hold until its payment is confirmed', {
      action: { label: 'View', onPress: () => router.navigate('/checkout') },
    });
  }
  return edited;
}

/** Adds every line that fits, and says which limit stopped the rest. Answers whether all did. */
export function useAddLines() {
  const { place } = usePlace();

  return (lines: readonly NewLine[], mode: ShoppingMode = shoppingMode()) => {
    let cart = useCart.getState();
    let firstLimit: string | null = null;
    for (const line of lines) {
      const limit = limitReached(cart, line);
      if (limit) firstLimit = firstLimit ?? limit;
      else cart = addLine(cart, line, { mode, place });
    }
    if (firstLimit) showToast(firstLimit);
    return editCartOrExplain(() => ({ ...cart, outcome: null })) && !firstLimit;
  };
}
