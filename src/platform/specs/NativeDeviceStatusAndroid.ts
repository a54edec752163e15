// Android system state that no library exposes. The module is null on iOS.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  isLocationEnabled(): Promise<boolean>;
  /** Always true below Android 14. */
  canUseFullScreenIntent(): Promise<boolean>;
  /** True when the interruption filter or its policy silences alarms. */
  areAlarmsMuted(): Promise<boolean>;
  /** PowerManager.getLocationPowerSaveMode, or 0 below Android 9. */
  getLocationPowerSaveMode(): Promise<number>;
  /** Starts a settings intent, and rejects if no activity handles `action`. */
  openSettings(action: string, includePackageUri: boolean): Promise<void>;
  hasMapsApiKey(): boolean;
  readonly onLocationModeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('DeviceStatusAndroid');
