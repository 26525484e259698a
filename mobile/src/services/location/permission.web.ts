import { getForegroundPermissionsAsync, PermissionStatus } from 'expo-location';
import type { LocationPermission } from './permission';

export const locationPermission: LocationPermission = {
  // A browser asks as part of reading the position, and that has a time limit of ours.
  async ask() {
    const permission = await getForegroundPermissionsAsync().catch(() => null);
    return permission?.status === PermissionStatus.DENIED ? 'blocked' : 'allowed';
  },
  openSettings: null,
};
