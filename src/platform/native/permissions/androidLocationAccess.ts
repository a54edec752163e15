// Reads and requests Android's three location permissions.

import { PermissionsAndroid } from 'react-native';
import { API_LEVELS, isApiLevelAtLeast } from './androidVersion';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

export function hasPreciseLocation(): Promise<boolean> {
  return PermissionsAndroid.check(FINE);
}

/** An approximate-only grant counts. */
export async function hasForegroundLocation(): Promise<boolean> {
  return (await hasPreciseLocation()) || PermissionsAndroid.check(COARSE);
}

export function hasBackgroundLocation(): Promise<boolean> {
  return isApiLevelAtLeast(API_LEVELS.backgroundLocationPermission)
    ? PermissionsAndroid.check(BACKGROUND)
    : hasForegroundLocation();
}

/** Android 12 and later ignore a request for FINE without COARSE. */
export async function requestForegroundLocation(): Promise<void> {
  await PermissionsAndroid.requestMultiple([FINE, COARSE]);
}

/** Android ignores this request if it includes a foreground permission. */
export async function requestBackgroundLocation(): Promise<void> {
  if (isApiLevelAtLeast(API_LEVELS.backgroundLocationPermission)) {
    await PermissionsAndroid.request(BACKGROUND);
  }
}
