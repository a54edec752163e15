// Adapters for the device capabilities that need one library call each.

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import HapticFeedback, {
  HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type {
  AppInfo,
  AppLifecycle,
  Connectivity,
  HapticKind,
  Haptics,
  KeyValueStorage,
  Logger,
  SystemAppearance,
} from '../device';
import NativeSplashScreen from '../specs/NativeSplashScreen';

const HAPTIC_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};

export function createConnectivity(): Connectivity {
  // The reachability probe would contact a Google server every minute.
  // `configure` drops existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
};

export const haptics: Haptics = {
  trigger: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
};

export const appearance: SystemAppearance = {
  applyTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: () => NativeSplashScreen.hide(),
};

export function readAppInfo(): AppInfo {
  return { version: getVersion(), deviceModel: getModel() };
}

export const logger: Logger = {
  logError: message => console.error(message),
};
