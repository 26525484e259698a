import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { addToRating } from '../src/services/catalog/changes';
import { upsertProducts } from '../src/services/catalog/product-writes';
import { reviewCatalog } from '../src/services/catalog/review';
import { upsertStores } from '../src/services/catalog/store-writes';
import { addProducts, addStore, storeInput } from './support/catalog';
import { refusalOf, serverForFile } from './support/server';

const server = serverForFile();
let api;
beforeAll(async () => ({ api } = await server.customer()));

const putStore = (id, body) => server.storeSystem.putStore({ params: { id }, body });
const putProducts = (id, items) =>
  server.storeSystem.putProducts({ params: { id }, body: { items } });
const lookUp = async (...products) =>
  (await api.lookUpProducts({ body: { ids: products.map(({ id }) => id) } })).products;

describe("a partner's store", () => {
  test('keeps the fields that a change leaves out, and loses those set to null', async () => {
    const { id } = await addStore(server, { tags: ['Organic'], phone: '555', address: '1 Main' });
    expect(await putStore(id, { paused: true, phone: null })).toMatchObject({
      name: 'Corner Grocer',
      tags: ['Organic'],
      address: '1 Main',
      phone: null,
      isOpen: false,
    });
  });

  test('takes its zone from its position, unless the partner chose one', async () => {
    const helsinki = { lat: 60.17, lng: 24.94 };
    const { id, timeZone } = await addStore(server);
    expect(timeZone).toBe('America/New_York');
    expect((await putStore(id, helsinki)).timeZone).toBe('Europe/Helsinki');
    await putStore(id, { timeZone: 'Asia/Tokyo' });
    expect((await putStore(id, { lat: 60.18 })).timeZone).toBe('Asia/Tokyo');
  });

  test.each([
    ['hours', { hours: 'whenever we like' }],
    ['timeZone', { timeZone: 'Mars/Base' }],
    ['category', { category: undefined }],
  ])('is refused for its %s, by name', async (field, change) => {
    expect(await refusalOf(putStore('refused', storeInput(change)))).toMatchObject({
      status: 400,
      errors: [{ pointer: `#/${field}` }],
    });
  });

  test('is rated by its reviews together with the rating that it brought', async () => {
    const { context } = server;
    const { id } = await addStore(server, { priorRating: { avg: 4, count: 3 } });
    await context.db.write((tx) => addToRating(context, tx, id, { stars: 5, count: 1 }));
    await putStore(id, { name: 'Renamed' });
    expect(await api.getStore({ params: { id } })).toMatchObject({
      ratingAvg: 4.25,
      ratingCount: 4,
    });
  });

  test('takes its products with it when it is removed', async () => {
    const { id, products } = await addStore(server, { products: ['Milk'] });
    await server.storeSystem.deleteStore({ params: { id } });
    expect(await lookUp(...products)).toEqual([]);
    expect((await refusalOf(api.getStore({ params: { id } }))).status).toBe(404);
    expect((await refusalOf(addProducts(server, id, ['Milk']))).status).toBe(404);
  });
});

