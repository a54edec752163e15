// A trip while it is tracked: the stored record plus state that is held in
// memory only. Times ending in Ms are monotonic, so clock changes do not matter.

import {
  createEstimate,
  predictEarliestCrossingMs,
  type ArrivalEstimate,
} from './arrivalEstimate';
import {
  classifyAccuracy,
  getLostTimeoutMs,
  type GpsStatus,
} from './gpsStatus';
import { TRACKING_INTERVALS_MS, type WatchRequest } from './trackingMode';
import type { ActiveTrip } from './trip';

export interface Instant {
  nowMs: number;
  wallTimeMs: number;
}

export interface TripSession {
  trip: ActiveTrip;
  trackingStartMs: number;
  /** The last usable fix. After Resume it precedes `trackingStartMs`. */
  lastFixMs: number | null;
  /** The left end of the progress line. */
  initialDistanceM: number | null;
  insideFixCount: number;
  /** Coarse uses high accuracy until this time. */
  escalationEndMs: number | null;
  /** The backup alarm stays silent until this time. */
  snoozeEndMs: number | null;
  estimate: ArrivalEstimate | null;
}

/** Starts tracking a new trip, or a stored one from its last distance. */
export function createSession(
  trip: ActiveTrip,
  { nowMs, wallTimeMs }: Instant
): TripSession {
  const session: TripSession = {
    trip: { ...trip, trackingMode: 'precise' },
    trackingStartMs: nowMs,
    lastFixMs: null,
    initialDistanceM: trip.lastDistanceM,
    insideFixCount: 0,
    escalationEndMs: null,
    snoozeEndMs: null,
    estimate: null,
  };
  const { lastFixAt, lastDistanceM, lastAccuracyM } = trip;
  if (lastFixAt === null || lastDistanceM === null || lastAccuracyM === null) {
    return session;
  }
  // At least 1 ms, so that the fix stays in the past if the clock was set back.
  const fixAgeMs = Math.max(1, wallTimeMs - Date.parse(lastFixAt));
  const lastFixMs = nowMs - fixAgeMs;
  const estimate = createEstimate({
    timeMs: lastFixMs,
    distanceM: lastDistanceM,
    accuracyM: lastAccuracyM,
  });
  return { ...session, lastFixMs, estimate };
}

/** Returns when the wait for the next usable fix began. */
export function getFixWaitStartMs(session: TripSession): number {
  return Math.max(session.lastFixMs ?? -Infinity, session.trackingStartMs);
}

function getLostStartMs(session: TripSession): number {
  return (
    getFixWaitStartMs(session) + getLostTimeoutMs(session.trip.trackingMode)
  );
}

/** Returns true once a usable fix has arrived since Start or Resume. */
export function hasLiveFix({
  lastFixMs,
  trackingStartMs,
}: TripSession): boolean {
  return lastFixMs !== null && lastFixMs >= trackingStartMs;
}

export function getGpsStatus(session: TripSession, nowMs: number): GpsStatus {
  if (nowMs >= getLostStartMs(session)) return 'lost';
  const { lastAccuracyM } = session.trip;
  return hasLiveFix(session) && lastAccuracyM !== null
    ? classifyAccuracy(lastAccuracyM)
    : 'waiting';
}

/** Returns when the backup alarm rings if no usable fix arrives before then. */
export function getBackupAlarmMs(session: TripSession): number | null {
  if (!session.estimate) return null;
  return Math.max(
    predictEarliestCrossingMs(session.estimate, session.trip.radiusM),
    getLostStartMs(session),
    session.snoozeEndMs ?? -Infinity
  );
}

export function getWatchRequest(
  { trip, escalationEndMs }: TripSession,
  nowMs: number
): WatchRequest {
  const isEscalated = escalationEndMs !== null && nowMs < escalationEndMs;
  return {
    intervalMs: TRACKING_INTERVALS_MS[trip.trackingMode],
    highAccuracy: trip.trackingMode !== 'coarse' || isEscalated,
  };
}
