import {
  createPosition,
  expectCalledInOrder,
  flushPromises,
  loadPhone,
  SYSTEMS,
} from './support/phone';

const COARSE_REQUEST = { intervalMs: 60_000, highAccuracy: false };
const PRECISE_REQUEST = { intervalMs: 5000, highAccuracy: true };

let phone;
let location;
let geolocation;

function launchPhone(os) {
  phone = loadPhone(os);
  location = phone.platform.location;
  geolocation = phone.RNCGeolocation;
}

async function getNativeRequest() {
  await flushPromises();
  const [options, onSuccess, onError] =
    geolocation.getCurrentPosition.mock.lastCall;
  return { options, onSuccess, onError };
}

describe.each(SYSTEMS)('the watch on %s', os => {
  beforeEach(() => launchPhone(os));

  it('uses Play services and never prompts', () => {
    expect(geolocation.setConfiguration.mock.calls).toMatchObject([
      [{ locationProvider: 'playServices', skipPermissionRequests: true }],
    ]);
  });

  it('requests the interval and accuracy of the mode', async () => {
    await location.startWatch(COARSE_REQUEST, jest.fn());
    expect(geolocation.startObserving.mock.calls).toMatchObject([
      [{ interval: 60_000, enableHighAccuracy: false }],
    ]);
  });

  it('disables the distance filter and the cache', async () => {
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    expect(geolocation.startObserving.mock.calls).toMatchObject([
      [{ distanceFilter: 0, maximumAge: 0 }],
    ]);
  });

  it('converts a position to a fix', async () => {
    const onFix = jest.fn();
    await location.startWatch(PRECISE_REQUEST, onFix);
    phone.emitPosition({ lat: 1, lon: 2, accuracyM: 3 });
    expect(onFix.mock.calls).toEqual([
      [{ lat: 1, lon: 2, accuracyM: 3, timestamp: Date.now() }],
    ]);
  });

  it('continues after a position error', async () => {
    const onFix = jest.fn();
    await location.startWatch(PRECISE_REQUEST, onFix);
    phone.emitWatchError(2);
    phone.emitPosition();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('is cleared before its replacement starts', async () => {
    await location.startWatch(COARSE_REQUEST, jest.fn());
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    expectCalledInOrder(geolocation.stopObserving, geolocation.startObserving);
  });

  it('delivers each fix once, to the newest listener', async () => {
    const [oldListener, newListener] = [jest.fn(), jest.fn()];
    await location.startWatch(COARSE_REQUEST, oldListener);
    await location.startWatch(PRECISE_REQUEST, newListener);
    phone.emitPosition();
    expect(oldListener).not.toHaveBeenCalled();
    expect(newListener).toHaveBeenCalledTimes(1);
  });

  it('loses no fix while its replacement is pending', async () => {
    const onFix = jest.fn();
    await location.startWatch(COARSE_REQUEST, jest.fn());
    const replacement = location.startWatch(PRECISE_REQUEST, onFix);
    phone.emitPosition();
    await replacement;
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('starts only the last of two overlapping calls', async () => {
    await Promise.all([
      location.startWatch(COARSE_REQUEST, jest.fn()),
      location.startWatch(PRECISE_REQUEST, jest.fn()),
    ]);
    expect(geolocation.startObserving.mock.calls).toMatchObject([
      [{ interval: 5000 }],
    ]);
  });

  it('does not start if it is stopped while pending', async () => {
    const start = location.startWatch(PRECISE_REQUEST, jest.fn());
    location.stopWatch();
    await start;
    expect(geolocation.startObserving).not.toHaveBeenCalled();
  });

  it('stops the native observer once', async () => {
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    location.stopWatch();
    location.stopWatch();
    expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('rejects without permission', async () => {
    phone.revokeLocationPermission();
    await expect(
      location.startWatch(PRECISE_REQUEST, jest.fn())
    ).rejects.toThrow('permission');
    expect(geolocation.startObserving).not.toHaveBeenCalled();
  });
});

describe.each(SYSTEMS)('getCurrentFix on %s', os => {
  beforeEach(() => launchPhone(os));

  it('bounds the duration and the cache age of the native request', async () => {
    location.getCurrentFix();
    expect((await getNativeRequest()).options).toMatchObject({
      enableHighAccuracy: true,
      maximumAge: 5000,
      timeout: 10_000,
    });
  });

  it('resolves to the position', async () => {
    const fix = location.getCurrentFix();
    (await getNativeRequest()).onSuccess(createPosition({ lat: 7 }));
    await expect(fix).resolves.toMatchObject({ lat: 7 });
  });

  it('resolves to null on an error', async () => {
    const fix = location.getCurrentFix();
    (await getNativeRequest()).onError({ code: 2 });
    await expect(fix).resolves.toBeNull();
  });

  it('resolves to null after 10 s without a callback', async () => {
    const onResult = jest.fn();
    location.getCurrentFix().then(onResult);
    await jest.advanceTimersByTimeAsync(9999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(null);
  });

  it('shares one native request between overlapping calls', async () => {
    location.getCurrentFix();
    location.getCurrentFix();
    await flushPromises();
    expect(geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('makes a new request after a timeout', async () => {
    location.getCurrentFix();
    await jest.advanceTimersByTimeAsync(10_000);
    location.getCurrentFix();
    await flushPromises();
    expect(geolocation.getCurrentPosition).toHaveBeenCalledTimes(2);
  });

  it('makes no request without permission', async () => {
    phone.revokeLocationPermission();
    await expect(location.getCurrentFix()).resolves.toBeNull();
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});

describe.each(SYSTEMS)('availability on %s', os => {
  beforeEach(() => launchPhone(os));

  it('follows the system setting', async () => {
    await expect(location.isAvailable()).resolves.toBe(true);
    phone.setLocationEnabled(false);
    await expect(location.isAvailable()).resolves.toBe(false);
  });

  it('is false without permission', async () => {
    phone.revokeLocationPermission();
    await expect(location.isAvailable()).resolves.toBe(false);
  });

  it('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = location.subscribeToAvailability(listener);
    phone.emitLocationSettingEvent();
    unsubscribe();
    phone.emitLocationSettingEvent();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => launchPhone('ios'));

  it('is unavailable once Precise Location is switched off', async () => {
    phone.LocationSessionIOS.authorization.isPrecise = false;
    await expect(location.isAvailable()).resolves.toBe(false);
  });

  it('opens the background session before the watch', async () => {
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    expectCalledInOrder(
      phone.LocationSessionIOS.start,
      geolocation.startObserving
    );
  });

  it('keeps one background session across a mode change', async () => {
    await location.startWatch(COARSE_REQUEST, jest.fn());
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    expect(phone.LocationSessionIOS.start).toHaveBeenCalledTimes(1);
    expect(phone.LocationSessionIOS.stop).not.toHaveBeenCalled();
  });

  it('closes the background session on stopWatch', async () => {
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    location.stopWatch();
    expect(phone.LocationSessionIOS.stop).toHaveBeenCalledTimes(1);
  });

  it('answers getCurrentFix from a running watch', async () => {
    await location.startWatch(PRECISE_REQUEST, jest.fn());
    const fix = location.getCurrentFix();
    await flushPromises();
    phone.emitPosition({ lat: 7 });
    await expect(fix).resolves.toMatchObject({ lat: 7 });
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('makes no one-shot request if a pending watch starts first', async () => {
    location.startWatch(PRECISE_REQUEST, jest.fn());
    location.getCurrentFix();
    await flushPromises();
    expect(geolocation.startObserving).toHaveBeenCalled();
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  it('requests a position beside a slow watch without restarting it', async () => {
    launchPhone('android');
    await location.startWatch(COARSE_REQUEST, jest.fn());
    location.getCurrentFix();
    await flushPromises();
    expect(geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
    expect(geolocation.stopObserving).not.toHaveBeenCalled();
  });
});
