// What the screens and notifications show of a trip. Every field is a primitive,
// so that a shallow comparison tells whether anything visible changed.

import { predictLikelyCrossingMs } from './arrivalEstimate';
import type { Destination } from './destination';
import type { GpsStatus } from './gpsStatus';
import type { TrackingMode } from './trackingMode';
import type { AlarmReason, TripState } from './trip';
import {
  getBackupAlarmMs,
  getGpsStatus,
  type TripSession,
} from './tripSession';

const MS_PER_MINUTE = 60_000;

export interface TripStatus extends Destination {
  id: string;
  state: TripState;
  alarmReason: AlarmReason | null;
  trackingMode: TrackingMode;
  gpsStatus: GpsStatus;
  isLocationOff: boolean;
  distanceM: number | null;
  initialDistanceM: number | null;
  minutesSinceFix: number | null;
  /** While the signal is lost, this is the time until the backup alarm. */
  minutesUntilAlarm: number | null;
}

export interface TripConditions {
  isBackupAlarmEnabled: boolean;
  isLocationOff: boolean;
}

export function computeTripStatus(
  session: TripSession,
  { isBackupAlarmEnabled, isLocationOff }: TripConditions,
  nowMs: number
): TripStatus {
  const { trip, lastFixMs } = session;
  const gpsStatus = getGpsStatus(session, nowMs);
  const alarmMs = predictAlarmMs(session, gpsStatus, isBackupAlarmEnabled);
  return {
    id: trip.id,
    label: trip.label,
    lat: trip.lat,
    lon: trip.lon,
    radiusM: trip.radiusM,
    state: trip.state,
    alarmReason: trip.alarmReason,
    trackingMode: trip.trackingMode,
    gpsStatus,
    isLocationOff,
    distanceM: trip.lastDistanceM,
    initialDistanceM: session.initialDistanceM,
    minutesSinceFix:
      lastFixMs === null
        ? null
        : Math.floor((nowMs - lastFixMs) / MS_PER_MINUTE),
    minutesUntilAlarm:
      alarmMs === null
        ? null
        : Math.max(1, Math.round((alarmMs - nowMs) / MS_PER_MINUTE)),
  };
}

/** Returns true if the distance shown is a last known one, not a live one. */
export function isDistanceStale(status: TripStatus): boolean {
  const { gpsStatus, isLocationOff } = status;
  return isLocationOff || gpsStatus === 'lost' || gpsStatus === 'waiting';
}

function predictAlarmMs(
  session: TripSession,
  gpsStatus: GpsStatus,
  isBackupAlarmEnabled: boolean
): number | null {
  if (gpsStatus === 'lost') {
    return isBackupAlarmEnabled ? getBackupAlarmMs(session) : null;
  }
  const { estimate, trip } = session;
  return estimate && predictLikelyCrossingMs(estimate, trip.radiusM);
}
