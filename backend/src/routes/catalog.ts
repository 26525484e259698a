import type { Context } from '../context';
import { getStore, lookUpProducts } from '../services/catalog/lookup';
import { readProductPhoto } from '../services/catalog/product-photos';
import { listProducts } from '../services/search/products';
import type { Handlers } from './router';

export const catalogHandlers = (context: Context) =>
  ({
    getStore: ({ params }) => getStore(context, params.id),
    listProducts: ({ params, query }) => listProducts(context, params.id, query),
    getProductPhoto: ({ params }) => readProductPhoto(context, params.id),
    lookUpProducts: ({ body }) => lookUpProducts(context, body.ids),
  }) satisfies Partial<Handlers>;
