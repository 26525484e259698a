import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from './support/server';
import { newTown } from './support/towns';

const server = serverForFile();
const finnish = serverForFile({ settings: { REGION_COUNTRY: 'FI', REGION_CURRENCY: 'EUR' } });

const under = (section, ...names) =>
  names.map((each) => ({ section, ...(typeof each === 'string' ? { name: each } : each) }));

let api;
let town;
beforeAll(async () => {
  ({ api } = await server.customer());
  town = await newTown(
    server,
    api,
    {
      name: 'Green Basket',
      km: 0.1,
      products: [
        ...under('Fruit & veg', 'Bananas', 'Carrots, 1 kg', 'Aubergine'),
        ...under('Dairy', 'Semi-skimmed, 2 L', 'Cheddar', 'Free range eggs'),
        ...under('Snacks', 'Pizza crisps', 'Milk chocolate', { name: 'Oat bar', diets: ['vegan'] }),
        ...under('Frozen', { name: 'Frozen pizza', priceMinor: 300 }, 'Vegan burger', 'Cheesecake'),
        ...under('Beer & wine', 'Merlot', 'Lager, 6 cans', 'Ginger beer'),
        ...under('Pantry', 'Sourdough loaf', 'Tuna in brine', 'Cola', '7 Up', 'Nappies size 4'),
        ...under('Pets', 'Tuna for cats'),
      ],
    },
    {
      name: 'Forno Piccolo',
      category: 'food',
      km: 2,
      offersTakeaway: false,
      products: under(
        'Pizzas',
        { name: 'Margherita', description: 'Tomato and mozzarella' },
        { name: 'Ortolana', diets: ['vegan', 'gluten_free'], priceMinor: 1200 },
      ),
    },
    {
      name: 'Willow',
      category: 'medicine',
      km: 3,
      products: under('Pain relief', 'Ibuprofen 200 mg', 'Paracetamol', {
        name: 'Naproxen 500 mg',
        description: 'For headache and gout',
        prescriptionRequired: true,
      }),
    },
    { name: 'Cork & Barley', category: 'alcohol', km: 4, products: ['Old Tom'] },
    { name: 'Cheap Eats', category: 'food', km: 4, paused: true, products: ['Cheeseburger'] },
  );
});

describe('a search gives', () => {
  test.each([
    ['eggplant', ['Aubergine']],
    ['diapers', ['Nappies size 4']],
    ['coke', ['Cola']],
    ['hamburger', ['Cheeseburger', 'Vegan burger']],
    ['milk', ['Semi-skimmed, 2 L', 'Milk chocolate']],
    ['tuna', ['Tuna in brine', 'Tuna for cats']],
    ['beer', ['Lager, 6 cans']],
    ['fruit', ['Bananas']],
    ['dairy', ['Cheddar', 'Semi-skimmed, 2 L', 'Free range eggs']],
    ['pizza', ['Margherita', 'Ortolana', 'Frozen pizza', 'Pizza crisps']],
    ['mozzarella', ['Margherita']],
    ['painkiller', ['Paracetamol', 'Ibuprofen 200 mg']],
    ['pain relief', ['Paracetamol', 'Ibuprofen 200 mg']],
    ['something for a headache', ['Paracetamol', 'Ibuprofen 200 mg']],
    ['I have a headache', ['Paracetamol', 'Ibuprofen 200 mg']],
    ['gout', []],
    ['naproxen', ['Naproxen 500 mg']],
    ['cheese cake', ['Cheesecake']],
    ['🍌', ['Bananas']],
    ['some bananas near me', ['Bananas']],
    ['2 bananas', ['Bananas']],
    ['1.bananas', ['Bananas']],
    ['cheddar x2', ['Cheddar']],
    ['a dozen eggs', ['Free range eggs']],
    ['500g carrots', ['Carrots, 1 kg']],
    ['fresh carrots 500 g', ['Carrots, 1 kg']],
    ['a loaf of bread', ['Sourdough loaf']],
    ['Lager, 6 cans', ['Lager, 6 cans']],
    ['7 up', ['7 Up']],
    ['vegan', ['Oat bar', 'Vegan burger', 'Ortolana']],
    ['vegetarian gluten-free pizza', ['Ortolana']],
  ])('for %s: %j', async (q, names) => {
    expect(await town.products({ q })).toEqual(names);
    expect((await town.search({ q })).correctedQuery).toBeNull();
  });

  test.each([
    ['pizzeria', ['Forno Piccolo']],
    ['drugstore', ['Willow']],
    ['groceries', ['Green Basket']],
    ['alcohol', ['Green Basket', 'Cork & Barley']],
    ['butcher', []],
    ['greenbasket', ['Green Basket']],
    ['cork and barley', ['Cork & Barley']],
    ['cheap eats', ['Cheap Eats']],
  ])('for %s the stores %j', async (q, names) => {
    expect(await town.names({ q })).toEqual(names);
  });

  test.each([
    ['cheddar', undefined],
    ['cheese', { by: 'kind', text: 'cheese' }],
    ['headache', { by: 'need', text: 'headache' }],
    ['pizza', { by: 'section', text: 'Pizzas' }],
    ['mozzarella', { by: 'description', text: 'mozzarella' }],
  ])('for %s the reason %j', async (q, reason) => {
    expect((await town.search({ q })).items[0].matches[0].reason).toEqual(reason);
  });

  test('names before sections, keywords and descriptions', async () => {
    const products = [
      { name: 'D', description: 'For a picnic' },
      { name: 'C', keywords: ['picnic'] },
      { name: 'B', section: 'Picnic' },
      { name: 'Picnic rug' },
    ];
    const stores = products.map((product, km) => ({ km, products: [product] }));
    const picnic = await newTown(server, api, ...stores);
    expect(await picnic.products({ q: 'picnic' })).toEqual(['Picnic rug', 'B', 'C', 'D']);
  });

  test('the same first store on a page of one as on a full page', async () => {
    for (const q of ['pizza', 'p', 'ch', 'burger', 'alcohol', 'vegan', 'willow ibuprofen', 'c']) {
      expect(await town.names({ q, limit: 1 }), q).toEqual((await town.names({ q })).slice(0, 1));
    }
  });

  test('the same inside a store', async () => {
    const inside = async (query) =>
      (await api.listProducts({ params: town.stores[0], query })).items.map(({ name }) => name);
    expect(await inside({ q: 'beer' })).toEqual(['Lager, 6 cans']);
    expect(await inside({ q: 'fruit' })).toEqual(['Bananas']);
    expect(await inside({ diet: 'vegan' })).toEqual(['Oat bar', 'Vegan burger']);
  });
});

