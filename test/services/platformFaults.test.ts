// Every platform call throws, rejects or never resolves. A due alarm must use
// every output that still works, and Stop must stop it.

import { FakePlatform } from '../fakes/fakePlatform';
import { ASYNC_FAULTS, rejectPromise, throwError } from '../support/faults';
import { STOP } from '../support/geography';
import { listActiveResources } from '../support/resources';
import {
  flushPromises,
  launchServices,
  launchTrip,
} from '../support/serviceHarness';

/** Longer than any timeout, or sequence of retries, in the services. */
const SETTLING_TIME_S = 15;

const ASYNC_CALLS = [
  'audio.play',
  'audio.stop',
  'location.getCurrentFix',
  'location.startWatch',
  'location.isAvailable',
  'lockScreen.show',
  'lockScreen.hide',
  'lockScreen.consumeStopRequest',
  'notifications.show',
  'notifications.hide',
  'notifications.scheduleWatchdog',
  'notifications.scheduleGeofence',
  'permissions.readHealthStatus',
  'permissions.request',
  'permissions.openSettings',
  'storage.getItem',
  'storage.setItem',
];
const SYNC_CALLS = [
  'appearance.applyTheme',
  'appearance.hideSplashScreen',
  'connectivity.subscribe',
  'haptics.trigger',
  'heartbeat.subscribe',
  'lifecycle.subscribe',
  'location.stopWatch',
  'location.subscribeToAvailability',
  'lockScreen.subscribeToStop',
  'notifications.subscribeToStop',
  'vibration.start',
  'vibration.cancel',
];
const CASES = [
  ...ASYNC_CALLS.flatMap(callName =>
    ASYNC_FAULTS.map(entry => ({ callName, ...entry }))
  ),
  ...SYNC_CALLS.map(callName => ({
    callName,
    faultName: 'throws',
    fault: throwError,
  })),
];

/** The call that starts each output of an alarm. */
const START_CALLS = {
  sound: 'audio.play',
  vibration: 'vibration.start',
  lockScreen: 'lockScreen.show',
  alarm: 'notifications.show',
};

type Capabilities = Record<string, Record<string, () => unknown>>;

function spyOnCall(platform: FakePlatform, callName: string) {
  const [capabilityName = '', methodName = ''] = callName.split('.');
  const capability = (platform as unknown as Capabilities)[capabilityName];
  return jest.spyOn(capability ?? {}, methodName);
}

/** Makes every platform call at least once, and ends with a due alarm. */
async function travelToStop(platform: FakePlatform) {
  const app = await launchServices(platform);
  const { device, health, position, trip } = app.services;
  await app.advanceSeconds(SETTLING_TIME_S);
  device.applyTheme('dark');
  device.hideSplashScreen();
  device.triggerHaptic('impact');
  void health.requestPermission('notifications');
  void health.openSettings('alarmVolume');
  void position.getRecentFix();
  trip.startTrip(STOP, app.createFix(1200));
  await app.emitFix(900);
  // Without a watch, only the backup alarm can ring.
  if (!platform.location.watch) await app.advanceSeconds(300);
  await app.advanceSeconds(SETTLING_TIME_S);
  return app;
}

describe.each(CASES)('when $callName $faultName', ({ callName, fault }) => {
  test('every other output of the alarm works', async () => {
    const platform = new FakePlatform();
    spyOnCall(platform, callName).mockImplementation(fault);
    const expectedOutputs = Object.entries(START_CALLS)
      .filter(([, startCall]) => startCall !== callName)
      .map(([output]) => output);

    await travelToStop(platform);

    expect(listActiveResources(platform)).toEqual(
      expect.arrayContaining(expectedOutputs)
    );
  });

  test('Stop releases everything, provided that a second attempt succeeds', async () => {
    const platform = new FakePlatform();
    const spy = spyOnCall(platform, callName).mockImplementation(fault);
    const app = await travelToStop(platform);

    app.services.trip.endTrip();
    expect(spy).toHaveBeenCalled();
    spy.mockRestore();
    await app.advanceSeconds(SETTLING_TIME_S);

    expect(listActiveResources(platform)).toEqual([]);
  });
});

