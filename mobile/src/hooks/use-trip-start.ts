import type { Point } from '@home-delivery/core';
import { firstWithinReach, storeJustVisited } from '@/lib/orders/pickups';
import { useAddresses } from '@/services/addresses';
import { usePastOrders, useWaitingPickups } from '@/services/orders';
import { useNow } from './use-now';
import { useOwnPosition } from './use-own-position';
import { usePlace } from './use-place';

/**
 * Where a pickup sets off from: the phone's position if it may be read, or else the counter that
 * the customer has just left, or else the chosen place or a saved one. One that is out of
 * reach of every pickup is passed over.
 */
export function useTripStart(options?: { watch: boolean }): Point | null {
  const own = useOwnPosition(options);
  const { place } = usePlace();
  const now = useNow();
  const addresses = useAddresses().data ?? [];
  const pickups = useWaitingPickups().data ?? [];
  const past = usePastOrders({ enabled: pickups.length > 0 && !own }).data ?? [];
  const starts = [own, storeJustVisited(past, now), place, ...addresses];
  return (
    firstWithinReach(
      starts.filter((start) => !!start),
      pickups,
    ) ?? null
  );
}
