import { deliveryFeeMinor, type FeeRules, type Fulfilment, isDelivery } from './fulfilment';
import { percentOf, splitInProportion, sum } from './money';

export type Tip = { percent: number } | { amountMinor: number };

export const TIP_PERCENTS = [5, 10, 15] as const;
const MAX_TIP_PERCENT = 50;

export interface PricedLine {
  qty: number;
  priceMinor: number;
}

export interface StoreBasket {
  storeId: string;
  fulfilment: Fulfilment;
  distanceKm: number;
  lines: readonly PricedLine[];
}

interface OrderPrice {
  storeId: string;
  subtotalMinor: number;
  deliveryFeeMinor: number;
  tipMinor: number;
  totalMinor: number;
}

interface CartPrice {
  orders: OrderPrice[];
  totalMinor: number;
  /** The largest custom tip that this cart allows. */
  maxTipMinor: number;
  tipTooHigh: boolean;
}

export const subtotalOf = (lines: readonly PricedLine[]) =>
  sum(lines.map((line) => line.qty * line.priceMinor));

export const itemCount = (lines: readonly { qty: number }[]) => sum(lines.map((line) => line.qty));

function tipShares(tip: Tip, subtotals: number[]) {
  return 'percent' in tip
    ? subtotals.map((subtotal) => percentOf(subtotal, tip.percent))
    : splitInProportion(tip.amountMinor, subtotals);
}

/** The one pricing rule. The cart previews with it, and the server charges by it. */
export function priceCart(
  baskets: readonly StoreBasket[],
  chosenTip: Tip | null | undefined,
  rules: FeeRules,
): CartPrice {
  const tip = chosenTip ?? { percent: 0 };
  const delivered = baskets.filter((basket) => isDelivery(basket.fulfilment));
  const tippable = delivered.map((basket) => subtotalOf(basket.lines));
  const shares = tipShares(tip, tippable);

  const orders = baskets.map((basket) => {
    const subtotalMinor = subtotalOf(basket.lines);
    const feeMinor = deliveryFeeMinor(basket.fulfilment, basket.distanceKm, rules);
    const tipMinor = shares[delivered.indexOf(basket)] ?? 0;
    return {
      storeId: basket.storeId,
      subtotalMinor,
      deliveryFeeMinor: feeMinor,
      tipMinor,
      totalMinor: subtotalMinor + feeMinor + tipMinor,
    };
  });

  const maxTipMinor = Math.floor((sum(tippable) * MAX_TIP_PERCENT) / 100);
  const overLimit =
    'percent' in tip ? tip.percent > MAX_TIP_PERCENT : tip.amountMinor > maxTipMinor;
  return {
    orders,
    totalMinor: sum(orders.map((order) => order.totalMinor)),
    maxTipMinor,
    tipTooHigh: delivered.length > 0 && overLimit,
  };
}
