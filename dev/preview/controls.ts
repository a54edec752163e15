// The simulated conditions that the panel sets. They survive a reload.

import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { HealthStatus } from '../../src/domain/health';
import { FakePermissions } from '../../test/fakes/fakePermissions';

export interface Controls extends HealthStatus {
  isRiding: boolean;
  /** Virtual seconds per real second while the vehicle rides. */
  speedUp: number;
  accuracyM: number;
  isInTunnel: boolean;
  isOffline: boolean;
  grantsPrompts: boolean;
  failsReads: boolean;
  failsWrites: boolean;
  crashesMap: boolean;
  showsHouseBanner: boolean;
}

const DEFAULT_CONTROLS: Controls = {
  ...new FakePermissions().status,
  isRiding: true,
  speedUp: 10,
  accuracyM: 8,
  isInTunnel: false,
  isOffline: false,
  grantsPrompts: true,
  failsReads: false,
  failsWrites: false,
  crashesMap: false,
  showsHouseBanner: false,
};

export const useControls = create<Controls>()(
  persist(() => DEFAULT_CONTROLS, { name: 'preview.controls' })
);

export function selectHealthStatus(controls: Controls): HealthStatus {
  return {
    locationServicesOn: controls.locationServicesOn,
    locationForeground: controls.locationForeground,
    locationAlways: controls.locationForeground && controls.locationAlways,
    preciseLocation: controls.preciseLocation,
    notifications: controls.notifications,
    fullScreenAllowed: controls.fullScreenAllowed,
    batteryOptimised: controls.batteryOptimised,
    batterySaverOn: controls.batterySaverOn,
    doNotDisturbOn: controls.doNotDisturbOn,
    alarmVolume: controls.alarmVolume,
  };
}
