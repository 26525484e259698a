import { arrivalAt, isDelivery, MINUTE, type Order } from '@home-delivery/core';
import { isActive, reachedAt } from './changes';

/** When a takeaway is, or is expected to be, at the counter. */
export const readyTime = (order: Order) =>
  Date.parse(reachedAt(order, 'ready') ?? order.readyAt ?? order.createdAt);

export const closingTime = ({ storeClosesAt }: Order) =>
  storeClosesAt ? Date.parse(storeClosesAt) : null;

/** Once the agent is under way, each position gives a fresher estimate than the last fetch did. */
export function arrivalTime(order: Order) {
  const { store, address, agentPosition } = order;
  const setOffAt = reachedAt(order, 'picked_up_by_agent');
  return address && setOffAt
    ? arrivalAt(address, { ...store, at: setOffAt }, agentPosition)
    : Date.parse(order.etaAt ?? order.createdAt);
}

export const dueTime = (order: Order) =>
  isDelivery(order.fulfilment) ? arrivalTime(order) : readyTime(order);

/** Time to park and find the door, or to finish packing. */
const GRACE_MS = 5 * MINUTE;

/** A delivery that hasn't even left its store when it should arrive gets no grace. */
export function isLate(order: Order, now: number) {
  if (!isActive(order) || order.status === 'ready') return false;
  const isStillAtStore = isDelivery(order.fulfilment) && order.status !== 'picked_up_by_agent';
  return now >= dueTime(order) + (isStillAtStore ? 0 : GRACE_MS);
}

export const lastStepTime = (order: Order) =>
  Date.parse(order.timeline.at(-1)?.at ?? order.createdAt);

/** When the order is ready and its store is open. */
export const collectableTime = (order: Order) =>
  Math.max(readyTime(order), Date.parse(order.storeOpensAt ?? order.createdAt));
