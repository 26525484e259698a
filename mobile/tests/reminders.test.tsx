import { act, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { launchApp, newWorld, press, socketIsOpen } from './support/app';

// The newest of each system: Android 14 is API level 34.
jest.mock('@/services/push/exact-alarms', () => {
  const { Platform: system } = jest.requireActual('react-native');
  Object.defineProperty(system, 'Version', { value: system.OS === 'android' ? 34 : '18.0' });
  return jest.requireActual('@/services/push/exact-alarms');
});

const scheduling = jest.mocked(Notifications.scheduleNotificationAsync);
const cancelling = jest.mocked(Notifications.cancelScheduledNotificationAsync);

/** What the system would hold by now: the minutes until each reminder, by its id. */
function held() {
  const calls = [
    ...scheduling.mock.calls.map(([{ identifier, trigger }], i) => ({
      id: identifier,
      seconds: trigger.seconds,
      turn: scheduling.mock.invocationCallOrder[i],
    })),
    ...cancelling.mock.calls.map(([id], i) => ({
      id,
      turn: cancelling.mock.invocationCallOrder[i],
    })),
  ].sort((a, b) => a.turn - b.turn);
  const latest = new Map(calls.map(({ id, seconds }) => [id, seconds]));
  return Object.fromEntries([...latest].filter(([, at]) => at).map(([id, at]) => [id, at / 60]));
}

/** Exactly these, give or take the time that the test itself takes. */
const expectHeld = (minutes: Record<string, number>) =>
  waitFor(() => {
    expect(Object.keys(held()).sort()).toEqual(Object.keys(minutes).sort());
    for (const id in minutes) expect(Math.abs(held()[id] - minutes[id])).toBeLessThan(2);
  });

/** A 10-minute walk away. */
async function takeaway(prepMinutes: number, choices = {}) {
  const world = newWorld();
  const customer = await world.customer();
  const store = await world.store({ name: 'Forno', km: 0.65, prepMinutes });
  const order = await customer.order(store, {
    fulfilment: 'takeaway',
    until: 'accepted',
    ...choices,
  });
  return { world, customer, store, order };
}

test('reminders move with a delay, return with an arrival taken back, and end with the news', async () => {
  const { world, customer, order } = await takeaway(30);
  const [leave, ready] = [`leave:${order.id}`, `ready:${order.id}`];
  await launchApp(`/orders/${order.id}`, customer);
  await expectHeld({ [leave]: 20, [ready]: 30 });

  await socketIsOpen();
  const body = { status: 'accepted', readyInMinutes: 38 };
  await act(() => world.storeSystem.reportStatus({ params: { id: order.id }, body }));
  await expectHeld({ [leave]: 28, [ready]: 38 });
  const pushed = scheduling.mock.calls.map(([{ content }]) => content);
  expect(pushed).toContainEqual(
    expect.objectContaining({
      title: 'Order delayed',
      body: expect.stringMatching(/Now .+, instead of /),
    }),
  );

  await press("I'm on my way");
  await expectHeld({ [ready]: 38 });
  await press('Take back');
  await expectHeld({ [leave]: 28, [ready]: 38 });

  await act(() => world.advance(order, 'ready'));
  await expectHeld({});
});

test('each trip has its reminder, also for an order that the store has yet to accept', async () => {
  const { world, customer, order } = await takeaway(30);
  const bakery = await world.store({ km: 0.65, prepMinutes: 180 });
  const cake = await customer.order(bakery, { fulfilment: 'takeaway' });
  await launchApp('/', customer);
  await expectHeld({
    [`leave:${order.id}`]: 20,
    [`ready:${order.id}`]: 30,
    [`leave:${cake.id}`]: 170,
    [`ready:${cake.id}`]: 180,
  });
});

test('a tap on a reminder opens its pass from a cold start', async () => {
  const { customer, order } = await takeaway(30);
  const content = { title: 'Time to leave for Forno', data: { url: `/orders/${order.id}` } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { identifier: `leave:${order.id}`, content } },
  });
  await launchApp('/', customer);

  expect(await screen.findByText('Show at the counter')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/orders/${order.id}`);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a booked pickup opens the calendar's own form, and Android asks once for exact alarms", async () => {
  const pickupAt = new Date(Math.ceil(Date.now() / 900_000 + 8) * 900_000).toISOString();
  const { customer, order } = await takeaway(30, { pickupAt });
  await launchApp(`/orders/${order.id}`, customer);

  await screen.findByText(/^Leave by /);
  await press('Add to calendar');
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Pick up from Forno', startDate: new Date(pickupAt) }),
  );
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();

  if (Platform.OS === 'android') {
    const before = scheduling.mock.calls.length;
    await press('Allow');
    expect(startActivityAsync.mock.calls[0][0]).toBe(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
    await waitFor(() => expect(scheduling.mock.calls.length).toBeGreaterThan(before));
  }
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});
