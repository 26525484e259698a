import {
  type Order,
  type OrderLine,
  type PickupStop,
  planPickupRun,
  type RunStart,
} from '@home-delivery/core';
import { closingTime, collectableTime } from './times';

export type OrderStop = PickupStop & { order: Order };

export const needsIdCheck = (item: Pick<OrderLine, 'prescriptionRequired' | 'ageRestricted'>) =>
  item.prescriptionRequired || item.ageRestricted;

/** Such an order is handed to its customer alone. */
export const needsId = ({ lines }: Order) => lines.some(needsIdCheck);

const stopFor = (order: Order): OrderStop => ({
  order,
  lat: order.store.lat,
  lng: order.store.lng,
  readyAt: collectableTime(order),
  closesAt: closingTime(order),
});

export const planRun = (orders: Order[], start: RunStart) =>
  planPickupRun(orders.map(stopFor), start);
