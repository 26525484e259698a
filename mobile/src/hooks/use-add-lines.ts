import type { ShoppingMode } from '@home-delivery/core';
import { editCartOrExplain } from '@/components/cart/edit-or-explain';
import { showToast } from '@/components/shell/toast';
import { addLine, limitReached, type NewLine } from '@/lib/cart/edits';
import { useCart } from '@/stores/cart';
import { shoppingMode } from '@/stores/shopping-mode';
import { usePlace } from './use-place';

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
