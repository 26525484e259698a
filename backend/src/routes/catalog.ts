import type { Context } from '../context';
import { readProductPhoto } from '../services/catalog/product-photos';
import { getStoreWithArtwork, lookUpWithArtwork } from '../services/search/artwork';
import { listProducts } from '../services/search/products';
import type { Handlers } from './router';

export const catalogHandlers = (context: Context) =>
  ({
    getStore: ({ params }) => getStoreWithArtwork(context, params.id),
    listProducts: ({ userId, params, query }) => listProducts(context, userId, params.id, query),
    getProductPhoto: ({ params }) => readProductPhoto(context, params.id),
    lookUpProducts: ({ body }) => lookUpWithArtwork(context, body.ids),
  }) satisfies Partial<Handlers>;
