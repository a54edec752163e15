// Samples each tone pattern, normalises it and repeats it into a WAV file.

import { TONE_IDS } from '../../src/domain/settings';
import { writeProjectFile } from './projectFiles';
import { TONE_PATTERNS, type TonePattern } from './tonePatterns';
import { encodeWav } from './wav';

/** More than twice the highest harmonic, which is 6.3 kHz. */
const SAMPLE_RATE_HZ = 16_000;
/** iOS plays a notification sound once, and only if it is under 30 s. */
const MAXIMUM_DURATION_S = 28;
/** -1 dBFS leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.89;

function renderTone({ periodS, getSample }: TonePattern): Buffer {
  const period = Array.from(
    { length: Math.round(periodS * SAMPLE_RATE_HZ) },
    (_, index) => getSample(index / SAMPLE_RATE_HZ)
  );
  const gain = PEAK_AMPLITUDE / Math.max(...period.map(Math.abs));
  const normalisedPeriod = period.map(sample => sample * gain);
  const samples = Array.from(
    { length: Math.floor(MAXIMUM_DURATION_S / periodS) },
    () => normalisedPeriod
  ).flat();
  return encodeWav(samples, SAMPLE_RATE_HZ);
}

export async function writeTones(): Promise<void> {
  for (const toneId of TONE_IDS) {
    await writeProjectFile(
      `src/assets/tones/${toneId}.wav`,
      renderTone(TONE_PATTERNS[toneId])
    );
  }
}
