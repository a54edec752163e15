// Everything that the services need from the device. An entry point builds one
// Platform, from native adapters or from fakes, and passes it to createServices.

import type { AlarmAudio, AlarmVibration, LockScreenAlarm } from './alarm';
import type {
  AppInfo,
  AppLifecycle,
  Connectivity,
  Haptics,
  KeyValueStorage,
  Logger,
  SystemAppearance,
} from './device';
import type { LocationSource } from './location';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Clock, Heartbeat } from './time';

export interface Platform {
  location: LocationSource;
  audio: AlarmAudio;
  vibration: AlarmVibration;
  lockScreen: LockScreenAlarm;
  notifications: Notifications;
  permissions: Permissions;
  clock: Clock;
  heartbeat: Heartbeat;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  appearance: SystemAppearance;
  appInfo: AppInfo;
  logger: Logger;
}
