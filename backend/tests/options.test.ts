import { expect, test } from 'vitest';
import { addProducts } from './support/catalog';
import { addShop, addShopper, advance, at, basket, shopForFile } from './support/orders';
import { refusalOf } from './support/server';

const { server, gateway } = shopForFile();

const choice = (id, name, priceMinor = 0, inStock?) => ({ id, name, priceMinor, inStock });
const menu = ({ largeMinor = 300, hasOlives = true } = {}) => [
  {
    id: 'size',
    name: 'Size',
    min: 1,
    max: 1,
    choices: [choice('small', 'Small'), choice('large', 'Large', largeMinor)],
  },
  {
    ...{ id: 'extras', name: 'Extras', min: 0, max: 2 },
    choices: [
      choice('olives', 'Olives', 90, hasOlives),
      choice('basil', 'Basil', 50),
      choice('ham', 'Ham', 150),
    ],
  },
];

async function addPizzeria() {
  const store = await addShop(server, {
    category: 'food',
    products: [{ name: 'Margherita', options: menu() }],
  });
  const productId = store.products[0].id;
  const change = (fields) =>
    server.storeSystem.putProducts({
      ...at(store),
      body: { items: [{ id: productId, ...fields }] },
    });
  const line = (priceMinor, choices, note?) => ({ productId, qty: 1, priceMinor, choices, note });
  return { store, productId, change, line, of: (...lines) => basket(store, { lines }) };
}

test('options come with a product wherever it is read, stay when not sent, and are not searched', async () => {
  const { store, productId, change } = await addPizzeria();
  const { api } = await server.customer();
  await change({ priceMinor: 1100 });
  const listed = async (q?) => (await api.listProducts({ ...at(store), query: { q } })).items;

  const [{ options }] = await listed();
  expect(options[0].choices[1]).toEqual(choice('large', 'Large', 300, true));
  expect((await api.lookUpProducts({ body: { ids: [productId] } })).products).toMatchObject([
    { options },
  ]);
  expect(await listed('olives')).toEqual([]);

  await change({ options: [] });
  expect(await listed()).toMatchObject([{ options: [] }]);
});

test('options that no line could satisfy, or that are too many, are refused with the field', async () => {
  const { store } = await addPizzeria();
  const [size, extras] = menu();
  const pointerOf = async (...options) =>
    (await refusalOf(addProducts(server, store.id, [{ options }]))).errors[0].pointer.replace(
      '#/items/0/options',
      '',
    );
  const many = (count, prefix) =>
    Array.from({ length: count }, (_, n) => choice(prefix + n, 'One'));

  expect(await pointerOf({ ...size, min: 2 })).toBe('/0/min');
  expect(await pointerOf({ ...size, min: 3, max: 3 })).toBe('/0/min');
  expect(await pointerOf({ ...size, choices: [] })).toBe('/0/choices');
  expect(await pointerOf(size, { ...extras, id: 'size' })).toBe('/1/id');
  expect(await pointerOf(size, { ...extras, choices: size.choices })).toBe('/1/choices/0/id');
  expect(await pointerOf({ ...size, choices: [choice('a', 'Less', -1)] })).toBe(
    '/0/choices/0/priceMinor',
  );
  expect(
    await pointerOf({ ...size, choices: many(101, 'a') }, { ...extras, choices: many(100, 'b') }),
  ).toBe('');
});

