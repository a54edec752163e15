// Plays the app's tones through an audio element.

import type { ToneId } from '../../src/domain/settings';
import { FakeAudio } from '../../test/fakes/fakeAlarm';

export class BrowserAudio extends FakeAudio {
  constructor(private readonly element: HTMLAudioElement) {
    super();
  }

  override async play(toneId: ToneId): Promise<void> {
    if (this.playingToneId === toneId && !this.element.paused) return;
    this.element.src = `/assets/src/assets/tones/${toneId}.wav`;
    try {
      await Promise.all([super.play(toneId), this.element.play()]);
    } catch (error) {
      // The element reports a later `stop` or `play` call as an AbortError.
      if ((error as DOMException).name !== 'AbortError') throw error;
    }
  }

  override async stop(): Promise<void> {
    this.element.pause();
    await super.stop();
  }
}
