import { idsOf } from '@home-delivery/core';
import { create } from 'zustand';
import { hasOptions } from '@/lib/cart/choosing';
import { linesFor } from '@/lib/cart/edits';
import {
  type CartLine,
  type CartProduct,
  cartProductSchema,
  type CartStore,
} from '@/lib/cart/model';
import { useCart } from '@/stores/cart';
import { onSignOut } from '@/stores/session';

/** What the product sheet shows, and what the customer has made of it so far. */
export interface ProductDraft {
  product: CartProduct;
  store: CartStore;
  /** The cart's line that is being changed. Null for a new one. */
  line: CartLine | null;
  choiceIds: readonly string[];
  note: string;
  qty: number;
}

interface SheetState {
  /** It outlives `visible`, so that the sheet can slide away. */
  draft: ProductDraft | null;
  visible: boolean;
  /** The draft has gone into the cart. */
  isSaved: boolean;
}

const CLOSED: SheetState = { draft: null, visible: false, isSaved: false };

export const useProductSheet = create(() => CLOSED);

onSignOut(() => useProductSheet.setState(CLOSED));

const show = (draft: ProductDraft) =>
  useProductSheet.setState({ draft, visible: true, isSaved: false });

export function openLine(line: CartLine, store: CartStore) {
  const { product, choices, note, qty } = line;
  show({ product, store, line, choiceIds: idsOf(choices), note, qty });
}

/** A product with nothing to choose opens as it is in the cart. One with options is added anew. */
export function openProduct(listed: CartProduct, store: CartStore) {
  const product = cartProductSchema.parse(listed);
  const line = linesFor(useCart.getState(), product).at(-1);
  if (line && !hasOptions(product)) {
    openLine({ ...line, product }, store);
    return;
  }

  // Closing the sheet by accident loses nothing.
  const { draft, isSaved } = useProductSheet.getState();
  const unfinished = !isSaved && draft?.product.id === product.id && !draft.line ? draft : null;
  show({ choiceIds: [], note: '', qty: 1, ...unfinished, product, store, line: null });
}

export const changeDraft = (change: Partial<ProductDraft>) =>
  useProductSheet.setState(({ draft }) => ({ draft: draft && { ...draft, ...change } }));

export const closeProduct = ({ isSaved = false } = {}) =>
  useProductSheet.setState({ visible: false, isSaved });
