import type { Context } from '../../context';
import { deleteProduct, putProducts } from '../../services/catalog/product-writes';
import { deleteStore, putStore } from '../../services/catalog/store-writes';
import type { Handlers } from '../router';

export const partnerCatalogHandlers = (context: Context) =>
  ({
    putStore: ({ params, body }) => putStore(context, { ...body, id: params.id }),
    deleteStore: ({ params }) => deleteStore(context, params.id),
    putProducts: ({ params, body }) => putProducts(context, params.id, body.items),
    deleteProduct: ({ params }) => deleteProduct(context, params.id),
  }) satisfies Partial<Handlers>;
