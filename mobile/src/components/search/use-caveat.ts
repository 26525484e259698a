import type { ListedStore } from '@home-delivery/core';
import { useFarAway } from '@/hooks/use-far-away';
import { otherModeText } from '@/lib/store-texts';
import { useShoppingMode } from '@/stores/shopping-mode';

/** Add and Reorder are one tap, so whatever would surprise the customer in the cart is said first. */
export function useCaveat(store: ListedStore) {
  const [mode] = useShoppingMode();
  return useFarAway(store) ?? (store.isOpen ? otherModeText(store, mode) : 'Closed now');
}
