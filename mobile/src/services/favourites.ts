import { type FavouriteKind, type Point, pointOf } from '@home-delivery/core';
import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '@/stores/toasts';
import { api, errorMessage } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';
import { storeKeys } from './saved-catalog';

const KINDS = {
  store: { list: 'storeIds', add: 'addFavouriteStore', remove: 'removeFavouriteStore' },
  product: { list: 'productIds', add: 'addFavouriteProduct', remove: 'removeFavouriteProduct' },
} as const;

const NONE = { storeIds: [], productIds: [] };
const PRODUCTS_KEY = [...storeKeys.all, 'favourite-products'];
/** The scope sends quick taps in the order in which they were made. */
const CHANGES = { mutationKey: ['favourites'], scope: { id: 'favourites' } };

const favouritesQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['favourites'],
  queryFn: ({ signal }) => api.getFavourites({}, { signal }),
});

export const useFavourites = () => useQuery(favouritesQuery);

export const favouriteStoreIds = () =>
  queryClient.getQueryData(favouritesQuery.queryKey)?.storeIds ?? [];

export function useIsFavourite(kind: FavouriteKind, id: string) {
  const { data = false } = useQuery({
    ...favouritesQuery,
    select: (favourites) => favourites[KINDS[kind].list].includes(id),
    // Every card of a list asks, and scrolling is no reason to refetch.
    refetchOnMount: false,
  });
  return data;
}

function mark(kind: FavouriteKind, id: string, isFavourite: boolean) {
  const { list } = KINDS[kind];
  queryClient.setQueryData(favouritesQuery.queryKey, (favourites = NONE) => {
    const others = favourites[list].filter((other) => other !== id);
    return { ...favourites, [list]: isFavourite ? [id, ...others] : others };
  });
}

function refetchAfterLastChange() {
  if (queryClient.isMutating({ mutationKey: CHANGES.mutationKey }) > 1) return;
  const outdated = [
    favouritesQuery.queryKey,
    PRODUCTS_KEY,
    [...storeKeys.listings, { favourite: true }],
    [...storeKeys.all, 'counts'],
  ];
  for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey });
}

/** The change shows at once, and is taken back if the server doesn't take it. */
export const useSetFavourite = (kind: FavouriteKind) =>
  useMutation({
    ...CHANGES,
    mutationFn: ({ id, isFavourite }: { id: string; isFavourite: boolean }) =>
      api[KINDS[kind][isFavourite ? 'add' : 'remove']]({ params: { id } }),
    async onMutate({ id, isFavourite }) {
      await queryClient.cancelQueries(favouritesQuery);
      mark(kind, id, isFavourite);
    },
    onError(error, { id, isFavourite }) {
      mark(kind, id, !isFavourite);
      showToast(errorMessage(error));
    },
    onSettled: refetchAfterLastChange,
  }).mutate;

export function useFavouriteProducts(place: Point | null) {
  const query = place && { ...pointOf(place), limit: 50 };
  return useQuery({
    ...SAVED_OFFLINE,
    queryKey: [...PRODUCTS_KEY, query],
    queryFn: query ? ({ signal }) => api.listFavouriteProducts({ query }, { signal }) : skipToken,
  });
}
