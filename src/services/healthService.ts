// Keeps the health status current, and opens the prompts and pages that fix it.

import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  HealthIssue,
  HealthStatus,
  RuntimePermission,
} from '../domain/health';
import type { Platform } from '../platform/platform';
import { callDetached, callSafely, callWithTimeout } from './platformCalls';

export interface HealthState {
  /** Null until a read has succeeded. */
  status: HealthStatus | null;
  /** Not persisted, because only the system knows if it would prompt again. */
  promptedPermissions: RuntimePermission[];
}

export interface HealthService {
  store: StoreApi<HealthState>;
  /** Resolves to the last known status if the read fails. */
  refreshStatus(): Promise<HealthStatus | null>;
  requestPermission(permission: RuntimePermission): Promise<void>;
  openSettings(issue: HealthIssue): Promise<void>;
}

export function createHealthService(platform: Platform): HealthService {
  const { lifecycle, location, permissions } = platform;
  const store = createStore<HealthState>(() => ({
    status: null,
    promptedPermissions: [],
  }));

  async function refreshStatus(): Promise<HealthStatus | null> {
    const result = await callWithTimeout(
      platform,
      'permissions.readHealthStatus',
      () => permissions.readHealthStatus()
    );
    if (result.ok && !shallow(result.value, store.getState().status)) {
      store.setState({ status: result.value });
    }
    return store.getState().status;
  }

  callDetached(platform, 'lifecycle.subscribe', () =>
    lifecycle.subscribe(isActive => {
      if (isActive) void refreshStatus();
    })
  );
  callDetached(platform, 'location.subscribeToAvailability', () =>
    location.subscribeToAvailability(() => void refreshStatus())
  );

  return {
    store,
    refreshStatus,
    async requestPermission(permission) {
      await callSafely(platform, `permissions.request(${permission})`, () =>
        permissions.request(permission)
      );
      await refreshStatus();
      store.setState(({ promptedPermissions }) => ({
        promptedPermissions: [...promptedPermissions, permission],
      }));
    },
    async openSettings(issue) {
      await callSafely(platform, `permissions.openSettings(${issue})`, () =>
        permissions.openSettings(issue)
      );
      await refreshStatus();
    },
  };
}
