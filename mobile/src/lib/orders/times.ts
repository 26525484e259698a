import { arrivalAt, isDelivery, MINUTE, type Order, promiseOf } from '@home-delivery/core';
import { isActive, reachedAt } from './changes';

/** Once the agent is under way, each position gives a fresher estimate than the last fetch did. */
export function arrivalTime(order: Order) {
  const { store, address, agentPosition } = order;
  const setOffAt = reachedAt(order, 'picked_up_by_agent');
  return address && setOffAt
    ? arrivalAt(address, { ...store, at: setOffAt }, agentPosition)
    : Date.parse(order.etaAt ?? order.createdAt);
}

export const dueTime = (order: Order) =>
  isDelivery(order.fulfilment) ? arrivalTime(order) : promiseOf(order).dueAt;

/** Time to park and find the door. */
const GRACE_MS = 5 * MINUTE;

/** For a delivery. One that hasn't even left its store when it should arrive gets no grace. */
export const isLate = (order: Order, now: number) =>
  isActive(order) &&
  now >= arrivalTime(order) + (order.status === 'picked_up_by_agent' ? GRACE_MS : 0);

export const lastStepTime = (order: Order) =>
  Date.parse(order.timeline.at(-1)?.at ?? order.createdAt);
