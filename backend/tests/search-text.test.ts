import { beforeAll, describe, expect, test } from 'vitest';
import { addStore, kmNorth } from './support/catalog';
import { refusalOf, serverForFile } from './support/server';
import { newTown } from './support/towns';

const server = serverForFile();
let api;
beforeAll(async () => ({ api } = await server.customer()));

const pharmacy = (...products) => ({ category: 'medicine', products });
const onPrescription = (name) => ({ name, prescriptionRequired: true });

describe('a search finds', () => {
  test.each([
    ['pepito', 'Pépito'],
    ['PÉPITO', 'Pepito'],
    ['pe\u0301pito', 'Pépito'],
    ['weissbier', 'Weißbier'],
    ['juice orange', 'Orange juice'],
    ['strawberries', 'Strawberry jam'],
    ['loaf', 'Rye loaves'],
    ['ben jerrys', "Ben & Jerry's"],
    ['cocacola', 'Coca-Cola'],
    ['ibuprofen 200', 'Ibuprofen 200mg'],
    ['sun screen', 'Sunscreen'],
    ['nimbus cloud', 'Nimbuscloud'],
    ['nimbusclouds', 'The Nimbus Cloud'],
    ['salt and vinegar', 'Salt & vinegar'],
    ['sourd', 'Sourdough'],
    ['牛乳', '明治おいしい牛乳'],
    ['らーめん', '醤油ラーメン'],
    ['ข้าว', 'น้ำมันรำข้าว'],
    ['молоко', 'МОЛОКО'],
  ])('%s as %s, without a correction', async (q, name) => {
    const town = await newTown(server, api, { products: [name, 'Something else'] });
    expect(await town.search({ q })).toMatchObject({
      items: [{ matches: [{ name }] }],
      correctedQuery: null,
    });
  });

  test('stores by name and tag, and by words shared with a product', async () => {
    const town = await newTown(
      server,
      api,
      { name: 'Willow Pharmacy', products: ['Plasters', 'Soap'] },
      { name: 'Lantern', tags: ['Ramen'], products: ['Plasters'] },
    );
    expect(await town.names({ q: 'wil' })).toEqual(['Willow Pharmacy']);
    expect(await town.names({ q: 'ramen' })).toEqual(['Lantern']);
    expect(await town.products({ q: 'willow plasters' })).toEqual(['Plasters']);
  });

  test('nothing for symbols, for what is out of stock, or for another number', async () => {
    const products = ['Ibuprofen 400', 'Ibuprofen 2000', { name: 'Saffron', inStock: false }];
    const town = await newTown(server, api, { products });
    for (const q of ['%', '.*', "' OR 1=1 --", 'saffron', 'ibuprofen 200']) {
      expect(await town.names({ q })).toEqual([]);
    }
  });

  test('three products at most, with their pictures', async () => {
    const tea = { name: 'Tea', imageUrl: '/tea.webp', description: 'Loose' };
    const town = await newTown(server, api, { products: ['Tea cup', 'Red tea', 'Iced tea', tea] });
    const [{ matches }] = (await town.search({ q: 'tea' })).items;
    expect(matches).toMatchObject([tea, { name: 'Red tea', imageUrl: null }, { name: 'Iced tea' }]);
  });

  test('no query of more than 200 characters', async () => {
    const town = await newTown(server, api);
    expect(await refusalOf(town.search({ q: 'a'.repeat(201) }))).toMatchObject({
      status: 400,
      errors: [{ pointer: '#/q' }],
    });
  });
});

