import { type Fulfilment, isDelivery } from './fulfilment';

export const ORDER_STATUSES = [
  'placed',
  'accepted',
  'preparing',
  'ready',
  'picked_up_by_agent',
  'delivered',
  'collected',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_STATUSES: readonly OrderStatus[] = [
  'placed',
  'accepted',
  'preparing',
  'ready',
  'picked_up_by_agent',
];

/**
 * Who or what moves an order. The server gives up on a store that has not answered (`timeout`), or
 * has not made what it accepted (`overdue`). Partners report a `shortage` or a `failed_handover`.
 */
export const ACTORS = [
  'customer',
  'store',
  'delivery',
  'timeout',
  'overdue',
  'shortage',
  'failed_handover',
  'operator',
] as const;
export type Actor = (typeof ACTORS)[number];

interface Move {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: readonly Actor[];
  only?: 'delivery' | 'takeaway';
}

const MOVES: readonly Move[] = [
  { from: ['placed'], to: 'accepted', by: ['store'] },
  { from: ['accepted'], to: 'preparing', by: ['store'] },
  { from: ['preparing'], to: 'ready', by: ['store'], only: 'takeaway' },
  { from: ['ready'], to: 'collected', by: ['store'], only: 'takeaway' },
  { from: ['preparing'], to: 'picked_up_by_agent', by: ['delivery'], only: 'delivery' },
  { from: ['picked_up_by_agent'], to: 'delivered', by: ['delivery'], only: 'delivery' },
  { from: ['placed'], to: 'cancelled', by: ['customer', 'store', 'timeout'] },
  { from: ['accepted', 'preparing'], to: 'cancelled', by: ['overdue', 'shortage'] },
  { from: ['ready', 'picked_up_by_agent'], to: 'cancelled', by: ['failed_handover'] },
  { from: OPEN_STATUSES, to: 'cancelled', by: ['operator'] },
];

/** Whether this actor may ever set this status, on any order. */
export const mayEverSet = (actor: Actor, to: OrderStatus) =>
  MOVES.some((move) => move.to === to && move.by.includes(actor));

export function canMove(
  order: { status: OrderStatus; fulfilment: Fulfilment },
  to: OrderStatus,
  actor: Actor,
): boolean {
  const kind = isDelivery(order.fulfilment) ? 'delivery' : 'takeaway';
  return MOVES.some(
    (move) =>
      move.to === to &&
      move.from.includes(order.status) &&
      move.by.includes(actor) &&
      (move.only ?? kind) === kind,
  );
}

/** The steps of an order that goes well, first to last. */
export const statusPath = (fulfilment: Fulfilment): readonly OrderStatus[] =>
  isDelivery(fulfilment)
    ? ['placed', 'accepted', 'preparing', 'picked_up_by_agent', 'delivered']
    : ['placed', 'accepted', 'preparing', 'ready', 'collected'];

export const isOpenStatus = (status: OrderStatus) => OPEN_STATUSES.includes(status);

export const isHandedOver = (status: OrderStatus) =>
  status === 'delivered' || status === 'collected';
