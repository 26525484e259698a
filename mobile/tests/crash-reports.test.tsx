import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { launchApp, setAirplaneMode } from './support/app';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), close: jest.fn() }));

test('reports start from the saved address, and stop once the server has none', async () => {
  const dsn = 'https://key@127.0.0.1/1';
  await AsyncStorage.setItem('device.crash-reports', JSON.stringify({ state: { dsn } }));
  jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV: 'development' });
  globalThis.airplaneMode = true;
  await launchApp('/sign-in');
  await waitFor(() => expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn })));
  expect(Sentry.close).not.toHaveBeenCalled();

  setAirplaneMode(false);
  await waitFor(() => expect(Sentry.close).toHaveBeenCalled());
});
