// Stores a trip: a change of state at once, and progress at most every 15 s.

import type { ActiveTrip } from '../../domain/trip';
import type { Clock } from '../../platform/time';
import type { StoredRecord } from '../storage/storedRecord';

const PROGRESS_WRITE_INTERVAL_MS = 15_000;

export function createTripWriter(
  record: StoredRecord<ActiveTrip | null>,
  clock: Clock
): (trip: ActiveTrip) => void {
  let lastWriteMs = -Infinity;

  return function writeTripIfDue(trip) {
    const stored = record.store.getState();
    if (trip === stored) return;
    const hasStateChanged =
      trip.id !== stored?.id ||
      trip.state !== stored.state ||
      trip.alarmReason !== stored.alarmReason;
    const nowMs = clock.getMonotonicMs();
    if (hasStateChanged || nowMs - lastWriteMs >= PROGRESS_WRITE_INTERVAL_MS) {
      lastWriteMs = nowMs;
      record.update(() => trip);
    }
  };
}
