import type { ListedStore, Page, Product } from '@home-delivery/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

const KEPT_PAGES = 3;

export const storeKeys = {
  all: ['stores'],
  listings: ['stores', 'listing'],
  details: ['stores', 'detail'],
  products: ['stores', 'products'],
} as const;

/** Oldest answer first, so that in a map by id the newest copy of a row wins. */
function rowsUnder<Row>(queryKey: QueryKey): Row[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Row>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
}

export const newestById = <Row extends { id: string }>(rows: Row[]) => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];

/** Every store that this device has been told of. */
export const savedStores = () => newestById(rowsUnder<ListedStore>(storeKeys.listings));

/** Every product that this device has been told of, by store. */
export function savedProducts() {
  const matched = rowsUnder<ListedStore>(storeKeys.listings).flatMap((store) => store.matches);
  const byStore = new Map<string, Product[]>();
  for (const product of newestById([...matched, ...rowsUnder<Product>(storeKeys.products)])) {
    const products = byStore.get(product.storeId) ?? [];
    products.push(product);
    byStore.set(product.storeId, products);
  }
  return byStore;
}

/** A listing is refetched page by page, so one that was read to its end is cut back on leaving. */
export function trimProducts(storeId: string) {
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey: [...storeKeys.products, storeId] },
    (data) =>
      data && data.pages.length > KEPT_PAGES
        ? {
            pages: data.pages.slice(0, KEPT_PAGES),
            pageParams: data.pageParams.slice(0, KEPT_PAGES),
          }
        : undefined,
  );
}

export const savedCatalog = () => ({ stores: savedStores(), productsOf: savedProducts() });
