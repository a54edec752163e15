// The iOS health status and permission prompts. iOS has one settings page for
// an app, which lists a permission only after its first prompt.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { HealthIssue, RuntimePermission } from '../../../domain/health';
import type { Permissions } from '../../permissions';
import NativeAlarmAudio from '../../specs/NativeAlarmAudio';
import type {
  LocationAuthorization,
  Spec as LocationSessionModule,
} from '../../specs/NativeLocationSessionIOS';
import type { Spec as SystemAlarmModule } from '../../specs/NativeSystemAlarmIOS';

const LOCATION_PERMISSION_ISSUES: HealthIssue[] = [
  'locationForeground',
  'locationAlways',
  'preciseLocation',
];

export function isForegroundAuthorized({
  status,
}: LocationAuthorization): boolean {
  return status === 'whenInUse' || status === 'always';
}

async function readNotificationStatus(): Promise<AuthorizationStatus> {
  return (await notifee.getNotificationSettings()).authorizationStatus;
}

export function createIosPermissions(
  locationSession: LocationSessionModule,
  systemAlarm: SystemAlarmModule
): Permissions {
  async function isLocationUndetermined(): Promise<boolean> {
    const { status } = await locationSession.getAuthorization();
    return status === 'notDetermined';
  }

  async function request(permission: RuntimePermission): Promise<void> {
    switch (permission) {
      case 'locationForeground':
        return locationSession.requestWhenInUse();
      case 'locationAlways':
        // Requested first, Always is provisional but reads as granted.
        if (await isLocationUndetermined()) {
          await locationSession.requestWhenInUse();
        }
        return locationSession.requestAlways();
      case 'notifications':
        await notifee.requestPermission({
          alert: true,
          sound: true,
          badge: false,
        });
    }
  }

  return {
    async readHealthStatus() {
      const location = await locationSession.getAuthorization();
      const alarmStatus = await systemAlarm.getAuthorization();
      return {
        locationServicesOn: location.areServicesEnabled,
        locationForeground: isForegroundAuthorized(location),
        locationAlways: location.status === 'always',
        preciseLocation: isForegroundAuthorized(location) && location.isPrecise,
        // PROVISIONAL does not count, because it delivers without sound.
        notifications:
          (await readNotificationStatus()) === AuthorizationStatus.AUTHORIZED,
        fullScreenAllowed:
          alarmStatus === 'unavailable' ? null : alarmStatus === 'authorized',
        batteryOptimised: null,
        batterySaverOn: null,
        doNotDisturbOn: null,
        alarmVolume: await NativeAlarmAudio.getVolume(),
      };
    },

    request,

    async openSettings(issue) {
      if (
        LOCATION_PERMISSION_ISSUES.includes(issue) &&
        (await isLocationUndetermined())
      ) {
        return request('locationForeground');
      }
      if (
        issue === 'notifications' &&
        (await readNotificationStatus()) === AuthorizationStatus.NOT_DETERMINED
      ) {
        return request('notifications');
      }
      if (
        issue === 'lockScreenAlarm' &&
        (await systemAlarm.getAuthorization()) === 'notDetermined'
      ) {
        return systemAlarm.requestAuthorization();
      }
      return Linking.openSettings();
    },
  };
}
