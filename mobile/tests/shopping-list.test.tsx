import { fireEvent, screen } from '@testing-library/react-native';
import { itemsOfOrder } from '@/lib/search/search-text';
import { launchApp, newWorld, press } from './support/app';

test('lines pasted into Search become a plan, which fills the cart and is kept', async () => {
  const world = newWorld();
  const names = ['Whole milk, 1 L', 'Eggs, 6 pack', 'Dried mango'];
  await world.store({ products: names.map((name) => ({ name, priceMinor: 200 })) });
  const customer = await world.customer();
  await customer.address();

  await launchApp('/search', customer);
  const field = await screen.findByLabelText('Search stores, products or a list');
  // Only a field of several lines is told of a paste's line breaks.
  expect(field.props.multiline).toBe(true);
  fireEvent.changeText(field, 'Dairy:\n- milk x2\n- a dozen eggs\n☐ mango');
  await screen.findByText('1 store covers 2 of 3');
  expect(field.props.value).toBe('milk x2, a dozen eggs, mango');

  await press(/^Dried mango/, 'checkbox');
  await press('One less Eggs, 6 pack');
  await press('Add all to cart');
  await screen.findByRole('tab', { name: 'Cart, 4 items' });

  fireEvent.changeText(field, '');
  expect(await screen.findByText('Your lists')).toBeOnTheScreen();
});

test("an order's lines become items with their quantities", () => {
  const lines = [
    { name: 'Lager, 6 cans', qty: 2 },
    { name: 'Pizza, mushroom', qty: 1 },
    { name: 'Lager, 6 cans', qty: 3 },
  ];
  expect(itemsOfOrder(lines)).toEqual(['5 × Lager, 6 cans', 'Pizza mushroom']);
});