describe.each(ASYNC_FAULTS)('a call that $faultName', ({ fault }) => {
  test('in audio.play is replaced by a loud notification and forced vibration', async () => {
    const app = await launchTrip(2000);
    app.services.settings.updateSettings({ vibrate: false });
    spyOnCall(app.platform, 'audio.play').mockImplementation(fault);

    await app.emitFix(900);
    await app.advanceSeconds(4);

    expect(listActiveResources(app.platform)).toEqual(
      expect.arrayContaining(['alarmFallback', 'vibration'])
    );
  });

  test('in audio.play stops the loud notification once a retry plays', async () => {
    const app = await launchTrip(2000);
    spyOnCall(app.platform, 'audio.play').mockImplementationOnce(fault);

    await app.emitFix(900);
    await app.advanceSeconds(5);

    expect(app.isSoundPlaying).toBe(true);
    expect(listActiveResources(app.platform)).not.toContain('alarmFallback');
  });

  test('in audio.play is reported by the test alarm', async () => {
    const app = await launchServices();
    spyOnCall(app.platform, 'audio.play').mockImplementation(fault);

    app.services.alarm.startSample('testAlarm');
    await app.advanceSeconds(4);

    expect(app.services.alarm.store.getState().hasSampleFailed).toBe(true);
  });

  test.each([
    ['audio.play', 'sound'],
    ['lockScreen.show', 'lockScreen'],
    ['location.startWatch', 'watch'],
  ])('once in %s is repeated', async (callName, resource) => {
    const app = await launchServices();
    spyOnCall(app.platform, callName).mockImplementationOnce(fault);

    app.services.trip.startTrip(STOP, app.createFix(900));
    await app.advanceSeconds(SETTLING_TIME_S);

    expect(listActiveResources(app.platform)).toContain(resource);
  });

  test.each([
    'storage.getItem',
    'lockScreen.consumeStopRequest',
    'permissions.readHealthStatus',
  ])('in %s does not prevent the launch', async callName => {
    const platform = new FakePlatform();
    spyOnCall(platform, callName).mockImplementation(fault);

    const app = await launchServices(platform);
    await app.advanceSeconds(SETTLING_TIME_S);

    expect(app.services.launch.store.getState().isReady).toBe(true);
  });
});

test('a rejected alarm notification is posted on the next tick', async () => {
  const app = await launchTrip(2000);
  const spy = spyOnCall(app.platform, 'notifications.show').mockImplementation(
    rejectPromise
  );
  await app.emitFix(900);

  spy.mockRestore();
  await app.advanceSeconds(1);

  expect(app.platform.notifications.shown.has('alarm')).toBe(true);
});

test.each(['heartbeat.subscribe', 'location.subscribeToAvailability'])(
  'Stop works when the remover from %s throws',
  async callName => {
    const platform = new FakePlatform();
    spyOnCall(platform, callName).mockReturnValue(throwError);
    const app = await travelToStop(platform);

    app.services.trip.endTrip();
    await flushPromises();

    expect(listActiveResources(platform)).toEqual([]);
  }
);

test('sound that starts only after Stop is stopped', async () => {
  const app = await launchTrip(2000);
  const { audio } = app.platform;
  jest.spyOn(audio, 'play').mockImplementation(async toneId => {
    await flushPromises();
    audio.playingToneId = toneId;
  });
  app.platform.location.emitFix(app.createFix(900));

  app.services.trip.endTrip();
  await app.advanceSeconds(2);

  expect(app.isSoundPlaying).toBe(false);
});

test.each([
  ['audio.stop', 'sound'],
  ['vibration.cancel', 'vibration'],
  ['lockScreen.hide', 'lockScreen'],
  ['notifications.hide', 'alarm'],
  ['location.stopWatch', 'watch'],
])(
  "a retry of %s does not stop the next trip's %s",
  async (callName, resource) => {
    const app = await launchTrip(2000);
    await app.emitFix(900);
    spyOnCall(app.platform, callName).mockImplementationOnce(throwError);

    app.services.trip.endTrip();
    app.services.trip.startTrip(STOP, app.createFix(900));
    await flushPromises();

    expect(listActiveResources(app.platform)).toContain(resource);
  }
);

test('a logger that throws does not disable the handling of another fault', async () => {
  const app = await launchTrip(2000);
  spyOnCall(app.platform, 'logger.logError').mockImplementation(throwError);
  spyOnCall(app.platform, 'audio.play').mockImplementation(rejectPromise);

  await app.emitFix(900);
  await app.advanceSeconds(1);

  expect(app.platform.notifications.shown.has('alarmFallback')).toBe(true);
});
