import type { Context } from '../context';
import { getStore, lookUpProducts } from '../services/catalog/lookup';
import { deleteProduct, putProducts } from '../services/catalog/product-writes';
import { deleteStore, putStore } from '../services/catalog/store-writes';
import { listProducts } from '../services/search/products';
import type { Handlers } from './router';
import { searchHandlers } from './search';

export const catalogHandlers = (context: Context) =>
  ({
    ...searchHandlers(context),
    getStore: ({ params }) => getStore(context, params.id),
    listProducts: ({ params, query }) => listProducts(context, params.id, query),
    lookUpProducts: ({ body }) => lookUpProducts(context, body.ids),
    putStore: ({ params, body }) => putStore(context, { ...body, id: params.id }),
    deleteStore: ({ params }) => deleteStore(context, params.id),
    putProducts: ({ params, body }) => putProducts(context, params.id, body.items),
    deleteProduct: ({ params }) => deleteProduct(context, params.id),
  }) satisfies Partial<Handlers>;
