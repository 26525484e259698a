// What the contract says should happen, as simply as it can be said. It imports none of our rules.

interface ModelOrder {
  id: string;
  isTakeaway: boolean;
  byCard: boolean;
  totalMinor: number;
  steps: string[];
  hasAgent: boolean;
  isReviewed: boolean;
  promisedAt: number;
  /** Its one line, of `QTY` units at `PRICES.milk`. */
  ifMissing: string;
  supply: Supply;
  /** The amount of each of the store's references. */
  refs: Record<string, number>;
  givenMinor: number;
  hasFailed: boolean;
}

export interface Supply {
  suppliedQty: number;
  /** Replaces each missing unit. */
  instead: 'cheap' | 'dear' | null;
}

export const QTY = 3;
export const PRICES = { milk: 1000, cheap: 600, dear: 1500 };
const THREE_HOURS = 3 * 60 * 60_000;

const DELIVERY = ['placed', 'accepted', 'preparing', 'picked_up_by_agent', 'delivered'];
const TAKEAWAY = ['placed', 'accepted', 'preparing', 'ready', 'collected'];
export const JOBS = {
  store: ['accepted', 'preparing', 'ready', 'collected', 'cancelled'],
  delivery: ['picked_up_by_agent', 'delivered'],
};

const statusOf = (order: ModelOrder) => order.steps.at(-1);
const isHandedOver = (order: ModelOrder) => ['delivered', 'collected'].includes(statusOf(order));
const isClosed = (order: ModelOrder) => isHandedOver(order) || statusOf(order) === 'cancelled';

export const nextStatus = (order: ModelOrder) =>
  (order.isTakeaway ? TAKEAWAY : DELIVERY)[order.steps.length] ?? 'cancelled';

const isBeingMade = (order: ModelOrder) => ['accepted', 'preparing'].includes(statusOf(order));

export function owedMinor(order: ModelOrder) {
  if (!order.byCard) return 0;
  return statusOf(order) === 'cancelled' && !order.hasFailed ? order.totalMinor : order.givenMinor;
}

function leftMinor(order: ModelOrder) {
  const wasNeverPaid = !order.byCard && statusOf(order) === 'cancelled';
  return wasNeverPaid ? 0 : order.totalMinor - Math.max(order.givenMinor, owedMinor(order));
}

const costOf = ({ suppliedQty, instead }: Supply) =>
  suppliedQty * PRICES.milk +
  (instead ? (QTY - suppliedQty) * Math.min(PRICES[instead], PRICES.milk) : 0);

function step(order: ModelOrder, status: string) {
  order.steps.push(status);
  return 'ok';
}

/** Each changes the order as the server should, and returns `ok` or the refusal's code. */
export const model = {
  cancel: (order: ModelOrder) =>
    statusOf(order) === 'placed' ? step(order, 'cancelled') : 'not_cancellable',

  report(order: ModelOrder, by: keyof typeof JOBS, status: string) {
    if (!JOBS[by].includes(status)) return 'forbidden';
    if (by === 'delivery' && order.isTakeaway) return 'not_found';
    if (status === statusOf(order)) return 'ok';
    const isAllowed =
      status === 'cancelled' ? statusOf(order) === 'placed' : status === nextStatus(order);
    const lacksAgent = status === 'picked_up_by_agent' && !order.hasAgent;
    return isAllowed && !isClosed(order) && !lacksAgent
      ? step(order, status)
      : 'invalid_transition';
  },

  shortage(order: ModelOrder, supply: Supply) {
    const { suppliedQty, instead } = supply;
    if (suppliedQty === order.supply.suppliedQty && instead === order.supply.instead) return 'ok';
    if (!isBeingMade(order)) return 'invalid_transition';
    if (instead && order.ifMissing !== 'replace') return 'replacement_not_allowed';
    const lessMinor = costOf(order.supply) - costOf(supply);
    if (lessMinor < 0) return 'already_refunded';
    order.supply = supply;
    if (order.ifMissing === 'cancel' || costOf(supply) === 0) return step(order, 'cancelled');
    order.givenMinor += Math.min(lessMinor, leftMinor(order));
    return 'ok';
  },

  refund(order: ModelOrder, ref: string, amountMinor: number) {
    if (ref in order.refs) return order.refs[ref] === amountMinor ? 'ok' : 'ref_reused';
    if (amountMinor > leftMinor(order)) return 'refund_too_high';
    order.refs[ref] = amountMinor;
    order.givenMinor += amountMinor;
    return 'ok';
  },

  failHandover(order: ModelOrder, by: keyof typeof JOBS) {
    if (order.isTakeaway !== (by === 'store')) return order.isTakeaway ? 'not_found' : 'forbidden';
    if (order.hasFailed) return 'ok';
    if (!['ready', 'picked_up_by_agent'].includes(statusOf(order))) return 'invalid_transition';
    order.hasFailed = true;
    return step(order, 'cancelled');
  },

  giveUpIfOverdue(order: ModelOrder, now: number) {
    if (isBeingMade(order) && now >= order.promisedAt + THREE_HOURS) step(order, 'cancelled');
  },

  assignAgent(order: ModelOrder) {
    if (order.isTakeaway) return 'not_found';
    if (isClosed(order) && !order.hasAgent) return 'order_closed';
    order.hasAgent = true;
    return 'ok';
  },

  message: (order: ModelOrder) =>
    order.isTakeaway ? 'not_found' : isClosed(order) ? 'chat_closed' : 'ok',

  arrive: (order: ModelOrder) =>
    !order.isTakeaway ? 'not_takeaway' : isClosed(order) ? 'order_closed' : 'ok',

  review(order: ModelOrder) {
    if (!isHandedOver(order)) return 'not_reviewable';
    if (order.isReviewed) return 'already_reviewed';
    order.isReviewed = true;
    return 'ok';
  },
};
