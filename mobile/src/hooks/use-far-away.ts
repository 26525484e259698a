import type { CartStore } from '@/lib/cart/model';
import { distanceTo } from '@/lib/cart/preview';
import { useConfig } from '@/services/config';
import { useFormat } from './use-format';
import { usePlace } from './use-place';

/**
 * "2,439 mi away" for a store that Home would not list here, and null for any other. History still
 * leads to such a store after a move, or on a trip.
 */
export function useFarAway(store: Pick<CartStore, 'lat' | 'lng' | 'deliveryRadiusKm'>) {
  const { takeawayRadiusKm } = useConfig();
  const format = useFormat();
  const km = distanceTo(store, usePlace().place) ?? 0;
  const isFar = km > Math.max(takeawayRadiusKm, store.deliveryRadiusKm);
  return isFar ? `${format.distance(km)} away` : null;
}
