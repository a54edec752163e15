// The stored record of a trip. It holds no position other than the stop's.

import type { Destination } from './destination';
import type { TrackingMode } from './trackingMode';

export const TRIP_STATES = ['armed', 'alarming', 'ended'] as const;
export const ALARM_REASONS = ['arrival', 'estimate'] as const;
export const END_REASONS = ['stopped', 'cancelled', 'error'] as const;

export type TripState = (typeof TRIP_STATES)[number];
export type AlarmReason = (typeof ALARM_REASONS)[number];

export interface ActiveTrip extends Destination {
  id: string;
  state: TripState;
  startedAt: string;
  lastFixAt: string | null;
  lastDistanceM: number | null;
  lastAccuracyM: number | null;
  trackingMode: TrackingMode;
  alarmReason: AlarmReason | null;
  endReason: (typeof END_REASONS)[number] | null;
}

/** A trip starts in Precise, which gets the first fix soonest. */
export function createTrip(
  id: string,
  { label, lat, lon, radiusM }: Destination,
  wallTimeMs: number
): ActiveTrip {
  return {
    id,
    label,
    lat,
    lon,
    radiusM,
    state: 'armed',
    startedAt: new Date(wallTimeMs).toISOString(),
    lastFixAt: null,
    lastDistanceM: null,
    lastAccuracyM: null,
    trackingMode: 'precise',
    alarmReason: null,
    endReason: null,
  };
}

export function markTripEnded(trip: ActiveTrip): ActiveTrip {
  const endReason = trip.state === 'alarming' ? 'stopped' : 'cancelled';
  return { ...trip, state: 'ended', endReason };
}
