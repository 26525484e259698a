import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pizzaOptions } from '../../e2e/support/menus';
import { launchApp, newWorld, press } from './support/app';

test('choices and a note made in the sheet reach the store', async () => {
  const world = newWorld();
  const customer = await world.customer();
  await customer.address();
  const store = await world.store({ products: [{ name: 'Margherita', options: pizzaOptions() }] });
  const app = await launchApp(`/stores/${store.id}`, customer);

  await press('Add Margherita');
  expect(await screen.findByText(/Not declared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add to cart/ })).toBeDisabled();
  await press(/^Large/, 'radio');
  await press(/^Olives/, 'checkbox');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Note for this item'), 'No onion'),
  );
  await press('One more Margherita');
  expect(screen.getByText('$27.80')).toBeOnTheScreen();
  await press(/^Add 2 to cart/);
  await press(/View cart/);
  await press(/^Checkout/);
  await press('Pay $30.70');

  await waitFor(() => expect(app.getPathname()).toBe('/orders'));
  const order = await act(async () => {
    const [{ id }] = (await customer.api.listOrders()).items;
    return world.storeSystem.getPartnerOrder({ params: { id } });
  });
  expect(order.lines).toMatchObject([
    {
      qty: 2,
      priceMinor: 1390,
      choices: [{ name: 'Large' }, { name: 'Olives' }],
      note: 'No onion',
    },
  ]);
});
