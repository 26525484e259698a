import { MINUTE_MS, type Order, distanceKm, isDelivery, rideMinutes } from '@home-delivery/core';
import { reachedAt } from './order-changes';

/** When a takeaway is, or is expected to be, at the counter. */
export const readyTime = (order: Order) =>
  Date.parse(reachedAt(order, 'ready') ?? order.readyAt ?? order.createdAt);

export const closingTime = ({ storeClosesAt }: Order) =>
  storeClosesAt ? Date.parse(storeClosesAt) : null;

/** Once the agent is under way, each position gives a fresher estimate than the last fetch did. */
export function arrivalTime({ status, agentPosition, address, etaAt, createdAt }: Order) {
  if (status !== 'picked_up_by_agent' || !agentPosition || !address) {
    return Date.parse(etaAt ?? createdAt);
  }
  return Date.parse(agentPosition.at) + rideMinutes(distanceKm(agentPosition, address)) * MINUTE_MS;
}

export const dueTime = (order: Order) =>
  isDelivery(order.fulfilment) ? arrivalTime(order) : readyTime(order);

export const lastStepTime = (order: Order) =>
  Date.parse(order.timeline.at(-1)?.at ?? order.createdAt);
