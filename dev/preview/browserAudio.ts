// Plays the app's tones through an audio element.

import type { ToneId } from '../../src/domain/settings';
import { FakeAudio } from '../../test/fakes/fakeAlarm';
import { useSystemUi } from './systemUi';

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
      const { name } = error as DOMException;
      if (name === 'NotAllowedError') this.playAfterNextClick();
      // The element reports a later `stop` or `play` call as an AbortError.
      else if (name !== 'AbortError') throw error;
    }
  }

  override async stop(): Promise<void> {
    this.element.pause();
    await super.stop();
  }

  /** After a reload, the browser's autoplay policy can block a ringing alarm. */
  private playAfterNextClick(): void {
    useSystemUi.setState({
      message: 'The browser blocks sound until you click the page.',
    });
    const handleClick = (): void => {
      useSystemUi.setState({ message: null });
      if (this.playingToneId) void this.play(this.playingToneId);
    };
    document.addEventListener('click', handleClick, {
      capture: true,
      once: true,
    });
  }
}
