import type { ChoicesProblem } from './choices';
import { deliversAt, type Fulfilment, isDelivery } from './fulfilment';

interface StoreOffer {
  offersTakeaway: boolean;
  deliveryRadiusKm: number;
}

interface Line {
  productId: string;
  inStock: boolean;
  choiceIds?: string[];
  choicesProblem?: ChoicesProblem | null;
}

interface Basket {
  storeId: string;
  fulfilment: Fulfilment;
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

/** The checkout problems that the catalogue alone shows, so that the cart can show them too. */
export function availabilityProblems(
  store: StoreOffer & { isOpen: boolean },
  { storeId, fulfilment, distanceKm, lines }: Basket,
) {
  const problems: AvailabilityProblem[] = store.isOpen ? [] : [{ code: 'store_closed', storeId }];
  for (const { productId, inStock, choiceIds, choicesProblem } of lines) {
    if (!inStock) problems.push({ code: 'out_of_stock', storeId, productId });
    else if (choicesProblem)
      problems.push({ code: choicesProblem, storeId, productId, choices: choiceIds });
  }
  const code = fulfilmentProblem(store, fulfilment, distanceKm);
  if (code) problems.push({ code, storeId });
  return problems;
}
