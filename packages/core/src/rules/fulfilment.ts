export const FULFILMENTS = ['standard', 'express', 'takeaway'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const isDelivery = (fulfilment: Fulfilment) => fulfilment !== 'takeaway';

export const hasDelivery = (baskets: readonly { fulfilment: Fulfilment }[]) =>
  baskets.some((basket) => isDelivery(basket.fulfilment));

export const deliversAt = (store: { deliveryRadiusKm: number }, distanceKm: number) =>
  distanceKm <= store.deliveryRadiusKm;

/** Paying the agent or the counter: the one method that needs no gateway. */
export const HANDOVER = 'handover';

export const HANDOVER_RULES = ['all', 'takeaway', 'off'] as const;

/** Whether a cart may be paid to the agent or at the counter, under the region's rule. */
export const allowsHandover = (
  rule: (typeof HANDOVER_RULES)[number],
  baskets: readonly { fulfilment: Fulfilment }[],
) => rule === 'all' || (rule === 'takeaway' && !hasDelivery(baskets));

export interface FeeRules {
  feeBaseMinor: number;
  feePerKmMinor: number;
}

const EXPRESS_FACTOR = 1.5;

export function deliveryFeeMinor(fulfilment: Fulfilment, distanceKm: number, rules: FeeRules) {
  if (fulfilment === 'takeaway') return 0;
  const standard = Math.round(rules.feeBaseMinor + rules.feePerKmMinor * distanceKm);
  return fulfilment === 'express' ? Math.round(standard * EXPRESS_FACTOR) : standard;
}
