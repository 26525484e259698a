import type { Order } from '@home-delivery/core';

/** The orders of one checkout, as far as a list holds them. */
export type OrderGroup = [Order, ...Order[]];

/** `finished` fills in the rest of each checkout, and begins no group of its own. */
export function groupByCheckout(orders: Order[], finished: Order[] = []) {
  const groups = new Map<string, OrderGroup>();
  for (const order of orders) {
    const group = groups.get(order.groupId);
    if (group) group.push(order);
    else groups.set(order.groupId, [order]);
  }
  for (const order of finished) {
    const group = groups.get(order.groupId);
    if (group?.every(({ id }) => id !== order.id)) group.push(order);
  }
  return [...groups.values()];
}
