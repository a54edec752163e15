// Time sources. JavaScript timers stop on Android while the screen is off, so
// trips are timed by the heartbeat and by comparing monotonic times.

import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Unix time, which the passenger or the network can change at any moment. */
  getWallTimeMs(): number;
  /** Time since an arbitrary origin. It never jumps, and counts deep sleep. */
  getMonotonicMs(): number;
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface Heartbeat {
  /**
   * Calls `listener` every second, also with the screen off. The CPU stays
   * awake while there is a subscriber.
   */
  subscribe(listener: () => void): Unsubscribe;
}
