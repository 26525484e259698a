import type { Product, Store } from '@home-delivery/core';
import { getStore, lookUpProducts } from '../catalog/lookup';
import type { StoreIndex } from '../search-index/store-index';
import { productArtworkUrl, storeArtworkUrl } from '../vocabulary/artwork';
import type { SearchContext } from './history';

/* Pictures for stores and products that were read from the database. Only the index knows their kinds. */

export const artworkOfStore = (
  index: StoreIndex,
  { id, category }: Pick<Store, 'id' | 'category'>,
) => storeArtworkUrl(index.get(id)?.kinds ?? [], category);

export function artworkOfProduct(
  index: StoreIndex,
  { id, storeId }: Pick<Product, 'id' | 'storeId'>,
) {
  const table = index.get(storeId)?.table;
  const slot = table?.slotOf(id);
  return productArtworkUrl(table && slot !== undefined ? index.kindOf(table, slot) : undefined);
}

export async function getStoreWithArtwork(context: SearchContext, id: string) {
  const store = await getStore(context, id);
  return { ...store, artworkUrl: artworkOfStore(context.searchIndex.index, store) };
}

export async function lookUpWithArtwork(context: SearchContext, ids: string[]) {
  const { products, stores } = await lookUpProducts(context, ids);
  const { index } = context.searchIndex;
  return {
    products: products.map((each) => ({ ...each, artworkUrl: artworkOfProduct(index, each) })),
    stores: stores.map((each) => ({ ...each, artworkUrl: artworkOfStore(index, each) })),
  };
}
