import {
  distanceKm,
  deliversAt,
  type Fulfilment,
  idsOf,
  lineKey,
  MAX_CART_STORES,
  MAX_PHOTOS_PER_LINE,
  MAX_QTY,
  MAX_STORE_LINES,
  type Point,
  priceChoices,
  type ShoppingMode,
} from '@home-delivery/core';
import {
  type Cart,
  type CartGroup,
  type CartLine,
  type CartProduct,
  cartProductSchema,
  type CartStore,
  cartStoreSchema,
  EMPTY_CART,
  linesOf,
} from './model';

export interface NewLine {
  product: CartProduct;
  store: CartStore;
  qty: number;
  choiceIds?: readonly string[];
  note?: string;
  /** What it cost in the order that is being repeated, if that differs. */
  wasMinor?: number | null;
}

/** What decides between delivery and takeaway for a store that is new to the cart. */
interface Shopper {
  mode: ShoppingMode;
  place: Point | null;
}

const groupOf = (cart: Cart, storeId: string) =>
  cart.groups.find((group) => group.store.id === storeId);

export const linesFor = (cart: Cart, product: Pick<CartProduct, 'id' | 'storeId'>) =>
  groupOf(cart, product.storeId)?.lines.filter((line) => line.product.id === product.id) ?? [];

type Content = Pick<CartLine, 'product' | 'choices' | 'note' | 'priceMinor'>;

function contentOf({ product: listed, choiceIds = [], note = '' }: NewLine): Content {
  const product = cartProductSchema.parse(listed);
  const { choices, priceMinor } = priceChoices(product, choiceIds);
  return { product, choices, note, priceMinor };
}

const keyOf = ({ product, choices, note }: Content) => lineKey(product.id, idsOf(choices), note);

/** The line with the same product, choices and note. A cart never holds two. */
const sameLine = (cart: Cart, content: Content) =>
  linesFor(cart, content.product).find((line) => keyOf(line) === keyOf(content));

const newLineId = () => Math.random().toString(36).slice(2);

function withGroups(cart: Cart, changed: CartGroup[]): Cart {
  const groups = changed.filter((group) => group.lines.length > 0);
  if (groups.length > 0) return { ...cart, groups };
  // A tip or an age confirmation must not carry over to the next cart unseen.
  const { paymentMethodId, ifMissing, paymentKey } = cart;
  return { ...EMPTY_CART, paymentMethodId, ifMissing, paymentKey };
}

export const emptied = (cart: Cart) => withGroups(cart, []);

const changeGroup = (cart: Cart, storeId: string, change: Partial<CartGroup>) =>
  withGroups(
    cart,
    cart.groups.map((group) => (group.store.id === storeId ? { ...group, ...change } : group)),
  );

/** Lines for which `change` returns null are removed. */
export const changeLines = (cart: Cart, change: (line: CartLine) => CartLine | null) =>
  withGroups(
    cart,
    cart.groups.map((group) => ({
      ...group,
      lines: group.lines.flatMap((line) => change(line) ?? []),
    })),
  );

const changeLine = (cart: Cart, lineId: string, change: (line: CartLine) => CartLine | null) =>
  changeLines(cart, (line) => (line.id === lineId ? change(line) : line));

function firstFulfilment(store: CartStore, { mode, place }: Shopper): Fulfilment {
  const outOfRange = place !== null && !deliversAt(store, distanceKm(place, store));
  return store.offersTakeaway && (mode === 'takeaway' || outOfRange) ? 'takeaway' : 'standard';
}

/** Why the cart can't take a line, in words for the customer. Null when it can. */
export function limitReached(cart: Cart, added: NewLine): string | null {
  const group = groupOf(cart, added.store.id);
  if (!group && cart.groups.length >= MAX_CART_STORES) {
    return `A cart holds items from up to ${MAX_CART_STORES} stores`;
  }
  if (group && group.lines.length >= MAX_STORE_LINES && !sameLine(cart, contentOf(added))) {
    return `A cart holds up to ${MAX_STORE_LINES} different items from one store`;
  }
  return null;
}

