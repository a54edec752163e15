// Device conditions that can stop or weaken an alarm, in order of severity.

const MIN_AUDIBLE_VOLUME = 0.3;

/** A field is null on a platform that has no such setting. */
export interface HealthStatus {
  locationServicesOn: boolean;
  locationForeground: boolean;
  locationAlways: boolean;
  preciseLocation: boolean;
  /** False too when the alarm's own notification channel is blocked. */
  notifications: boolean;
  fullScreenAllowed: boolean | null;
  batteryOptimised: boolean | null;
  /** True when Battery Saver turns off location while the screen is off. */
  batterySaverOn: boolean | null;
  /** True when Do Not Disturb mutes alarms. */
  doNotDisturbOn: boolean | null;
  /** The volume of the stream that the alarm plays on, from 0 to 1. */
  alarmVolume: number;
}

export type BlockingIssue =
  | 'locationServices'
  | 'locationForeground'
  | 'preciseLocation'
  | 'locationAlways'
  | 'notifications';

export type AudioIssue = 'doNotDisturb' | 'alarmVolume';

export type HealthIssue =
  | BlockingIssue
  | AudioIssue
  | 'batterySaver'
  | 'lockScreenAlarm'
  | 'batteryOptimisation';

const RUNTIME_PERMISSIONS = [
  'locationForeground',
  'locationAlways',
  'notifications',
] as const;

/** The issues that a system prompt can resolve. */
export type RuntimePermission = (typeof RUNTIME_PERMISSIONS)[number];

export function isRuntimePermission(
  issue: HealthIssue
): issue is RuntimePermission {
  return RUNTIME_PERMISSIONS.some(permission => permission === issue);
}

/** Returns the first issue that blocks Start, in the order of the prompts. */
export function findBlockingIssue(status: HealthStatus): BlockingIssue | null {
  if (!status.locationServicesOn) return 'locationServices';
  if (!status.locationForeground) return 'locationForeground';
  if (!status.preciseLocation) return 'preciseLocation';
  if (!status.locationAlways) return 'locationAlways';
  if (!status.notifications) return 'notifications';
  return null;
}

export function findAudioIssue(status: HealthStatus): AudioIssue | null {
  if (status.doNotDisturbOn) return 'doNotDisturb';
  if (status.alarmVolume < MIN_AUDIBLE_VOLUME) return 'alarmVolume';
  return null;
}

/** Returns an issue that stops or mutes the alarm, not one that only may. */
export function findCriticalIssue(
  status: HealthStatus
): BlockingIssue | AudioIssue | null {
  return findBlockingIssue(status) ?? findAudioIssue(status);
}

export function findMostSevereIssue(status: HealthStatus): HealthIssue | null {
  const issue = findCriticalIssue(status);
  if (issue) return issue;
  if (status.batterySaverOn) return 'batterySaver';
  if (status.fullScreenAllowed === false) return 'lockScreenAlarm';
  if (status.batteryOptimised) return 'batteryOptimisation';
  return null;
}
