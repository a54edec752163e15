// The latest known position, for the map and the start check. It is held in
// memory only, and comes from the trip's watch whenever one runs.

import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLostTimeoutMs } from '../domain/gpsStatus';
import {
  isAccuracyUsable,
  isFixRecent,
  isFixValid,
  MAX_CACHED_FIX_AGE_MS,
  type LocationFix,
} from '../domain/locationFix';
import { CURRENT_FIX_TIMEOUT_MS } from '../platform/location';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/subscription';
import { callWithTimeout } from './platformCalls';

const POLL_INTERVAL_MS = 5000;
/** The start check reuses a fix this young, so that Start does not wait. */
const REUSABLE_FIX_AGE_MS = 10_000;
const STALE_FIX_AGE_MS = getLostTimeoutMs('coarse');

export interface PositionState {
  fix: LocationFix | null;
  isStale: boolean;
}

export interface PositionService {
  store: StoreApi<PositionState>;
  /** Resolves within 10 s, to null if there is no recent fix by then. */
  getRecentFix(): Promise<LocationFix | null>;
  startPolling(): Unsubscribe;
  recordFix(fix: LocationFix): void;
  /** One-shot requests pause during a watch, which they would end on iOS. */
  setWatchActive(isActive: boolean): void;
}

export function createPositionService(platform: Platform): PositionService {
  const { clock, location } = platform;
  const store = createStore<PositionState>(() => ({
    fix: null,
    isStale: false,
  }));
  let fixReceivedMs = -Infinity;
  let isWatchActive = false;
  let pendingRequest: Promise<void> | null = null;

  function recordFix(fix: LocationFix): void {
    fixReceivedMs = clock.getMonotonicMs();
    store.setState({ fix, isStale: false });
  }

  function getFixAgeMs(): number {
    return clock.getMonotonicMs() - fixReceivedMs;
  }

  async function requestFix(): Promise<void> {
    const result = await callWithTimeout(
      platform,
      'location.getCurrentFix',
      () => location.getCurrentFix(),
      CURRENT_FIX_TIMEOUT_MS
    );
    pendingRequest = null;
    const fix = result.ok ? result.value : null;
    if (!fix || isWatchActive) return;
    if (isFixValid(fix) && isFixRecent(fix, clock.getWallTimeMs())) {
      recordFix(fix);
    }
  }

  async function refreshFix(): Promise<void> {
    if (getFixAgeMs() > STALE_FIX_AGE_MS) store.setState({ isStale: true });
    if (isWatchActive) return;
    pendingRequest ??= requestFix();
    await pendingRequest;
  }

  return {
    store,
    recordFix,
    async getRecentFix() {
      const heldFix = store.getState().fix;
      const isReusable =
        heldFix !== null &&
        isAccuracyUsable(heldFix.accuracyM) &&
        getFixAgeMs() <= REUSABLE_FIX_AGE_MS;
      if (!isReusable) await refreshFix();
      // The timestamp alone would pass an old fix after the clock is set back.
      if (getFixAgeMs() > MAX_CACHED_FIX_AGE_MS) return null;
      const { fix } = store.getState();
      return fix && isFixRecent(fix, clock.getWallTimeMs()) ? fix : null;
    },
    startPolling() {
      void refreshFix();
      return clock.startInterval(() => void refreshFix(), POLL_INTERVAL_MS);
    },
    setWatchActive(isActive) {
      isWatchActive = isActive;
    },
  };
}
