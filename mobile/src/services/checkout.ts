import type { Address, User } from '@home-delivery/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { linesOf } from '@/lib/cart/model';
import { applyCatalogue, applyQuote } from '@/lib/cart/refresh';
import type { Draft } from '@/lib/checkout/request';
import { editCart, useCart, useCartFrozen } from '@/stores/cart';
import { refreshAccount } from './addresses';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';

/** Prices, stock, hours and slots change under an open page, so they are asked for again and again. */
const LIVE = { staleTime: 0, gcTime: 0, refetchInterval: 15_000 };
const LIVE_KEY = 'checkout';

/** Reads again all that a checkout depends on, the address included. */
export const recheckCart = () =>
  Promise.all([queryClient.invalidateQueries({ queryKey: [LIVE_KEY] }), refreshAccount()]);

/** Keeps the cart's copies of its products and stores up to date. */
export function useFreshCart() {
  const ids = useCart(useShallow((cart) => linesOf(cart).map((line) => line.product.id)));
  const frozen = useCartFrozen();
  useQuery({
    queryKey: [LIVE_KEY, 'catalogue', ids],
    async queryFn({ signal }) {
      const catalogue = await api.lookUpProducts({ body: { ids } }, { signal });
      return editCart((cart) => applyCatalogue(cart, ids, catalogue));
    },
    enabled: ids.length > 0 && !frozen,
    ...LIVE,
  });
}

/**
 * The last quote stays, as placeholder data, until the next one arrives. The server also reads the
 * profile and the address, so an edit to either asks again.
 */
export function useQuote(draft: Draft, me: User, address: Address | null) {
  const frozen = useCartFrozen();
  return useQuery({
    queryKey: [LIVE_KEY, 'quote', draft, me, address],
    async queryFn({ signal }) {
      const quote = await api.quoteCheckout({ body: draft }, { signal });
      editCart((cart) => applyQuote(cart, quote));
      return quote;
    },
    enabled: draft.stores.length > 0 && !frozen,
    placeholderData: keepPreviousData,
    ...LIVE,
  });
}

export const usePickupSlots = (storeId: string, enabled: boolean) =>
  useQuery({
    queryKey: [LIVE_KEY, 'slots', storeId],
    queryFn: ({ signal }) => api.listPickupSlots({ params: { id: storeId } }, { signal }),
    enabled,
    ...LIVE,
  });

export const usePaymentMethods = () =>
  useQuery({
    queryKey: [LIVE_KEY, 'payment-methods'],
    queryFn: ({ signal }) => api.listPaymentMethods({}, { signal }),
    ...SAVED_OFFLINE,
  });
