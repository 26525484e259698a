import type { Dependencies } from '../../lib/dependencies';
import { notFound } from '../../lib/errors';
import { toProduct, toStore } from './replies';

export async function getStore(deps: Dependencies, id: string) {
  const row = await deps.db.read.store.findUnique({ where: { id } });
  if (!row) throw notFound('store');
  return toStore(deps, row);
}

/** A cart is about to be bought, so this reads the database and not the index. */
export async function lookUpProducts(deps: Dependencies, ids: string[]) {
  const { read } = deps.db;
  const products = await read.product.findMany({ where: { id: { in: ids } } });
  const storeIds = [...new Set(products.map((product) => product.storeId))];
  const stores = await read.store.findMany({ where: { id: { in: storeIds } } });

  const productById = new Map(products.map((product) => [product.id, product]));
  const storeById = new Map(stores.map((store) => [store.id, store]));
  return {
    products: [...new Set(ids)].flatMap((id) => {
      const product = productById.get(id);
      const store = product && storeById.get(product.storeId);
      return store ? [toProduct(deps, product, store)] : [];
    }),
    stores: stores.map((store) => toStore(deps, store)),
  };
}