describe('typos', () => {
  test.each([
    ['zuchinni', 'Zucchini', 'zucchini'],
    ['mlik', 'Milk', 'milk'],
    ['ibuprofin 200', 'Ibuprofen 200 mg', 'ibuprofen 200'],
    ['choclate bisciuts', 'Chocolate biscuits', 'chocolate biscuits'],
    ['diapres', 'Nappies', 'diapers'],
    ['paracit', 'Paracetamol', 'paracetamol'],
    ['tez', 'Tea', null],
    ['brxxd', 'Bread', null],
    ['chxcxlxte', 'Chocolate', null],
  ])('%s among %s is read as %s', async (q, name, correctedQuery) => {
    const town = await newTown(server, api, { products: [name] });
    expect(await town.search({ q })).toMatchObject({
      correctedQuery,
      total: correctedQuery ? 1 : 0,
    });
  });

  test('are corrected only when the word finds nothing nearby, filters aside', async () => {
    const withBrand = await newTown(
      server,
      api,
      { products: ['Zesta'] },
      { category: 'alcohol', products: ['Zesto'] },
    );
    expect(await withBrand.search({ q: 'zesto', category: 'grocery' })).toMatchObject({
      total: 0,
      correctedQuery: null,
      loosen: { filter: 'category', total: 1 },
    });
    const without = await newTown(server, api, { products: ['Zesta'] });
    expect((await without.search({ q: 'zesto' })).correctedQuery).toBe('zesta');
  });

  test.each([
    ['liquor', 'Washing-up liquid', null],
    ['diapers', 'Diner fries', null],
    ['coke', 'Cake', null],
    ['condoms', 'London loaf', null],
    ['beef', 'Beer', null],
    ['juusto', 'Juste', null],
    ['gin', 'Ginger', null],
    ['saltted', 'Unsalted', null],
    ['hypotonik', 'Hypertonic', null],
    ['salted butter', 'Unsalted butter', 'butter'],
    ['stilton', 'Gorgonzola', 'blue cheese'],
    ['desert', 'Dessert', 'dessert'],
  ])('%s is never replaced by %s', async (q, name, suggestedQuery) => {
    const town = await newTown(server, api, { products: [name] });
    expect(await town.search({ q })).toMatchObject({
      total: 0,
      correctedQuery: null,
      suggestedQuery,
    });
  });

  test("are not hidden by a catalogue's own typo", async () => {
    const town = await newTown(server, api, { products: ['Omlettes', 'Cheese omelet'] });
    expect(await town.products({ q: 'omlet' })).toEqual(['Cheese omelet']);
    expect(await town.products({ q: 'omlettes' })).toEqual(['Omlettes']);

    const other = await newTown(server, api, { products: ['Stawberry bar', 'Strawberries'] });
    expect(await other.products({ q: 'stawberries' })).toEqual(['Strawberries']);
    expect(await other.products({ q: 'stawberry' })).toEqual(['Stawberry bar']);
  });

  test('give only the results of the correction that is named', async () => {
    const stores = ['Butter', 'Butter', 'Batter'].map((name) => ({ products: [name] }));
    const town = await newTown(server, api, ...stores);
    expect((await town.search({ q: 'botter' })).correctedQuery).toBe('butter');
    expect(await town.products({ q: 'botter' })).toEqual(['Butter', 'Butter']);
  });

  test('only offer a prescription medicine, and never one that merely looks alike', async () => {
    const town = await newTown(server, api, pharmacy(onPrescription('Hydralazine 25 mg')));
    expect(await town.search({ q: 'hydralazin 25', limit: 1 })).toMatchObject({ total: 1 });
    expect(await town.search({ q: 'hydralizine' })).toMatchObject({
      total: 0,
      correctedQuery: null,
      suggestedQuery: 'hydralazine',
    });
    expect(await town.search({ q: 'hydroxyzine' })).toMatchObject({
      total: 0,
      suggestedQuery: null,
    });
  });

  test('lead to the strength that needs no prescription, and not to the other', async () => {
    const town = await newTown(
      server,
      api,
      pharmacy('Naproxen 220', onPrescription('Naproxen 500')),
    );
    expect(await town.products({ q: 'naproxin' })).toEqual(['Naproxen 220']);
  });
});

