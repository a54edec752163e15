// Predicts when the vehicle reaches the alert distance, from its distances to
// the stop so far. docs/alarm.md explains the rules and their limits.

import { isAccuracyUsable } from './locationFix';

/** Long enough to smooth out noise, and short enough to catch a top speed. */
const SPEED_WINDOW_S = 30;
/** The shortest span that gives a speed. It also bounds the window's size. */
const SAMPLE_SPACING_S = 15;
/** Below walking pace, the vehicle is waiting or heading elsewhere. */
const MIN_CLOSING_SPEED_MPS = 1;
/** A typical run between two stations, and the longest ordinary stop at one. */
const STATION_RUN_S = 120;
/** A slow metro's straight-line average, stops included: 22 km/h. */
const DEFAULT_SPEED_MPS = 6;
/** A past speed beyond this multiple of the average belongs to another road. */
const MAX_PEAK_RATIO = 2;
/** Ringing early costs minutes of sleep, but ringing late costs the stop. */
const SPEED_SAFETY_FACTOR = 1.2;
/** Android reports a 68% error radius. Twice that covers nearly every fix. */
const ERROR_BOUND_FACTOR = 2;
/** The margin for an ignored fix, whose error bound can span the whole trip. */
const IGNORED_FIX_LEAD_S = 45;
/** A longer step away from the stop may be an old position that is repeated. */
const MAX_BACKWARD_STEP_M = 1000;

export interface DistanceSample {
  timeMs: number;
  distanceM: number;
  accuracyM: number;
}

interface Progress {
  gainM: number;
  durationS: number;
}

export interface ArrivalEstimate {
  latest: DistanceSample;
  /** At most three spaced samples that cover the speed window, oldest first. */
  window: DistanceSample[];
  /** A backward jump that no later sample has confirmed or disproved. */
  outlier: DistanceSample | null;
  peakSpeedMps: number;
  /** Leaves out waiting, so that a delay does not lower the average speed. */
  progress: Progress;
  /** When the vehicle last closed on the stop, or null if it has receded since. */
  lastClosingMs: number | null;
}

export function createEstimate(sample: DistanceSample): ArrivalEstimate {
  return {
    latest: sample,
    window: [sample],
    outlier: null,
    peakSpeedMps: 0,
    // One assumed run keeps the first seconds from deciding the average.
    progress: {
      gainM: DEFAULT_SPEED_MPS * STATION_RUN_S,
      durationS: STATION_RUN_S,
    },
    lastClosingMs: null,
  };
}

export function addSample(
  estimate: ArrivalEstimate,
  sample: DistanceSample
): ArrivalEstimate {
  if (!isAccuracyUsable(sample.accuracyM)) {
    return addIgnoredSample(estimate, sample);
  }
  if (computeCertainGainM(estimate.latest, sample) >= -MAX_BACKWARD_STEP_M) {
    return acceptSample(estimate, sample);
  }
  // A repeated position stands still, whereas a receding vehicle keeps moving.
  const outlier = estimate.outlier ?? sample;
  return Math.abs(computeCertainGainM(outlier, sample)) <= MAX_BACKWARD_STEP_M
    ? { ...estimate, outlier }
    : createEstimate(sample);
}

/**
 * Returns the time to show for reaching `radiusM`, or null unless the vehicle is
 * closing on the stop.
 */
export function predictLikelyCrossingMs(
  estimate: ArrivalEstimate,
  radiusM: number
): number | null {
  const { latest, outlier, lastClosingMs } = estimate;
  const waitS = (latest.timeMs - (lastClosingMs ?? -Infinity)) / 1000;
  if (outlier || waitS >= STATION_RUN_S) return null;
  const durationS = (latest.distanceM - radiusM) / getAverageSpeedMps(estimate);
  return latest.timeMs + 1000 * durationS;
}

/**
 * Returns the time for the backup alarm, which errs on the early side: one run
 * at the peak speed, then a little above the average speed as stops recur.
 */
