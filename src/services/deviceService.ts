// Device state and feedback for the screens: connectivity, foreground state,
// haptics and native appearance.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ThemeSetting } from '../domain/settings';
import type { AppInfo, HapticKind } from '../platform/device';
import type { Platform } from '../platform/platform';
import { callDetached } from './platformCalls';

export interface DeviceState {
  isOnline: boolean;
  isAppActive: boolean;
}

export interface DeviceService {
  store: StoreApi<DeviceState>;
  appInfo: AppInfo;
  getWallTimeMs(): number;
  triggerHaptic(kind: HapticKind): void;
  applyTheme(theme: ThemeSetting): void;
  hideSplashScreen(): void;
}

export function createDeviceService(platform: Platform): DeviceService {
  const { appearance, clock, connectivity, haptics, lifecycle } = platform;
  const store = createStore<DeviceState>(() => ({
    isOnline: true,
    isAppActive: true,
  }));

  callDetached(platform, 'connectivity.subscribe', () =>
    connectivity.subscribe(isOnline => store.setState({ isOnline }))
  );
  callDetached(platform, 'lifecycle.subscribe', () =>
    lifecycle.subscribe(isAppActive => store.setState({ isAppActive }))
  );

  return {
    store,
    appInfo: platform.appInfo,
    getWallTimeMs: () => clock.getWallTimeMs(),
    triggerHaptic: kind =>
      callDetached(platform, 'haptics.trigger', () => haptics.trigger(kind)),
    applyTheme: theme =>
      callDetached(platform, 'appearance.applyTheme', () =>
        appearance.applyTheme(theme)
      ),
    hideSplashScreen: () =>
      callDetached(platform, 'appearance.hideSplashScreen', () =>
        appearance.hideSplashScreen()
      ),
  };
}
