import type { Basics } from '../../context';
import { notFound } from '../../lib/errors';
import { toProduct, toStore } from './replies';

export async function getStore(basics: Basics, id: string) {
  const row = await basics.db.read.store.findUnique({ where: { id } });
  if (!row) throw notFound('store');
  return toStore(basics, row);
}

/** A cart is about to be bought, so this reads the database and not the index. */
export async function lookUpProducts(basics: Basics, ids: string[]) {
  const { read } = basics.db;
  const products = await read.product.findMany({ where: { id: { in: ids } } });
  const storeIds = [...new Set(products.map((product) => product.storeId))];
  const stores = await read.store.findMany({ where: { id: { in: storeIds } } });

  const productById = new Map(products.map((product) => [product.id, product]));
  const storeById = new Map(stores.map((store) => [store.id, store]));
  return {
    products: [...new Set(ids)].flatMap((id) => {
      const product = productById.get(id);
      const store = product && storeById.get(product.storeId);
      return store ? [toProduct(basics, product, store)] : [];
    }),
    stores: stores.map((store) => toStore(basics, store)),
  };
}
