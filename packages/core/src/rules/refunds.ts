import { sum } from './money';

/** What the customer wants if the store is short of a line. `cancel` is for the whole order. */
export const IF_MISSING = ['refund', 'replace', 'cancel'] as const;
export type IfMissing = (typeof IF_MISSING)[number];

/**
 * `failed` was refused by the gateway, and `manual` is for money that was paid at handover: both
 * are owed until the operator repays them. `deducted` came off what was to be paid at handover.
 */
export const REFUND_STATES = ['pending', 'refunded', 'failed', 'manual', 'deducted'] as const;
export type RefundState = (typeof REFUND_STATES)[number];

export const OWED_STATES: readonly RefundState[] = ['pending', 'failed', 'manual'];

/** The sum of the refunds in these states, or of them all. */
export const refundTotal = (
  refunds: readonly { amountMinor: number; state: RefundState }[],
  states: readonly RefundState[] = REFUND_STATES,
) => sum(refunds.filter(({ state }) => states.includes(state)).map((each) => each.amountMinor));

interface Units {
  qty: number;
  priceMinor: number;
}

/**
 * What a line costs as it was supplied. A replacement costs no more than the original, either for
 * one unit or for all that it stands in for.
 */
export function suppliedMinor(line: Units & { suppliedQty?: number; replacement: Units | null }) {
  const { qty, priceMinor, suppliedQty = qty, replacement } = line;
  const replaced = replacement ? replacement.qty * Math.min(replacement.priceMinor, priceMinor) : 0;
  return Math.min(suppliedQty * priceMinor + replaced, qty * priceMinor);
}
