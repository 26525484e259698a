import { showUndo } from '@/components/shell/toast';
import { removeLines, restoreLines } from '@/lib/cart/edits';
import { type CartGroup, linesOf } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { useCart } from '@/stores/cart';
import { editCartOrExplain } from './edit-or-explain';

/** The way for a customer to take lines out of the cart, since it offers the way back. */
export function removeFromCart(productIds: readonly string[], message?: string) {
  const before = useCart.getState();
  const [first, ...others] = linesOf(before).filter(({ product }) =>
    productIds.includes(product.id),
  );
  if (!first || !editCartOrExplain((cart) => removeLines(cart, productIds))) return false;

  haptics.warning();
  const removed = others.length === 0 ? first.product.name : `${others.length + 1} items`;
  showUndo(message ?? `${removed} removed`, () =>
    editCartOrExplain((cart) => restoreLines(cart, before, productIds)),
  );
  return true;
}

export const removeGroups = (groups: readonly CartGroup[], message: string) =>
  removeFromCart(
    linesOf({ groups }).map((line) => line.product.id),
    message,
  );
