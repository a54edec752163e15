// Shares the player between a trip's alarm and the timed samples in Settings.
// A trip's alarm always takes priority.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { SettingsService } from '../settingsService';
import { startTicker } from '../ticker';
import { createAlarmPlayer } from './alarmPlayer';

const SAMPLE_DURATIONS_S = { testAlarm: 10, tonePreview: 3 };

type SampleKind = keyof typeof SAMPLE_DURATIONS_S;

export interface AlarmState {
  sampleKind: SampleKind | null;
  remainingS: number;
  hasSampleFailed: boolean;
}

export interface AlarmService {
  store: StoreApi<AlarmState>;
  /** Rings until `stopTripAlarm`. Repeated calls change nothing. */
  startTripAlarm(onSoundResult: (hasFailed: boolean) => void): void;
  stopTripAlarm(): void;
  startSample(kind: SampleKind): void;
  stopSample(): void;
}

export function createAlarmService(
  platform: Platform,
  settings: SettingsService
): AlarmService {
  const { clock } = platform;
  const player = createAlarmPlayer(platform);
  const store = createStore<AlarmState>(() => ({
    sampleKind: null,
    remainingS: 0,
    hasSampleFailed: false,
  }));
  let isTripAlarmActive = false;
  let stopCountdown: Unsubscribe | null = null;

  function clearSample(): void {
    stopCountdown?.();
    stopCountdown = null;
    store.setState({ sampleKind: null, remainingS: 0 });
  }

  function stopSample(): void {
    if (!stopCountdown) return;
    clearSample();
    player.stop();
  }

  function updateCountdown(endMs: number): void {
    const remainingS = Math.round((endMs - clock.getMonotonicMs()) / 1000);
    if (remainingS > 0) store.setState({ remainingS });
    else stopSample();
  }

  return {
    store,
    stopSample,
    startSample(sampleKind) {
      if (isTripAlarmActive) return;
      clearSample();
      const remainingS = SAMPLE_DURATIONS_S[sampleKind];
      const endMs = clock.getMonotonicMs() + remainingS * 1000;
      const { toneId, vibrate } = settings.store.getState();
      store.setState({ sampleKind, remainingS, hasSampleFailed: false });
      player.start({
        toneId,
        vibrate: vibrate && sampleKind === 'testAlarm',
        onSoundResult: hasSampleFailed => store.setState({ hasSampleFailed }),
      });
      stopCountdown = startTicker(platform, () => updateCountdown(endMs));
    },
    startTripAlarm(onSoundResult) {
      if (isTripAlarmActive) return;
      isTripAlarmActive = true;
      const { toneId, vibrate } = settings.store.getState();
      player.start({ toneId, vibrate, onSoundResult });
      clearSample();
    },
    stopTripAlarm() {
      if (!isTripAlarmActive) return;
      isTripAlarmActive = false;
      player.stop();
    },
  };
}
