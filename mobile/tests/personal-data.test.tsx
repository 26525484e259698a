import { once } from 'node:events';
import { createServer } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { updateMe } from '@/services/account';
import { queryClient } from '@/services/query-client';
import { moveToServer } from '@/services/server-address';
import { signOut } from '@/services/sign-out';
import { endSession } from '@/stores/session';
import { launchApp, newWorld, press, setAirplaneMode } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const TRACES = /nicotine|Orchard|Maya|Okafor|2025550123/i;

const storage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function keychain() {
  const keys = jest.mocked(SecureStore.setItemAsync).mock.calls.map(([key]) => key);
  return JSON.stringify(await Promise.all(keys.map((key) => SecureStore.getItemAsync(key))));
}

const expectDeadToken = ({ api }) =>
  waitFor(() => expect(api.getMe()).rejects.toMatchObject({ status: 401 }));

/** Leaves a cart, an address, a search, a downloaded export and a picture on the phone. */
async function launchWithTraces() {
  const world = newWorld();
  const customer = await world.customer();
  await customer.address({ line: '7 Orchard Lane' });
  const store = await world.store({ products: [{ name: 'Nicotine gum' }] });
  await launchApp(`/stores/${store.id}`, customer);
  await press('Add Nicotine gum');
  act(() => router.navigate('/search?q=nicotine'));
  act(() => router.navigate('/profile'));
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await waitFor(async () => expect(await storage()).toContain('Orchard'));
  const files = [new File(shareAsync.mock.lastCall[0]), new File(Paths.cache, 'Camera', 'a.jpg')];
  files[1].create({ intermediates: true });
  expect(files.map((file) => file.exists)).toEqual([true, true]);

  async function expectNoTraces() {
    await screen.findByText('Server address');
    expect(await storage()).not.toMatch(TRACES);
    expect(await storage()).not.toMatch(new RegExp(`${customer.id}|${customer.token}`));
    expect(screen.queryByText(TRACES, { includeHiddenElements: true })).toBeNull();
    expect(files.map((file) => file.exists)).toEqual([false, false]);
  }
  return { customer, expectNoTraces };
}

describe('signing out', () => {
  it('offline clears the phone, and ends the session at the next launch with a network', async () => {
    const { customer, expectNoTraces } = await launchWithTraces();
    setAirplaneMode(true);
    act(signOut);
    await expectNoTraces();

    cleanup();
    globalThis.airplaneMode = false;
    expect(await customer.api.getMe()).toMatchObject({ id: customer.id });
    await launchApp('/');
    await expectDeadToken(customer);
    await waitFor(async () => expect(await keychain()).not.toContain(customer.token));
  });

  it('by changing the server offline tells the old server, on reconnecting', async () => {
    const { customer, expectNoTraces } = await launchWithTraces();
    const heard: string[] = [];
    const other = createServer(({ url, headers }, reply) => {
      heard.push(JSON.stringify(headers));
      reply
        .writeHead(url.includes('health') ? 200 : 503, { 'content-type': 'application/json' })
        .end('{}');
    });
    await once(other.listen(0, '127.0.0.1').unref(), 'listening');
    setAirplaneMode(true);
    act(() => moveToServer(`http://127.0.0.1:${other.address().port}`));
    await expectNoTraces();

    setAirplaneMode(false);
    await expectDeadToken(customer);
    expect(heard.join()).not.toContain(customer.token);
    other.close();
  });

  it('drops a reply that was on its way', async () => {
    await launchApp('/profile', await newWorld().customer());
    await screen.findByText('Maya Okafor');
    const saving = updateMe({ name: 'Maya O.' });
    act(() => endSession('left'));

    await expect(saving).rejects.toMatchObject({ status: 401 });
    expect(queryClient.getQueryData(['me'])).toBeUndefined();
  });
});

describe.each([
  ['keychain', SecureStore.getItemAsync],
  ['storage', AsyncStorage.multiGet],
])('when the %s fails at launch', (_name, read) => {
  const outbox = JSON.stringify({ state: { unsent: [], drafts: { order: 'Third floor' } } });

  async function launchFailing(times: number) {
    const customer = await newWorld().customer();
    await AsyncStorage.setItem('session.outbox', outbox);
    for (let time = 0; time < times; time++) read.mockRejectedValueOnce(new Error('Unavailable'));
    await launchApp('/profile', customer);
  }

  it('is read again, and nothing is lost', async () => {
    await launchFailing(1);
    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
    expect(await storage()).toContain('Third floor');
  });

  it('again and again, the app says so and changes nothing', async () => {
    await launchFailing(4);
    await screen.findByText("Your saved data can't be read just now");
    expect(await AsyncStorage.getItem('session.outbox')).toBe(outbox);

    await press('Retry');
    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  });
});
