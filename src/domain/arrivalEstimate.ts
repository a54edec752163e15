// Predicts when the vehicle reaches the alert distance, from recent distances.

import { isAccuracyUsable } from './locationFix';

const SPEED_WINDOWS_MS = [120_000, 300_000];
const MIN_SPEED_SPAN_MS = 15_000;
const SAMPLE_SPACING_MS = 5000;
const MIN_ASSUMED_SPEED_MPS = 9;
const MIN_CLOSING_SPEED_MPS = 1;

export interface DistanceSample {
  timeMs: number;
  distanceM: number;
  accuracyM: number;
}

export interface ArrivalEstimate {
  first: DistanceSample;
  latest: DistanceSample;
  history: DistanceSample[];
  closingSpeedMps: number;
}

export function addSample(
  estimate: ArrivalEstimate | null,
  sample: DistanceSample
): ArrivalEstimate {
  if (!estimate || !isAccuracyUsable(estimate.latest.accuracyM)) {
    return {
      first: sample,
      latest: sample,
      history: [sample],
      closingSpeedMps: 0,
    };
  }
  if (!isAccuracyUsable(sample.accuracyM)) return estimate;
  const history = estimate.history.filter(
    ({ timeMs }) => sample.timeMs - timeMs <= Math.max(...SPEED_WINDOWS_MS)
  );
  const origins = SPEED_WINDOWS_MS.flatMap(
    windowMs =>
      history.find(({ timeMs }) => sample.timeMs - timeMs <= windowMs) ?? []
  );
  const speedsMps = [estimate.first, ...origins]
    .filter(({ timeMs }) => sample.timeMs - timeMs >= MIN_SPEED_SPAN_MS)
    .map(
      ({ timeMs, distanceM }) =>
        (1000 * (distanceM - sample.distanceM)) / (sample.timeMs - timeMs)
    );
  if (
    sample.timeMs - (history.at(-1)?.timeMs ?? -Infinity) >=
    SAMPLE_SPACING_MS
  ) {
    history.push(sample);
  }
  return {
    first: estimate.first,
    latest: sample,
    history,
    closingSpeedMps: Math.max(0, ...speedsMps),
  };
}

export function isClosing(estimate: ArrivalEstimate): boolean {
  return estimate.closingSpeedMps >= MIN_CLOSING_SPEED_MPS;
}

/** Returns the monotonic time at which the distance falls to `radiusM`. */
export function predictCrossingMs(
  { latest, closingSpeedMps }: ArrivalEstimate,
  radiusM: number
): number {
  const speedMps = Math.max(closingSpeedMps, MIN_ASSUMED_SPEED_MPS);
  return latest.timeMs + (1000 * (latest.distanceM - radiusM)) / speedMps;
}
