import { type AgentPosition, type Order, isOpenStatus } from '@home-delivery/core';
import { now } from '@/lib/clock';

export type StatusChange = Pick<Order, 'id' | 'status' | 'pickupCode'>;

export const isActive = (order: Order) => isOpenStatus(order.status) && !order.notCollected;

export const reachedAt = (order: Order, status: Order['status']) =>
  order.timeline.find((step) => step.status === status)?.at;

/** A step that the order has already taken changes nothing. */
export const withStatus = (order: Order, { status, pickupCode }: StatusChange): Order =>
  reachedAt(order, status)
    ? order
    : {
        ...order,
        status,
        pickupCode,
        timeline: [...order.timeline, { status, at: new Date(now()).toISOString() }],
      };

/** An older position never replaces a newer one. */
export function withPosition(order: Order, position: AgentPosition | null | undefined): Order {
  const known = order.agentPosition;
  const isNewer = position && (!known || Date.parse(position.at) >= Date.parse(known.at));
  return isNewer ? { ...order, agentPosition: position } : order;
}
