// The parts of location access that differ between Android and iOS.

import type { Spec as DeviceStatusModule } from '../../specs/NativeDeviceStatusAndroid';
import type { Spec as LocationSessionModule } from '../../specs/NativeLocationSessionIOS';
import type { Unsubscribe } from '../../subscription';
import { hasForegroundLocation } from '../permissions/androidLocationAccess';
import { isForegroundAuthorized } from '../permissions/iosPermissions';

export interface LocationSystem {
  hasPermission(): Promise<boolean>;
  isAvailable(): Promise<boolean>;
  subscribeToAvailability(listener: () => void): Unsubscribe;
  /** False where `getCurrentPosition` ends a running watch without an error. */
  allowsRequestDuringWatch: boolean;
  /**
   * Keeps the process running while a watch is replaced in the background.
   * Null on Android, where the foreground service does so.
   */
  backgroundSession: { start(): void; stop(): void } | null;
}

export function createAndroidLocationSystem(
  deviceStatus: DeviceStatusModule
): LocationSystem {
  return {
    hasPermission: hasForegroundLocation,
    isAvailable: async () =>
      (await deviceStatus.isLocationEnabled()) && hasForegroundLocation(),
    subscribeToAvailability(listener) {
      const subscription = deviceStatus.onLocationModeChange(listener);
      return () => subscription.remove();
    },
    allowsRequestDuringWatch: true,
    backgroundSession: null,
  };
}

export function createIosLocationSystem(
  locationSession: LocationSessionModule
): LocationSystem {
  return {
    hasPermission: async () =>
      isForegroundAuthorized(await locationSession.getAuthorization()),
    async isAvailable() {
      const authorization = await locationSession.getAuthorization();
      return (
        authorization.areServicesEnabled &&
        // Approximate fixes never count. Android kills the app on this change.
        authorization.isPrecise &&
        isForegroundAuthorized(authorization)
      );
    },
    subscribeToAvailability(listener) {
      const subscription = locationSession.onAuthorizationChange(listener);
      return () => subscription.remove();
    },
    allowsRequestDuringWatch: false,
    backgroundSession: locationSession,
  };
}
