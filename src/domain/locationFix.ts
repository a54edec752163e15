// A position report from the device, and the rules for which ones count.
// Fixes are held in memory only.

import { areCoordinatesValid, type Coordinates } from './geo';

const MAX_USABLE_ACCURACY_M = 500;
export const MAX_CACHED_FIX_AGE_MS = 30_000;

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Unix time in ms, from the receiver's clock or from the phone's. */
  timestamp: number;
}

/** iOS reports an invalid fix with a negative accuracy. */
export function isFixValid(fix: LocationFix): boolean {
  return (
    areCoordinatesValid(fix) &&
    Number.isFinite(fix.timestamp) &&
    Number.isFinite(fix.accuracyM) &&
    fix.accuracyM >= 0
  );
}

/** A fix that is not usable never affects the trigger, distance or mode. */
export function isAccuracyUsable(accuracyM: number): boolean {
  return accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Applies to the fixes that the system may answer from its cache. */
export function isFixRecent(fix: LocationFix, wallTimeMs: number): boolean {
  return wallTimeMs - fix.timestamp <= MAX_CACHED_FIX_AGE_MS;
}

/**
 * Rejects repeated and out-of-order fixes. It compares timestamps with each
 * other, because the phone's clock can be minutes off the receiver's.
 */
export function isFixInSequence(
  fix: LocationFix,
  previousTimestamp: number,
  wallTimeMs: number
): boolean {
  if (fix.timestamp >= previousTimestamp) {
    return fix.timestamp > previousTimestamp;
  }
  // After the clock is set back, timestamps restart from an earlier value.
  const isPreviousInFuture = previousTimestamp > wallTimeMs;
  return isPreviousInFuture && isFixRecent(fix, wallTimeMs);
}
