import type { ChoicesProblem } from './choices';
import { deliversAt, type Fulfilment, isDelivery } from './fulfilment';

interface StoreOffer {
  offersTakeaway: boolean;
  deliveryRadiusKm: number;
}

interface StoreHours {
  isOpen: boolean;
  /** Null for a paused store. */
  opensAt: string | null;
  offersTakeaway: boolean;
  preorders: boolean;
}

interface Line {
  productId: string;
  inStock: boolean;
  choiceIds: string[];
  choicesProblem: ChoicesProblem | null;
}

interface Basket {
  storeId: string;
  fulfilment: Fulfilment;
  pickupAt: string | Date | null;
  distanceKm: number;
  lines: readonly Line[];
}

interface AvailabilityProblem {
  code: 'store_closed' | ChoicesProblem | 'out_of_range' | 'takeaway_not_offered';
  storeId: string;
  productId?: string;
  choices?: string[];
}

/** Why a store can't hand an order over in this way. Null when it can. */
export function fulfilmentProblem(store: StoreOffer, fulfilment: Fulfilment, distanceKm: number) {
  if (!isDelivery(fulfilment)) return store.offersTakeaway ? null : 'takeaway_not_offered';
  return deliversAt(store, distanceKm) ? null : 'out_of_range';
}

/** Whether a store that is closed by its hours takes a pickup for a later slot. */
export const takesPreorders = (store: StoreHours) =>
  store.offersTakeaway && store.preorders && store.opensAt !== null;

/** A closed store takes nothing else. Whether it offers that slot is a check of its own. */
export const takesOrderNow = (
  store: StoreHours,
  { fulfilment, pickupAt }: Pick<Basket, 'fulfilment' | 'pickupAt'>,
) => store.isOpen || (!isDelivery(fulfilment) && pickupAt !== null && takesPreorders(store));

/** The checkout problems that the catalogue alone shows, so that the cart can show them too. */
export function availabilityProblems(store: StoreOffer & StoreHours, basket: Basket) {
  const { storeId, fulfilment, distanceKm, lines } = basket;
  const problems: AvailabilityProblem[] = [];
  if (!takesOrderNow(store, basket)) problems.push({ code: 'store_closed', storeId });
  for (const { productId, inStock, choiceIds, choicesProblem } of lines) {
    if (!inStock) problems.push({ code: 'out_of_stock', storeId, productId });
    else if (choicesProblem)
      problems.push({ code: choicesProblem, storeId, productId, choices: choiceIds });
  }
  const code = fulfilmentProblem(store, fulfilment, distanceKm);
  if (code) problems.push({ code, storeId });
  return problems;
}
