// The one owner of the location watch and of one-shot requests.

import type { LocationFix } from '../../../domain/locationFix';
import { CURRENT_FIX_TIMEOUT_MS, type LocationSource } from '../../location';
import type { Unsubscribe } from '../../subscription';
import {
  configureGeolocation,
  openWatch,
  requestPosition,
} from './geolocation';
import type { LocationSystem } from './locationSystem';

export function createLocationSource(system: LocationSystem): LocationSource {
  let clearWatch: Unsubscribe | null = null;
  let onWatchFix: ((fix: LocationFix) => void) | null = null;
  /** Each start and stop increments it, which cancels a pending start. */
  let watchGeneration = 0;
  let pendingRequest: Promise<LocationFix | null> | null = null;
  let resolvePendingRequest: ((fix: LocationFix) => void) | null = null;

  function handleWatchFix(fix: LocationFix): void {
    resolvePendingRequest?.(fix);
    onWatchFix?.(fix);
  }

  async function requestFix(): Promise<LocationFix | null> {
    if (!(await system.hasPermission())) return null;
    return new Promise(resolve => {
      const timerId = setTimeout(resolve, CURRENT_FIX_TIMEOUT_MS, null);
      function finishRequest(fix: LocationFix | null): void {
        clearTimeout(timerId);
        resolve(fix);
      }
      // The next fix of a watch also answers the request.
      resolvePendingRequest = finishRequest;
      if (!clearWatch || system.allowsRequestDuringWatch) {
        requestPosition(finishRequest);
      }
    });
  }

  configureGeolocation();

  return {
    getCurrentFix() {
      pendingRequest ??= requestFix()
        .catch(() => null)
        .finally(() => {
          pendingRequest = null;
          resolvePendingRequest = null;
        });
      return pendingRequest;
    },

    async startWatch(request, onFix) {
      const generation = ++watchGeneration;
      // The previous watch keeps delivering fixes during the permission check.
      onWatchFix = onFix;
      const hasPermission = await system.hasPermission();
      if (generation !== watchGeneration) return;
      if (!hasPermission) {
        throw new Error('startWatch failed: location permission is missing.');
      }
      if (clearWatch) clearWatch();
      else system.backgroundSession?.start();
      clearWatch = openWatch(request, handleWatchFix);
    },

    stopWatch() {
      watchGeneration += 1;
      onWatchFix = null;
      clearWatch?.();
      clearWatch = null;
      system.backgroundSession?.stop();
    },

    isAvailable: system.isAvailable,
    subscribeToAvailability: system.subscribeToAvailability,
  };
}
