// Checks the committed tone files: format, duration, loudness and loop seam.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TONE_PATTERNS } from '../../scripts/assets/tonePatterns';
import { TONE_IDS, type ToneId } from '../../src/domain/settings';

const HEADER_BYTE_COUNT = 44;
const FULL_SCALE = 32_768;

function readTone(toneId: ToneId) {
  const wav = readFileSync(
    path.join(__dirname, `../../src/assets/tones/${toneId}.wav`)
  );
  return {
    format: {
      container: wav.toString('ascii', 8, 12),
      isPcm: wav.readUInt16LE(20) === 1,
      channelCount: wav.readUInt16LE(22),
      bitsPerSample: wav.readUInt16LE(34),
    },
    sampleRateHz: wav.readUInt32LE(24),
    samples: Array.from(
      { length: wav.readUInt32LE(40) / 2 },
      (_, index) => wav.readInt16LE(HEADER_BYTE_COUNT + 2 * index) / FULL_SCALE
    ),
  };
}

function getPeakDbfs(samples: number[]): number {
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0
  );
  return 20 * Math.log10(peak);
}

function getRmsDbfs(samples: number[]): number {
  const energy = samples.reduce((total, value) => total + value ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

function countUpwardZeroCrossings(samples: number[]): number {
  return samples.filter(
    (value, index) => value >= 0 && (samples[index - 1] ?? 0) < 0
  ).length;
}

describe.each(TONE_IDS)('the %s tone', toneId => {
  const { format, sampleRateHz, samples } = readTone(toneId);
  const durationS = samples.length / sampleRateHz;

  test('is 16-bit mono PCM', () => {
    expect(format).toEqual({
      container: 'WAVE',
      isPcm: true,
      channelCount: 1,
      bitsPerSample: 16,
    });
  });

  test('lasts 25 to 29 s, within the iOS notification sound limit', () => {
    expect(durationS).toBeGreaterThanOrEqual(25);
    expect(durationS).toBeLessThanOrEqual(29);
  });

  test('averages above -10 dBFS, pauses included', () => {
    expect(getRmsDbfs(samples)).toBeGreaterThan(-10);
  });

  test('does not clip', () => {
    expect(getPeakDbfs(samples)).toBeLessThan(-0.5);
  });

  test('is at full loudness within 100 ms', () => {
    expect(getRmsDbfs(samples.slice(0, sampleRateHz / 10))).toBeGreaterThan(-6);
  });

  test('has a mean frequency that a phone speaker reproduces', () => {
    const meanFrequencyHz = countUpwardZeroCrossings(samples) / durationS;

    expect(meanFrequencyHz).toBeGreaterThan(700);
    expect(meanFrequencyHz).toBeLessThan(4000);
  });

  test('keeps its rhythm across the loop seam', () => {
    const periodSampleCount = TONE_PATTERNS[toneId].periodS * sampleRateHz;

    expect(samples.slice(-periodSampleCount)).toEqual(
      samples.slice(0, periodSampleCount)
    );
  });

  test('is near silence on both sides of the loop seam', () => {
    const seamSamples = [...samples.slice(-4), ...samples.slice(0, 4)];

    expect(getPeakDbfs(seamSamples)).toBeLessThan(-50);
  });
});
