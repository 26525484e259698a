import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';
import { hoursFromNow } from '../../e2e/support/hours';
import { launchApp, newWorld, press, socketIsOpen } from './support/app';

function lastScheduled(id: string) {
  const requests = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
  return requests.findLast((request) => request.identifier === id);
}

/** Give or take the time that the test itself takes. */
const expectReminderIn = (id: string, minutes: number) =>
  waitFor(() => expect(Math.abs(lastScheduled(id).trigger.seconds / 60 - minutes)).toBeLessThan(3));

test('a delivery moves to its end over the socket, with a chat on the way', async () => {
  const world = newWorld();
  const customer = await world.customer();
  const order = await customer.order(await world.store());
  const params = { id: order.id };
  await launchApp(`/orders/${order.id}`, customer);
  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();

  await press('Message agent');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Gate code at side door');
  await press('Send');
  expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();

  await act(() => world.advance(order, 'picked_up_by_agent'));
  await act(() => world.deliverySystem.sendAgentMessage({ params, body: { text: 'Got it' } }));
  expect(await screen.findByText('Got it')).toBeOnTheScreen();
  const received = await world.deliverySystem.listAgentMessages({ params });
  expect(received.items.map(({ text }) => text)).toEqual(['Gate code at side door', 'Got it']);

  await press('Back');
  await act(() => world.deliverySystem.reportPosition({ params, body: world.north(0.4) }));
  expect(await screen.findByText('Live · just now')).toBeOnTheScreen();

  await act(() => world.advance(order, 'delivered'));
  const news = 'Corner Market order: Delivered';
  expect(await screen.findByText(news)).toHaveProp('aria-live', 'polite');
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(spoken.includes(news)).toBe(Platform.OS === 'ios');

  await press('Rate store');
  await press('4 stars', 'radio');
  await press('Submit');
  expect(await screen.findByLabelText('4 of 5 stars')).toBeOnTheScreen();
});

test("a pass uses the phone's share sheet, maps app and scheduled notifications", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const world = newWorld();
  const customer = await world.customer();
  const store = await world.store({ name: 'Forno', km: 1.5, hours: hoursFromNow(-60, 180) });
  const order = await customer.order(store, { fulfilment: 'takeaway' });
  const estimate = (readyInMinutes: number) =>
    world.storeSystem.reportStatus({
      params: { id: order.id },
      body: { status: 'accepted', readyInMinutes },
    });
  await launchApp(`/orders/${order.id}`, customer);
  const spelled = `Pickup code ${[...order.pickupCode].join(', ')}`;
  expect(await screen.findByLabelText(spelled)).toHaveTextContent(order.pickupCode);

  await socketIsOpen();
  await press('Share pass');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`Pickup code: ${order.pickupCode}`),
  });
  await press('Open in Maps');
  const where = `${store.lat},${store.lng}`;
  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${where}&dirflg=w`
      : `geo:${where}?q=${where}(Forno)`,
  );

  // The walk takes 23 minutes, and the closing reminder allows 15 more.
  await act(() => estimate(60));
  await expectReminderIn(`leave:${order.id}`, 60 - 23);
  await expectReminderIn(`closing:${order.id}`, 180 - 23 - 15);
  await act(() => estimate(30));
  await expectReminderIn(`leave:${order.id}`, 30 - 23);

  const cancelled = Notifications.cancelScheduledNotificationAsync;
  await press("I'm on my way");
  await waitFor(() => expect(cancelled).toHaveBeenCalledWith(`leave:${order.id}`));
  await act(() => world.advance(order, 'collected'));
  expect(await screen.findByRole('button', { name: 'Rate store' })).toBeOnTheScreen();
  expect(cancelled).toHaveBeenCalledWith(`closing:${order.id}`);
  expect(screen.queryByLabelText(spelled)).toBeNull();
});

test('two takeaways get one reminder, for the run', async () => {
  const world = newWorld();
  const customer = await world.customer();
  const orders = [];
  for (const km of [0.3, 0.6]) {
    const store = await world.store({ km, prepMinutes: 60 });
    orders.push(await customer.order(store, { fulfilment: 'takeaway', until: 'accepted' }));
  }
  await launchApp('/pickup-run', customer);

  expect(await screen.findByText('2 stops')).toBeOnTheScreen();
  await expectReminderIn(`leave:${orders[0].id}`, 60 - 5);
  expect(lastScheduled(`leave:${orders[0].id}`).content.data.url).toBe('/pickup-run');
  expect(lastScheduled(`leave:${orders[1].id}`)).toBeUndefined();
});

test('browsing from another town does not bring the time to leave forward', async () => {
  const world = newWorld();
  const customer = await world.customer();
  const store = await world.store({ km: 0.3, prepMinutes: 60 });
  const order = await customer.order(store, { fulfilment: 'takeaway', until: 'accepted' });
  const { id } = await customer.address({ label: 'Parents', ...world.north(400) });
  await customer.api.updateMe({ body: { defaultAddressId: id } });
  await launchApp('/', customer);

  expect(await screen.findByText('Deliver to Parents')).toBeOnTheScreen();
  await expectReminderIn(`leave:${order.id}`, 60 - 5);
});