export function predictEarliestCrossingMs(
  estimate: ArrivalEstimate,
  radiusM: number
): number {
  const { timeMs, distanceM, accuracyM } = estimate.latest;
  const isUsable = isAccuracyUsable(accuracyM);
  const errorM = isUsable ? ERROR_BOUND_FACTOR * accuracyM : 0;
  const leadS = isUsable ? 0 : IGNORED_FIX_LEAD_S;
  const remainingM = distanceM - errorM - radiusM;
  // In a tunnel, a vehicle that was slow has left the traffic behind.
  const sustainedSpeedMps =
    SPEED_SAFETY_FACTOR *
    Math.max(getAverageSpeedMps(estimate), DEFAULT_SPEED_MPS);
  const runSpeedMps = Math.max(estimate.peakSpeedMps, sustainedSpeedMps);
  const runM = Math.min(remainingM, runSpeedMps * STATION_RUN_S);
  const durationS =
    runM / runSpeedMps + (remainingM - runM) / sustainedSpeedMps;
  return timeMs + 1000 * (durationS - leadS);
}

function getAverageSpeedMps({ progress }: ArrivalEstimate): number {
  return Math.max(progress.gainM / progress.durationS, MIN_CLOSING_SPEED_MPS);
}

/**
 * An ignored fix counts only if it proves progress and brings the alarm forward,
 * because it is often an old position. It is too inaccurate for the average.
 */
function addIgnoredSample(
  estimate: ArrivalEstimate,
  sample: DistanceSample
): ArrivalEstimate {
  const maxDistanceM = sample.distanceM + ERROR_BOUND_FACTOR * sample.accuracyM;
  if (maxDistanceM >= estimate.latest.distanceM) return estimate;
  const next = {
    ...acceptSample(estimate, sample),
    progress: estimate.progress,
  };
  const isEarlier =
    predictEarliestCrossingMs(next, 0) < predictEarliestCrossingMs(estimate, 0);
  return isEarlier ? next : estimate;
}

function acceptSample(
  estimate: ArrivalEstimate,
  sample: DistanceSample
): ArrivalEstimate {
  const window = slideWindow(estimate.window, sample);
  const [origin = sample] = window;
  const spanS = getElapsedS(origin, sample);
  const next = { ...estimate, latest: sample, outlier: null, window };
  if (spanS < SAMPLE_SPACING_S) return next;

  const speedMps = computeCertainGainM(origin, sample) / spanS;
  if (speedMps <= -MIN_CLOSING_SPEED_MPS) {
    return { ...next, lastClosingMs: null };
  }
  if (speedMps < MIN_CLOSING_SPEED_MPS) return next;
  const { latest, peakSpeedMps, progress } = estimate;
  const peakLimitMps = MAX_PEAK_RATIO * getAverageSpeedMps(estimate);
  return {
    ...next,
    peakSpeedMps: Math.max(speedMps, Math.min(peakSpeedMps, peakLimitMps)),
    progress: {
      gainM: progress.gainM + latest.distanceM - sample.distanceM,
      durationS: progress.durationS + getElapsedS(latest, sample),
    },
    lastClosingMs: sample.timeMs,
  };
}

/** Keeps one sample from before the window, so that a speed spans any outage. */
function slideWindow(
  window: DistanceSample[],
  sample: DistanceSample
): DistanceSample[] {
  const agesS = window.map(entry => getElapsedS(entry, sample));
  const expiredCount = agesS.filter(ageS => ageS >= SPEED_WINDOW_S).length;
  const kept = window.slice(Math.max(0, expiredCount - 1));
  return Math.min(...agesS) >= SAMPLE_SPACING_S ? [...kept, sample] : kept;
}

/** Returns the part of the gain on the stop that error cannot explain. */
function computeCertainGainM(from: DistanceSample, to: DistanceSample): number {
  const gainM = from.distanceM - to.distanceM;
  const errorM = Math.max(from.accuracyM, to.accuracyM);
  return Math.sign(gainM) * Math.max(0, Math.abs(gainM) - errorM);
}

function getElapsedS(from: DistanceSample, to: DistanceSample): number {
  return (to.timeMs - from.timeMs) / 1000;
}
