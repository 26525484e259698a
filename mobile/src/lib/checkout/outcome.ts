import {
  type CheckoutGroup,
  HANDOVER,
  paymentFailureSchema,
  reversalSchema,
} from '@home-delivery/core';
import { z } from 'zod';

/** How a payment ended. `placed` is paid on handover, and the last two never became a checkout. */
export const outcomeSchema = z.object({
  id: z.string(),
  ending: z.enum(['paid', 'placed', ...paymentFailureSchema.options, 'refused', 'never_arrived']),
  /** The server's reason for a refusal. */
  detail: z.string().optional(),
  reversal: reversalSchema,
  amountMinor: z.int(),
  /** Whether it was for the cart on this device. */
  isOwn: z.boolean(),
});
export type Outcome = z.output<typeof outcomeSchema>;

export const isSuccess = ({ ending }: Outcome) => ending === 'paid' || ending === 'placed';

/** Null while the charge is unresolved. */
export function outcomeOf(group: CheckoutGroup, isOwn: boolean): Outcome | null {
  const facts = { id: group.id, reversal: group.reversal, amountMinor: group.totalMinor, isOwn };
  // Orders, not `paymentState`, show success: paying on handover stays `pending` until handed over.
  if (group.orders.length > 0) {
    return { ...facts, ending: group.paymentMethodId === HANDOVER ? 'placed' : 'paid' };
  }
  return group.paymentState === 'pending'
    ? null
    : { ...facts, ending: group.failure ?? 'declined' };
}

const NOT_PLACED = 'Your order was not placed';

const TITLES: Record<Outcome['ending'], string> = {
  paid: 'Your earlier payment went through',
  placed: 'Your earlier order was placed',
  declined: "Your payment didn't go through",
  cancelled: 'Payment cancelled',
  timed_out: 'Your payment was not confirmed in time',
  store_unavailable: NOT_PLACED,
  out_of_stock: NOT_PLACED,
  refused: NOT_PLACED,
  never_arrived: 'Your payment never reached us',
};

/** Found only once the gateway has said `paid`, so for these the money is known to be taken. */
const LATE_OBSTACLES: Partial<Record<Outcome['ending'], string>> = {
  store_unavailable: 'A store stopped taking orders while you were paying.',
  out_of_stock: 'An item sold out while you were paying.',
};

/** What is known of the money of a payment that placed no orders. */
export function moneyWords({ ending, reversal, isOwn }: Outcome, amount: string) {
  if (!reversal) return isOwn ? 'Nothing was charged.' : `Your earlier ${amount} was not charged.`;
  const money = LATE_OBSTACLES[ending] ? `Your ${amount}` : `Anything taken of your ${amount}`;
  return reversal === 'done'
    ? `${money} has been returned.`
    : `${money} will come back, and we'll tell you when it has.`;
}

function messageOf(outcome: Outcome, amount: string) {
  const { ending, detail, isOwn } = outcome;
  if (ending === 'paid') return `You paid ${amount}, and that order was placed.`;
  if (ending === 'placed') return `It comes to ${amount}, to pay on handover.`;
  const reason = detail ?? LATE_OBSTACLES[ending];
  return [reason, moneyWords(outcome, amount), isOwn && 'Your cart is kept.']
    .filter(Boolean)
    .join(' ');
}

export const outcomeWords = (outcome: Outcome, amount: string) => ({
  title: TITLES[outcome.ending],
  message: messageOf(outcome, amount),
});
