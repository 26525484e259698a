import { expect, test } from 'vitest';
import { addShop, addShopper, basket, shopForFile } from './support/orders';
import { newTown } from './support/towns';

const { server } = shopForFile();

const named = (lines: Record<string, string>) =>
  Object.entries(lines).map(([name, description]) => ({ name, description }));

async function plan(wanted, stores, profile = {}) {
  const { api } = await server.customer();
  await api.updateMe({ body: profile });
  const { centre } = await newTown(server, api, ...stores);
  return (await api.planList({ body: { ...centre, wanted, mode: 'delivery' } })).plans[0];
}

const linesOf = ({ stops }) =>
  stops.flatMap(({ lines }) => lines.map(({ qty, product }) => `${qty} ${product.name}`));
const guessesOf = ({ guesses }) =>
  guesses.map(({ wanted, product }) => `${wanted}: ${product.name}`);

test('amounts become packs, by the size in a name or a description', async () => {
  const products = [
    ...named({ Bananas: 'Bunch of 5', 'Free-range eggs': 'Box of 6, large', Carrots: '1 kg' }),
    ...['Whole milk, 1 L', 'Potatoes 500 g', 'Sliced bread', 'Lager, 6 cans', '7UP 1.5 L'],
    ...['Sea salt', 'Black pepper', 'Salt & vinegar crisps', '4 cheese pizza'],
  ];
  const lines = {
    '1.bananas': ['1 Bananas'],
    'a dozen eggs': ['2 Free-range eggs'],
    '500g carrots': ['1 Carrots'],
    'milk x2': ['2 Whole milk, 1 L'],
    '- 1,5 kg potatoes, peeled': ['3 Potatoes 500 g'],
    'a loaf of bread (for toast)': ['1 Sliced bread'],
    'Lager, 6 cans': ['1 Lager, 6 cans'],
    '7 up': ['1 7UP 1.5 L'],
    'salt and pepper': ['1 Sea salt', '1 Black pepper'],
    'salt and vinegar crisps': ['1 Salt & vinegar crisps'],
    '4 cheese pizza': ['1 4 cheese pizza'],
  };
  const best = await plan(Object.keys(lines), [{ products }]);
  expect(linesOf(best)).toEqual(Object.values(lines).flat());
  expect([...new Set(best.stops[0].lines.map(({ wanted }) => wanted))]).toEqual(Object.keys(lines));
});

test('a thing that is not sold is missing, and a doubtful one only a guess', async () => {
  const products = ['Red wine', 'Four cheese pizza', 'Toilet paper', 'Bean burger', 'Potatoes'];
  const others = ['Unsalted butter', 'Cream cheese', 'Dried mango', 'Whole milk', 'Apples'];
  const unsold = ['wipes', 'flour', 'pepper', 'bleach', 'sipuli', 'salted butter', 'Dairy:'];
  const doubtful = ['cheese', 'mango', 'milk (oat)', 'purple potatoes'];
  const best = await plan([...unsold, ...doubtful], [{ products: [...products, ...others] }]);
  expect(best).toMatchObject({ stops: [], missing: [...unsold, ...doubtful], totalMinor: 0 });
  expect(guessesOf(best)).toEqual([
    'cheese: Cream cheese',
    'mango: Dried mango',
    'milk (oat): Whole milk',
    'purple potatoes: Potatoes',
  ]);
});

test('ingredients come from a grocer, and dishes from anywhere', async () => {
  const cheap = (name) => ({ name, priceMinor: 1 });
  const best = await plan(
    ['cheese', 'chicken', 'pasta', 'beer', 'pad thai'],
    [
      {
        category: 'food',
        products: ['Cheese', 'Grilled chicken', 'Spaghetti', 'Lager', 'Pad thai'].map(cheap),
      },
      { km: 2, products: ['Mature cheddar', 'Chicken thighs', 'Penne', 'Pale ale'] },
    ],
  );
  expect(best.stops.map(({ lines }) => lines.map(({ wanted }) => wanted))).toEqual([
    ['pad thai'],
    ['cheese', 'chicken', 'pasta', 'beer'],
  ]);
  expect(best.stops[1].lines[3].elsewhere).toEqual([]);
});

test('a symptom picks no medicine, and a kind of medicine is only a guess', async () => {
  const symptoms = ['headache', 'something for a headache', 'headache tablets'];
  const pharmacy = { category: 'medicine', products: ['Ibuprofen 200 mg', 'Headache tablets'] };
  const best = await plan([...symptoms, 'painkillers', 'ibuprofen for my headache'], [pharmacy]);
  expect(linesOf(best)).toEqual(['1 Ibuprofen 200 mg']);
  expect(best.guesses.map(({ wanted }) => wanted)).toEqual(['painkillers']);
});

test('nothing is offered that has an avoided allergen or needs a choice, and diets come first', async () => {
  const choices = [{ id: 'small', name: 'Small', priceMinor: 0, inStock: true }];
  const option = (min) => [{ id: 'size', name: 'Size', min, max: 1, choices }];
  const products = [
    { name: 'Pesto', priceMinor: 100, allergens: ['nuts', 'milk'] },
    { name: 'Green pesto', priceMinor: 200, allergens: ['milk'] },
    { name: 'Red pesto', priceMinor: 300, diets: ['vegan'] },
    { name: 'Almonds', allergens: ['nuts'] },
    { name: 'Pizza', options: option(1) },
    { name: 'Burger', options: option(0) },
  ];
  const profile = { avoidAllergens: ['nuts'], diets: ['vegan'] };
  const best = await plan(['pesto', 'almonds', 'pizza', 'burger'], [{ products }], profile);
  expect(linesOf(best)).toEqual(['1 Red pesto', '1 Burger']);
  expect(best.stops[0].lines[0].alternatives).toMatchObject([{ name: 'Green pesto' }]);
  expect(best).toMatchObject({ missing: ['almonds', 'pizza'], guesses: [] });
});

test('what was bought before wins, and the total is what checkout quotes', async () => {
  const products = [
    { name: 'Whole milk', priceMinor: 200 },
    { name: 'Skimmed milk', priceMinor: 100 },
  ];
  const store = await addShop(server, { products });
  const shopper = await addShopper(server);
  const { lat, lng } = shopper.address;
  const body = { lat, lng, wanted: ['19 packs of milk', 'whole milk x2'], mode: 'delivery' };
  const planned = async () => (await shopper.api.planList({ body })).plans[0];
  expect(linesOf(await planned())).toEqual(['19 Skimmed milk', '2 Whole milk']);

  const [whole] = store.products;
  await shopper.order(basket(store, { lines: [{ productId: whole.id, qty: 1, priceMinor: 200 }] }));
  const best = await planned();
  expect(linesOf(best)).toEqual(['19 Whole milk', '1 Whole milk']);
  const lines = [{ productId: whole.id, qty: 20, priceMinor: 200 }];
  expect(best.totalMinor).toBe((await shopper.quote([basket(store, { lines })])).totalMinor);
});
