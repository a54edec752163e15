import { loadPhone } from './support/phone';

it('plays the tone at half volume or more', async () => {
  const { platform, AlarmAudio } = loadPhone('android');
  await platform.audio.play('pulse');
  expect(AlarmAudio.play).toHaveBeenCalledWith('pulse', 0.5);
});

describe('vibration', () => {
  it('repeats a pattern of one heartbeat that ends in a pause on Android', () => {
    const { platform, Vibration } = loadPhone('android');
    platform.vibration.start();
    const [pattern, repeats] = Vibration.vibrate.mock.lastCall;
    expect(pattern.reduce((sum, durationMs) => sum + durationMs)).toBe(1000);
    // Even indexes are pauses.
    expect((pattern.length - 1) % 2).toBe(0);
    expect(repeats).toBe(true);
  });

  it('pulses evenly on iOS although it is started every second', () => {
    const phone = loadPhone('ios');
    const pulseTimesMs = [];
    const startMs = Date.now();
    jest.requireActual('react-native').NativeModules.Vibration = {
      vibrate: () => pulseTimesMs.push(Date.now() - startMs),
    };
    Object.assign(
      phone.Vibration,
      jest.requireActual('react-native/Libraries/Vibration/Vibration').default
    );
    for (let second = 0; second < 3; second += 1) {
      phone.platform.vibration.start();
      jest.advanceTimersByTime(1000);
    }
    phone.platform.vibration.cancel();
    jest.advanceTimersByTime(3000);
    expect(pulseTimesMs).toEqual([0, 700, 1400, 2100, 2800]);
  });
});

it('shows over the Android lock screen only between show and hide', async () => {
  const { platform, LockScreenAndroid } = loadPhone('android');
  await platform.lockScreen.show('Title', 'chime');
  await platform.lockScreen.hide();
  expect(LockScreenAndroid.setShowWhenLocked.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

describe('the iOS system alarm', () => {
  let phone;
  let lockScreen;
  let systemAlarm;

  beforeEach(() => {
    phone = loadPhone('ios');
    lockScreen = phone.platform.lockScreen;
    systemAlarm = phone.SystemAlarmIOS;
  });

  it("is scheduled 3 s ahead with the tone's file name", async () => {
    phone.setAppState('background');
    await lockScreen.show('Title', 'pulse');
    expect(systemAlarm.schedule).toHaveBeenCalledWith('Title', 'pulse.wav', 3);
  });

  it('waits until the app leaves the foreground', async () => {
    await lockScreen.show('Title', 'pulse');
    expect(systemAlarm.schedule).not.toHaveBeenCalled();
    phone.setAppState('background');
    expect(systemAlarm.schedule).toHaveBeenCalledTimes(1);
  });

  it('is not scheduled after hide', async () => {
    await lockScreen.show('Title', 'pulse');
    await lockScreen.hide();
    phone.setAppState('background');
    expect(systemAlarm.schedule).not.toHaveBeenCalled();
  });

  it('is cancelled by hide', async () => {
    await lockScreen.hide();
    expect(systemAlarm.cancel).toHaveBeenCalled();
  });

  it('reports Stop to a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = lockScreen.subscribeToStop(listener);
    systemAlarm.onStop.emit();
    unsubscribe();
    systemAlarm.onStop.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a Stop from while JavaScript was not running', async () => {
    systemAlarm.consumeStopRequest.mockResolvedValue(true);
    await expect(lockScreen.consumeStopRequest()).resolves.toBe(true);
  });
});
