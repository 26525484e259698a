import { describe, expect, test, vi } from 'vitest';
import { DAY } from '../src/lib/time';
import { upsertProducts } from '../src/services/catalog/product-writes';
import { addStore, CENTRE, kmNorth } from './support/catalog';
import { addShop, addShopper, advance, at, basket, shopForFile, takeaway } from './support/orders';
import { addPastOrders } from './support/past-orders';
import { startTestServer } from './support/server';

const { server } = shopForFile();

const idsFor = async ({ api }, query) =>
  (await api.listStores({ query: { ...CENTRE, ...query } })).items.map(({ id }) => id);
const daysAgo = (days) => new Date(Date.now() - days * DAY);
const delivered = (store, days, products = store.products) =>
  ({ store, products, status: 'delivered', at: daysAgo(days) }) as const;

describe('history filters', () => {
  test('"previously ordered" lists exactly the two stores ordered from, for that customer', async () => {
    const [first, second, declined] = await Promise.all([1, 2, 3].map(() => addShop(server)));
    const [shopper, other] = [await addShopper(server), await addShopper(server)];
    await shopper.pay([basket(first), basket(second)]);
    await shopper.pay([basket(declined)], { paymentMethodId: 'test-declined' });

    const previouslyOrdered = true;
    expect((await idsFor(shopper, { previouslyOrdered })).sort()).toEqual(
      [first.id, second.id].sort(),
    );
    expect(await idsFor(other, { previouslyOrdered })).toEqual([]);
    const { choices } = await other.api.countStores({ query: CENTRE });
    expect(choices['previouslyOrdered=true']).toBe(0);
  });

  test('follow each order, cancellation, collection and review at once, on another server', async () => {
    const store = await addShop(server);
    const shopper = await addShopper(server);
    const second = await startTestServer({ place: server.place });
    const count = async (query) =>
      (await idsFor({ api: second.apiWith(shopper.token) }, query)).length;

    try {
      expect(await count({ previouslyOrdered: true })).toBe(0);
      const cancelled = await shopper.order(basket(store));
      expect(await count({ previouslyOrdered: true })).toBe(1);
      await shopper.api.cancelOrder(at(cancelled));
      expect(await count({ previouslyOrdered: true })).toBe(0);

      const order = await shopper.order(takeaway(store));
      expect(await count({ pickedUpBefore: true })).toBe(0);
      await advance(server, order);
      expect(await count({ pickedUpBefore: true })).toBe(1);

      await shopper.api.addReview({ ...at(order), body: { stars: 5 } });
      expect(await count({ minMyRating: 4 })).toBe(1);
      await shopper.api.updateReview({ ...at(order), body: { stars: 2 } });
      expect(await count({ minMyRating: 4 })).toBe(0);
      const { items } = await shopper.api.listStores({ query: { ...CENTRE, minOrders: 1 } });
      expect(items).toMatchObject([{ ratingAvg: 2, ratingCount: 1, history: { orderCount: 1 } }]);
    } finally {
      await second.stop();
    }
  });

  test('a store ordered from ranks above a nearer one', async () => {
    await addStore(server, { products: ['Oats'], name: 'Habit test' });
    const usual = await addStore(server, { products: ['Oats'], name: 'Habit test', ...kmNorth(3) });
    const customer = await server.customer();
    await addPastOrders(server.context, customer.id, [delivered(usual, 5)]);
    expect((await idsFor(customer, { q: 'habit' }))[0]).toBe(usual.id);
  });
});

describe('order again', () => {
  test('goes by how often and how lately, and brings the last order', async () => {
    const [often, lately, longAgo] = await Promise.all([1, 2, 3].map(() => addShop(server)));
    const { id, api } = await server.customer();
    await addPastOrders(server.context, id, [
      ...[3, 10, 17].map((days) => delivered(often, days)),
      delivered(lately, 1),
      ...[300, 310, 320, 330].map((days) => delivered(longAgo, days)),
    ]);

    const first = await api.listOrderAgain({ query: { ...CENTRE, limit: 2 } });
    const rest = await api.listOrderAgain({ query: { ...CENTRE, cursor: first.nextCursor } });
    expect([...first.items, ...rest.items].map((each) => each.id)).toEqual(
      [often, lately, longAgo].map((each) => each.id),
    );
    expect(first.items[0].lastOrder).toMatchObject({
      createdAt: first.items[0].history.lastOrderedAt,
      lines: [{ productId: often.products[0].id, qty: 1 }],
    });
  });
});

