// Runs the one trip outside React. Every tap, fix, tick and notification action
// becomes a TripEvent, and the effects follow from the resulting session.

import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Destination } from '../../domain/destination';
import { isAccuracyUsable, type LocationFix } from '../../domain/locationFix';
import { createTrip, markTripEnded, type ActiveTrip } from '../../domain/trip';
import {
  createSession,
  getWatchRequest,
  type Instant,
  type TripSession,
} from '../../domain/tripSession';
import { computeTripStatus, type TripStatus } from '../../domain/tripStatus';
import { applyTripEvent, type TripEvent } from '../../domain/tripTransition';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { PositionService } from '../positionService';
import type { SettingsService } from '../settingsService';
import type { StoredRecord } from '../storage/storedRecord';
import { startTicker } from '../ticker';
import { createLocationWatch, type LocationWatch } from './locationWatch';
import type { TripAlerts } from './tripAlerts';
import { createTripWriter } from './tripWriter';

export interface TripServiceState {
  /** The latest trip of this process, which can have ended. */
  status: TripStatus | null;
  /** An armed trip that a killed process left, awaiting Resume or End. */
  interruptedTrip: ActiveTrip | null;
  isMinimised: boolean;
}

export interface TripService {
  store: StoreApi<TripServiceState>;
  /** Replaces any trip. A `startFix` inside the radius rings at once. */
  startTrip(destination: Destination, startFix: LocationFix | null): void;
  /** Acts on the stored trip, unless a trip is already being tracked. */
  restoreTrip(): void;
  resumeTrip(): void;
  /** Stops an alarming trip, or cancels an armed one. */
  endTrip(): void;
  snoozeBackupAlarm(): void;
  setMinimised(isMinimised: boolean): void;
}

interface Dependencies {
  platform: Platform;
  record: StoredRecord<ActiveTrip | null>;
  alerts: TripAlerts;
  position: PositionService;
  settings: SettingsService;
}

interface Tracking {
  session: TripSession;
  watch: LocationWatch;
  stopTicker: Unsubscribe;
}

export function createTripService(dependencies: Dependencies): TripService {
  const { platform, record, alerts, position, settings } = dependencies;
  const { clock } = platform;
  const writeTripIfDue = createTripWriter(record, clock);
  const store = createStore<TripServiceState>(() => ({
    status: null,
    interruptedTrip: null,
    isMinimised: false,
  }));
  let tracking: Tracking | null = null;

  function getInstant(): Instant {
    return { nowMs: clock.getMonotonicMs(), wallTimeMs: clock.getWallTimeMs() };
  }

  /** The alerts come first, so that no other effect can delay the alarm. */
  function applyEffects({ session, watch, stopTicker }: Tracking): void {
    const nowMs = clock.getMonotonicMs();
    const conditions = {
      isBackupAlarmEnabled: settings.store.getState().backupAlarmEnabled,
      isLocationOff: watch.isLocationOff(),
    };
    const status = computeTripStatus(session, conditions, nowMs);
    if (status.state === 'ended') {
      tracking = null;
      alerts.clearAll();
      watch.stop(() => tracking !== null);
      stopTicker();
      position.setWatchActive(false);
    } else {
      alerts.applyStatus(status);
      watch.applyRequest(getWatchRequest(session, nowMs));
    }
    writeTripIfDue(session.trip);
    if (!shallow(status, store.getState().status)) store.setState({ status });
  }

  function dispatchEvent(event: TripEvent): void {
    if (!tracking) return;
    tracking.session = applyTripEvent(tracking.session, event, getInstant());
    applyEffects(tracking);
  }

  function handleFix(fix: LocationFix): void {
    dispatchEvent({ type: 'fix', fix });
    if (isAccuracyUsable(fix.accuracyM)) position.recordFix(fix);
  }

  function handleTick(): void {
    const { backupAlarmEnabled } = settings.store.getState();
    dispatchEvent({ type: 'tick', isBackupAlarmEnabled: backupAlarmEnabled });
  }

  /** A replacement keeps the watch and foreground service of the old trip. */
  function trackSession(session: TripSession): void {
    tracking ??= {
      session,
      watch: createLocationWatch(platform, {
        onFix: handleFix,
        onAvailabilityChange: handleTick,
      }),
      stopTicker: startTicker(platform, handleTick),
    };
    tracking.session = session;
    position.setWatchActive(true);
    applyEffects(tracking);
    store.setState({ interruptedTrip: null, isMinimised: false });
  }

  function endStoredTrip(): void {
    alerts.clearAll();
    record.update(trip =>
      trip && trip.state !== 'ended' ? markTripEnded(trip) : trip
    );
    store.setState({ interruptedTrip: null });
  }

  return {
    store,
    startTrip(destination, fix) {
      const instant = getInstant();
      const trip = createTrip(uuid.v4(), destination, instant.wallTimeMs);
      const session = createSession(trip, instant);
      trackSession(
        fix
          ? applyTripEvent(session, { type: 'startFix', fix }, instant)
          : session
      );
    },
    restoreTrip() {
      if (tracking) return;
      const trip = record.store.getState();
      if (trip?.state === 'alarming') {
        trackSession(createSession(trip, getInstant()));
      } else if (trip?.state === 'armed') {
        store.setState({ interruptedTrip: trip });
      } else {
        alerts.clearAll();
        // An ended trip would keep a stop that was cleared from the recents.
        if (trip) record.update(() => null);
      }
    },
    resumeTrip() {
      const { interruptedTrip } = store.getState();
      if (!interruptedTrip) return;
      trackSession(createSession(interruptedTrip, getInstant()));
    },
    endTrip() {
      if (tracking) dispatchEvent({ type: 'end' });
      else endStoredTrip();
    },
    snoozeBackupAlarm() {
      store.setState({ isMinimised: false });
      dispatchEvent({ type: 'snooze' });
    },
    setMinimised: isMinimised => store.setState({ isMinimised }),
  };
}
