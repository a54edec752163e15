// The trip state machine: one pure function from a session and an event to the
// next session.

import {
  addSample,
  createEstimate,
  type ArrivalEstimate,
  type DistanceSample,
} from './arrivalEstimate';
import { computeDistanceM } from './geo';
import { isAccuracyUsable, type LocationFix } from './locationFix';
import { selectTrackingMode, TRACKING_INTERVALS_MS } from './trackingMode';
import { isTriggerMet } from './trigger';
import { markTripEnded, type AlarmReason } from './trip';
import {
  getBackupAlarmMs,
  getFixWaitStartMs,
  hasLiveFix,
  type Instant,
  type TripSession,
} from './tripSession';

/** How late a Coarse fix may be before the watch switches to high accuracy. */
const OVERDUE_MARGIN_MS = 10_000;
const ESCALATION_DURATION_MS = 5 * 60_000;
const SNOOZE_DURATION_MS = 3 * 60_000;

export type TripEvent =
  /** The start check's fix. Inside the radius it means "Start anyway". */
  | { type: 'startFix'; fix: LocationFix }
  | { type: 'fix'; fix: LocationFix }
  | { type: 'tick'; isBackupAlarmEnabled: boolean }
  /** "Not there yet, keep tracking". */
  | { type: 'snooze' }
  | { type: 'end' };

export function applyTripEvent(
  session: TripSession,
  event: TripEvent,
  instant: Instant
): TripSession {
  if (session.trip.state === 'ended') return session;
  switch (event.type) {
    case 'startFix': {
      const next = applyFix(session, event.fix, instant);
      return next.insideFixCount > 0 ? raiseAlarm(next, 'arrival') : next;
    }
    case 'fix':
      return applyFix(session, event.fix, instant);
    case 'tick':
      return applyTick(session, event.isBackupAlarmEnabled, instant.nowMs);
    case 'snooze':
      return snoozeBackupAlarm(session, instant.nowMs);
    case 'end':
      return { ...session, trip: markTripEnded(session.trip) };
  }
}

function applyFix(
  session: TripSession,
  fix: LocationFix,
  { nowMs, wallTimeMs }: Instant
): TripSession {
  const { trip } = session;
  const { accuracyM } = fix;
  const distanceM = computeDistanceM(fix, trip);
  const estimate = updateEstimate(session, {
    timeMs: nowMs,
    distanceM,
    accuracyM,
  });
  if (!isAccuracyUsable(accuracyM)) {
    return escalateAccuracy({ ...session, estimate }, nowMs);
  }

  const next: TripSession = {
    ...session,
    trip: {
      ...trip,
      lastFixAt: new Date(wallTimeMs).toISOString(),
      lastDistanceM: distanceM,
      lastAccuracyM: accuracyM,
      trackingMode: selectTrackingMode(distanceM, trip.radiusM),
    },
    lastFixMs: nowMs,
    initialDistanceM: session.initialDistanceM ?? distanceM,
    insideFixCount: distanceM <= trip.radiusM ? session.insideFixCount + 1 : 0,
    snoozeEndMs: null,
    estimate,
  };
  return isTriggerMet(next.insideFixCount, accuracyM)
    ? raiseAlarm(next, 'arrival')
    : next;
}

/** The first usable fix replaces a seed: an ignored fix or a stored distance. */
function updateEstimate(
  session: TripSession,
  sample: DistanceSample
): ArrivalEstimate {
  const replacesSeed =
    isAccuracyUsable(sample.accuracyM) && !hasLiveFix(session);
  return session.estimate && !replacesSeed
    ? addSample(session.estimate, sample)
    : createEstimate(sample);
}

function applyTick(
  session: TripSession,
  isBackupAlarmEnabled: boolean,
  nowMs: number
): TripSession {
  const isBackupAlarmDue =
    isBackupAlarmEnabled &&
    session.trip.state === 'armed' &&
    nowMs >= (getBackupAlarmMs(session) ?? Infinity);
  if (isBackupAlarmDue) return raiseAlarm(session, 'estimate');

  const isCoarseFixOverdue =
    nowMs - getFixWaitStartMs(session) >=
    TRACKING_INTERVALS_MS.coarse + OVERDUE_MARGIN_MS;
  return isCoarseFixOverdue ? escalateAccuracy(session, nowMs) : session;
}

/** Cell-tower fixes alone would keep a rural trip in Coarse past the stop. */
function escalateAccuracy(session: TripSession, nowMs: number): TripSession {
  return { ...session, escalationEndMs: nowMs + ESCALATION_DURATION_MS };
}

function raiseAlarm(
  session: TripSession,
  alarmReason: AlarmReason
): TripSession {
  return {
    ...session,
    trip: { ...session.trip, state: 'alarming', alarmReason },
  };
}

function snoozeBackupAlarm(session: TripSession, nowMs: number): TripSession {
  if (session.trip.alarmReason !== 'estimate') return session;
  return {
    ...session,
    trip: { ...session.trip, state: 'armed', alarmReason: null },
    snoozeEndMs: nowMs + SNOOZE_DURATION_MS,
  };
}
