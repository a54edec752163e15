// Shows the activity over the lock screen. The module is null on iOS.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Applies to the live activity and to any that is created later. */
  setShowWhenLocked(isEnabled: boolean): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('LockScreenAndroid');
