// Reads and changes the passenger's settings.

import type { StoreApi } from 'zustand/vanilla';
import type { AlertRadiusM } from '../domain/destination';
import type { Settings } from '../domain/settings';
import type { StoredRecord } from './storage/storedRecord';

export interface SettingsService {
  store: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): void;
  setDefaultRadius(radiusM: AlertRadiusM): void;
}

export function createSettingsService(
  record: StoredRecord<Settings>
): SettingsService {
  function updateSettings(changes: Partial<Settings>): void {
    record.update(settings => ({ ...settings, ...changes }));
  }

  return {
    store: record.store,
    updateSettings,
    // Trip Setup opens with lastRadiusM, so a new default must replace it.
    setDefaultRadius: radiusM =>
      updateSettings({ defaultRadiusM: radiusM, lastRadiusM: radiusM }),
  };
}