describe('ranking', () => {
  test('puts milk above milk chocolate, however near that is', async () => {
    const town = await newTown(
      server,
      api,
      { km: 0, products: ['Milkshake'] },
      { km: 1, products: ['Milk chocolate'] },
      { km: 2, products: ['Whole milk, 1 L'] },
      { km: 3, products: ['Milk 2 L'] },
    );
    expect(await town.products({ q: 'milk' })).toEqual([
      'Milk 2 L',
      'Whole milk, 1 L',
      'Milk chocolate',
      'Milkshake',
    ]);
  });

  test('puts open before closed, then nearer, then better rated', async () => {
    const town = await newTown(
      server,
      api,
      { name: 'Closed', km: 0, paused: true },
      { name: 'Far', km: 3, priorRating: { avg: 5, count: 9 } },
      { name: 'Fair', km: 1, priorRating: { avg: 3.5, count: 9 } },
      { name: 'Good', km: 1, priorRating: { avg: 4.5, count: 9 }, prepMinutes: 60 },
    );
    expect(await town.names()).toEqual(['Good', 'Fair', 'Far', 'Closed']);
    expect(await town.names({ sort: 'rating' })).toEqual(['Far', 'Good', 'Fair', 'Closed']);
    expect(await town.names({ sort: 'eta' })).toEqual(['Fair', 'Far', 'Good', 'Closed']);
    expect((await town.names({ sort: 'distance' }))[0]).toBe('Closed');
  });

  test('puts each of 200 stores first for its exact name', async () => {
    const parts = ['Pizza', 'Pizzas', 'Green', 'Corner', 'Café', '24', '2'];
    const names = parts
      .flatMap((a) => parts.flatMap((b) => ['', ...parts].map((c) => `${a} ${b} ${c}`.trim())))
      .slice(0, 200);
    const stores = names.map((name, at) => ({ name, km: at / 50, paused: at % 3 === 0 }));
    const town = await newTown(server, api, ...stores);
    for (const q of names) expect(await town.names({ q, limit: 1 })).toEqual([q]);
  });
});

describe("a store's page", () => {
  const product = (name, section) => ({ name, section });
  const page = (store, query = {}) => api.listProducts({ params: { id: store.id }, query });
  const names = async (store, query?) => (await page(store, query)).items.map(({ name }) => name);
  const addMenu = () =>
    addStore(server, {
      ...kmNorth(500),
      products: [
        product('Soup', 'Starters'),
        product('Stew', 'Mains'),
        { ...product('Tomato salad', 'Starters'), inStock: false },
        product('Flan', 'Desserts'),
      ],
    });

  test("keeps the partner's order of sections, and jumps to one", async () => {
    const store = await addMenu();
    expect((await page(store)).sections).toEqual(['Starters', 'Mains', 'Desserts']);
    expect(await names(store)).toEqual(['Soup', 'Tomato salad', 'Stew', 'Flan']);
    expect(await names(store, { section: 'Mains' })).toEqual(['Stew']);
    expect(await names(store, { fromSection: 'Mains' })).toEqual(['Stew', 'Flan']);
  });

  test('takes a new order from a whole menu, and not from a part of it', async () => {
    const store = await addMenu();
    const put = (items) => server.storeSystem.putProducts({ params: store, body: { items } });
    await put(store.products.toReversed().slice(0, 2));
    expect((await page(store)).sections).toEqual(['Starters', 'Mains', 'Desserts']);
    await put(store.products.toReversed());
    expect((await page(store)).sections).toEqual(['Desserts', 'Starters', 'Mains']);
  });

  test('has the same search, which there shows what is out of stock', async () => {
    expect(await page(await addMenu(), { q: 'tomatto' })).toMatchObject({
      items: [{ name: 'Tomato salad', inStock: false }],
      correctedQuery: 'tomato',
    });
  });

  test.each([0, 2])('pages on without a gap when product %i is removed', async (removed) => {
    const store = await addMenu();
    const { nextCursor: cursor } = await page(store, { limit: 2 });
    await server.storeSystem.deleteProduct({ params: store.products[removed] });
    expect(await names(store, { cursor })).toEqual(['Stew', 'Flan']);
  });
});
