import { expect, test } from 'vitest';
import { addStore, CENTRE } from './support/catalog';
import { addShopper, at, basket, shopForFile } from './support/orders';

const { server } = shopForFile();

const art = (name) => ({ imageUrl: null, artworkUrl: `/artwork/${name}.webp` });

test.for([
  [{ name: 'Nordqvist', category: 'grocery', tags: ['supermarket'] }, 'shopping-cart'],
  [{ name: 'Nordqvist', category: 'grocery', tags: ['butcher'] }, 'cut-of-meat'],
  [{ name: 'Banana Market', category: 'grocery' }, 'shopping-cart'],
  [{ name: 'Aalto', category: 'food', tags: ['cake', 'cafe'] }, 'hot-beverage'],
  [{ name: 'Aalto', category: 'food', tags: ['restaurant', 'burger'] }, 'hamburger'],
  [{ name: 'Aalto', category: 'food' }, 'fork-and-knife-with-plate'],
  [{ name: 'Aalto', category: 'medicine' }, 'pill'],
] as const)('the store %j is pictured as %s', async ([given, picture]) => {
  const { api } = await addShopper(server);
  expect(await api.getStore(at(await addStore(server, given)))).toMatchObject(art(picture));
});

test('a product has the same picture wherever it is shown, and a neutral one when unknown', async () => {
  const store = await addStore(server, { name: 'Zyxt', products: ['Bananas', 'Qwzx 2000'] });
  const shopper = await addShopper(server);
  const pictures = [art('banana'), art('shopping-bags')];
  const ids = store.products.map(({ id }) => id);

  expect((await shopper.api.listProducts(at(store))).items).toMatchObject(pictures);
  expect((await shopper.api.lookUpProducts({ body: { ids } })).products).toMatchObject(pictures);
  const { items } = await shopper.api.listStores({ query: { ...CENTRE, q: 'zyxt bananas' } });
  expect(items).toMatchObject([{ ...art('shopping-cart'), matches: [pictures[0]] }]);
  const order = await shopper.order(basket(store));
  expect([order.store, order.lines[0]]).toMatchObject([art('shopping-cart'), pictures[0]]);

  const file = await fetch(server.origin + pictures[1].artworkUrl);
  expect([file.status, file.headers.get('content-type')]).toEqual([200, 'image/webp']);
});