describe('buy again', () => {
  test("has the most bought products at today's price, without those that are gone", async () => {
    const store = await addShop(server, { products: ['Milk', 'Eggs', 'Jam', 'Tea'] });
    const [milk, eggs, jam, tea] = store.products;
    const { id, api } = await server.customer();
    await addPastOrders(server.context, id, [delivered(store, 1), delivered(store, 9, [eggs])]);
    await upsertProducts(server.context, [
      { ...milk, priceMinor: 77 },
      { ...jam, inStock: false },
    ]);
    await server.storeSystem.deleteProduct(at(tea));

    expect((await api.listBuyAgain({ query: CENTRE })).items).toMatchObject([
      { product: { name: 'Eggs' }, times: 2 },
      { product: { name: 'Milk', priceMinor: 77 }, times: 1 },
    ]);
  });
});

describe('recent searches', () => {
  const queriesOf = async (api, query = {}) =>
    (await api.listRecentSearches({ query })).items.map((each) => each.query);

  test('are the last 20 that were recorded, newest first, without duplicates', async () => {
    const { api } = await server.customer();
    server.setTime(new Date());
    const queries = Array.from({ length: 22 }, (_, number) => `café ${number}`);
    for (const query of [...queries, 'CAFE  10']) await api.recordSearch({ body: { query } });
    await api.listStores({ query: { ...CENTRE, q: 'only typed' } });

    const expected = ['CAFE  10', ...queries.toReversed().filter((each) => each !== 'café 10')];
    expect(await queriesOf(api, { limit: 100 })).toEqual(expected.slice(0, 20));
    const { nextCursor: cursor } = await api.listRecentSearches({ query: { limit: 15 } });
    expect(await queriesOf(api, { cursor })).toEqual(expected.slice(15, 20));
  });

  test("go one by one or all at once, and are nobody else's", async () => {
    const [{ api }, other] = [await server.customer(), await server.customer()];
    await other.api.recordSearch({ body: { query: 'milk' } });
    await Promise.all(['milk', 'tea', 'tea'].map((query) => api.recordSearch({ body: { query } })));
    await api.forgetSearches({ query: { query: 'milk' } });
    expect(await queriesOf(api)).toEqual(['tea']);
    await api.forgetSearches({ query: {} });
    expect(await queriesOf(api)).toEqual([]);
    expect(await queriesOf(other.api)).toEqual(['milk']);
  });
});

describe('the index', () => {
  test("follows another process's new stores, prices, moves and deletions by itself", async () => {
    const other = await startTestServer({ place: server.place });
    const { api } = await server.customer();
    const sees = (items) =>
      vi.waitFor(
        async () => {
          const found = await api.listStores({ query: { ...CENTRE, q: 'quince' } });
          expect(found.items).toMatchObject(items);
        },
        { timeout: 20_000 },
      );

    try {
      const store = await addStore(other, { products: ['Quince'] });
      await sees([{ id: store.id }]);
      await upsertProducts(other.context, [{ ...store.products[0], priceMinor: 5 }]);
      await sees([{ matches: [{ priceMinor: 5 }] }]);
      await other.storeSystem.putStore({ ...at(store), body: kmNorth(100) });
      await sees([]);
      await other.storeSystem.deleteStore(at(store));
      await addStore(other, { id: store.id, name: 'Quince again', products: ['Oats'] });
      await sees([{ name: 'Quince again', matches: [] }]);
      await other.storeSystem.deleteStore(at(store));
      await sees([]);
    } finally {
      await other.stop();
    }
  });
});
