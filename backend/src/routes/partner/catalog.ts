import type { Context } from '../../context';
import { putProductPhoto } from '../../services/catalog/product-photos';
import { deleteProduct, putProducts } from '../../services/catalog/product-writes';
import { deleteStore, putStore } from '../../services/catalog/store-writes';
import type { Handlers } from '../router';

const MOST_NAMED = 100;
const LONGEST_NAME = 100;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The names of the fields, at any depth, that parsing dropped from a body. Each is named once. */
function ignoredFields(sentBody: unknown, parsedBody: unknown) {
  const names = new Set<string>();
  function compare(sent: unknown, parsed: unknown) {
    if (!isObject(sent) || !isObject(parsed)) return;
    for (const name of Object.keys(sent)) {
      if (Object.hasOwn(parsed, name)) compare(sent[name], parsed[name]);
      else if (names.size < MOST_NAMED && !Array.isArray(sent))
        names.add(name.slice(0, LONGEST_NAME));
    }
  }
  compare(sentBody, parsedBody);
  return [...names];
}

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
    putProductPhoto: ({ params, body }) => putProductPhoto(context, params.id, body),
    deleteProduct: ({ params }) => deleteProduct(context, params.id),
  }) satisfies Partial<Handlers>;
