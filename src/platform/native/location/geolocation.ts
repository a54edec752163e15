// Calls the geolocation library with the options that tracking needs. Its
// defaults drop every fix within 100 m and accept cached fixes of any age.

import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationFix } from '../../../domain/locationFix';
import type { WatchRequest } from '../../../domain/trackingMode';
import { CURRENT_FIX_TIMEOUT_MS } from '../../location';
import type { Unsubscribe } from '../../subscription';

const CURRENT_FIX_MAX_AGE_MS = 5000;

/** Fixes that other apps request cost no battery, so accept them this often. */
const FASTEST_INTERVAL_MS = 1000;

function convertToFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

export function configureGeolocation(): void {
  Geolocation.setRNConfiguration({
    // The default Android provider ignores the interval.
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
}

/** Calls `onResult` with null on an error. */
export function requestPosition(
  onResult: (fix: LocationFix | null) => void
): void {
  Geolocation.getCurrentPosition(
    position => onResult(convertToFix(position)),
    () => onResult(null),
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: CURRENT_FIX_MAX_AGE_MS,
      timeout: CURRENT_FIX_TIMEOUT_MS,
    }
  );
}

/**
 * The library ignores the options of a second watch and reuses watch ids, so
 * clear the previous watch first, and only once.
 */
export function openWatch(
  request: WatchRequest,
  onFix: (fix: LocationFix) => void
): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    position => onFix(convertToFix(position)),
    // A tunnel and a disabled system setting give the same error code. Callers
    // distinguish them with the time since the last fix and `isAvailable`.
    () => {},
    {
      enableHighAccuracy: request.highAccuracy,
      interval: request.intervalMs,
      fastestInterval: FASTEST_INTERVAL_MS,
      distanceFilter: 0,
      maximumAge: 0,
    }
  );
  return () => Geolocation.clearWatch(watchId);
}
