import type { GpsPosition } from '@home-delivery/core';
import { queryOptions } from '@tanstack/react-query';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  LocationAccuracy,
  type LocationOptions,
} from 'expo-location';
import { queryClient } from '../query-client';
import { locationPermission } from './permission';

export type LocateFailure = 'denied' | 'blocked' | 'off' | 'silent';

/** The system's call has no time limit of its own, and can hang for good. */
const PATIENCE_MS = 8000;
/** Without this, Expo accepts a browser's cached position of any age. */
const FRESH = { maximumAge: 0 };
/** The codes of a browser's `GeolocationPositionError`. */
const BROWSER_FAILURES: Partial<Record<string, LocateFailure>> = { 1: 'denied', 2: 'off' };

async function readPosition(options: LocationOptions): Promise<GpsPosition | LocateFailure> {
  try {
    if (!(await hasServicesEnabledAsync())) return 'off';
    const { coords } = await getCurrentPositionAsync({ ...options, ...FRESH });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 };
  } catch (error) {
    return BROWSER_FAILURES[String((Object(error) as { code?: unknown }).code)] ?? 'silent';
  }
}

function readPositionInTime(options: LocationOptions) {
  return new Promise<GpsPosition | LocateFailure>((resolve) => {
    const timer = setTimeout(() => resolve('silent'), PATIENCE_MS);
    void readPosition(options)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** The phone's position if location is already allowed. It never shows the customer a question. */
export const ownPositionQuery = queryOptions({
  queryKey: ['own-position'],
  async queryFn() {
    const permission = await getForegroundPermissionsAsync().catch(() => null);
    if (!permission?.granted) return null;
    const outcome = await readPositionInTime({
      accuracy: LocationAccuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    return typeof outcome === 'string' ? null : outcome;
  },
});

/** For when the customer asks to be located: gets permission if need be, then a precise position. */
export async function locate(): Promise<GpsPosition | LocateFailure> {
  const answer = await locationPermission.ask().catch(() => 'denied' as const);
  if (answer !== 'allowed') return answer;
  const outcome = await readPositionInTime({ accuracy: LocationAccuracy.High });
  if (typeof outcome !== 'string') queryClient.setQueryData(ownPositionQuery.queryKey, outcome);
  return outcome;
}
