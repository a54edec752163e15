// Mocks of the app's own Turbo Modules, and of geolocation's native module.

import { Listeners } from '../../fakes/listeners';

/** A codegen event: call it to subscribe, and call `emit` to fire it. */
function createEvent() {
  const listeners = new Listeners();
  return Object.assign(listener => ({ remove: listeners.add(listener) }), {
    emit: () => listeners.emit(),
  });
}

function createAsyncMock(result?) {
  return jest.fn(async () => result);
}

export function createSharedModules() {
  return {
    AlarmAudio: {
      play: createAsyncMock(),
      stop: createAsyncMock(),
      getVolume: createAsyncMock(0.8),
    },
    Heartbeat: {
      start: jest.fn(),
      stop: jest.fn(),
      getMonotonicMs: jest.fn(() => Date.now()),
      onBeat: createEvent(),
    },
    SplashScreen: { hide: jest.fn() },
    RNCGeolocation: {
      setConfiguration: jest.fn(),
      getCurrentPosition: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
  };
}

export function createAndroidModules() {
  return {
    DeviceStatusAndroid: {
      isLocationEnabled: createAsyncMock(true),
      canUseFullScreenIntent: createAsyncMock(true),
      areAlarmsMuted: createAsyncMock(false),
      getLocationPowerSaveMode: createAsyncMock(0),
      openSettings: createAsyncMock(),
      onLocationModeChange: createEvent(),
    },
    LockScreenAndroid: { setShowWhenLocked: createAsyncMock() },
  };
}

export function createIosModules() {
  const LocationSessionIOS = {
    authorization: {
      status: 'always',
      isPrecise: true,
      areServicesEnabled: true,
    },
    start: jest.fn(),
    stop: jest.fn(),
    getAuthorization: async () => ({ ...LocationSessionIOS.authorization }),
    requestWhenInUse: createAsyncMock(),
    requestAlways: createAsyncMock(),
    scheduleRegionNotification: createAsyncMock(),
    cancelRegionNotification: jest.fn(),
    onAuthorizationChange: createEvent(),
  };
  const SystemAlarmIOS = {
    getAuthorization: createAsyncMock('authorized'),
    requestAuthorization: createAsyncMock(),
    schedule: createAsyncMock(),
    cancel: createAsyncMock(),
    consumeStopRequest: createAsyncMock(false),
    onStop: createEvent(),
  };
  return { LocationSessionIOS, SystemAlarmIOS };
}