test('a product repeats with other choices or another note, and only the store is told of them', async () => {
  const { of, line, change } = await addPizzeria();
  const maya = await addShopper(server);
  const lines = [
    line(1390, ['olives', 'large'], 'No onion'),
    line(1000, ['small']),
    line(1000, ['small'], 'Cut in 8'),
  ];
  const order = await maya.order({ ...of(...lines), note: 'Two boxes' });
  await change({ options: [] });

  const choices = [
    { id: 'large', optionName: 'Size', name: 'Large', priceMinor: 300 },
    { id: 'olives', optionName: 'Extras', name: 'Olives', priceMinor: 90 },
  ];
  expect(order).toMatchObject({
    subtotalMinor: 3390,
    note: 'Two boxes',
    lines: [{ priceMinor: 1390, choices, note: 'No onion' }, { note: '' }, { note: 'Cut in 8' }],
  });
  expect(new Set(order.lines.map(({ id }) => id)).size).toBe(3);
  expect((await maya.reread(order)).lines).toEqual(order.lines);
  expect(await server.storeSystem.getPartnerOrder(at(order))).toMatchObject({
    note: 'Two boxes',
    lines: order.lines,
  });

  const forAgent = await server.deliverySystem.getPartnerOrder(at(order));
  expect(forAgent.lines).toEqual([{ qty: 1 }, { qty: 1 }, { qty: 1 }]);
  expect(forAgent).not.toHaveProperty('note');

  const query = { lat: maya.address.lat, lng: maya.address.lng };
  expect((await maya.api.listBuyAgain({ query })).items).toMatchObject([{ times: 1 }]);
  const [{ lastOrder }] = (await maya.api.listOrderAgain({ query })).items;
  expect(lastOrder.lines[0]).toMatchObject({ choices, note: 'No onion' });

  await advance(server, order);
  server.passMinutes(25 * 60);
  expect(JSON.stringify(await server.storeSystem.getPartnerOrder(at(order)))).not.toMatch(
    /onion|boxes/,
  );
});

test('too few, too many, unknown and repeated choices are `invalid_choices`, whatever the price', async () => {
  const { of, line, store, productId } = await addPizzeria();
  const maya = await addShopper(server);
  const wrong = [
    undefined,
    ['small', 'large'],
    ['small', 'olives', 'basil', 'ham'],
    ['small', 'kale'],
    ['small', 'ham', 'ham'],
  ];
  for (const choices of wrong) {
    expect(await refusalOf(maya.pay([of(line(1000, choices))]))).toMatchObject({
      status: 422,
      code: 'invalid_choices',
      problems: [{ storeId: store.id, productId, choices: choices ?? [] }],
    });
  }
});

test('the same line twice, and a note that is too long, are a 400', async () => {
  const { of, line } = await addPizzeria();
  const maya = await addShopper(server);
  const pointerOf = async (one) => (await refusalOf(maya.pay([one]))).errors[0].pointer;
  const long = 'a'.repeat(201);

  expect(
    await pointerOf(of(line(1150, ['small', 'ham'], 'Hot'), line(1150, ['ham', 'small'], ' Hot '))),
  ).toBe('#/stores/0/lines/1/productId');
  expect(await pointerOf(of(line(1000, ['small'], long)))).toBe('#/stores/0/lines/0/note');
  expect(await pointerOf({ ...of(line(1000, ['small'])), note: long })).toBe('#/stores/0/note');
});

test("a choice's new price stops the payment, and so does its selling out", async () => {
  const { of, line, change, productId } = await addPizzeria();
  const maya = await addShopper(server);
  const stores = [of(line(1300, ['large']), line(1090, ['small', 'olives']))];

  await change({ options: menu({ largeMinor: 400 }) });
  expect(await refusalOf(maya.pay(stores))).toMatchObject({
    code: 'prices_changed',
    prices: [{ productId, choices: ['large'], priceMinor: 1400 }, { priceMinor: 1090 }],
  });
  await change({ options: menu({ hasOlives: false }) });
  expect(await refusalOf(maya.pay(stores))).toMatchObject({
    code: 'out_of_stock',
    problems: [{ productId, choices: ['small', 'olives'] }],
  });
});

test('a choice that sells out while the charge is unresolved places no order', async () => {
  const { of, line, change } = await addPizzeria();
  const maya = await addShopper(server);
  gateway.misbehave('down');
  const group = await maya.pay([of(line(1090, ['small', 'olives']))]);
  await change({ options: menu({ hasOlives: false }) });

  gateway.recover();
  server.passMinutes(2);
  await server.sweep();
  expect(await maya.rereadGroup(group)).toMatchObject({ failure: 'out_of_stock', orders: [] });
});
