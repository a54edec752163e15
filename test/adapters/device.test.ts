import { expectCalledInOrder, loadPhone } from './support/phone';

let phone;
let platform;

beforeEach(() => {
  phone = loadPhone('android');
  platform = phone.platform;
});

describe('the heartbeat', () => {
  it('starts once for two subscribers', () => {
    platform.heartbeat.subscribe(jest.fn());
    platform.heartbeat.subscribe(jest.fn());
    expect(phone.Heartbeat.start.mock.calls).toEqual([[1000]]);
  });

  it('stops with its last subscriber', () => {
    const unsubscribeFirst = platform.heartbeat.subscribe(jest.fn());
    const unsubscribeSecond = platform.heartbeat.subscribe(jest.fn());
    unsubscribeFirst();
    unsubscribeFirst();
    expect(phone.Heartbeat.stop).not.toHaveBeenCalled();
    unsubscribeSecond();
    expect(phone.Heartbeat.stop).toHaveBeenCalledTimes(1);
  });

  it('calls a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = platform.heartbeat.subscribe(listener);
    phone.Heartbeat.onBeat.emit();
    unsubscribe();
    phone.Heartbeat.onBeat.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the clock', () => {
  it('reads monotonic time from the native module', () => {
    phone.Heartbeat.getMonotonicMs.mockReturnValue(1234);
    expect(platform.clock.getMonotonicMs()).toBe(1234);
  });

  it.each(['startTimeout', 'startInterval'])('can cancel %s', method => {
    const callback = jest.fn();
    const cancel = platform.clock[method](callback, 10);
    cancel();
    jest.advanceTimersByTime(100);
    expect(callback).not.toHaveBeenCalled();
  });
});

describe('connectivity', () => {
  let netInfo;

  beforeEach(() => {
    netInfo = jest.requireMock('@react-native-community/netinfo');
  });

  it('disables the reachability probe before it subscribes', () => {
    platform.connectivity.subscribe(jest.fn());
    const [configuration] = netInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
    expectCalledInOrder(netInfo.configure, netInfo.addEventListener);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected=%s to isOnline=%s', (isConnected, expected) => {
    const listener = jest.fn();
    platform.connectivity.subscribe(listener);
    const [emitState] = netInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it('reports only the active state as the foreground', () => {
  const listener = jest.fn();
  platform.lifecycle.subscribe(listener);
  ['inactive', 'background', 'active'].forEach(phone.setAppState);
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as the %s colour scheme', (theme, expected) => {
  platform.appearance.applyTheme(theme);
  expect(phone.Appearance.setColorScheme).toHaveBeenCalledWith(expected);
});

it("obeys the system's haptic setting", () => {
  platform.haptics.trigger('warning');
  expect(phone.RNHapticFeedback.trigger.mock.calls).toMatchObject([
    ['notificationWarning', { ignoreAndroidSystemSettings: false }],
  ]);
});

it('rejects a failed read instead of reporting no data', async () => {
  const { getItem } = jest.requireMock(
    '@react-native-async-storage/async-storage'
  );
  getItem.mockRejectedValueOnce(new Error('locked'));
  await expect(platform.storage.getItem('places')).rejects.toThrow('locked');
});

it('reads the app version and the device model', () => {
  expect(platform.appInfo).toEqual({
    version: '1.2.3',
    deviceModel: 'Test model',
  });
});
