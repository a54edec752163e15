// Permissions with scripted answers to the system prompts.

import type {
  HealthIssue,
  HealthStatus,
  RuntimePermission,
} from '../../src/domain/health';
import type { Permissions } from '../../src/platform/permissions';

export class FakePermissions implements Permissions {
  status: HealthStatus = {
    locationServicesOn: true,
    locationForeground: true,
    locationAlways: true,
    preciseLocation: true,
    notifications: true,
    fullScreenAllowed: true,
    batteryOptimised: false,
    batterySaverOn: false,
    doNotDisturbOn: false,
    alarmVolume: 0.8,
  };
  grantsRequests = true;
  readonly requests: RuntimePermission[] = [];
  readonly openedSettings: HealthIssue[] = [];

  async readHealthStatus(): Promise<HealthStatus> {
    return { ...this.status };
  }

  async request(permission: RuntimePermission): Promise<void> {
    this.requests.push(permission);
    if (this.grantsRequests) this.status[permission] = true;
  }

  async openSettings(issue: HealthIssue): Promise<void> {
    this.openedSettings.push(issue);
  }
}
