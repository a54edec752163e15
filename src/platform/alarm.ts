// The outputs of an alarm other than notifications. Every method is idempotent.

import type { ToneId } from '../domain/settings';
import type { Unsubscribe } from './subscription';

export interface AlarmAudio {
  /** Loops the tone until `stop`. Resolves once playback has started. */
  play(toneId: ToneId): Promise<void>;
  stop(): Promise<void>;
}

export interface AlarmVibration {
  /**
   * Starts the repeating pattern. The caller repeats the call on every
   * heartbeat, because Android cancels vibration when the screen turns off.
   */
  start(): void;
  cancel(): void;
}

/** Android shows the app over the lock screen; iOS shows a system alarm. */
export interface LockScreenAlarm {
  show(title: string, toneId: ToneId): Promise<void>;
  hide(): Promise<void>;
  /** Calls `listener` when the passenger stops the system alarm. */
  subscribeToStop(listener: () => void): Unsubscribe;
  /**
   * Resolves to true, once, if the passenger stopped the system alarm while
   * JavaScript was not running.
   */
  consumeStopRequest(): Promise<boolean>;
}