/** Makes the cart hold at least `qty` of the line, so a double tap on Reorder adds it once. */
export function addLine(cart: Cart, added: NewLine, shopper: Shopper): Cart {
  const { store, wasMinor = null } = added;
  const qty = Math.min(added.qty, MAX_QTY);
  const content = contentOf(added);
  const same = sameLine(cart, content);
  if (same) {
    return changeLine(cart, same.id, (line) => ({
      ...line,
      qty: Math.max(line.qty, qty),
      wasMinor: line.wasMinor ?? wasMinor,
    }));
  }
  const photoIds = linesFor(cart, added.product)[0]?.photoIds ?? [];
  const line = { ...content, id: newLineId(), qty, photoIds, wasMinor };
  const group = groupOf(cart, store.id);
  if (group) return changeGroup(cart, store.id, { lines: [...group.lines, line] });

  const fulfilment = firstFulfilment(store, shopper);
  const opened = {
    store: cartStoreSchema.parse(store),
    fulfilment,
    pickupAt: null,
    lines: [line],
    note: '',
  };
  return withGroups(cart, [...cart.groups, opened]);
}

/** Adds a line, or changes the one with this id. If the cart has its like, their quantities join. */
export function saveLine(cart: Cart, saved: NewLine, shopper: Shopper, lineId?: string): Cart {
  const content = contentOf(saved);
  const edited = linesOf(cart).find(({ id }) => id === lineId);
  const same = sameLine(cart, content);
  const kept = edited ?? same;
  if (!kept) return addLine(cart, saved, shopper);

  const qty = Math.min(saved.qty + (same && same !== edited ? same.qty : 0), MAX_QTY);
  return changeLines(cart, (line) =>
    line === kept ? { ...line, ...content, qty, wasMinor: null } : line === same ? null : line,
  );
}

export const setQty = (cart: Cart, lineId: string, qty: number) =>
  changeLine(cart, lineId, (line) => (qty > 0 ? { ...line, qty } : null));

export const removeLines = (cart: Cart, lineIds: readonly string[]) =>
  changeLines(cart, (line) => (lineIds.includes(line.id) ? null : line));

/** Puts what `isBack` picks from an earlier list into today's, each at its old place, while there is room. */
function putBack<Item>(now: Item[], before: Item[], isBack: (item: Item) => boolean, most: number) {
  const items = [...now];
  for (const [index, item] of before.entries()) {
    if (isBack(item) && items.length < most) items.splice(index, 0, item);
  }
  return items;
}

/** Undoes `removeLines` on the cart `before`. A line that is in the cart again stays as it is. */
export function restoreLines(cart: Cart, before: Cart, lineIds: readonly string[]) {
  const isBack = (line: CartLine) => lineIds.includes(line.id) && !sameLine(cart, line);
  const linesBefore = ({ id }: CartStore) => groupOf(before, id)?.lines ?? [];
  const groups = putBack(
    cart.groups,
    before.groups.map((group) => ({ ...group, lines: [] })),
    ({ store }) => !groupOf(cart, store.id) && linesBefore(store).some(isBack),
    MAX_CART_STORES,
  );
  return withGroups(
    cart,
    groups.map((group) => ({
      ...group,
      lines: putBack(group.lines, linesBefore(group.store), isBack, MAX_STORE_LINES),
    })),
  );
}

export const setFulfilment = (cart: Cart, storeId: string, fulfilment: Fulfilment) =>
  changeGroup(cart, storeId, { fulfilment });

export const setPickupAt = (cart: Cart, storeId: string, pickupAt: string | null) =>
  changeGroup(cart, storeId, { pickupAt });

export const setOrderNote = (cart: Cart, storeId: string, note: string) =>
  changeGroup(cart, storeId, { note });

/** A prescription is for a product, so each of its lines gets the photo. */
export const attachPhoto = (cart: Cart, productId: string, photoId: string) =>
  changeLines(cart, (line) =>
    line.product.id === productId
      ? {
          ...line,
          photoIds: [...new Set([...line.photoIds, photoId])].slice(0, MAX_PHOTOS_PER_LINE),
        }
      : line,
  );

/** From one product's lines, or from every line when no product is named. */
export const detachPhoto = (cart: Cart, photoId: string, productId?: string) =>
  changeLines(cart, (line) =>
    productId === undefined || line.product.id === productId
      ? { ...line, photoIds: line.photoIds.filter((id) => id !== photoId) }
      : line,
  );
