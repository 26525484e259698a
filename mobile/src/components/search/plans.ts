import { type ListPlan, type Product, type ShoppingMode, sum } from '@home-delivery/core';

export type PlanStop = ListPlan['stops'][number];
export type PlanLine = PlanStop['lines'][number];

/** The product that the customer chose in place of the plan's, by `swapKey`. */
export type Swaps = Partial<Record<string, string>>;

export const swapKey = ({ wanted, product }: PlanLine) => `${product.storeId} ${wanted}`;

export const optionsOf = (line: PlanLine) => [line.product, ...line.alternatives];

export const pickOf = (line: PlanLine, swaps: Swaps): Product =>
  line.alternatives.find(({ id }) => id === swaps[swapKey(line)]) ?? line.product;

export const picksOf = (plan: ListPlan, swaps: Swaps) =>
  plan.stops.flatMap(({ store, lines }) =>
    lines.map((line) => ({ product: pickOf(line, swaps), store, qty: 1 })),
  );

export function priceOf(plan: ListPlan, swaps: Swaps, mode: ShoppingMode) {
  const itemsMinor = sum(picksOf(plan, swaps).map(({ product }) => product.priceMinor));
  const fees = plan.stops.map(({ store }) => store.deliveryFeeMinor ?? 0);
  const feesMinor = mode === 'delivery' ? sum(fees) : 0;
  return { itemsMinor, feesMinor, totalMinor: itemsMinor + feesMinor };
}

/** "2 stores cover all 4", "1 store covers 3 of 4" */
export function planCoverageText({ stops, missing }: ListPlan) {
  const found = sum(stops.map((stop) => stop.lines.length));
  const stores = stops.length === 1 ? '1 store covers' : `${stops.length} stores cover`;
  return `${stores} ${missing.length > 0 ? `${found} of ${found + missing.length}` : `all ${found}`}`;
}
