// Describes the rows of the Permissions section for a health status.

import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {
  findAudioIssue,
  findBlockingIssue,
  type HealthIssue,
  type HealthStatus,
} from '../../domain/health';

export interface HealthRow {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** Null when there is nothing to fix. */
  issue: HealthIssue | null;
}

const ISSUE_DETAILS: Record<HealthIssue, string> = {
  locationServices: 'Location is off',
  locationForeground: 'Not allowed',
  preciseLocation: 'Approximate only',
  locationAlways: 'Only while using the app',
  notifications: 'Not allowed',
  lockScreenAlarm: 'Not allowed',
  batteryOptimisation: 'On, may delay your alarm',
  batterySaver: 'On, turns off GPS',
  doNotDisturb: 'Muted by Do Not Disturb',
  alarmVolume: 'Low, may not wake you',
};

function createRow(
  icon: LucideIcon,
  title: string,
  issue: HealthIssue | null,
  healthyDetail: string
): HealthRow {
  return {
    icon,
    title,
    issue,
    detail: issue ? ISSUE_DETAILS[issue] : healthyDetail,
  };
}

/** Omits the rows that do not exist on this platform. */
export function listHealthRows(status: HealthStatus): HealthRow[] {
  const { notifications, fullScreenAllowed, batteryOptimised, batterySaverOn } =
    status;
  const locationIssue = findBlockingIssue({ ...status, notifications: true });
  const rows = [
    createRow(Navigation, 'Location always', locationIssue, 'Allowed'),
    createRow(
      Bell,
      'Notifications',
      notifications ? null : 'notifications',
      'Allowed'
    ),
  ];
  if (fullScreenAllowed !== null) {
    const issue = fullScreenAllowed ? null : 'lockScreenAlarm';
    rows.push(createRow(Lock, 'Lock-screen alarm', issue, 'Allowed'));
  }
  if (batteryOptimised !== null) {
    const issue = batteryOptimised ? 'batteryOptimisation' : null;
    rows.push(
      createRow(
        BatteryWarning,
        'Battery optimisation',
        issue,
        'Off for Dozeline'
      )
    );
  }
  if (batterySaverOn !== null) {
    const issue = batterySaverOn ? 'batterySaver' : null;
    rows.push(
      createRow(BatteryLow, 'Battery Saver', issue, 'Not limiting GPS')
    );
  }
  const volume = `${Math.round(status.alarmVolume * 100)}%`;
  return [
    ...rows,
    createRow(Volume2, 'Alarm volume', findAudioIssue(status), volume),
  ];
}
