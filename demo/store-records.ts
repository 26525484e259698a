import type { Dependencies } from '@home-delivery/backend/lib/dependencies';
import { getStore } from '@home-delivery/backend/services/catalog/lookup';
import { toProduct, toStore } from '@home-delivery/backend/services/catalog/replies';
import type { StoreRecords } from './stand-ins/counter/parts';

const MOST_SHOWN = 100;
const MOST_PROBLEMS = 10;

function named<Row extends { name: string }>(rows: Row[], name: string) {
  const found = rows.filter((row) => row.name.toLowerCase().includes(name.toLowerCase()));
  return { shown: found.slice(0, MOST_SHOWN), total: found.length };
}

/** The stand-in store system has no records of its own, so it reads the server's. */
export const storeRecords = (deps: Dependencies): StoreRecords => ({
  getStore: (id) => getStore(deps, id),

  async findReportedOrders() {
    const query = { orderBy: { createdAt: 'desc' }, take: MOST_PROBLEMS } as const;
    const problems = await deps.db.read.orderProblem.findMany(query);
    return [...new Set(problems.map(({ orderId }) => orderId))];
  },

  async findStores(name) {
    const rows = await deps.db.read.store.findMany({ orderBy: { name: 'asc' } });
    const { shown, total } = named(rows, name);
    return { stores: shown.map((row) => toStore(deps, row)), total };
  },

  async findProducts(storeId, name) {
    const store = await getStore(deps, storeId);
    const query = { where: { storeId }, orderBy: { position: 'asc' } } as const;
    const { shown, total } = named(await deps.db.read.product.findMany(query), name);
    return { products: shown.map((row) => toProduct(deps, row, store)), total };
  },
});
