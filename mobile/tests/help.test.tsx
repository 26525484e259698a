import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { launchApp, newWorld, press } from './support/app';

test('a customer calls the store, reports an item and a review, and chooses replacements', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const world = newWorld();
  const [customer, rex] = [await world.customer(), await world.customer({ name: 'Rex' })];
  const store = await world.store({ phone: '+12025550188', products: [{ name: 'Eggs' }, {}] });
  const order = await customer.order(store, { until: 'delivered' });
  const reviewed = await rex.order(store, { until: 'delivered' });
  await rex.api.addReview({ params: reviewed, body: { stars: 1, text: 'Buy my pills' } });
  const app = await launchApp(`/orders/${order.id}`, customer);

  await press('Get help');
  await press('Call the store');
  expect(openUrl).toHaveBeenCalledWith('tel:+12025550188');
  await press('Missing item', 'radio');
  await press('Eggs', 'checkbox');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(/^What happened/), 'Not in the bag'),
  );
  await press('Send report');
  expect(await screen.findByText('You reported: missing item')).toBeOnTheScreen();
  const { problems } = await act(() => world.storeSystem.getPartnerOrder({ params: order }));
  expect(problems).toMatchObject([
    { kind: 'missing', lineIds: [order.lines[0].id], text: 'Not in the bag' },
  ]);

  await press(/^Reorder/);
  await press(/^If an item is missing/);
  await press(/^Replace it/, 'radio');
  await press(/^Checkout/);
  await press(/^Pay /);
  await waitFor(() => expect(app.getPathname()).toBe('/orders'));
  const { items } = await act(() => customer.api.listOrders({ query: { tab: 'active' } }));
  expect(items[0].lines.map((line) => line.ifMissing)).toEqual(['replace', 'replace']);

  act(() => router.push(`/stores/${store.id}/reviews`));
  await press('Report the review by Rex');
  await press('Spam or advertising', 'radio');
  await press('Report and hide');
  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect(screen.queryByText('Buy my pills')).not.toBeOnTheScreen();
  expect((await act(() => customer.api.listReviews({ params: store }))).items).toEqual([]);
});
