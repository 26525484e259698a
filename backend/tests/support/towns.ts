import type { Api } from '@home-delivery/core';
import { writeProducts } from '../../src/services/catalog/product-writes';
import { writeStores } from '../../src/services/catalog/store-writes';
import { kmNorth, productInput, storeInput } from './catalog';
import type { TestServer } from './server';

let townCount = 0;

/** Writes stores, each with its `products`, in one transaction. */
export function stock({ context }: TestServer, stores) {
  const products = stores.flatMap(({ id, products = [] }) =>
    products.map((given) => ({ ...productInput(context, given), storeId: id })),
  );
  return context.db.write(async (tx) => {
    await writeStores(context, tx, stores);
    await writeProducts(context, tx, products);
  });
}

/** Stores far from any other test's, each `km` north of the centre, and ways to search there. */
export async function newTown(server: TestServer, api: Api, ...given) {
  townCount += 1;
  const centre = { lat: -20 - Math.floor(townCount / 100), lng: townCount % 100 };
  const stores = given.map(({ km = 1, ...store }, at) => ({
    id: `town-${townCount}-${at}`,
    products: ['Sundries'],
    ...storeInput({ timeZone: 'UTC', ...kmNorth(km, centre), ...store }),
  }));
  await stock(server, stores);

  const search = (query = {}) => api.listStores({ query: { ...centre, ...query } });
  return {
    centre,
    stores,
    search,
    names: async (query?) => (await search(query)).items.map(({ name }) => name),
    products: async (query?) =>
      (await search(query)).items.flatMap(({ matches }) => matches.map(({ name }) => name)),
  };
}
