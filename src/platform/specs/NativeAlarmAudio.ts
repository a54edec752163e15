// Looping playback: on the alarm stream on Android, mixable on iOS.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Loops the bundled tone, or a fallback if it fails, and rejects if nothing
   * plays. Android raises the stream to `minimumVolume` (0 to 1) until `stop`.
   */
  play(toneId: string, minimumVolume: number): Promise<void>;
  stop(): Promise<void>;
  /** Resolves to the stream's volume, from 0 to 1. */
  getVolume(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AlarmAudio');
