// Loads stored data and restores the trip, and ends it when the passenger taps
// Stop outside the app, which can itself be what started the process.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform/platform';
import type { HealthService } from './healthService';
import { callDetached, callWithTimeout } from './platformCalls';
import type { StorageService } from './storage/storageService';
import type { TripService } from './trip/tripService';

const STOP_REQUEST_TIMEOUT_MS = 1000;

export interface LaunchService {
  store: StoreApi<{ isReady: boolean }>;
  /**
   * Call when the UI mounts, because a restored alarm needs the foreground to
   * start tracking. Calling it again retries failed reads.
   */
  loadApp(): Promise<void>;
}

interface Dependencies {
  platform: Platform;
  health: HealthService;
  storage: StorageService;
  trip: TripService;
}

export function createLaunchService(dependencies: Dependencies): LaunchService {
  const { platform, health, storage, trip } = dependencies;
  const { lifecycle, lockScreen, notifications } = platform;
  const store = createStore(() => ({ isReady: false }));

  async function handleStopAction(): Promise<void> {
    trip.endTrip();
    await storage.activeTrip.synchronise();
  }

  /** A stop request from an earlier alarm must not cancel an armed trip. */
  async function handleSystemAlarmStop(): Promise<void> {
    if (trip.store.getState().status?.state === 'armed') return;
    await handleStopAction();
  }

  async function applyMissedStopAction(): Promise<void> {
    const request = await callWithTimeout(
      platform,
      'lockScreen.consumeStopRequest',
      () => lockScreen.consumeStopRequest(),
      STOP_REQUEST_TIMEOUT_MS
    );
    if (request.ok && request.value) await handleSystemAlarmStop();
  }

  callDetached(platform, 'notifications.subscribeToStop', () =>
    notifications.subscribeToStop(handleStopAction)
  );
  callDetached(platform, 'lockScreen.subscribeToStop', () =>
    lockScreen.subscribeToStop(() => void handleSystemAlarmStop())
  );
  callDetached(platform, 'lifecycle.subscribe', () =>
    lifecycle.subscribe(isActive => {
      if (isActive) void applyMissedStopAction();
    })
  );

  // A read that failed at launch can succeed later, during any retry.
  storage.activeTrip.store.subscribe(storedTrip => {
    const isUnfinished = storedTrip !== null && storedTrip.state !== 'ended';
    if (isUnfinished && store.getState().isReady) trip.restoreTrip();
  });

  return {
    store,
    async loadApp() {
      void health.refreshStatus();
      await Promise.all([storage.synchronise(), applyMissedStopAction()]);
      trip.restoreTrip();
      store.setState({ isReady: true });
    },
  };
}
