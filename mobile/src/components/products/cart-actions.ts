import { idsOf, type ShoppingMode } from '@home-delivery/core';
import { router } from 'expo-router';
import { usePlace } from '@/hooks/use-place';
import {
  addLine,
  limitReached,
  type NewLine,
  removeLines,
  restoreLines,
  saveLine,
} from '@/lib/cart/edits';
import { type Cart, type CartGroup, linesOf } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { editCart, useCart } from '@/stores/cart';
import { shoppingMode } from '@/stores/shopping-mode';
import { showToast, showUndo } from '@/stores/toasts';

export const ON_HOLD = 'Your cart is on hold until its payment is confirmed';

/** Changes the cart, or tells the customer why it can't be changed just now. */
export function editCartOrExplain(edit: (cart: Cart) => Cart) {
  const edited = editCart(edit);
  if (!edited) {
    showToast(ON_HOLD, {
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

/** Adds a line to those like it, or changes the one with this id. */
export function useSaveLine() {
  const { place } = usePlace();
  return (line: NewLine, lineId?: string) =>
    editCartOrExplain((cart) => ({
      ...saveLine(cart, line, { mode: shoppingMode(), place }, lineId),
      outcome: null,
    }));
}

/** Removes lines and offers Undo. Use it for every removal that the customer asks for. */
export function removeFromCart(lineIds: readonly string[], message?: string) {
  const before = useCart.getState();
  const [first, ...others] = linesOf(before).filter(({ id }) => lineIds.includes(id));
  if (!first || !editCartOrExplain((cart) => removeLines(cart, lineIds))) return false;

  haptics.warning();
  const removed = others.length === 0 ? first.product.name : `${others.length + 1} items`;
  showUndo(message ?? `${removed} removed`, () =>
    editCartOrExplain((cart) => restoreLines(cart, before, lineIds)),
  );
  return true;
}

export const removeGroups = (groups: readonly CartGroup[], message: string) =>
  removeFromCart(idsOf(linesOf({ groups })), message);
