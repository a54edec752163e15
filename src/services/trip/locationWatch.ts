// Owns a trip's single watch. It drops invalid, cached and repeated fixes, and
// restarts the watch when the request changes or location comes back on.

import { shallow } from 'zustand/vanilla/shallow';
import {
  isFixInSequence,
  isFixRecent,
  isFixValid,
  type LocationFix,
} from '../../domain/locationFix';
import type { WatchRequest } from '../../domain/trackingMode';
import type { Platform } from '../../platform/platform';
import {
  callWithRetries,
  callSafely,
  callWithTimeout,
  subscribeSafely,
} from '../platformCalls';

/** Not every system sends an event when location is switched off. */
const CHECK_INTERVAL_MS = 5000;

export interface WatchListener {
  onFix(fix: LocationFix): void;
  onAvailabilityChange(): void;
}

export interface LocationWatch {
  /** Call on every tick: it also runs the periodic availability check. */
  applyRequest(request: WatchRequest): void;
  isLocationOff(): boolean;
  /** A failure is retried, unless `isReplaced` reports a newer trip's watch. */
  stop(isReplaced: () => boolean): void;
}

export function createLocationWatch(
  platform: Platform,
  listener: WatchListener
): LocationWatch {
  const { clock, location } = platform;
  let activeRequest: WatchRequest | null = null;
  let isRestartNeeded = false;
  let isFirstFix = true;
  let previousTimestamp = -Infinity;
  let isAvailable = true;
  let isStopped = false;
  let lastCheckMs = -Infinity;

  function handleFix(fix: LocationFix): void {
    if (isStopped || !isFixValid(fix)) return;
    const wallTimeMs = clock.getWallTimeMs();
    const isInSequence = isFixInSequence(fix, previousTimestamp, wallTimeMs);
    // A dropped fix counts too, so a backward step in the timestamps, whatever
    // its cause, costs one fix at most.
    previousTimestamp = fix.timestamp;
    if (!isInSequence) return;
    const isCached = isFirstFix && !isFixRecent(fix, wallTimeMs);
    isFirstFix = false;
    if (!isCached) listener.onFix(fix);
  }

  async function startWatch(request: WatchRequest): Promise<void> {
    activeRequest = request;
    isRestartNeeded = false;
    isFirstFix = true;
    const result = await callWithTimeout(platform, 'location.startWatch', () =>
      location.startWatch(request, handleFix)
    );
    if (!result.ok) isRestartNeeded = true;
  }

  async function checkAvailability(): Promise<void> {
    lastCheckMs = clock.getMonotonicMs();
    const result = await callSafely(platform, 'location.isAvailable', () =>
      location.isAvailable()
    );
    if (isStopped || !result.ok || result.value === isAvailable) return;
    isAvailable = result.value;
    // A watch that started while location was off never delivers a fix.
    if (isAvailable) activeRequest = null;
    listener.onAvailabilityChange();
  }

  const unsubscribe = subscribeSafely(
    platform,
    'location.subscribeToAvailability',
    () => location.subscribeToAvailability(() => void checkAvailability())
  );

  return {
    applyRequest(request) {
      const isCheckDue =
        clock.getMonotonicMs() - lastCheckMs >= CHECK_INTERVAL_MS;
      if (!shallow(request, activeRequest) || (isCheckDue && isRestartNeeded)) {
        void startWatch(request);
      }
      if (isCheckDue) void checkAvailability();
    },
    isLocationOff: () => !isAvailable,
    stop(isReplaced) {
      isStopped = true;
      unsubscribe();
      callWithRetries(
        platform,
        'location.stopWatch',
        () => location.stopWatch(),
        isReplaced
      );
    },
  };
}
