import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { sum } from '@home-delivery/core';
import { type Card, CARDS, NEW_CARD, SAVED_CARD } from './cards';

interface ChargeRequest {
  customer: string;
  methodId: string;
  amountMinor: number;
  currency: string;
  returnUrl: string;
}

export interface Charge extends ChargeRequest {
  ref: string;
  state: 'paid' | 'failed' | 'action_required' | 'processing' | 'void';
  /** The unguessable part of the address at which the customer confirms. */
  pageId: string;
}

interface Refund {
  ref: string;
  chargeRef: string;
  amountMinor: number;
}

/** How often a slow card's charge or refund answers `processing`. */
const SLOW_ANSWERS = 2;

type Entry =
  | { charge: Charge }
  | { refund: Refund }
  | { voided: string }
  | { customer: string; hasSavedCard: boolean };

/**
 * Replays a file of JSON lines, and returns the function that adds one. Without a file, nothing
 * outlives the process.
 */
function openJournal<Entry>(file: string | undefined, apply: (entry: Entry) => void) {
  const lines = file && existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  for (const line of lines) {
    try {
      apply(JSON.parse(line) as Entry);
    } catch {
      // A line that a crash cut short was never acknowledged, so its caller will ask again.
    }
  }
  return <Written extends Entry>(entry: Written) => {
    if (file) appendFileSync(file, `\n${JSON.stringify(entry)}`);
    apply(entry);
    return entry;
  };
}

/** The gateway's ledger. The caller chooses each `ref`, so a repeated call moves no money. */
export function openLedger(file?: string) {
  const charges = new Map<string, Charge>();
  const refunds = new Map<string, Refund>();
  // A charge can be voided before it arrives, and must then never go through.
  const voided = new Set<string>();
  const withSavedCard = new Set<string>();

  const record = openJournal<Entry>(file, (entry) => {
    if ('charge' in entry) charges.set(entry.charge.ref, entry.charge);
    else if ('refund' in entry) refunds.set(entry.refund.ref, entry.refund);
    else if ('voided' in entry) voided.add(entry.voided);
    else if (entry.hasSavedCard) withSavedCard.add(entry.customer);
    else withSavedCard.delete(entry.customer);
  });
  const save = (charge: Charge) => record({ charge }).charge;
  const cardsOf = (customer: string) =>
    withSavedCard.has(customer) ? [SAVED_CARD, ...CARDS] : CARDS;

  const cardOf = (charge?: ChargeRequest) =>
    charge && cardsOf(charge.customer).find(({ id }) => id === charge.methodId);

  const timesAsked = new Map<string, number>();
  function isProcessing(ref: string, card?: Card) {
    if (!card?.isSlow) return false;
    const times = (timesAsked.get(ref) ?? 0) + 1;
    timesAsked.set(ref, times);
    return times <= SLOW_ANSWERS;
  }

  function heldMinor(ref: string) {
    const charge = charges.get(ref);
    if (charge?.state !== 'paid') return 0;
    const given = [...refunds.values()].filter((refund) => refund.chargeRef === ref);
    return charge.amountMinor - sum(given.map((refund) => refund.amountMinor));
  }

  return {
    cardsOf,
    charges: () => [...charges.values()],
    refunds: () => [...refunds.values()],
    /** What was taken and not given back. */
    balanceMinor: () => sum([...charges.keys()].map(heldMinor)),
    byPage: (pageId: string) => [...charges.values()].find((charge) => charge.pageId === pageId),

    charge(ref: string, request: ChargeRequest): Charge {
      const known = charges.get(ref);
      if (known && known.state !== 'processing') return known;
      const card = cardOf(request);
      const outcome = isProcessing(ref, card) ? 'processing' : (card?.outcome ?? 'failed');
      const state = voided.has(ref) ? 'void' : outcome;
      return save({ ...request, ref, state, pageId: randomUUID() });
    },

    /** The customer's answer on the gateway's page. Only the first one counts. */
    decide(ref: string, state: 'paid' | 'failed') {
      const charge = charges.get(ref);
      if (charge?.state !== 'action_required') return;
      save({ ...charge, state });
      if (state === 'paid' && charge.methodId === NEW_CARD) {
        record({ customer: charge.customer, hasSavedCard: true });
      }
    },

    /** False when nothing was saved for this customer. */
    deleteCustomer(customer: string): boolean {
      if (!withSavedCard.has(customer)) return false;
      record({ customer, hasSavedCard: false });
      return true;
    },

    void(ref: string) {
      const charge = charges.get(ref);
      if (charge) save({ ...charge, state: 'void' });
      else record({ voided: ref });
    },

    /** Null when the charge doesn't hold that much. */
    refund(refund: Refund) {
      if (refunds.has(refund.ref)) return 'refunded';
      if (refund.amountMinor > heldMinor(refund.chargeRef)) return null;
      const card = cardOf(charges.get(refund.chargeRef));
      if (isProcessing(refund.ref, card)) return 'processing';
      if (card?.refundsFail) return 'failed';
      record({ refund });
      return 'refunded';
    },
  };
}
export type Ledger = ReturnType<typeof openLedger>;
