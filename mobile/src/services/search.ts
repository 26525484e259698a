import { type Point, pointOf, type ShoppingMode } from '@home-delivery/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Criteria } from '@/lib/search/criteria';
import { api } from './api';
import { SAVED_OFFLINE } from './query-client';
import { storeKeys } from './saved-catalog';

/** How many stores these criteria find, and would find with each further choice. */
export function useFilterCounts(place: Point | null, { q, filters }: Criteria) {
  const query = place && { ...pointOf(place), ...filters, ...(q && { q }) };
  return useQuery({
    queryKey: [...storeKeys.all, 'counts', query],
    queryFn: query ? ({ signal }) => api.countStores({ query }, { signal }) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useSuggestions(place: Point, q: string) {
  const query = { ...pointOf(place), q };
  return useQuery({
    queryKey: ['suggestions', query],
    queryFn: q ? ({ signal }) => api.listSuggestions({ query }, { signal }) : skipToken,
    placeholderData: keepPreviousData,
    // The customer's own searches are among them, and change with each search.
    staleTime: 0,
  });
}

export function useListPlans(place: Point, wanted: string[], mode: ShoppingMode) {
  const body = { ...pointOf(place), wanted, mode };
  return useQuery({
    queryKey: [...storeKeys.all, 'plans', body],
    queryFn: async ({ signal }) => ({ ...(await api.planList({ body }, { signal })), mode }),
    placeholderData: keepPreviousData,
  });
}

export function useOrderAgain(place: Point) {
  const query = { ...pointOf(place), limit: 10 };
  return useQuery({
    ...SAVED_OFFLINE,
    queryKey: [...storeKeys.all, 'order-again', query],
    queryFn: ({ signal }) => api.listOrderAgain({ query }, { signal }),
  });
}

export function useBuyAgain(place: Point) {
  const query = { ...pointOf(place), limit: 12 };
  return useQuery({
    ...SAVED_OFFLINE,
    queryKey: [...storeKeys.all, 'buy-again', query],
    queryFn: ({ signal }) => api.listBuyAgain({ query }, { signal }),
  });
}
