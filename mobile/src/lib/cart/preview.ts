import {
  type CheckoutProblem,
  deliversAt,
  distanceKm,
  type FeeRules,
  type Fulfilment,
  isDelivery,
  type Point,
  priceCart,
  type Tip,
} from '@home-delivery/core';
import { type CartGroup, type CartStore, pricedLines } from './model';

/** Null until the customer has chosen a place. */
export const distanceTo = (store: Point, place: Point | null) => place && distanceKm(place, store);

/** Why a store can't hand its order over in this way. Null when it can. */
export function refusalOf(store: CartStore, fulfilment: Fulfilment, place: Point | null) {
  if (!isDelivery(fulfilment)) return store.offersTakeaway ? null : 'takeaway_not_offered';
  return deliversAt(store, distanceTo(store, place) ?? 0) ? null : 'out_of_range';
}

/** What the cart's own copies show to be wrong. Checkout hears the full list from the server. */
export function problemsOf({ store, fulfilment, lines }: CartGroup, place: Point | null) {
  const storeId = store.id;
  const refusal = refusalOf(store, fulfilment, place);
  const problems: CheckoutProblem[] = store.isOpen ? [] : [{ code: 'store_closed', storeId }];
  for (const { product } of lines) {
    if (!product.inStock) problems.push({ code: 'out_of_stock', storeId, productId: product.id });
  }
  return refusal ? [...problems, { code: refusal, storeId } satisfies CheckoutProblem] : problems;
}

export function previewPrice(
  groups: readonly CartGroup[],
  place: Point | null,
  tip: Tip | null,
  rules: FeeRules,
) {
  const baskets = groups.map(({ store, fulfilment, lines }) => ({
    storeId: store.id,
    fulfilment,
    distanceKm: distanceTo(store, place) ?? 0,
    lines: pricedLines(lines),
  }));
  return priceCart(baskets, tip, rules);
}
