// Properties that hold after every event of a random, seeded sequence.

import fc from 'fast-check';
import { STOP } from '../support/geography';
import { listActiveResources } from '../support/resources';
import {
  flushPromises,
  launchServices,
  type ServiceHarness,
} from '../support/serviceHarness';

const PARAMETERS = { seed: 20270111, numRuns: 150 };

/** Every fix has this longitude, which no stop shares. */
const FIX_LONGITUDE = 4.900371937;
const FIX_COORDINATE_PATTERN = /4\.90037/;

const distanceArbitrary = fc.constantFrom(300, 900, 1100, 3000, 8000, 15_000);
const radiusArbitrary = fc.constantFrom(500, 1000, 2000);

const startArbitrary = fc.record({
  type: fc.constantFrom('start', 'replace'),
  distanceM: fc.option(distanceArbitrary),
  radiusM: radiusArbitrary,
});
const fixArbitrary = fc.record({
  type: fc.constant('fix'),
  distanceM: distanceArbitrary,
  accuracyM: fc.constantFrom(10, 80, 800),
});
const heartbeatsArbitrary = fc.record({
  type: fc.constant('heartbeats'),
  count: fc.constantFrom(1, 11, 95),
});
const tapArbitrary = fc.record({
  type: fc.constantFrom(
    'confirm',
    'dismiss',
    'cancel',
    'stopAction',
    'snooze',
    'resume',
    'testAlarm',
    'stopTestAlarm'
  ),
});
const deviceChangeArbitrary = fc.record({
  type: fc.constantFrom(
    'permission',
    'locationServices',
    'storage',
    'foreground'
  ),
  isEnabled: fc.boolean(),
});
const eventArbitrary = fc.oneof(
  { weight: 3, arbitrary: startArbitrary },
  { weight: 4, arbitrary: fixArbitrary },
  { weight: 2, arbitrary: heartbeatsArbitrary },
  { weight: 5, arbitrary: tapArbitrary },
  { weight: 2, arbitrary: deviceChangeArbitrary },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('kill') }) }
);

type Event =
  typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** An event that is not flushed races with the next one. */
const stepsArbitrary = fc.array(
  fc.record({ event: eventArbitrary, isFlushed: fc.boolean() }),
  { maxLength: 40, size: 'max' }
);

function createTraceableFix(
  app: ServiceHarness,
  distanceM: number,
  accuracyM?: number
) {
  return { ...app.createFix(distanceM, accuracyM), lon: FIX_LONGITUDE };
}

async function applyEvent(
  app: ServiceHarness,
  event: Exclude<Event, { type: 'kill' }>
) {
  const { platform } = app;
  const { alarm, preflight, trip } = app.services;
  switch (event.type) {
    case 'start':
    case 'replace': {
      const { distanceM, radiusM } = event;
      platform.location.readCurrentFix = () =>
        distanceM === null ? null : createTraceableFix(app, distanceM);
      const attempt = preflight.requestStart({ ...STOP, radiusM });
      if (event.type === 'start') return;
      await attempt;
      return preflight.confirmPrompt();
    }
    case 'fix':
      platform.advanceOneSecond();
      return platform.location.emitFix(
        createTraceableFix(app, event.distanceM, event.accuracyM)
      );
    case 'heartbeats':
      return app.advanceSeconds(event.count);
    case 'confirm':
      return void preflight.confirmPrompt();
    case 'dismiss':
      return preflight.cancelAttempt();
    case 'cancel':
      return trip.endTrip();
    case 'stopAction':
      return void platform.notifications.pressStop();
    case 'snooze':
      return trip.snoozeBackupAlarm();
    case 'resume':
      return void preflight.requestResume();
    case 'testAlarm':
      return alarm.startSample('testAlarm');
    case 'stopTestAlarm':
      return alarm.stopSample();
    case 'permission':
      platform.permissions.status.locationAlways = event.isEnabled;
      return platform.lifecycle.setActive(true);
    case 'locationServices':
      return platform.setLocationServicesOn(event.isEnabled);
    case 'storage':
      platform.storage.failsWrites = !event.isEnabled;
      return;
    case 'foreground':
      return platform.lifecycle.setActive(event.isEnabled);
  }
}

async function assertInvariant(checkInvariant: (app: ServiceHarness) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    let app = await launchServices();
    for (const { event, isFlushed } of steps) {
      if (event.type === 'kill') app = await app.killAndRelaunch(30);
      else await applyEvent(app, event);
      if (!isFlushed) continue;
      await flushPromises();
      checkInvariant(app);
    }
  });
  await fc.assert(property, PARAMETERS);
}

function isTracking({ status }: ServiceHarness) {
  return status !== null && status.state !== 'ended';
}

function isSamplePlaying({ services }: ServiceHarness) {
  return services.alarm.store.getState().sampleKind !== null;
}

function isTripInterrupted({ services }: ServiceHarness) {
  return services.trip.store.getState().interruptedTrip !== null;
}

test('at most one trip exists', () =>
  assertInvariant(app => {
    expect(isTracking(app) && isTripInterrupted(app)).toBe(false);
  }));

test('the watch runs exactly while a trip is tracked', () =>
  assertInvariant(app => {
    expect(app.platform.location.watch !== null).toBe(isTracking(app));
  }));

test('sound plays exactly while an alarm or a test alarm is active', () =>
  assertInvariant(app => {
    expect(app.isSoundPlaying).toBe(
      app.status?.state === 'alarming' || isSamplePlaying(app)
    );
  }));

test('an accurate fix inside the radius rings any armed trip', () =>
  assertInvariant(app => {
    if (app.status?.state !== 'armed' || app.status.isLocationOff) return;
    app.platform.advanceOneSecond();
    app.platform.location.emitFix(app.createFix(400));
    expect(app.isSoundPlaying).toBe(true);
  }));

test('the watchdog is scheduled exactly while a trip is armed', () =>
  assertInvariant(app => {
    if (isTripInterrupted(app)) return;
    expect(app.platform.notifications.scheduled.has('watchdog')).toBe(
      app.status?.state === 'armed'
    );
  }));

test('an ended trip leaves nothing running', () =>
  assertInvariant(app => {
    if (isTracking(app) || isTripInterrupted(app) || isSamplePlaying(app)) {
      return;
    }
    expect(listActiveResources(app.platform)).toEqual([]);
  }));

test("no fix's coordinates reach storage, the log or a notification", () =>
  assertInvariant(({ platform }) => {
    const output = JSON.stringify([
      [...platform.storage.items],
      platform.logger.messages,
      [...platform.notifications.shown, ...platform.notifications.scheduled],
    ]);
    expect(output).not.toMatch(FIX_COORDINATE_PATTERN);
  }));
