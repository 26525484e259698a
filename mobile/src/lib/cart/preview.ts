import {
  availabilityProblems,
  distanceKm,
  type FeeRules,
  type Fulfilment,
  fulfilmentProblem,
  idsOf,
  type Point,
  priceCart,
  type Tip,
} from '@home-delivery/core';
import { type CartGroup, type CartStore, choicesProblemOf, payableLines } from './model';

/** Null until the customer has chosen a place. */
export const distanceTo = (store: Point, place: Point | null) => place && distanceKm(place, store);

/** Why a store can't hand its order over in this way. Null when it can. */
export const refusalOf = (store: CartStore, fulfilment: Fulfilment, place: Point | null) =>
  fulfilmentProblem(store, fulfilment, distanceTo(store, place) ?? 0);

const basketOf = ({ store, fulfilment, pickupAt, lines }: CartGroup, place: Point | null) => ({
  storeId: store.id,
  fulfilment,
  pickupAt,
  distanceKm: distanceTo(store, place) ?? 0,
  lines: payableLines(lines),
});

/** What the cart's own copies show to be wrong. Checkout gets the full list from the server. */
export const problemsOf = (group: CartGroup, place: Point | null) =>
  availabilityProblems(group.store, {
    ...basketOf(group, place),
    lines: group.lines.map((line) => ({
      productId: line.product.id,
      inStock: line.product.inStock,
      choiceIds: idsOf(line.choices),
      choicesProblem: choicesProblemOf(line),
    })),
  });

/** A store whose lines have all sold out makes no order, and so costs no fee or tip. */
export function previewPrice(
  groups: readonly CartGroup[],
  place: Point | null,
  tip: Tip | null,
  rules: FeeRules,
) {
  const baskets = groups.map((group) => basketOf(group, place));
  return priceCart(
    baskets.filter(({ lines }) => lines.length > 0),
    tip,
    rules,
  );
}
