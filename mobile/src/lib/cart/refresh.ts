import type { Product, Quote, Store } from '@home-delivery/core';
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
  if (priceMinor === line.product.priceMinor) return line;
  const seenMinor = line.wasMinor ?? line.product.priceMinor;
  return {
    ...line,
    product: { ...line.product, priceMinor },
    wasMinor: seenMinor === priceMinor ? null : seenMinor,
  };
}

export function applyPrices(cart: Cart, prices: { productId: string; priceMinor: number }[]) {
  const today = new Map(prices.map((price) => [price.productId, price.priceMinor]));
  return changeLines(cart, (line) =>
    repriced(line, today.get(line.product.id) ?? line.product.priceMinor),
  );
}

/** Updates the cart's prices and sold-out lines from a quote. */
export function applyQuote(cart: Cart, { prices, problems }: Quote) {
  const isSoldOut = (id: string) =>
    problems.some(({ code, productId }) => code === 'out_of_stock' && productId === id);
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
    return product?.storeId === line.product.storeId
      ? { ...repriced(line, product.priceMinor), product: cartProductSchema.parse(product) }
      : soldOut(line);
  });
}

export const acknowledgePrices = (cart: Cart) =>
  changeLines(cart, (line) => (line.wasMinor === null ? line : { ...line, wasMinor: null }));

export interface PastLine {
  productId: string;
  name: string;
  qty: number;
  priceMinor: number;
}

/** A past order's lines at today's prices, and the names of those that are unavailable. */
export function planReorder(past: readonly PastLine[], catalogue: Catalogue) {
  const products = byId(catalogue.products);
  const stores = byId(catalogue.stores);
  const lines: NewLine[] = [];
  const leftOut: string[] = [];

  for (const { productId, name, qty, priceMinor } of past) {
    const product = products.get(productId);
    const store = product && stores.get(product.storeId);
    if (product?.inStock && store) {
      const wasMinor = product.priceMinor === priceMinor ? null : priceMinor;
      lines.push({ product, store, qty, wasMinor });
    } else {
      leftOut.push(name);
    }
  }
  return { lines, leftOut };
}
