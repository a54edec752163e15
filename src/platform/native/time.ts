// The clock, and the native heartbeat that runs while it has a subscriber.

import type { EventSubscription } from 'react-native';
import NativeHeartbeat from '../specs/NativeHeartbeat';
import type { Clock, Heartbeat } from '../time';

const HEARTBEAT_INTERVAL_MS = 1000;

export const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicMs: () => NativeHeartbeat.getMonotonicMs(),
  startTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  startInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};

export function createHeartbeat(): Heartbeat {
  const subscriptions = new Set<EventSubscription>();

  return {
    subscribe(listener) {
      const subscription = NativeHeartbeat.onBeat(listener);
      subscriptions.add(subscription);
      if (subscriptions.size === 1) {
        NativeHeartbeat.start(HEARTBEAT_INTERVAL_MS);
      }
      return () => {
        if (!subscriptions.delete(subscription)) return;
        subscription.remove();
        if (subscriptions.size === 0) NativeHeartbeat.stop();
      };
    },
  };
}
