import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { deviceStorage } from '@/lib/device-storage';
import { useSavedActiveOrders } from '@/stores/active-orders';
import { launchApp, newWorld, press, server, socketIsOpen } from './support/app';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const savedToken = () => SecureStore.getItemAsync('session-token');

/** Does the system browser's part: follows the redirects until one leads back to the app. */
async function linkBackToApp(url, hint) {
  let next = `${url}&loginHint=${hint}`;
  while (next.startsWith('http')) {
    const reply = await fetch(next, { redirect: 'manual' });
    next = new URL(reply.headers.get('location'), next).href;
  }
  return next;
}

describe('signing in', () => {
  it('goes through the system browser, keeps the token in the secure store and sets up the profile', async () => {
    openAuthSessionAsync.mockImplementationOnce(async (url) => ({
      type: 'success',
      url: await linkBackToApp(url, `new-${Math.random()}`),
    }));
    await launchApp('/');
    await press('Continue with Google');
    await type('Phone number', '2025550123');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Addresses' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);
    expect(openAuthSessionAsync.mock.lastCall[1]).toBe('org.homedelivery.app://auth/done');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
    const token = await savedToken();
    expect(token).toEqual(expect.any(String));
    expect(
      JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    ).not.toContain(token);
  });

  it("offers Apple by the system's button on iOS, through the same browser flow", async () => {
    await launchApp('/');
    if (Platform.OS === 'ios') fireEvent(await screen.findByTestId('apple-button'), 'buttonPress');
    else await press('Continue with Apple');
    expect(openAuthSessionAsync.mock.lastCall[0]).toContain('/auth/apple');
  });

  it('finishes by the link alone when the browser reports a dismissal, as Android can', async () => {
    const { hint } = await newWorld().customer();
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
    await launchApp('/profile/devices');
    await press('Continue with Google');
    const link = new URL(await linkBackToApp(openAuthSessionAsync.mock.lastCall[0], hint));
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();

    act(() => router.push(`/auth/done${link.search}`));
    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });

  it('refuses an answer that it did not ask for', async () => {
    const { hint } = await newWorld().customer();
    openAuthSessionAsync.mockImplementationOnce(async (url) => ({
      type: 'success',
      url: (await linkBackToApp(url, hint)).replace('state=', 'state=other'),
    }));
    await launchApp('/');
    await press('Continue with Google');

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
    expect(await savedToken()).toBeNull();
  });

  it('starts signed out after a fresh install, whatever the keychain kept', async () => {
    await SecureStore.setItemAsync('session-token', (await newWorld().customer()).token);
    await launchApp('/');

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
    expect(await savedToken()).toBeNull();
  });

  it('ends with signing out: the token is gone and dead, and so are the pushes', async () => {
    const customer = await newWorld().customer();
    await launchApp('/profile', customer);
    await press('Sign out');

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
    expect(await savedToken()).toBeNull();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    await waitFor(() => expect(customer.api.getMe()).rejects.toMatchObject({ status: 401 }));
  });
});

describe('the server address', () => {
  it('is asked for first, and taken once a server answers there', async () => {
    await deviceStorage.remove('device.server');
    await launchApp('/');

    for (const [typed, reason] of [
      ['not an address', /^Enter an address/],
      ['http://delivery.example.org', /^Use https/],
    ]) {
      await type('Address', typed);
      await press('Test connection');
      expect(await screen.findByText(reason)).toBeOnTheScreen();
    }

    await type('Address', `\u200B ${new URL(server.origin).host}/\u202C `);
    await press('Test connection');
    await press('Use this server');
    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([push]) => push);

  it('follow an order in one push, which sounds for the first position only', async () => {
    const world = newWorld();
    const customer = await world.customer();
    const order = await customer.order(await world.store({ km: 4 }), { until: 'preparing' });
    const params = { id: order.id };
    await launchApp('/notifications', customer);
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
    await socketIsOpen();

    await world.advance(order, 'picked_up_by_agent');
    await waitFor(() => expect(shown()).toHaveLength(1));
    // The agent's name comes with a fetch, which a position could overtake.
    await waitFor(() => expect(useSavedActiveOrders.getState().orders[0].agentName).toBe('Sam'));
    for (const [index, km] of [3.2, 1.6].entries()) {
      await world.deliverySystem.reportPosition({ params, body: world.north(km) });
      await waitFor(() => expect(shown()).toHaveLength(index + 2));
    }

    expect(new Set(shown().map((push) => push.identifier)).size).toBe(1);
    expect(shown().slice(1)).toMatchObject([
      { content: { body: 'Sam is 2.0 mi away.', sound: true }, trigger: { channelId: 'orders' } },
      {
        content: { body: 'Sam is 1.0 mi away.', sound: false },
        trigger: { channelId: 'progress' },
      },
    ]);
  });

  it('open their order when one launches the app', async () => {
    const world = newWorld();
    const customer = await world.customer();
    const order = await customer.order(await world.store());
    const request = { identifier: 'a', content: { data: { url: `/orders/${order.id}` } } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    const app = await launchApp('/', customer);

    await waitFor(() => expect(app.getPathname()).toBe(`/orders/${order.id}`));
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