describe("a partner's products", () => {
  test('stay on prescription through a price change', async () => {
    const { id, products } = await addStore(server, { products: [{ prescriptionRequired: true }] });
    await putProducts(id, [{ id: products[0].id, priceMinor: 5 }]);
    expect(await lookUp(...products)).toMatchObject([
      { priceMinor: 5, prescriptionRequired: true },
    ]);
  });

  test('keep their keywords, diets and allergens, and tell none from not declared', async () => {
    const described = { keywords: ['crisps'], diets: ['vegan'], allergens: ['soy'] };
    const { id, products } = await addStore(server, {
      products: [described, { allergens: [] }, {}],
    });
    await putProducts(id, [{ id: products[0].id, priceMinor: 5 }]);
    const expected = [described, { allergens: [] }, { keywords: [], diets: [], allergens: null }];
    expect(await lookUp(...products)).toMatchObject(expected);
    expect((await api.listProducts({ params: { id }, query: {} })).items).toMatchObject(expected);

    await putProducts(id, [{ id: products[0].id, allergens: null }]);
    expect(await lookUp(products[0])).toMatchObject([{ ...described, allergens: null }]);
    expect(await refusalOf(putProducts(id, [{ id: 'a', allergens: ['nut'] }]))).toMatchObject({
      status: 400,
    });
  });

  test('are age-restricted in an alcohol store unless the partner says otherwise', async () => {
    const { products } = await addStore(server, {
      category: 'alcohol',
      products: ['Lager', { name: 'Ice', ageRestricted: false }],
    });
    expect((await lookUp(...products)).map((each) => each.ageRestricted)).toEqual([true, false]);
  });

  test('must say whether they need a prescription when they are new to a pharmacy', async () => {
    const { id } = await addStore(server, { category: 'medicine' });
    const silent = { id: 'oxycodone', prescriptionRequired: undefined };
    expect(await refusalOf(addProducts(server, id, ['Plasters', silent]))).toMatchObject({
      status: 400,
      errors: [{ pointer: '#/items/1/prescriptionRequired' }],
    });
    expect(await lookUp(silent)).toEqual([]);

    const [plasters] = await addProducts(server, id, ['Plasters']);
    await putProducts(id, [{ id: plasters.id, priceMinor: 5 }]);
    await addStore(server, { products: [silent] });
    expect(await lookUp(plasters, silent)).toHaveLength(2);
  });

  test('are put up for review if their store becomes a pharmacy, until they say', async () => {
    const products = [{ id: 'codeine', name: 'Codeine', prescriptionRequired: undefined }];
    const { id } = await addStore(server, { products });
    await putStore(id, { category: 'medicine' });
    expect(await reviewCatalog(server.context)).toMatchObject([
      { items: [`${id} codeine "Codeine"`] },
    ]);
    await putProducts(id, [{ id: 'codeine', prescriptionRequired: false }]);
    expect(await reviewCatalog(server.context)).toEqual([]);
  });

  test('are age-restricted among alcoholic drinks unless the partner says otherwise', async () => {
    const section = 'Beer & wine';
    const { id, products } = await addStore(server, {
      products: [{ section }, { section, ageRestricted: false }, { section: 'Wine gums' }, {}],
    });
    const restricted = async () =>
      (await Promise.all(products.map((each) => lookUp(each)))).map(([each]) => each.ageRestricted);
    expect(await restricted()).toEqual([true, false, false, false]);

    await putProducts(
      id,
      [1, 3].map((at) => ({ id: products[at].id, section: 'Spirits' })),
    );
    expect(await restricted()).toEqual([true, false, false, true]);
  });

  test("can't take the id of another store's product, and then none is written", async () => {
    const [taken] = (await addStore(server, { products: ['Milk'] })).products;
    const { id } = await addStore(server);
    const refusal = await refusalOf(addProducts(server, id, [{ id: 'fresh' }, { id: taken.id }]));
    expect(refusal).toMatchObject({ status: 409, code: 'product_id_taken' });
    expect(await lookUp({ id: 'fresh' })).toEqual([]);
  });

  test.each([
    ['currency', { currency: 'EUR' }],
    ['priceMinor', { priceMinor: undefined }],
  ])('are refused for their %s, by name', async (field, product) => {
    const { id } = await addStore(server);
    expect(await refusalOf(addProducts(server, id, ['Milk', product]))).toMatchObject({
      status: 400,
      errors: [{ pointer: `#/items/1/${field}` }],
    });
  });
});

test("a partner's reply names each field that was not understood, once", async () => {
  const { id, products, ignoredFields } = await addStore(server, { products: ['Milk', 'Rum'] });
  expect(ignoredFields).toEqual([]);
  const store = { closed: true, priorRating: { avg: 4, count: 1, source: 'web' }, phone: null };
  expect((await putStore(id, store)).ignoredFields).toEqual(['closed', 'source']);
  const items = products.map((each) => ({ id: each.id, in_stock: false, toString: 1 }));
  expect(await putProducts(id, items)).toEqual({
    count: 2,
    ignoredFields: ['in_stock', 'toString'],
  });
});

describe('bulk writes', () => {
  test('store every value exactly, and change nothing the second time', async () => {
    const degrees = fc.double({ min: -80, max: 80, noNaN: true }).map((value) => value + 0);
    const awkward = fc.constantFrom(
      'NULL',
      '{a,"b"}',
      'back\\slash\\',
      ' two\nlines ',
      '\u0001\\u0041',
    );
    const text = fc.oneof(fc.string({ unit: 'grapheme', minLength: 1 }), awkward);
    const stores = fc
      .sample(fc.record({ lat: degrees, lng: degrees, name: text }), 2100)
      .map((given, index) => ({ id: `bulk-${index}`, ...storeInput(given) }));
    const products = stores.map(({ id, name }) => ({
      id,
      storeId: id,
      name,
      section: '007',
      priceMinor: 1,
      currency: 'USD',
    }));

    for (const outcome of ['created', 'unchanged']) {
      expect(await upsertStores(server.context, stores)).toMatchObject({ [outcome]: 2100 });
      expect(await upsertProducts(server.context, products)).toMatchObject({ [outcome]: 2100 });
    }
    const { index } = server.context.searchIndex;
    expect(stores.map(({ id }) => index.get(id)?.store)).toMatchObject(
      stores.map(({ name, lat, lng }) => ({ name, lat, lng })),
    );
    expect(stores.map(({ id }) => index.get(id)?.table.id(0))).toEqual(stores.map(({ id }) => id));
  });
});
