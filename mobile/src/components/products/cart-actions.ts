import { idsOf, type ShoppingMode, type User } from '@home-delivery/core';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { usePlace } from '@/hooks/use-place';
import {
  addLine,
  limitReached,
  type NewLine,
  removeLines,
  restoreLines,
  saveLine,
} from '@/lib/cart/edits';
import { type Cart, type CartGroup, type CartLine, linesOf } from '@/lib/cart/model';
import { allergensText, avoidedIn } from '@/lib/food-labels';
import { haptics } from '@/lib/haptics';
import { useMe } from '@/services/account';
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

/** One tap skips the product sheet, where the warning would have been. */
function warnOfAllergens(added: readonly CartLine[], me: User) {
  const risky = added.filter(({ product }) => avoidedIn(product, me).length > 0);
  const [first, ...others] = risky;
  if (!first) return;
  const allergens = [...new Set(risky.flatMap(({ product }) => avoidedIn(product, me)))];
  const subject =
    others.length === 0 ? `${first.product.name} contains` : `${risky.length} items contain`;
  haptics.warning();
  showToast(`${subject} ${allergensText(allergens)}, which you avoid`, {
    icon: TriangleAlert,
    action: { label: 'Remove', onPress: () => removeFromCart(idsOf(risky)) },
  });
}

/** Adds every line that fits, and says which limit stopped the rest. Answers whether all did. */
export function useAddLines() {
  const { place } = usePlace();
  const me = useMe();

  return (lines: readonly NewLine[], mode: ShoppingMode = shoppingMode()) => {
    let cart = useCart.getState();
    const before = new Set(idsOf(linesOf(cart)));
    let firstLimit: string | null = null;
    for (const line of lines) {
      const limit = limitReached(cart, line);
      if (limit) firstLimit = firstLimit ?? limit;
      else cart = addLine(cart, line, { mode, place });
    }
    if (!editCartOrExplain(() => ({ ...cart, outcome: null }))) return false;
    if (firstLimit) showToast(firstLimit);
    else
      warnOfAllergens(
        linesOf(cart).filter(({ id }) => !before.has(id)),
        me,
      );
    return !firstLimit;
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
