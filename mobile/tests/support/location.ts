import type { Point } from '@home-delivery/core';
import { act, waitFor } from '@testing-library/react-native';

const types = jest.requireActual('expo-location/build/Location.types');

/** What a phone gives an app that may know its position only roughly. */
const APPROXIMATE_M = 2000;

type Answer = 'fine' | 'coarse' | 'denied' | 'blocked';

let given: Answer | null = null;
const waiting = new Map<number, (location: object | Promise<never>) => void>();
const isGranted = () => given === 'fine' || given === 'coarse';

/** The phone's side: what the customer answers, and the fixes, which come when a test says so. */
export const gps = {
  answer: 'fine' as Answer,
  isOn: true,
  reset() {
    Object.assign(gps, { answer: 'fine', isOn: true });
    given = null;
    for (const answer of waiting.values()) answer(Promise.reject(new Error('No fix')));
    waiting.clear();
  },
  async fix(asked: 'Balanced' | 'High', { lat, lng }: Point, accuracyM: number) {
    const level = types.LocationAccuracy[asked];
    await waitFor(() => expect(waiting.has(level)).toBe(true));
    const accuracy = given === 'coarse' ? APPROXIMATE_M : accuracyM;
    const coords = { latitude: lat, longitude: lng, accuracy };
    await act(async () => waiting.get(level)({ coords, timestamp: Date.now() }));
    waiting.delete(level);
  },
};

const permission = () => ({
  status: given === null ? 'undetermined' : isGranted() ? 'granted' : 'denied',
  granted: isGranted(),
  canAskAgain: given !== 'blocked',
  expires: 'never',
  android: { accuracy: isGranted() ? given : 'none' },
});

/**
 * As expo-location's native modules behave: approximate access counts as granted, a read without
 * permission is refused, and a read has no time limit.
 */
export const expoLocation = {
  ...types,
  getForegroundPermissionsAsync: jest.fn(async () => permission()),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    given = gps.answer;
    return permission();
  }),
  hasServicesEnabledAsync: jest.fn(async () => gps.isOn),
  getCurrentPositionAsync: jest.fn(({ accuracy }) =>
    isGranted()
      ? new Promise((resolve) => waiting.set(accuracy, resolve))
      : Promise.reject(Object.assign(new Error('Refused'), { code: 'ERR_LOCATION_UNAUTHORIZED' })),
  ),
};
