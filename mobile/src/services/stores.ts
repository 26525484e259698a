import { ApiError, type Point, pointOf, type ShoppingMode, type Store } from '@home-delivery/core';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Criteria } from '@/lib/search/criteria';
import { searchProductsOffline, searchStoresOffline } from '@/lib/search/offline';
import { api } from './api';
import { useConfig } from './config';
import { isOnline } from './connectivity';
import { favouriteStoreIds } from './favourites';
import { PAGED, SAVED_OFFLINE } from './query-client';
import { newestById, savedCatalog, savedProducts, savedStores, storeKeys } from './saved-catalog';

/** The server's answer or, when it can't be reached, one worked out from what this device has. */
async function orOffline<Reply>(ask: () => Promise<Reply>, offline: () => Reply | null) {
  const saved = isOnline() ? null : offline();
  if (saved) return { ...saved, isOffline: true };
  try {
    return { ...(await ask()), isOffline: false };
  } catch (error) {
    const fallback = error instanceof ApiError && error.unreachable ? offline() : null;
    if (!fallback) throw error;
    return { ...fallback, isOffline: true };
  }
}

interface ListingOptions {
  limit?: number;
  /** Whose times to give and sort by. */
  mode?: ShoppingMode;
  /** Leaves out the closed stores that take no pickup for later. */
  takingPickups?: boolean;
  /** Keeps the answer across a relaunch. Otherwise the last answer stays until the next is there. */
  saved?: boolean;
}

/** Each search has its own key, so a slow answer can never take the place of a newer one. */
export function useStoreListing(
  place: Point | null,
  criteria: Criteria,
  { limit = 20, mode, saved, takingPickups }: ListingOptions = {},
) {
  const config = useConfig();
  const point = place && pointOf(place);
  const { q, sort, filters } = criteria;
  const query = point && {
    ...point,
    ...filters,
    ...(q && { q }),
    sort,
    limit,
    mode,
    takingPickups,
  };

  function searchSaved(from: Point) {
    const catalog = { ...savedCatalog(), favouriteIds: favouriteStoreIds() };
    return searchStoresOffline(catalog, from, { ...criteria, mode }, config);
  }

  return useInfiniteQuery({
    ...PAGED,
    ...(saved && SAVED_OFFLINE),
    queryKey: [...storeKeys.listings, query],
    queryFn: query
      ? async ({ pageParam: cursor, signal }) => ({
          ...(await orOffline(
            () => api.listStores({ query: { ...query, cursor: cursor || undefined } }, { signal }),
            () => (cursor ? null : searchSaved(query)),
          )),
          // An answer stays on screen until the next is there, so it says what it answers.
          q: q ?? '',
        })
      : skipToken,
    placeholderData: saved ? undefined : keepPreviousData,
  });
}

/** A broad sample of what is near, which is what an offline search has to work with. */
export const useNearbyStores = (place: Point | null) =>
  useStoreListing(place, { filters: {} }, { limit: 100, saved: true });

export function useStore(id: string) {
  return useQuery({
    ...SAVED_OFFLINE,
    queryKey: [...storeKeys.details, id],
    queryFn: ({ signal }) => api.getStore({ params: { id } }, { signal }),
    // The list that led here already knows the store, so its page opens at once, and offline.
    initialData: (): Store | undefined => savedStores().find((store) => store.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function useProducts(id: string, view: { q?: string; fromSection?: string }) {
  const { q, fromSection } = view;
  return useInfiniteQuery({
    ...PAGED,
    ...(!q && SAVED_OFFLINE),
    queryKey: [...storeKeys.products, id, { q, fromSection }],
    queryFn: ({ pageParam: cursor, signal }) =>
      orOffline(
        () =>
          api.listProducts(
            { params: { id }, query: { q, fromSection, cursor: cursor || undefined, limit: 60 } },
            { signal },
          ),
        () => (q && !cursor ? searchProductsOffline(savedProducts().get(id) ?? [], q) : null),
      ),
    placeholderData: keepPreviousData,
  });
}
export type ProductListing = ReturnType<typeof useProducts>;

export function useOrderedHere(id: string) {
  const query = { orderedBefore: true, limit: 12 };
  return useQuery({
    ...SAVED_OFFLINE,
    queryKey: [...storeKeys.all, 'ordered-here', id],
    queryFn: ({ signal }) => api.listProducts({ params: { id }, query }, { signal }),
  });
}

/** Every loaded page as one list. A row that moved between two requests is listed once. */
export function itemsOf<Item extends { id: string }>(data?: { pages: { items: Item[] }[] }) {
  return newestById(data?.pages.flatMap((page) => page.items) ?? []);
}
