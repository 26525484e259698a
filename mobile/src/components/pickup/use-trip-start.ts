import {
  distanceKm,
  HOUR,
  MINUTE,
  type Order,
  type Point,
  pointOf,
  promiseOf,
} from '@home-delivery/core';
import { useNow } from '@/hooks/use-now';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { lastStepTime } from '@/lib/orders/times';
import { useAddresses } from '@/services/addresses';
import { usePastOrders, useWaitingPickups } from '@/services/orders';
import { useTickedOff } from '@/stores/ticked-off';

/** Longer than this after a pickup, the customer could be anywhere. */
const STILL_NEARBY_MS = 30 * MINUTE;

/** Nobody sets off for a pickup from further away than this. */
const LONGEST_TRIP_KM = 100;

/** `name` follows "from": "Home", "where you are". */
export type TripStart = Point & { name: string };

const named = (point: Point, name: string): TripStart => ({ ...pointOf(point), name });

function storeJustVisited(orders: Order[], tickedOff: Record<string, number>, now: number) {
  const leftAt = (order: Order) =>
    tickedOff[order.id] ?? (order.status === 'collected' ? lastStepTime(order) : 0);
  return orders
    .filter((order) => now - leftAt(order) < STILL_NEARBY_MS)
    .sort((a, b) => leftAt(b) - leftAt(a))[0]?.store;
}

/**
 * Where a trip to these stores sets off from: the phone's position if it may be read, or else the
 * counter that the customer is going on from, or else the chosen place or a saved one. One that is out
 * of reach of every store is passed over.
 */
export function useTripStart(stores: Point[], options?: { watch: boolean }) {
  const own = useOwnPosition(options);
  const { place } = usePlace();
  const now = useNow();
  const addresses = useAddresses();
  const waiting = useWaitingPickups().data ?? [];
  const past = usePastOrders({ enabled: waiting.length > 0 && !own });
  const tickedOff = useTickedOff();
  // With nothing else due soon, the customer goes home from the counter.
  const goesOn = waiting.some(
    (order) => !(order.id in tickedOff) && promiseOf(order).dueAt - now < HOUR,
  );
  const counter = goesOn && storeJustVisited([...waiting, ...(past.data ?? [])], tickedOff, now);
  const starts = [
    own && named(own, 'where you are'),
    counter ? named(counter, 'your last pickup') : null,
    place && named(place, place.label),
    ...(addresses.data ?? []).map((address) => named(address, address.label)),
  ];
  const isWithinReach = (start: Point) =>
    stores.some((store) => distanceKm(start, store) <= LONGEST_TRIP_KM);
  return {
    from: starts.find((start) => start && isWithinReach(start)) ?? null,
    isLoading: addresses.isLoading || past.isLoading,
  };
}
