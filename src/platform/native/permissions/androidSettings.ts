// Opens the Android settings page that resolves a health issue.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { HealthIssue } from '../../../domain/health';
import type { Spec as DeviceStatusModule } from '../../specs/NativeDeviceStatusAndroid';
import { CHANNELS } from '../notifications/androidChannels';
import { API_LEVELS, isApiLevelAtLeast } from './androidVersion';

async function openNotificationSettings(): Promise<void> {
  if (!isApiLevelAtLeast(API_LEVELS.notificationChannels)) {
    return Linking.openSettings();
  }
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isOnlyChannelBlocked =
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    (await notifee.isChannelBlocked(CHANNELS.alarm.id));
  return notifee.openNotificationSettings(
    isOnlyChannelBlocked ? CHANNELS.alarm.id : undefined
  );
}

export function openSettingsPage(
  deviceStatus: DeviceStatusModule,
  issue: HealthIssue
): Promise<void> {
  /** Some vendors remove pages. The app's own page always exists. */
  function openPage(action: string, includePackageUri = false): Promise<void> {
    return deviceStatus
      .openSettings(`android.settings.${action}`, includePackageUri)
      .catch(() => Linking.openSettings());
  }

  switch (issue) {
    case 'locationForeground':
    case 'locationAlways':
    case 'preciseLocation':
      return Linking.openSettings();
    case 'locationServices':
      return openPage('LOCATION_SOURCE_SETTINGS');
    case 'notifications':
      return openNotificationSettings();
    case 'lockScreenAlarm':
      return isApiLevelAtLeast(API_LEVELS.fullScreenPermission)
        ? openPage('MANAGE_APP_USE_FULL_SCREEN_INTENT', true)
        : openNotificationSettings();
    case 'doNotDisturb':
      return openPage('ZEN_MODE_PRIORITY_SETTINGS');
    case 'alarmVolume':
      return openPage('SOUND_SETTINGS');
    case 'batterySaver':
      return openPage('BATTERY_SAVER_SETTINGS');
    case 'batteryOptimisation':
      return openPage('IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  }
}
