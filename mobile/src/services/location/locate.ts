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
/** An iPhone takes about ten seconds over a precise fix. */
const PRECISE_PATIENCE_MS = 30_000;
const ROUGH = { accuracy: LocationAccuracy.Balanced, mayShowUserSettingsDialog: false };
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

function readPositionInTime(options: LocationOptions, patienceMs = PATIENCE_MS) {
  return new Promise<GpsPosition | LocateFailure>((resolve) => {
    const timer = setTimeout(() => resolve('silent'), patienceMs);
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
    const outcome = await readPositionInTime(ROUGH);
    return typeof outcome === 'string' ? null : outcome;
  },
});

/**
 * For when the customer asks to be located. Gets permission if need be, then reports a rough fix
 * as soon as there is one, and a precise one if that is better. A late fix can follow `silent`.
 */
export async function locate(report: (outcome: GpsPosition | LocateFailure) => void) {
  const answer = await locationPermission.ask().catch(() => 'denied' as const);
  if (answer !== 'allowed') {
    report(answer);
    return;
  }

  const timer = setTimeout(() => report('silent'), PATIENCE_MS);
  let bestAccuracyM = Infinity;
  async function read(options: LocationOptions) {
    const outcome = await readPositionInTime(options, PRECISE_PATIENCE_MS);
    if (typeof outcome !== 'string' && outcome.accuracyM < bestAccuracyM) {
      bestAccuracyM = outcome.accuracyM;
      clearTimeout(timer);
      queryClient.setQueryData(ownPositionQuery.queryKey, outcome);
      report(outcome);
    }
    return outcome;
  }
  const outcomes = await Promise.all([read({ accuracy: LocationAccuracy.High }), read(ROUGH)]);
  clearTimeout(timer);
  const [failure] = outcomes;
  if (typeof failure === 'string' && bestAccuracyM === Infinity) report(failure);
}
