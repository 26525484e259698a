// What the contract says should happen, as simply as it can be said. It imports none of our rules.

interface ModelOrder {
  id: string;
  isTakeaway: boolean;
  byCard: boolean;
  totalMinor: number;
  steps: string[];
  hasAgent: boolean;
  isReviewed: boolean;
}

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

export const owedMinor = (order: ModelOrder) =>
  order.byCard && statusOf(order) === 'cancelled' ? order.totalMinor : 0;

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
