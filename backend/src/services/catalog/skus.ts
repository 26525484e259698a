import { inSlices } from '../../lib/database/bulk';
import type { Transaction } from '../../lib/database/database';
import { conflict, invalid } from '../../lib/errors';
import { groupBy } from '../../lib/group-by';
import { newId } from '../../lib/ids';

async function idsBySku(tx: Transaction, storeId: string, skus: string[]) {
  const ids = new Map<string | null, string>();
  for await (const slice of inSlices(skus)) {
    const where = { storeId, sku: { in: slice } };
    const rows = await tx.product.findMany({ where, select: { id: true, sku: true } });
    for (const { id, sku } of rows) ids.set(sku, id);
  }
  return ids;
}

/** Gives an item without an id that of the store's product with its SKU, or a new one. */
export async function withIds<Item extends { id?: string; sku?: string | null }>(
  tx: Transaction,
  storeId: string,
  items: Item[],
) {
  const skus = items.flatMap(({ id, sku }) => (id || !sku ? [] : sku));
  const known = await idsBySku(tx, storeId, skus);
  return items.map((item, index) => {
    const { id = (item.sku && known.get(item.sku)) ?? newId(), sku } = item;
    if (!item.id && !sku) throw invalid(`items/${index}/id`, 'Send an id or a sku');
    if (sku) known.set(sku, id);
    return { ...item, id, storeId };
  });
}

/** For products that are about to get a SKU that they didn't have. */
export async function assertSkusAreFree(
  tx: Transaction,
  products: { id: string; storeId: string; sku: string | null }[],
) {
  for (const [storeId, ofStore] of groupBy(products, (product) => product.storeId)) {
    const owners = await idsBySku(
      tx,
      storeId,
      ofStore.flatMap(({ sku }) => sku ?? []),
    );
    for (const { id, sku } of ofStore) {
      const productId = owners.get(sku);
      if (productId)
        throw conflict('sku_taken', `Another product has the SKU ${sku}.`, { productId });
      owners.set(sku, id);
    }
  }
}
