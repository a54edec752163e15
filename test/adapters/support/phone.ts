// Loads the real adapters over mocked native modules. Each call reloads every
// module, because the libraries read the operating system once, at import.

import { Listeners } from '../../fakes/listeners';
import { createNotifeeModule } from './notifeeModule';
import {
  createAndroidModules,
  createIosModules,
  createSharedModules,
} from './turboModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getModel: () => 'Test model',
}));

export const SYSTEMS = ['android', 'ios'];
export const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
export const FINE = 'android.permission.ACCESS_FINE_LOCATION';
export const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
export const EVENT_TYPES = { dismissed: 0, press: 1, action: 2, delivered: 3 };

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function expectCalledInOrder(...mocks) {
  const indexes = mocks.map(mock => mock.mock.invocationCallOrder.at(-1));
  expect(indexes).not.toContain(undefined);
  expect(indexes).toEqual(indexes.toSorted((first, second) => first - second));
}

/** Returns the position as the geolocation library reports it. */
export function createPosition({ lat = 51.5, lon = -0.1, accuracyM = 10 }) {
  return {
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
    timestamp: Date.now(),
  };
}

/** `beforeLaunch` can change the native mocks before the adapters exist. */
export function loadPhone(os, { apiLevel = 36, beforeLaunch = null } = {}) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  const grantedPermissions = new Set([COARSE, FINE, BACKGROUND]);
  const appStateListeners = new Listeners();
  const headlessTasks = new Map();
  const notifee = createNotifeeModule(apiLevel);
  const native = {
    ...createSharedModules(),
    ...(os === 'android' ? createAndroidModules() : createIosModules()),
    NotifeeApiModule: notifee,
    RNHapticFeedback: { trigger: jest.fn() },
  };
  const apis = {
    Appearance: { setColorScheme: jest.fn() },
    AppRegistry: {
      registerHeadlessTask: (key, getTask) => headlessTasks.set(key, getTask),
    },
    AppState: {
      currentState: 'active',
      addEventListener: (_type, listener) => ({
        remove: appStateListeners.add(listener),
      }),
    },
    Linking: { openSettings: jest.fn(async () => {}) },
    PermissionsAndroid: {
      check: async permission => grantedPermissions.has(permission),
      request: jest.fn(async () => 'granted'),
      requestMultiple: jest.fn(async () => ({})),
    },
    Vibration: { vibrate: jest.fn(), cancel: jest.fn() },
  };
  Object.assign(reactNative.NativeModules, native);
  Object.defineProperties(reactNative, Object.getOwnPropertyDescriptors(apis));
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: os === 'android' ? apiLevel : '26.1' },
  });
  beforeLaunch?.(native);

  const { DeviceEventEmitter } = reactNative;
  const { createNativePlatform } = jest.requireActual(
    '../../../src/platform/native/createNativePlatform'
  );

  /** Routes the event as notifee's native side does. */
  async function emitNotificationEvent(type, pressActionId?) {
    const event = { type, detail: { pressAction: { id: pressActionId } } };
    if (apis.AppState.currentState === 'active') {
      DeviceEventEmitter.emit(FOREGROUND_EVENT, event);
    } else if (os === 'ios') {
      DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event);
    } else {
      await headlessTasks.get(FOREGROUND_EVENT)()(event);
    }
    await flushPromises();
  }

  return {
    ...native,
    ...apis,
    platform: createNativePlatform(),
    notifee,
    grantedPermissions,
    emitNotificationEvent,
    pressStopAction: () => emitNotificationEvent(EVENT_TYPES.action, 'stop'),
    startServiceTask: () => headlessTasks.get(SERVICE_TASK)()({}),
    emitPosition: (fix = {}) =>
      DeviceEventEmitter.emit('geolocationDidChange', createPosition(fix)),
    emitWatchError: code =>
      DeviceEventEmitter.emit('geolocationError', { code, message: '' }),
    setAppState(state) {
      apis.AppState.currentState = state;
      appStateListeners.emit(state);
    },
    revokeLocationPermission() {
      if (os === 'android') grantedPermissions.clear();
      else native.LocationSessionIOS.authorization.status = 'denied';
    },
    /** Changes the system setting without sending its event. */
    setLocationEnabled(isEnabled) {
      if (os === 'android') {
        const { isLocationEnabled } = native.DeviceStatusAndroid;
        isLocationEnabled.mockResolvedValue(isEnabled);
      } else {
        Object.assign(native.LocationSessionIOS.authorization, {
          areServicesEnabled: isEnabled,
          status: isEnabled ? 'always' : 'denied',
        });
      }
    },
    emitLocationSettingEvent() {
      if (os === 'ios') native.LocationSessionIOS.onAuthorizationChange.emit();
      else native.DeviceStatusAndroid.onLocationModeChange.emit();
    },
  };
}
