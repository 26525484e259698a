import {
  type Order,
  type OrderTrip,
  pickupState,
  planPickups,
  type RunStart,
  SECOND,
} from '@home-delivery/core';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { useNow } from '@/hooks/use-now';
import { useWaitingPickups } from '@/services/orders';
import { onSignOut } from '@/stores/session';
import { useTickedOff } from '@/stores/ticked-off';
import { useTravelMode } from '@/stores/travel-mode';
import { useTripStart } from './use-trip-start';

const TICK_MS = 5 * SECOND;
const REPLAN_MS = 15 * SECOND;

let latest: { inputs: unknown[]; trips: OrderTrip<Order>[] } | undefined;
onSignOut(() => (latest = undefined));

/** Every row of a list asks for the same plan, and a long one takes a while to work out. */
function sharedPlan(orders: Order[], { from, now, mode }: RunStart) {
  const start = { from, mode, now: now - (now % REPLAN_MS) };
  const inputs = [from.lat, from.lng, mode, start.now, ...orders];
  if (!latest || !shallow(inputs, latest.inputs)) {
    latest = { inputs, trips: planPickups(orders, start) };
  }
  return latest.trips;
}

/** The takeaways that are still to be fetched, from where, and how. */
export function usePickupsToFetch(options?: { watch: boolean }) {
  const waiting = useWaitingPickups().data;
  const tickedOff = useTickedOff();
  const { mode } = useTravelMode();
  const start = useTripStart(waiting?.map(({ store }) => store) ?? [], options);
  const orders = useMemo(
    () => waiting?.filter(({ id }) => !(id in tickedOff)),
    [waiting, tickedOff],
  );
  return { ...start, mode, orders };
}

/** The one plan that the pass, Home, Orders and the run all show. */
export function usePickupPlan({ watch = false, orFromFirstStore = false } = {}) {
  const { orders = [], from: start, mode } = usePickupsToFetch({ watch });
  const from = start ?? (orFromFirstStore ? orders[0]?.store : null) ?? null;
  const now = useNow(TICK_MS);
  const trips = from ? sharedPlan(orders, { from, now, mode }) : [];
  return {
    orders,
    from,
    mode,
    now,
    trips,
    stateOf: (order: Order) => pickupState(order, trips, now),
  };
}

export type PickupPlan = ReturnType<typeof usePickupPlan>;
