// Android's health status and permission prompts.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { PermissionsAndroid } from 'react-native';
import type { HealthStatus, RuntimePermission } from '../../../domain/health';
import type { Permissions } from '../../permissions';
import NativeAlarmAudio from '../../specs/NativeAlarmAudio';
import type { Spec as DeviceStatusModule } from '../../specs/NativeDeviceStatusAndroid';
import { CHANNELS } from '../notifications/androidChannels';
import {
  hasBackgroundLocation,
  hasForegroundLocation,
  hasPreciseLocation,
  requestBackgroundLocation,
  requestForegroundLocation,
} from './androidLocationAccess';
import { openSettingsPage } from './androidSettings';
import { API_LEVELS, isApiLevelAtLeast } from './androidVersion';

/**
 * The PowerManager.LOCATION_MODE_* values that limit location with the screen
 * off: GPS_DISABLED, ALL_DISABLED and THROTTLE_REQUESTS.
 */
const RESTRICTIVE_POWER_SAVE_MODES = [1, 2, 4];

async function requestNotifications(): Promise<void> {
  if (isApiLevelAtLeast(API_LEVELS.notificationPermission)) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

const REQUESTS: Record<RuntimePermission, () => Promise<void>> = {
  locationForeground: requestForegroundLocation,
  locationAlways: requestBackgroundLocation,
  notifications: requestNotifications,
};

async function canPostAlarm(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNELS.alarm.id))
  );
}

async function readHealthStatus(
  deviceStatus: DeviceStatusModule
): Promise<HealthStatus> {
  return {
    locationServicesOn: await deviceStatus.isLocationEnabled(),
    locationForeground: await hasForegroundLocation(),
    locationAlways: await hasBackgroundLocation(),
    preciseLocation: await hasPreciseLocation(),
    notifications: await canPostAlarm(),
    fullScreenAllowed: await deviceStatus.canUseFullScreenIntent(),
    batteryOptimised: await notifee.isBatteryOptimizationEnabled(),
    batterySaverOn: RESTRICTIVE_POWER_SAVE_MODES.includes(
      await deviceStatus.getLocationPowerSaveMode()
    ),
    doNotDisturbOn: await deviceStatus.areAlarmsMuted(),
    alarmVolume: await NativeAlarmAudio.getVolume(),
  };
}

export function createAndroidPermissions(
  deviceStatus: DeviceStatusModule
): Permissions {
  return {
    readHealthStatus: () => readHealthStatus(deviceStatus),
    request: permission => REQUESTS[permission](),
    openSettings: issue => openSettingsPage(deviceStatus, issue),
  };
}
