// One period of each alarm tone, as a function of time. The fundamentals lie
// between 0.8 and 2.1 kHz, because phone speakers reproduce little below that.

import type { ToneId } from '../../src/domain/settings';

export interface TonePattern {
  periodS: number;
  /** Zero at both ends of the period, so that a gap in the loop cannot click. */
  getSample: (timeS: number) => number;
}

const FADE_DURATION_S = 0.008;

/** Is 1 from 0 to `durationS`, with a fade inside each end, and otherwise 0. */
function getGateGain(timeS: number, durationS: number): number {
  const edgeDistanceS = Math.min(timeS, durationS - timeS);
  const progress = Math.min(Math.max(edgeDistanceS / FADE_DURATION_S, 0), 1);
  return Math.sin((progress * Math.PI) / 2) ** 2;
}

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** The third harmonic flattens the crests: more power at the same peak. */
function getRoundedSquare(cycleCount: number): number {
  return getSine(cycleCount) + getSine(3 * cycleCount) / 4;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

const CHIME_END_GAIN = 0.5;
/** C6, E6, G6, C7, G6, C7. */
const CHIME_NOTES = [
  { startS: 0, durationS: 0.24, frequencyHz: 1046.5 },
  { startS: 0.24, durationS: 0.24, frequencyHz: 1318.5 },
  { startS: 0.48, durationS: 0.24, frequencyHz: 1568 },
  { startS: 0.72, durationS: 0.36, frequencyHz: 2093 },
  { startS: 1.08, durationS: 0.18, frequencyHz: 1568 },
  { startS: 1.26, durationS: 0.6, frequencyHz: 2093 },
];

/** A rising arpeggio. Each note decays, its octave faster, like a struck bar. */
function getChimeSample(timeS: number): number {
  return sumValues(
    CHIME_NOTES.map(({ startS, durationS, frequencyHz }) => {
      const noteTimeS = timeS - startS;
      const cycleCount = frequencyHz * noteTimeS;
      const decayGain = CHIME_END_GAIN ** (noteTimeS / durationS);
      const wave =
        getRoundedSquare(cycleCount) +
        0.2 * decayGain * getSine(2 * cycleCount);
      return getGateGain(noteTimeS, durationS) * decayGain * wave;
    })
  );
}

const BEEP_START_TIMES_S = [0, 0.18, 0.36, 0.54];
const BEEP_DURATION_S = 0.12;
const BEEP_FREQUENCY_HZ = 1760;

/** Four beeps and a pause, like a bedside alarm clock. */
function getPulseSample(timeS: number): number {
  const gain = sumValues(
    BEEP_START_TIMES_S.map(startS =>
      getGateGain(timeS - startS, BEEP_DURATION_S)
    )
  );
  return gain * getRoundedSquare(BEEP_FREQUENCY_HZ * timeS);
}

const SWEEP_DURATION_S = 0.75;
const SWEEP_START_HZ = 800;
const SWEEP_END_HZ = 1900;

/** A linear upward sweep. Its phase is the integral of its frequency. */
function getSirenSample(timeS: number): number {
  const slopeHzPerS = (SWEEP_END_HZ - SWEEP_START_HZ) / SWEEP_DURATION_S;
  const cycleCount = SWEEP_START_HZ * timeS + (slopeHzPerS * timeS ** 2) / 2;
  return getGateGain(timeS, SWEEP_DURATION_S) * getRoundedSquare(cycleCount);
}

export const TONE_PATTERNS: Record<ToneId, TonePattern> = {
  chime: { periodS: 2, getSample: getChimeSample },
  pulse: { periodS: 1, getSample: getPulseSample },
  siren: { periodS: 0.8, getSample: getSirenSample },
};
