// The device's position.

import type { LocationFix } from '../domain/locationFix';
import type { WatchRequest } from '../domain/trackingMode';
import type { Unsubscribe } from './subscription';

export const CURRENT_FIX_TIMEOUT_MS = 10_000;

export interface LocationSource {
  /**
   * Requests one high-accuracy fix, which can come from the system's cache.
   * Resolves to null on an error or after 10 s. It never disturbs a watch.
   */
  getCurrentFix(): Promise<LocationFix | null>;
  /**
   * Starts the single watch, which continues in the background, or replaces
   * the running one. Fixes can arrive more often than `request` asks.
   */
  startWatch(
    request: WatchRequest,
    onFix: (fix: LocationFix) => void
  ): Promise<void>;
  /** Also cancels a `startWatch` call that has not resolved yet. */
  stopWatch(): void;
  /** Resolves to true if location is on and the app may use it precisely. */
  isAvailable(): Promise<boolean>;
  /** Calls `listener` whenever `isAvailable` may have changed. */
  subscribeToAvailability(listener: () => void): Unsubscribe;
}
