import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { useConnectivity } from '@/services/connectivity';
import { useSocketLink } from '@/services/socket';
import { forgetPersisted } from '@/stores/persisted';
import { endSession } from '@/stores/session';
import { createWorld } from '../../../e2e/support/world';

export const server = JSON.parse(process.env.TEST_SERVER);

export const newWorld = () => createWorld(server);

configure({ asyncUtilTimeout: 20_000 });

const PAGES = join(__dirname, '../../src/app');

/** Loads every page, which the router would do only on its first visit. */
export function loadPages() {
  for (const file of readdirSync(PAGES, { recursive: true })) {
    if (file.endsWith('.tsx')) jest.requireActual(join(PAGES, file));
  }
}

/** Launches the real app at a page, signed in as the customer if one is given. */
export async function launchApp(initialUrl = '/', customer?: { token: string }) {
  // Compiling a page blocks the process, so it must not happen while a request or a wait is timed.
  loadPages();
  if (customer) {
    await AsyncStorage.setItem('device.installed', 'yes');
    await SecureStore.setItemAsync('session-token', customer.token);
  }
  const app = renderRouter(PAGES, { initialUrl });
  await act(async () => {});
  // A real server answers when it likes, so React can't be told of each update beforehand.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return app;
}

/** Waits for a control to be there and usable, as a person would. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(control));
}

/** The server sends nothing to a socket that isn't there yet. */
export const socketIsOpen = () =>
  waitFor(() => expect(useSocketLink.getState().socket).not.toBeNull());

/** Cuts off every HTTP call, a test's own included. */
export function setAirplaneMode(on: boolean) {
  globalThis.airplaneMode = on;
  const [onChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => onChange({ isConnected: !on }));
}

beforeEach(() =>
  AsyncStorage.setItem('device.server', JSON.stringify({ state: { origin: server.origin } })),
);

afterEach(() => {
  cleanup();
  endSession('left');
  forgetPersisted('device');
  globalThis.airplaneMode = false;
  useConnectivity.setState({ online: true });
  jest.clearAllMocks();
});
