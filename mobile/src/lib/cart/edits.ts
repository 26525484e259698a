import {
  distanceKm,
  deliversAt,
  type Fulfilment,
  MAX_CART_STORES,
  MAX_PHOTOS_PER_LINE,
  MAX_QTY,
  MAX_STORE_LINES,
  type Point,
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
} from './model';

export interface NewLine {
  product: CartProduct;
  store: CartStore;
  qty: number;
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

export const lineOf = (cart: Cart, product: Pick<CartProduct, 'id' | 'storeId'>) =>
  groupOf(cart, product.storeId)?.lines.find((line) => line.product.id === product.id);

function withGroups(cart: Cart, changed: CartGroup[]): Cart {
  const groups = changed.filter((group) => group.lines.length > 0);
  if (groups.length > 0) return { ...cart, groups };
  // A tip or an age confirmation must not carry over to the next cart unseen.
  return { ...EMPTY_CART, paymentMethodId: cart.paymentMethodId, paymentKey: cart.paymentKey };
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

const changeLine = (cart: Cart, productId: string, change: (line: CartLine) => CartLine | null) =>
  changeLines(cart, (line) => (line.product.id === productId ? change(line) : line));

function firstFulfilment(store: CartStore, { mode, place }: Shopper): Fulfilment {
  const outOfRange = place !== null && !deliversAt(store, distanceKm(place, store));
  return store.offersTakeaway && (mode === 'takeaway' || outOfRange) ? 'takeaway' : 'standard';
}

/** Why the cart can't take a line, in words for the customer. Null when it can. */
export function limitReached(cart: Cart, { product, store }: NewLine): string | null {
  const group = groupOf(cart, store.id);
  if (!group && cart.groups.length >= MAX_CART_STORES) {
    return `A cart holds items from up to ${MAX_CART_STORES} stores`;
  }
  if (group && group.lines.length >= MAX_STORE_LINES && !lineOf(cart, product)) {
    return `A cart holds up to ${MAX_STORE_LINES} different items from one store`;
  }
  return null;
}

/** Makes the cart hold at least `qty` of the product, so a double tap on Reorder adds it once. */
export function addLine(cart: Cart, added: NewLine, shopper: Shopper): Cart {
  const { product, store, wasMinor = null } = added;
  const qty = Math.min(added.qty, MAX_QTY);
  if (lineOf(cart, product)) {
    return changeLine(cart, product.id, (line) => ({
      ...line,
      qty: Math.max(line.qty, qty),
      wasMinor: line.wasMinor ?? wasMinor,
    }));
  }
  const line = { product: cartProductSchema.parse(product), qty, photoIds: [], wasMinor };
  const group = groupOf(cart, store.id);
  if (group) return changeGroup(cart, store.id, { lines: [...group.lines, line] });

  const fulfilment = firstFulfilment(store, shopper);
  const opened = { store: cartStoreSchema.parse(store), fulfilment, pickupAt: null, lines: [line] };
  return withGroups(cart, [...cart.groups, opened]);
}

export const setQty = (cart: Cart, productId: string, qty: number) =>
  changeLine(cart, productId, (line) => (qty > 0 ? { ...line, qty } : null));

export const removeLines = (cart: Cart, productIds: readonly string[]) =>
  changeLines(cart, (line) => (productIds.includes(line.product.id) ? null : line));

/** Puts what `isBack` picks from an earlier list into today's, each at its old place, while there is room. */
function putBack<Item>(now: Item[], before: Item[], isBack: (item: Item) => boolean, most: number) {
  const items = [...now];
  for (const [index, item] of before.entries()) {
    if (isBack(item) && items.length < most) items.splice(index, 0, item);
  }
  return items;
}

/** Undoes `removeLines` on the cart `before`. A product that is in the cart again stays as it is. */
export function restoreLines(cart: Cart, before: Cart, productIds: readonly string[]) {
  const isBack = ({ product }: CartLine) =>
    productIds.includes(product.id) && !lineOf(cart, product);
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

export const attachPhoto = (cart: Cart, productId: string, photoId: string) =>
  changeLine(cart, productId, (line) => ({
    ...line,
    photoIds: [...new Set([...line.photoIds, photoId])].slice(0, MAX_PHOTOS_PER_LINE),
  }));

/** From one product's line, or from every line when no product is named. */
export const detachPhoto = (cart: Cart, photoId: string, productId?: string) =>
  changeLines(cart, (line) =>
    productId === undefined || line.product.id === productId
      ? { ...line, photoIds: line.photoIds.filter((id) => id !== photoId) }
      : line,
  );
