import { type Order, type PickupStop, type RunStart, planPickupRun } from '@home-delivery/core';
import { closingTime, collectableTime } from './order-times';

export type OrderStop = PickupStop & { order: Order };

/** Such an order is handed to its customer alone. */
export const needsId = ({ lines }: Order) =>
  lines.some((line) => line.prescriptionRequired || line.ageRestricted);

const stopFor = (order: Order): OrderStop => ({
  order,
  lat: order.store.lat,
  lng: order.store.lng,
  readyAt: collectableTime(order),
  closesAt: closingTime(order),
});

export const planRun = (orders: Order[], start: RunStart) =>
  planPickupRun(orders.map(stopFor), start);
