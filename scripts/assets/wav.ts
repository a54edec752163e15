// Encodes 16-bit mono PCM WAV, which both platforms accept for playback and as
// a notification sound.

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAXIMUM_SAMPLE = 32_767;

/** Each of `samples` must be between -1 and 1. */
export function encodeWav(samples: number[], sampleRateHz: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVE', 8);

  wav.write('fmt ', 12);
  wav.writeUInt32LE(16, 16); // Chunk size
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRateHz, 24);
  wav.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample

  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(sample * MAXIMUM_SAMPLE),
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE
    );
  });
  return wav;
}
