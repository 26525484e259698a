import type { Point } from '@home-delivery/core';
import { storeJustVisited } from '@/lib/orders/pickups';
import { usePastOrders, useWaitingPickups } from '@/services/orders';
import { useNow } from './use-now';
import { useOwnPosition } from './use-own-position';
import { usePlace } from './use-place';

/**
 * Where a pickup sets off from: the phone's position if it may be read, or else the counter that
 * the customer has just left, or else the chosen place.
 */
export function useTripStart(options?: { watch: boolean }): Point | null {
  const own = useOwnPosition(options);
  const { place } = usePlace();
  const now = useNow();
  const hasPickups = Boolean(useWaitingPickups().data?.length);
  const past = usePastOrders({ enabled: hasPickups && !own }).data ?? [];
  return own ?? storeJustVisited(past, now) ?? place;
}
