import {
  describeChoices,
  idsOf,
  lineKey,
  type OrderLine,
  priceChoices,
  type Product,
  type Quote,
  type Store,
  sum,
} from '@home-delivery/core';
import { availableChoices } from './choosing';
import { changeLines, type NewLine } from './edits';
import { type Cart, type CartLine, cartProductSchema, cartStoreSchema } from './model';

/** Products as they are today, with their stores. What was removed is missing. */
interface Catalogue {
  products: Product[];
  stores: Store[];
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

const soldOut = (line: CartLine) => ({ ...line, product: { ...line.product, inStock: false } });

function repriced(line: CartLine, priceMinor: number): CartLine {
  if (priceMinor === line.priceMinor) return line;
  const seenMinor = line.wasMinor ?? line.priceMinor;
  return { ...line, priceMinor, wasMinor: seenMinor === priceMinor ? null : seenMinor };
}

/** Choices that no longer fit stay as they were, so that the customer sees what to change. */
function withProduct(line: CartLine, today: Product): CartLine {
  const product = cartProductSchema.parse(today);
  const { choices, priceMinor, problem } = priceChoices(product, idsOf(line.choices));
  if (problem === 'invalid_choices') return { ...line, product };
  return { ...repriced(line, priceMinor), product, choices };
}

export function applyPrices(cart: Cart, prices: Quote['prices']) {
  const today = new Map(
    prices.map(({ productId, choices, priceMinor }) => [lineKey(productId, choices), priceMinor]),
  );
  return changeLines(cart, (line) =>
    repriced(line, today.get(lineKey(line.product.id, idsOf(line.choices))) ?? line.priceMinor),
  );
}

/** A quote knows of prices, and of the products that have sold out. */
export function applyQuote(cart: Cart, { prices, problems }: Quote) {
  const isSoldOut = (id: string) =>
    problems.some(
      ({ code, productId, choices }) => code === 'out_of_stock' && productId === id && !choices,
    );
  return changeLines(applyPrices(cart, prices), (line) =>
    isSoldOut(line.product.id) ? soldOut(line) : line,
  );
}

/** A product that was asked about and has vanished stays in the cart, marked as out of stock. */
export function applyCatalogue(cart: Cart, askedIds: string[], catalogue: Catalogue): Cart {
  const asked = new Set(askedIds);
  const products = byId(catalogue.products);
  const stores = byId(catalogue.stores);

  const groups = cart.groups.map((group) => {
    const store = stores.get(group.store.id);
    return store ? { ...group, store: cartStoreSchema.parse(store) } : group;
  });
  return changeLines({ ...cart, groups }, (line) => {
    if (!asked.has(line.product.id)) return line;
    const product = products.get(line.product.id);
    return product?.storeId === line.product.storeId ? withProduct(line, product) : soldOut(line);
  });
}

export const acknowledgePrices = (cart: Cart) =>
  changeLines(cart, (line) => (line.wasMinor === null ? line : { ...line, wasMinor: null }));

export type PastLine = Pick<
  OrderLine,
  'productId' | 'name' | 'qty' | 'priceMinor' | 'choices' | 'note'
>;

/** A past order's lines at today's prices, and the names of the products and choices that can't be had. */
export function planReorder(past: readonly PastLine[], catalogue: Catalogue) {
  const products = byId(catalogue.products);
  const stores = byId(catalogue.stores);
  const lines = new Map<string, NewLine>();
  const leftOut = new Set<string>();

  for (const { productId, name, qty, priceMinor, choices, note } of past) {
    const product = products.get(productId);
    const store = product && stores.get(product.storeId);
    if (!product?.inStock || !store) {
      leftOut.add(name);
      continue;
    }
    const choiceIds = availableChoices(product.options, idsOf(choices));
    const gone = choices.filter(({ id }) => !choiceIds.includes(id));
    for (const phrase of describeChoices(gone)) leftOut.add(`${phrase} (${name})`);

    const thenMinor = priceMinor - sum(gone.map((choice) => choice.priceMinor));
    const wasMinor = priceChoices(product, choiceIds).priceMinor === thenMinor ? null : thenMinor;
    // Two lines may have differed only by a choice that is gone.
    const key = lineKey(productId, choiceIds, note);
    lines.set(key, {
      product,
      store,
      choiceIds,
      note,
      wasMinor,
      qty: qty + (lines.get(key)?.qty ?? 0),
    });
  }
  return { lines: [...lines.values()], leftOut: [...leftOut] };
}
