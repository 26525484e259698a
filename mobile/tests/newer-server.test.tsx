import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useSavedActiveOrders } from '@/stores/active-orders';
import { loadPersistedStores } from '@/stores/persisted';
import { launchApp, newWorld } from './support/app';

const UPDATE = /^Please update the app/;

/** From now on, the real server's replies arrive as a later version might word them. */
function rewriteReplies(rewrite: Parameters<typeof JSON.parse>[1]) {
  const realFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    const reply = await realFetch(...request);
    return Object.assign(reply, { json: async () => JSON.parse(await reply.text(), rewrite) });
  });
}

afterEach(() => jest.mocked(globalThis.fetch).mockRestore());

test.each([
  ['0.10.0', false],
  ['10.0.0', true],
])('a server whose minimum is %s asks for an update: %s', async (minimum, asks) => {
  const customer = await newWorld().customer();
  rewriteReplies((key, value) => (key === 'minimumAppVersion' ? minimum : value));
  await launchApp('/profile', customer);

  await screen.findByRole('button', { name: /^Edit profile/ });
  expect(screen.queryByText(UPDATE) !== null).toBe(asks);
});

test('an unknown status, category, provider and field cost no screen and no saved pass', async () => {
  const world = newWorld();
  const customer = await world.customer();
  await customer.address();
  const store = await world.store({ name: 'Bloom' });
  const order = await customer.order(store, { fulfilment: 'takeaway', until: 'ready' });
  rewriteReplies((key, value) => {
    if (key === 'category') return 'flowers';
    if (key === 'providers') return ['passkey', ...value, 'email'];
    if (!value?.timeline) return value;
    const timeline = [...value.timeline, { status: 'in_locker', at: value.createdAt }];
    return { ...value, status: 'in_locker', timeline, locker: { door: 7 } };
  });

  await launchApp(`/orders/${order.id}`, customer);
  expect(await screen.findByText(order.pickupCode)).toBeOnTheScreen();
  expect(screen.getByText(UPDATE)).toBeOnTheScreen();
  act(() => router.push(`/stores/${store.id}`));
  expect(await screen.findByRole('heading', { name: 'Bloom' })).toBeOnTheScreen();

  await waitFor(() => expect(useSavedActiveOrders.getState().orders).toHaveLength(1));
  await act(loadPersistedStores);
  expect(useSavedActiveOrders.getState().orders).toMatchObject([{ id: order.id, status: 'ready' }]);
});
