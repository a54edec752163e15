// Permissions and system settings that affect the alarm.

import type {
  HealthIssue,
  HealthStatus,
  RuntimePermission,
} from '../domain/health';

export interface Permissions {
  readHealthStatus(): Promise<HealthStatus>;
  /**
   * Shows the system prompt. Resolves after the answer, or promptly if the
   * system no longer shows the prompt.
   */
  request(permission: RuntimePermission): Promise<void>;
  /**
   * Opens the system page that resolves `issue`. iOS lists a permission only
   * after its first prompt, so until then this shows the prompt.
   */
  openSettings(issue: HealthIssue): Promise<void>;
}
