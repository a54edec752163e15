// Assembles the native adapters into the Platform that runs on a phone.

import type { Platform } from '../platform';
import NativeDeviceStatusAndroid from '../specs/NativeDeviceStatusAndroid';
import NativeLocationSessionIOS from '../specs/NativeLocationSessionIOS';
import NativeLockScreenAndroid from '../specs/NativeLockScreenAndroid';
import NativeSystemAlarmIOS from '../specs/NativeSystemAlarmIOS';
import { alarmAudio, alarmVibration } from './alarmOutputs';
import {
  appearance,
  createConnectivity,
  haptics,
  lifecycle,
  logger,
  readAppInfo,
  storage,
} from './device';
import { createLocationSource } from './location/locationSource';
import {
  createAndroidLocationSystem,
  createIosLocationSystem,
} from './location/locationSystem';
import { createAndroidLockScreen, createIosLockScreen } from './lockScreen';
import { createAndroidPresenter } from './notifications/androidPresenter';
import { createIosPresenter } from './notifications/iosPresenter';
import { createNotifications } from './notifications/notifications';
import { createAndroidPermissions } from './permissions/androidPermissions';
import { createIosPermissions } from './permissions/iosPermissions';
import { clock, createHeartbeat } from './time';

type SystemAdapters = Pick<
  Platform,
  'location' | 'lockScreen' | 'notifications' | 'permissions'
>;

/** Each operating system links only its own Turbo Modules. */
function createSystemAdapters(): SystemAdapters {
  if (NativeDeviceStatusAndroid && NativeLockScreenAndroid) {
    return {
      location: createLocationSource(
        createAndroidLocationSystem(NativeDeviceStatusAndroid)
      ),
      lockScreen: createAndroidLockScreen(NativeLockScreenAndroid),
      notifications: createNotifications(createAndroidPresenter()),
      permissions: createAndroidPermissions(NativeDeviceStatusAndroid),
    };
  }
  if (NativeLocationSessionIOS && NativeSystemAlarmIOS) {
    return {
      location: createLocationSource(
        createIosLocationSystem(NativeLocationSessionIOS)
      ),
      lockScreen: createIosLockScreen(NativeSystemAlarmIOS),
      notifications: createNotifications(
        createIosPresenter(NativeLocationSessionIOS)
      ),
      permissions: createIosPermissions(
        NativeLocationSessionIOS,
        NativeSystemAlarmIOS
      ),
    };
  }
  throw new Error(
    'Turbo Modules are not linked: expected DeviceStatusAndroid and LockScreenAndroid, or LocationSessionIOS and SystemAlarmIOS.'
  );
}

/**
 * Call this once, at module scope: it registers the notification handlers,
 * which the system can invoke while no screen is mounted.
 */
export function createNativePlatform(): Platform {
  return {
    ...createSystemAdapters(),
    audio: alarmAudio,
    vibration: alarmVibration,
    clock,
    heartbeat: createHeartbeat(),
    storage,
    connectivity: createConnectivity(),
    lifecycle,
    haptics,
    appearance,
    appInfo: readAppInfo(),
    logger,
  };
}
