// Alarm outputs that record what they are asked to do.

import type { ToneId } from '../../src/domain/settings';
import type {
  AlarmAudio,
  AlarmVibration,
  LockScreenAlarm,
} from '../../src/platform/alarm';
import { Listeners } from './listeners';

export class FakeAudio implements AlarmAudio {
  playingToneId: ToneId | null = null;
  playCount = 0;

  async play(toneId: ToneId): Promise<void> {
    this.playingToneId = toneId;
    this.playCount += 1;
  }

  async stop(): Promise<void> {
    this.playingToneId = null;
  }
}

export class FakeVibration implements AlarmVibration {
  isVibrating = false;

  start(): void {
    this.isVibrating = true;
  }

  cancel(): void {
    this.isVibrating = false;
  }
}

export class FakeLockScreen implements LockScreenAlarm {
  private readonly stopListeners = new Listeners();

  shownTitle: string | null = null;
  hasStopRequest = false;

  async show(title: string): Promise<void> {
    this.shownTitle = title;
  }

  async hide(): Promise<void> {
    this.shownTitle = null;
  }

  subscribeToStop(listener: () => void): () => void {
    return this.stopListeners.add(listener);
  }

  async consumeStopRequest(): Promise<boolean> {
    const { hasStopRequest } = this;
    this.hasStopRequest = false;
    return hasStopRequest;
  }

  pressStop(): void {
    this.stopListeners.emit();
  }
}
