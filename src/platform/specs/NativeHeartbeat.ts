// A periodic event that continues with the screen off, and a monotonic clock.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Android holds a partial wake lock until `stop`. */
  start(intervalMs: number): void;
  stop(): void;
  /** Includes the time that the device spent asleep. */
  getMonotonicMs(): number;
  readonly onBeat: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Heartbeat');
