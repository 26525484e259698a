import { itemCount, type ShoppingMode } from '@home-delivery/core';
import { router } from 'expo-router';
import { editCartOrExplain, useAddLines } from '@/components/products/cart-actions';
import { changeLines, type NewLine, setFulfilment } from '@/lib/cart/edits';
import { linesOf } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { plural } from '@/lib/plural';
import { useCart } from '@/stores/cart';
import { changeListDraft, useListDraft } from '@/stores/shopping-lists';
import { showToast } from '@/stores/toasts';
import type { EditedPlan } from './plans';

/** "milk" and "whole milk" can be one product, and then the cart gets both quantities. */
function cartLinesOf({ stops }: EditedPlan) {
  const lines = new Map<string, NewLine>();
  for (const { product, store, qty } of stops.flatMap(({ rows }) => rows))
    lines.set(product.id, { product, store, qty: qty + (lines.get(product.id)?.qty ?? 0) });
  return lines;
}

const cartLineIds = () => linesOf(useCart.getState()).map(({ id }) => id);

/** Puts a plan in the cart, in place of what the same list put there before. Answers whether it did. */
export function useAddPlan(items: string[]) {
  const addLines = useAddLines();
  const earlier = useListDraft(items).cartLineIds;

  return (plan: EditedPlan, mode: ShoppingMode) => {
    const lines = cartLinesOf(plan);
    const isUpdate = cartLineIds().some((id) => earlier.includes(id));
    const isEditable = editCartOrExplain((cart) =>
      changeLines(cart, (line) => {
        if (!earlier.includes(line.id)) return line;
        const planned = lines.get(line.product.id);
        return planned ? { ...line, qty: planned.qty } : null;
      }),
    );
    if (!isEditable) return false;

    const others = cartLineIds().filter((id) => !earlier.includes(id));
    const isWhole = addLines([...lines.values()], mode);
    const fulfilment = mode === 'takeaway' ? 'takeaway' : 'standard';
    editCartOrExplain((cart) =>
      plan.stops.reduce((edited, { store }) => setFulfilment(edited, store.id, fulfilment), cart),
    );
    changeListDraft(items, () => ({
      cartLineIds: cartLineIds().filter((id) => !others.includes(id)),
    }));
    if (!isWhole) return false;

    haptics.success();
    const count = plural(itemCount([...lines.values()]), 'item');
    showToast(isUpdate ? `Cart updated: ${count} from this list` : `${count} added`, {
      action: { label: 'View cart', onPress: () => router.push('/cart') },
    });
    return true;
  };
}
