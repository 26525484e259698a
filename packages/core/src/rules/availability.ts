import { deliversAt, type Fulfilment, isDelivery } from './fulfilment';

interface StoreOffer {
  offersTakeaway: boolean;
  deliveryRadiusKm: number;
}

interface Basket {
  storeId: string;
  fulfilment: Fulfilment;
  distanceKm: number;
  lines: readonly { productId: string; inStock: boolean }[];
}

interface AvailabilityProblem {
  code: 'store_closed' | 'out_of_stock' | 'out_of_range' | 'takeaway_not_offered';
  storeId: string;
  productId?: string;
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
  for (const { productId, inStock } of lines) {
    if (!inStock) problems.push({ code: 'out_of_stock', storeId, productId });
  }
  const code = fulfilmentProblem(store, fulfilment, distanceKm);
  if (code) problems.push({ code, storeId });
  return problems;
}
