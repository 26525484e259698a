import type { Context } from '../../context';
import { Refusal } from '../../lib/errors';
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

/** To a store's key, another store's product is a 404 here as on every other route. */
function hideOwner(error: unknown): never {
  if (!(error instanceof Refusal) || error.code !== 'product_id_taken') throw error;
  const detail = 'The store has no product with that id. To add it, send a sku in place of the id.';
  throw new Refusal(404, 'not_found', detail, error.members);
}

export const partnerCatalogHandlers = (context: Context) =>
  ({
    putStore: async ({ params, body, request, storeKey }) => {
      if (storeKey && body.priorRating !== undefined)
        throw new Refusal(403, 'forbidden', "A store's own key can't set priorRating.");
      const store = await putStore(context, { ...body, id: params.id });
      return { ...store, ignoredFields: ignoredFields(request.sentBody, body) };
    },
    deleteStore: ({ params }) => deleteStore(context, params.id),
    putProducts: async ({ params, body, request, storeKey }) => {
      const saving = putProducts(context, params.id, body.items);
      const saved = await (storeKey ? saving.catch(hideOwner) : saving);
      return { ...saved, ignoredFields: ignoredFields(request.sentBody, body) };
    },
    putProductPhoto: ({ params, body }) => putProductPhoto(context, params.id, body),
    deleteProduct: ({ params }) => deleteProduct(context, params.id),
  }) satisfies Partial<Handlers>;
