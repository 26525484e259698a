import {
  distanceKm,
  MINUTE,
  type Order,
  type OrderLine,
  type PickupStop,
  planPickupRun,
  type Point,
  type RunStart,
} from '@home-delivery/core';
import { closingTime, collectableTime, lastStepTime } from '@/lib/orders/times';

/** Longer than this after a pickup, the customer could be anywhere. */
const STILL_NEARBY_MS = 30 * MINUTE;

/** Nobody sets off for a pickup from further away than this. */
const LONGEST_TRIP_KM = 100;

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

export const storeJustVisited = (past: Order[], now: number) =>
  past
    .filter((order) => order.status === 'collected' && now - lastStepTime(order) < STILL_NEARBY_MS)
    .sort((a, b) => lastStepTime(b) - lastStepTime(a))[0]?.store;

export const firstWithinReach = (places: Point[], pickups: Order[]) =>
  places.find((place) => pickups.some(({ store }) => distanceKm(place, store) <= LONGEST_TRIP_KM));
