// Plays one alarm's sound and vibration until stopped, and keeps trying when
// the platform fails to start or stop them.

import type { ToneId } from '../../domain/settings';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import { callDetached, callSafely, callWithRetries } from '../platformCalls';
import { startTicker } from '../ticker';

/** Sound that has not started after this long counts as failed. */
const PLAY_TIMEOUT_MS = 3000;

export interface PlaybackOptions {
  toneId: ToneId;
  vibrate: boolean;
  /** Called with the outcome of each attempt to start the sound. */
  onSoundResult(hasFailed: boolean): void;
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
  let currentPlayback: Playback | null = null;

  function isPlaying(): boolean {
    return currentPlayback !== null;
  }

  function stopSound(): void {
    callWithRetries(platform, 'audio.stop', () => audio.stop(), isPlaying);
  }

  function handleSoundResult(playback: Playback, hasStarted: boolean): void {
    if (playback !== currentPlayback || playback.isSoundPlaying) return;
    playback.isSoundPlaying = hasStarted;
    // Vibration may be the only output left, so it overrides the setting.
    playback.vibrate ||= !hasStarted;
    playback.onSoundResult(!hasStarted);
  }

  async function playSound(playback: Playback): Promise<void> {
    playback.attemptStartMs = clock.getMonotonicMs();
    const result = await callSafely(platform, 'audio.play', () =>
      audio.play(playback.toneId)
    );
    handleSoundResult(playback, result.ok);
    // Playback that was slow to start can begin after Stop.
    if (!isPlaying()) stopSound();
  }

  function renewVibration({ vibrate }: Playback): void {
    if (!vibrate) return;
    callDetached(platform, 'vibration.start', () => vibration.start());
  }

  function handleTick(playback: Playback): void {
    if (playback !== currentPlayback) return;
    const attemptAgeMs = clock.getMonotonicMs() - playback.attemptStartMs;
    if (!playback.isSoundPlaying && attemptAgeMs >= PLAY_TIMEOUT_MS) {
      handleSoundResult(playback, false);
      void playSound(playback);
    }
    renewVibration(playback);
  }

  return {
    start(options) {
      const previous = currentPlayback;
      const playback: Playback = {
        ...options,
        attemptStartMs: 0,
        isSoundPlaying: false,
      };
      currentPlayback = playback;
      void playSound(playback);
      if (previous) {
        callDetached(platform, 'vibration.cancel', () => vibration.cancel());
      }
      renewVibration(playback);
      playback.stopTicker = startTicker(platform, () => handleTick(playback));
      previous?.stopTicker?.();
    },
    stop() {
      if (!currentPlayback) return;
      currentPlayback.stopTicker?.();
      currentPlayback = null;
      stopSound();
      callWithRetries(
        platform,
        'vibration.cancel',
        () => vibration.cancel(),
        isPlaying
      );
    },
  };
}
