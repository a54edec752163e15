// The checks between a tap on Start or Resume and an armed trip. It stops at
// the first check that needs the passenger, and continues once that is settled.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertRadiusM, Destination } from '../../domain/destination';
import { computeDistanceM } from '../../domain/geo';
import {
  findAudioIssue,
  findBlockingIssue,
  type AudioIssue,
  type BlockingIssue,
} from '../../domain/health';
import { isAccuracyUsable, type LocationFix } from '../../domain/locationFix';
import type { DeviceService } from '../deviceService';
import type { HealthService } from '../healthService';
import type { PositionService } from '../positionService';
import type { RecentStopsService } from '../recentStopsService';
import type { SettingsService } from '../settingsService';
import type { TripService } from './tripService';

export type PreflightPrompt =
  | { type: 'healthUnknown' }
  | { type: 'blocked'; issue: BlockingIssue }
  | { type: 'inaudible'; issue: AudioIssue }
  | { type: 'replaceTrip' }
  | { type: 'alreadyWithin'; radiusM: AlertRadiusM; fix: LocationFix };

export interface PreflightState {
  /** True from the tap until the trip is armed or the attempt is cancelled. */
  isPending: boolean;
  prompt: PreflightPrompt | null;
}

export interface PreflightService {
  store: StoreApi<PreflightState>;
  /** Does nothing while another attempt is pending or an alarm rings. */
  requestStart(destination: Destination): Promise<void>;
  requestResume(): Promise<void>;
  /** Accepts a warning and continues. A blocking check runs again. */
  confirmPrompt(): Promise<void>;
  cancelAttempt(): void;
}

interface Dependencies {
  device: DeviceService;
  health: HealthService;
  position: PositionService;
  recentStops: RecentStopsService;
  settings: SettingsService;
  trip: TripService;
}

interface Attempt {
  /** Null resumes the interrupted trip. */
  destination: Destination | null;
  confirmedPrompts: PreflightPrompt[];
}

export function createPreflightService(
  dependencies: Dependencies
): PreflightService {
  const { device, health, position, recentStops, settings, trip } =
    dependencies;
  const store = createStore<PreflightState>(() => ({
    isPending: false,
    prompt: null,
  }));
  /** Replaced on each step, so that a superseded step can detect it. */
  let currentAttempt: Attempt | null = null;

  function clearAttempt(): void {
    currentAttempt = null;
    store.setState({ isPending: false, prompt: null });
  }

  function findHealthPrompt(attempt: Attempt): PreflightPrompt | null {
    const { status } = health.store.getState();
    if (!status) return { type: 'healthUnknown' };
    const blockingIssue = findBlockingIssue(status);
    if (blockingIssue) return { type: 'blocked', issue: blockingIssue };
    const audioIssue = findAudioIssue(status);
    return audioIssue && !isConfirmed(attempt, 'inaudible')
      ? { type: 'inaudible', issue: audioIssue }
      : null;
  }

  function findReplacePrompt(attempt: Attempt): PreflightPrompt | null {
    const isTripArmed = trip.store.getState().status?.state === 'armed';
    return isTripArmed && !isConfirmed(attempt, 'replaceTrip')
      ? { type: 'replaceTrip' }
      : null;
  }

  /**
   * Stops waiting if the phone is locked, because both systems let tracking
   * start only in or just after the foreground.
   */
  function waitForStartFix(): Promise<LocationFix | null> {
    if (!device.store.getState().isAppActive) return Promise.resolve(null);
    return new Promise(resolve => {
      const unsubscribe = device.store.subscribe(({ isAppActive }) => {
        if (!isAppActive) resolve(null);
      });
      void position.getRecentFix().then(resolve).finally(unsubscribe);
    });
  }

  function armTrip(destination: Destination, fix: LocationFix | null): void {
    trip.startTrip(destination, fix);
    clearAttempt();
    recentStops.recordStop(destination);
    settings.updateSettings({ lastRadiusM: destination.radiusM });
  }

  async function runChecks(attempt: Attempt): Promise<void> {
    currentAttempt = attempt;
    store.setState({ isPending: true });
    await health.refreshStatus();
    if (currentAttempt !== attempt) return;
    const prompt = findHealthPrompt(attempt) ?? findReplacePrompt(attempt);
    store.setState({ prompt });
    if (prompt) return;

    const { destination } = attempt;
    if (!destination) {
      trip.resumeTrip();
      clearAttempt();
      return;
    }
    const fix = await waitForStartFix();
    if (currentAttempt !== attempt) return;
    if (fix && isWithinRadius(fix, destination)) {
      const { radiusM } = destination;
      store.setState({ prompt: { type: 'alreadyWithin', radiusM, fix } });
    } else {
      armTrip(destination, fix);
    }
  }

  async function beginAttempt(destination: Destination | null): Promise<void> {
    const isAlarming = trip.store.getState().status?.state === 'alarming';
    if (currentAttempt || isAlarming) return;
    await runChecks({ destination, confirmedPrompts: [] });
  }

  /** Waits for the foreground, the only state in which tracking can start. */
  function repeatHealthCheck(): void {
    const promptType = store.getState().prompt?.type;
    const isHealthPrompt =
      promptType === 'blocked' || promptType === 'inaudible';
    const { isAppActive } = device.store.getState();
    if (currentAttempt && isHealthPrompt && isAppActive) {
      void runChecks({ ...currentAttempt });
    }
  }

  // Returning from system settings continues without another tap.
  health.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) repeatHealthCheck();
  });
  device.store.subscribe(({ isAppActive }, previous) => {
    if (isAppActive !== previous.isAppActive) repeatHealthCheck();
  });

  // A pending replacement must not silence an alarm or outlive Stop.
  trip.store.subscribe(({ status }, previous) => {
    if (status?.state !== previous.status?.state) clearAttempt();
  });

  return {
    store,
    requestStart: beginAttempt,
    requestResume: () => beginAttempt(null),
    async confirmPrompt() {
      const { prompt } = store.getState();
      if (!currentAttempt || !prompt) return;
      const { destination, confirmedPrompts } = currentAttempt;
      if (prompt.type === 'alreadyWithin' && destination) {
        armTrip(destination, prompt.fix);
        return;
      }
      await runChecks({
        destination,
        confirmedPrompts: [...confirmedPrompts, prompt],
      });
    },
    cancelAttempt: clearAttempt,
  };
}

function isConfirmed(attempt: Attempt, type: PreflightPrompt['type']): boolean {
  return attempt.confirmedPrompts.some(prompt => prompt.type === type);
}

function isWithinRadius(fix: LocationFix, destination: Destination): boolean {
  return (
    isAccuracyUsable(fix.accuracyM) &&
    computeDistanceM(fix, destination) <= destination.radiusM
  );
}
