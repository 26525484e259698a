import { MAX_FAVOURITES } from '@home-delivery/core';
import { describe, expect, test } from 'vitest';
import { addStore, CENTRE, kmNorth } from './support/catalog';
import { addShopper, at, basket, shopForFile } from './support/orders';
import { refusalOf } from './support/server';

const { server } = shopForFile();

const favouriteStores = async ({ api }, query = {}) =>
  (await api.listStores({ query: { ...CENTRE, favourite: true, ...query } })).items.map(
    ({ name }) => name,
  );

describe('favourites', () => {
  test('filter stores for their owner alone, however far a takeaway is', async () => {
    const near = await addStore(server, { name: 'Near', products: ['Whole milk'] });
    const far = await addStore(server, { name: 'Far', ...kmNorth(80), products: ['Bananas'] });
    await addStore(server, { products: ['Whole milk'] });
    const [shopper, other] = [await addShopper(server), await addShopper(server)];
    for (const store of [near, far, near]) await shopper.api.addFavouriteStore(at(store));

    expect(await favouriteStores(shopper)).toEqual(['Near', 'Far']);
    expect(await favouriteStores(shopper, { q: 'milk' })).toEqual(['Near']);
    expect(await favouriteStores(shopper, { previouslyOrdered: true })).toEqual([]);
    expect(await favouriteStores(other)).toEqual([]);
    expect((await shopper.api.countStores({ query: CENTRE })).choices['favourite=true']).toBe(2);

    await shopper.api.removeFavouriteStore(at(near));
    await shopper.api.removeFavouriteStore(at(near));
    expect(await shopper.api.getFavourites()).toEqual({ storeIds: [far.id], productIds: [] });
  });

  test('list products that are sold out, but not those that are removed', async () => {
    const { products } = await addStore(server, {
      products: ['Bread', { name: 'Eggs', inStock: false }, 'Jam'],
    });
    const { api } = await addShopper(server);
    for (const product of products) await api.addFavouriteProduct(at(product));
    await server.storeSystem.deleteProduct(at(products[2]));

    const first = await api.listFavouriteProducts({ query: { ...CENTRE, limit: 1 } });
    const rest = await api.listFavouriteProducts({
      query: { ...CENTRE, cursor: first.nextCursor },
    });
    const names = [...first.items, ...rest.items].map(({ product }) => product.name);
    expect(names.sort()).toEqual(['Bread', 'Eggs']);
    expect((await refusalOf(api.addFavouriteProduct(at(products[2])))).status).toBe(404);
  });

  test('have a limit, are exported, and go with the account', async () => {
    const store = await addStore(server, { products: ['Bread'] });
    const { api } = await addShopper(server);
    const { id: userId } = await api.getMe();
    await api.addFavouriteStore(at(store));
    expect((await api.exportMe()).favourites).toMatchObject([
      { kind: 'store', targetId: store.id },
    ]);

    const data = Array.from({ length: MAX_FAVOURITES }, (_, n) => ({
      userId,
      kind: 'product' as const,
      targetId: `gone-${n}`,
      storeId: store.id,
      at: new Date(),
    }));
    const { db } = server.context;
    await db.write((tx) => tx.favourite.createMany({ data }));
    const refusal = await refusalOf(api.addFavouriteProduct(at(store.products[0])));
    expect(refusal.code).toBe('too_many_favourites');

    await api.deleteMe();
    expect(await db.read.favourite.count({ where: { userId } })).toBe(0);
  });
});

test("a store's page gives what the customer ordered there, the most often first", async () => {
  const store = await addStore(server, { products: ['Bread', 'Eggs', 'Jam'] });
  const [bread, , jam] = store.products;
  const [shopper, other] = [await addShopper(server), await addShopper(server)];
  await shopper.order(basket({ ...store, products: [jam] }));
  await shopper.order(basket({ ...store, products: [jam] }));
  await shopper.order(basket({ ...store, products: [bread] }));

  const ordered = async ({ api }) =>
    (await api.listProducts({ ...at(store), query: { orderedBefore: true } })).items;
  expect(await ordered(shopper)).toMatchObject([{ name: 'Jam' }, { name: 'Bread' }]);
  expect(await ordered(other)).toEqual([]);
});
