import { useNow } from '@/hooks/use-now';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { useAddresses } from '@/services/addresses';
import { usePastOrders, useWaitingPickups } from '@/services/orders';
import { firstWithinReach, storeJustVisited } from './pickups';

/**
 * Where a pickup sets off from: the phone's position if it may be read, or else the counter that
 * the customer has just left, or else the chosen place or a saved one. One that is out of
 * reach of every pickup is passed over.
 */
export function useTripStart(options?: { watch: boolean }) {
  const own = useOwnPosition(options);
  const { place } = usePlace();
  const now = useNow();
  const addresses = useAddresses();
  const pickups = useWaitingPickups().data ?? [];
  const past = usePastOrders({ enabled: pickups.length > 0 && !own });
  const starts = [own, storeJustVisited(past.data ?? [], now), place, ...(addresses.data ?? [])];
  const known = starts.filter((start) => !!start);
  return {
    from: firstWithinReach(known, pickups) ?? null,
    isLoading: addresses.isLoading || past.isLoading,
  };
}
