// The launch screen, which stays up until the first themed frame is ready.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hide(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SplashScreen');
