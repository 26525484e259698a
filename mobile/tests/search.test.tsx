import { fireEvent, screen } from '@testing-library/react-native';
import { readSearchText } from '@/lib/search/search-text';
import { hoursText } from '@/lib/store-texts';
import { launchApp, newWorld, press, setAirplaneMode } from './support/app';

test('a customer searches with a typo, filters by history, adds, and goes on offline', async () => {
  const world = newWorld();
  const products = [{ name: 'Sourdough loaf', priceMinor: 420 }];
  const known = await world.store({ name: 'Green Basket', products });
  await world.store({ name: 'Daybreak Market', products });
  const customer = await world.customer();
  await customer.order(known, { until: 'delivered' });

  await launchApp('/', customer);
  await screen.findByText('Daybreak Market');
  await press('Search', 'tab');
  const field = await screen.findByLabelText('Search stores, products or a list');
  fireEvent.changeText(field, 'sourdogh');
  await screen.findByText('Showing results for sourdough');
  expect(screen.getByText('2 stores')).toBeOnTheScreen();

  await press('Filters');
  await press('Previously ordered, 1 store', 'checkbox');
  await press('Show 1 store');
  await screen.findByText('1 store');
  await press('Add Sourdough loaf');
  await screen.findByRole('tab', { name: 'Cart, 1 item' });

  setAirplaneMode(true);
  fireEvent.changeText(field, 'basket');
  await screen.findByText('Searching saved stores only');
  await press(/^Green Basket/);
  await screen.findByText('Not saved on this device');
  expect(await screen.findByRole('button', { name: /^View cart · 1 item/ })).toBeOnTheScreen();
});

test('a customer types a filter, marks a favourite and is warned of an allergen', async () => {
  const world = newWorld();
  const products = [{ name: 'Satay skewers', allergens: ['peanuts' as const] }];
  const store = await world.store({ name: 'Night Market', products });
  const customer = await world.customer({ avoidAllergens: ['peanuts'] });
  await customer.address();

  await launchApp('/search', customer);
  const field = await screen.findByLabelText('Search stores, products or a list');
  fireEvent.changeText(field, 'cheap sat');
  await press('Remove Cheapest first');
  await press('Search for satay');
  await press('Add Satay skewers');
  await screen.findByText('Satay skewers contains peanuts, which you avoid');

  await press('Favourite: Night Market', 'checkbox');
  await press('Home', 'tab');
  await screen.findByRole('button', { name: 'See all favourite stores' });
  expect((await customer.api.getFavourites()).storeIds).toEqual([store.id]);
});

test.each([
  ['milk, bread', ['milk', 'bread']],
  ['milk,2 eggs;Milk', ['Milk', '2 eggs']],
  ['1. cola 1,5 l\n2. crisps\n', ['cola 1,5 l', 'crisps']],
  ['牛奶、面包', ['牛奶', '面包']],
])('%j is a shopping list', (text, items) => {
  expect(readSearchText(text)).toEqual({ kind: 'list', items });
});

test.each(['cola 1,5 l', 'milk,', ''])('%j is one search', (words) => {
  expect(readSearchText(words)).toEqual({ kind: 'words', words });
});

test('opening hours are written out for people', () => {
  expect(hoursText('Mo-Fr 08:00-20:00; Su,PH off')).toBe(
    'Mon–Fri 08:00–20:00 · Sun, holidays closed',
  );
});
