// Names the bundled tones for iOS, which finds a sound only by its full file
// name and otherwise plays its default.

import type { ToneId } from '../../domain/settings';

export function getSoundFileName(toneId: ToneId): string {
  return `${toneId}.wav`;
}
