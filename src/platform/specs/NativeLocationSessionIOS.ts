// Core Location authorization, a background session and a region notification.
// The module is null on Android.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface LocationAuthorization {
  /** 'notDetermined', 'denied', 'whenInUse' or 'always'. */
  status: string;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface Spec extends TurboModule {
  /** Keeps the process running in the background across watch restarts. */
  start(): void;
  stop(): void;
  getAuthorization(): Promise<LocationAuthorization>;
  /** Both resolve after the answer, or promptly if no prompt appears. */
  requestWhenInUse(): Promise<void>;
  requestAlways(): Promise<void>;
  scheduleRegionNotification(
    title: string,
    body: string,
    soundFileName: string,
    lat: number,
    lon: number,
    radiusM: number
  ): Promise<void>;
  cancelRegionNotification(): void;
  /** Emitted inside a background task, so that listeners can notify. */
  readonly onAuthorizationChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('LocationSessionIOS');
