import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { runImport } from '../src/services/imports/run-import';
import { wordImporter } from '../src/services/imports/words';
import { addProducts, addStore, CENTRE, kmNorth } from './support/catalog';
import { scratchFile } from './support/files';
import { serverForFile, startTestServer } from './support/server';
import { newTown } from './support/towns';

const server = serverForFile();
let customer;
beforeAll(async () => (customer = await server.customer()));

test('one change in a large store makes the index read one product', async () => {
  const names = Array.from({ length: 4500 }, (_, number) => `Item ${number}`);
  const store = await addStore(server, { ...kmNorth(900), products: names });
  const { index } = server.context.searchIndex;
  expect(index.get(store.id).table.size).toBe(4500);

  const put = vi.spyOn(index, 'putProduct');
  const { id } = store.products[3210];
  await server.storeSystem.putProducts({
    params: store,
    body: { items: [{ id, inStock: false }] },
  });
  await server.storeSystem.deleteProduct({ params: store.products[0] });
  expect(put).toHaveBeenCalledTimes(1);
  put.mockRestore();

  const page = (query) => customer.api.listProducts({ params: store, query });
  expect((await page({ q: '3210' })).items).toMatchObject([{ id, inStock: false }]);
  expect((await page({ limit: 1 })).items).toMatchObject([{ name: 'Item 1' }]);
});

const NAMES = ['Whole milk', 'Milk chocolate', 'Cheddar', 'Margherita', 'Vegan burger'];
const anyChange = fc.record({
  store: fc.constantFrom('a', 'b'),
  action: fc.constantFrom('put', 'put', 'put', 'delete', 'remake'),
  number: fc.nat(3),
  fields: fc.record({
    name: fc.constantFrom(...NAMES),
    section: fc.constantFrom('Dairy', 'Pizzas'),
    description: fc.constantFrom(null, 'With basil'),
    inStock: fc.boolean(),
    prescriptionRequired: fc.boolean(),
    priceMinor: fc.nat(900),
  }),
});

test('after any changes, an index that followed them answers like one built afresh', async () => {
  const other = await startTestServer({ place: server.place });
  const answers = (api) =>
    Promise.all([
      ...['', 'milk', 'pizza', 'dairy', 'basil', 'vegan', 'cheap milk', 'm'].map((q) =>
        api.listStores({ query: { ...CENTRE, q } }),
      ),
      ...['a', 'b'].map((id) => api.listProducts({ params: { id }, query: {} })),
    ]);
  const property = fc.asyncProperty(fc.array(anyChange, { minLength: 6 }), async (changes) => {
    for (const { store, action, number, fields } of changes) {
      const id = `${store}${number}`;
      if (action === 'put') await addProducts(server, store, [{ id, ...fields }]);
      if (action === 'delete' && (await server.context.db.read.product.count({ where: { id } })))
        await server.storeSystem.deleteProduct({ params: { id } });
      if (action === 'remake') {
        await server.storeSystem.deleteStore({ params: { id: store } });
        await addStore(server, { id: store });
      }
    }
    await other.context.searchIndex.catchUp();
    const followed = [await answers(customer.api), await answers(other.apiWith(customer.token))];
    await other.context.searchIndex.rebuild();
    const fresh = await answers(other.apiWith(customer.token));
    expect(followed).toEqual([fresh, fresh]);
  });
  try {
    for (const id of ['a', 'b']) await addStore(server, { id });
    await fc.assert(property, { numRuns: 8, endOnFailure: true });
  } finally {
    await other.stop();
  }
});

test('a renamed store is found by its new name and tags, and no longer by the old', async () => {
  const found = async (q: string) =>
    (await customer.api.listStores({ query: { ...CENTRE, q } })).items.map(({ id }) => id);
  await addStore(server, { id: 'renamed', name: 'Heron Stores', tags: ['Pizzeria'] });
  await addProducts(server, 'renamed', [{ id: 'renamed-1', name: 'Matches' }]);
  expect(await found('heron pizzeria')).toEqual(['renamed']);

  await addStore(server, { id: 'renamed', name: 'Otter Stores', tags: ['Butcher'] });
  expect(await found('otter butcher')).toEqual(['renamed']);
  expect(await found('heron')).toEqual([]);
  expect(await found('pizzeria')).not.toContain('renamed');
});

test("an operator's words find things, and say what products are", async () => {
  const products = ['Bread rolls', 'Large stotties', 'Zingo bar'];
  const town = await newTown(server, customer.api, { products });
  const importWords = (text) =>
    runImport(wordImporter(server.context), scratchFile('words.csv', text));
  const file = 'word,means\nStottie,bread roll\nzingy,Zingo bar\n';
  expect(await town.products({ q: 'bread' })).toEqual(['Bread rolls']);

  await importWords(file);
  expect(await town.products({ q: 'stottie' })).toEqual(['Large stotties', 'Bread rolls']);
  expect(await town.products({ q: 'bread' })).toEqual(['Bread rolls', 'Large stotties']);
  expect(await town.search({ q: 'zingy' })).toMatchObject({ total: 1, correctedQuery: null });

  const { index } = server.context.searchIndex;
  await importWords(file);
  expect(server.context.searchIndex.index).toBe(index);
  await expect(importWords('word,means\nbap,\n')).rejects.toThrow('column means');
});
