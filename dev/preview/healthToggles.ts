// The panel's checkbox for each health issue, which stands in for the system
// setting that resolves it.

import type { HealthIssue } from '../../src/domain/health';
import type { Controls } from './controls';

export interface Toggle {
  label: string;
  isChecked: (controls: Controls) => boolean;
  createUpdate: (isChecked: boolean) => Partial<Controls>;
}

export function createToggle(label: string, key: keyof Controls): Toggle {
  return {
    label,
    isChecked: controls => controls[key] === true,
    createUpdate: isChecked => ({ [key]: isChecked }),
  };
}

export const HEALTH_TOGGLES: Record<HealthIssue, Toggle> = {
  locationForeground: createToggle('While using', 'locationForeground'),
  locationAlways: createToggle('Always', 'locationAlways'),
  preciseLocation: createToggle('Precise', 'preciseLocation'),
  notifications: createToggle('Notifications', 'notifications'),
  lockScreenAlarm: createToggle('Lock screen', 'fullScreenAllowed'),
  batteryOptimisation: createToggle('Battery optimised', 'batteryOptimised'),
  batterySaver: createToggle('Battery Saver', 'batterySaverOn'),
  doNotDisturb: createToggle('Do Not Disturb', 'doNotDisturbOn'),
  locationServices: {
    label: 'Location off',
    isChecked: controls => !controls.locationServicesOn,
    createUpdate: isChecked => ({ locationServicesOn: !isChecked }),
  },
  alarmVolume: {
    label: 'Volume muted',
    isChecked: controls => controls.alarmVolume === 0,
    createUpdate: isChecked => ({ alarmVolume: isChecked ? 0 : 0.8 }),
  },
};