describe('filter words', () => {
  test('are applied, and named with the query that removes each', async () => {
    expect(await town.search({ q: 'Cheap pizza open now' })).toMatchObject({
      items: [
        { name: 'Green Basket', matches: [{ priceMinor: 300 }, {}] },
        { name: 'Forno Piccolo' },
      ],
      queryFilters: [
        { filter: 'sort', value: 'price', words: 'Cheap', queryWithout: 'pizza open now' },
        { filter: 'openNow', value: true, words: 'open now', queryWithout: 'Cheap pizza' },
      ],
    });
    expect(await town.names({ q: 'pizza takeaway' })).toEqual(['Green Basket']);
    expect((await api.countStores({ query: { ...town.centre, q: 'pizza takeaway' } })).total).toBe(
      1,
    );
  });

  test('can be the filter to loosen, and leave a chosen sort alone', async () => {
    expect(await town.search({ q: 'cheap pizza ordered before', sort: 'rating' })).toMatchObject({
      queryFilters: [{ filter: 'previouslyOrdered' }],
      loosen: { filter: 'previouslyOrdered', total: 2 },
    });
  });
});

test('the cheapest is the thing itself, and not what mentions it', async () => {
  const stores = [
    ['Milk chocolate', 50],
    ['Whole milk', 200],
    ['Skimmed milk', 100],
  ].map(([name, priceMinor]) => ({ products: [{ name, priceMinor }] }));
  const shops = await newTown(server, api, ...stores);
  expect(await shops.products({ q: 'milk', sort: 'price' })).toEqual([
    'Skimmed milk',
    'Whole milk',
    'Milk chocolate',
  ]);
});

test('the last word of a name is not taken for the start of another', async () => {
  const shop = await newTown(server, api, { products: ['Vitamin C', 'Vitamin D capsules'] });
  expect(await shop.products({ q: 'vitamin c' })).toEqual(['Vitamin C']);
});

test('the fastest goes by the mode', async () => {
  const shops = await newTown(
    server,
    api,
    { name: 'Near', km: 0.1, prepMinutes: 20 },
    { name: 'Quick', km: 4, prepMinutes: 10 },
    { name: 'No pickup', km: 0.1, prepMinutes: 0, offersTakeaway: false },
    { name: 'No delivery', km: 1, prepMinutes: 5, deliveryRadiusKm: 0 },
  );
  const times = async (mode) =>
    (await shops.search({ sort: 'eta', mode })).items.map(
      ({ name, etaMinutes }) => `${name} ${etaMinutes}`,
    );
  expect(await times('takeaway')).toEqual(['No delivery 5', 'Quick 10', 'Near 20', 'No pickup 11']);
  expect((await times('delivery')).map((each) => each.replace(/ \d+/, ''))).toEqual([
    'No pickup',
    'Near',
    'Quick',
    'No delivery',
  ]);
});

test("suggestions complete to what is sold there, the customer's own searches first", async () => {
  const customer = await server.customer();
  for (const query of ['cheap pizza', 'chess set', 'milk'])
    await customer.api.recordSearch({ body: { query } });
  const suggest = async (q) =>
    (await customer.api.listSuggestions({ query: { ...town.centre, q } })).items.map(
      ({ text }) => text,
    );

  const texts = await suggest('Che');
  expect(texts[0]).toBe('cheap pizza');
  expect(texts).toEqual(expect.arrayContaining(['cheese', 'cheddar', 'Cheap Eats']));
  for (const q of texts) expect((await town.search({ q })).total, q).toBeGreaterThan(0);
  expect(await suggest('frozen pi')).toEqual(['frozen pizza']);
  expect(await suggest('zzz')).toEqual([]);
});

test("in the region's language, a compound's last part counts, and inflections match", async () => {
  const products = [
    'Maitosuklaa',
    'Kevytmaito',
    'Ruisleipä',
    'Omenat',
    'Keksi, kaura',
    'Saunavihta',
    'Liquorice',
  ];
  const shop = await newTown(finnish, (await finnish.customer()).api, { products });
  const expected = {
    maito: ['Kevytmaito', 'Maitosuklaa'],
    'kevyt maito': ['Kevytmaito'],
    leipää: ['Ruisleipä'],
    omena: ['Omenat'],
    kaurakeksi: ['Keksi, kaura'],
    vihta: ['Saunavihta'],
    bread: ['Ruisleipä'],
    rice: [],
    sipuli: [],
  };
  for (const [q, names] of Object.entries(expected))
    expect(await shop.products({ q }), q).toEqual(names);
});
