import { type Route, routes } from '@home-delivery/core';
import type { Reader } from '../lib/database/database';
import type { Dependencies } from '../lib/dependencies';
import { forbidden, notFound } from '../lib/errors';
import { refreshStoreKey, type StoreKey } from '../services/accounts/store-keys';

interface Subject {
  noun: string;
  path: string;
  findOwner(read: Reader, id: string): Promise<{ storeId: string } | null>;
}

const select = { storeId: true } as const;

/** A route at or below one of these paths is about the store that owns its `:id`. */
const SUBJECTS: Subject[] = [
  {
    noun: 'store',
    path: '/partner/stores/:id',
    findOwner: (_read, storeId) => Promise.resolve({ storeId }),
  },
  {
    noun: 'product',
    path: '/partner/products/:id',
    findOwner: (read, id) => read.product.findUnique({ where: { id }, select }),
  },
  {
    noun: 'order',
    path: '/partner/orders/:id',
    findOwner: (read, id) => read.order.findUnique({ where: { id }, select }),
  },
];

/** Their handlers narrow what they list to the key's stores. */
const LISTS: readonly Route[] = [routes.listPartnerOrders, routes.listEvents];

/**
 * Keeps a store's key to its own stores, on every route. What is another store's answers as what
 * doesn't exist, and a route that is not covered here is closed to such a key.
 */
export async function assertInScope(
  deps: Dependencies,
  route: Route,
  key: StoreKey,
  params: unknown,
) {
  if (LISTS.includes(route)) return;
  const subject = SUBJECTS.find(({ path }) => `${route.path}/`.startsWith(`${path}/`));
  if (!subject) throw forbidden();
  // The key may have been revoked while the body was arriving.
  const { storeIds } = await refreshStoreKey(deps, key);
  const owner = await subject.findOwner(deps.db.read, (params as { id: string }).id);
  if (!owner || !storeIds.includes(owner.storeId)) throw notFound(subject.noun);
}
