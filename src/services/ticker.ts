// The periodic tick that times trips and alarms.

import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/subscription';
import { subscribeSafely } from './platformCalls';

const TIMER_INTERVAL_MS = 5000;

/**
 * Calls `onTick` on every native heartbeat. A JavaScript timer calls it too, so
 * that a failed heartbeat does not silence the backup alarm.
 */
export function startTicker(
  platform: Platform,
  onTick: () => void
): Unsubscribe {
  const stopHeartbeat = subscribeSafely(platform, 'heartbeat.subscribe', () =>
    platform.heartbeat.subscribe(onTick)
  );
  const stopTimer = platform.clock.startInterval(onTick, TIMER_INTERVAL_MS);
  return () => {
    stopHeartbeat();
    stopTimer();
  };
}
