// Runs one trial through the production services, on fakes and a virtual clock.

import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Settings } from '../../src/domain/settings';
import type { TripStatus } from '../../src/domain/tripStatus';
import { createServices } from '../../src/services/createServices';
import { FakePlatform } from '../../test/fakes/fakePlatform';
import type { Trial } from './trial';
import { createTrialReceiver, type WatchRecord } from './trialReceiver';

export interface ReplayResult {
  id: string;
  /** The time of the first `AlarmAudio.play`, or null if it never played. */
  alarmS: number | null;
  watches: WatchRecord[];
}

export interface ReplayOptions {
  settingsChanges?: Partial<Settings>;
  /** Called after each second that ends without the alarm. */
  onStatus?(timeS: number, status: TripStatus | null): void;
}

export async function replayTrial(
  trial: Trial,
  { settingsChanges = {}, onStatus }: ReplayOptions = {}
): Promise<ReplayResult> {
  const { id, destination, radiusM, durationS } = trial;
  const platform = new FakePlatform();
  const receiver = createTrialReceiver(platform, trial);
  const { launch, preflight, settings, trip } = createServices(platform);
  await launch.loadApp();
  settings.updateSettings(settingsChanges);
  await preflight.requestStart({ ...destination, radiusM, label: null });
  if (preflight.store.getState().prompt?.type === 'alreadyWithin') {
    await preflight.confirmPrompt();
  }

  const { watches } = receiver;
  for (let timeS = 0; timeS <= durationS; timeS += 1) {
    if (timeS > 0) platform.advanceOneSecond();
    receiver.deliverRow(timeS);
    await flushPromises();
    if (platform.audio.playCount > 0) return { id, alarmS: timeS, watches };
    onStatus?.(timeS, trip.store.getState().status);
  }
  return { id, alarmS: null, watches };
}
