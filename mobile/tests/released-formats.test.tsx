import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { loadPersistedStores, persistedStore } from '@/stores/persisted';
import { launchApp, loadPages } from './support/app';

jest.mock('@/stores/persisted', () => {
  const actual = jest.requireActual('@/stores/persisted');
  return { ...actual, persistedStore: jest.fn(actual.persistedStore) };
});

/** The saved stores that the app's pages open, by key. */
function openStores() {
  loadPages();
  const { calls, results } = jest.mocked(persistedStore).mock;
  return new Map(calls.map(([{ keptFor, name }], at) => [`${keptFor}.${name}`, results[at].value]));
}
const stores = openStores();

// Each folder holds a phone's storage as that release left it: in a tunnel, just after Pay.
const FIXTURES = join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURES))('what %s saved on a phone', (release) => {
  const storage = JSON.parse(readFileSync(join(FIXTURES, release, 'storage.json'), 'utf8'));
  const stateOf = (key) => JSON.parse(storage[key]).state;
  const [pickup, delivery] = stateOf('session.active-orders').orders;

  async function launchOfflineAtPass(changes = {}) {
    // The test's own server stays the chosen one.
    const { 'device.server': server, ...others } = { ...storage, ...changes };
    await AsyncStorage.multiSet(Object.entries(others));
    globalThis.airplaneMode = true;
    await launchApp(`/orders/${pickup.id}`, { token: 'saved-token' });
  }

  test('is read whole', async () => {
    await AsyncStorage.multiSet(Object.entries(storage));
    await loadPersistedStores();

    for (const key of Object.keys(storage).filter((key) => key !== 'device.installed')) {
      expect({ [key]: stores.get(key)?.getState() }).toMatchObject({ [key]: stateOf(key) });
    }
  });

  test('shows its pass, its unsent words and its open payment with no network', async () => {
    await launchOfflineAtPass();
    expect(await screen.findByText(pickup.pickupCode)).toBeOnTheScreen();

    act(() => router.push(`/orders/${delivery.id}/chat`));
    expect(await screen.findByText('Blue door')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Third floor');

    act(() => router.push('/cart'));
    expect(await screen.findByText('4 items · 3 stores')).toBeOnTheScreen();
    expect(screen.getByText('Your payment is being confirmed')).toBeOnTheScreen();
  });

  test('shows its pass when the first launch after an update has no network', async () => {
    const state = { ...stateOf('cache.queries'), version: 'an earlier one' };
    await launchOfflineAtPass({ 'cache.queries': JSON.stringify({ state }) });
    expect(await screen.findByText(pickup.pickupCode)).toBeOnTheScreen();
  });
});
