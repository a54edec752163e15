// Plays one alarm's sound and vibration until stopped, and keeps trying when
// the platform fails to start or stop them.

import type { ToneId } from '../../domain/settings';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import { callDetached, callSafely, callWithTimeout } from '../platformCalls';
import { startTicker } from '../ticker';

/** Sound that has not started after this long counts as failed. */
const PLAY_TIMEOUT_MS = 3000;
const STOP_TIMEOUT_MS = 1000;
const MAX_STOP_ATTEMPTS = 5;

export interface PlaybackOptions {
  toneId: ToneId;
  vibrate: boolean;
  /** Called on each failed attempt to start the sound. */
  onSoundFailure(): void;
}

export interface AlarmPlayer {
  /** Calls `AlarmAudio.play` synchronously, and replaces any playback. */
  start(options: PlaybackOptions): void;
  stop(): void;
}

interface Playback extends PlaybackOptions {
  attemptStartMs: number;
  isSoundPlaying: boolean;
  stopTicker?: Unsubscribe;
}

export function createAlarmPlayer(platform: Platform): AlarmPlayer {
  const { audio, clock, vibration } = platform;
  let current: Playback | null = null;

  function handleSoundFailure(playback: Playback): void {
    if (playback !== current) return;
    // Vibration may be the only output left, so it overrides the setting.
    playback.vibrate = true;
    playback.onSoundFailure();
  }

  async function playSound(playback: Playback): Promise<void> {
    playback.attemptStartMs = clock.getMonotonicMs();
    const result = await callSafely(platform, 'audio.play', () =>
      audio.play(playback.toneId)
    );
    if (result.ok) playback.isSoundPlaying = true;
    else handleSoundFailure(playback);
  }

  function renewVibration({ vibrate }: Playback): void {
    if (!vibrate) return;
    callDetached(platform, 'vibration.start', () => vibration.start());
  }

  function handleTick(playback: Playback): void {
    if (playback !== current) return;
    const attemptAgeMs = clock.getMonotonicMs() - playback.attemptStartMs;
    if (!playback.isSoundPlaying && attemptAgeMs >= PLAY_TIMEOUT_MS) {
      handleSoundFailure(playback);
      void playSound(playback);
    }
    renewVibration(playback);
  }

  /** Repeats `stopOutput` until it succeeds or another alarm starts. */
  async function stopWithRetries(
    operationName: string,
    stopOutput: () => Promise<void>
  ): Promise<void> {
    for (let count = 0; count < MAX_STOP_ATTEMPTS && !current; count += 1) {
      const result = await callWithTimeout(
        platform,
        operationName,
        stopOutput,
        STOP_TIMEOUT_MS
      );
      if (result.ok) return;
    }
  }

  return {
    start(options) {
      const previous = current;
      const playback: Playback = {
        ...options,
        attemptStartMs: 0,
        isSoundPlaying: false,
      };
      current = playback;
      void playSound(playback);
      if (previous) {
        callDetached(platform, 'vibration.cancel', () => vibration.cancel());
      }
      renewVibration(playback);
      playback.stopTicker = startTicker(platform, () => handleTick(playback));
      previous?.stopTicker?.();
    },
    stop() {
      if (!current) return;
      current.stopTicker?.();
      current = null;
      void stopWithRetries('audio.stop', () => audio.stop());
      void stopWithRetries('vibration.cancel', async () => vibration.cancel());
    },
  };
}
