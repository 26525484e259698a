import { arrivalAt, isDelivery, type Order } from '@home-delivery/core';
import { reachedAt } from './changes';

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

export const lastStepTime = (order: Order) =>
  Date.parse(order.timeline.at(-1)?.at ?? order.createdAt);

/** When the order is ready and its store is open. */
export const collectableTime = (order: Order) =>
  Math.max(readyTime(order), Date.parse(order.storeOpensAt ?? order.createdAt));
