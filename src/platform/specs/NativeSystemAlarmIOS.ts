// AlarmKit, the only way onto the iOS lock screen. The module is null on Android.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** 'unavailable' (below iOS 26.1), 'notDetermined', 'denied' or 'authorized'. */
  getAuthorization(): Promise<string>;
  requestAuthorization(): Promise<void>;
  /** Replaces any earlier alarm. It does nothing unless authorized. */
  schedule(title: string, soundFileName: string, delayS: number): Promise<void>;
  /** Removes the alarm, also one still being scheduled, without `onStop`. */
  cancel(): Promise<void>;
  /** Returns and clears the persisted flag that the stop intent sets. */
  consumeStopRequest(): Promise<boolean>;
  readonly onStop: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('SystemAlarmIOS');
