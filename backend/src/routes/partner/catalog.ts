import type { Context } from '../../context';
import { deleteProduct, putProducts } from '../../services/catalog/product-writes';
import { deleteStore, putStore } from '../../services/catalog/store-writes';
import { ignoredFields } from '../ignored-fields';
import type { Handlers } from '../router';

export const partnerCatalogHandlers = (context: Context) =>
  ({
    putStore: async ({ params, body, request }) => ({
      ...(await putStore(context, { ...body, id: params.id })),
      ignoredFields: ignoredFields(request.sentBody, body),
    }),
    deleteStore: ({ params }) => deleteStore(context, params.id),
    putProducts: async ({ params, body, request }) => ({
      ...(await putProducts(context, params.id, body.items)),
      ignoredFields: ignoredFields(request.sentBody, body),
    }),
    deleteProduct: ({ params }) => deleteProduct(context, params.id),
  }) satisfies Partial<Handlers>;
