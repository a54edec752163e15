// The phone's clock or time zone changes, or disagrees with the receiver's.

import { STOP } from '../support/geography';
import { launchServices, launchTrip } from '../support/serviceHarness';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

describe.each([
  { name: 'back by 20 s', offsetMs: -20_000 },
  { name: 'back by an hour', offsetMs: -HOUR_MS },
  { name: 'forward by an hour', offsetMs: HOUR_MS },
  { name: 'forward by ten years', offsetMs: 10 * YEAR_MS },
])('after the clock is set $name', ({ offsetMs }) => {
  async function launchTripAndChangeClock() {
    const app = await launchTrip(3000);
    await app.emitFix(2990);
    app.platform.clock.wallTimeMs += offsetMs;
    return app;
  }

  test('the next fix inside the radius rings', async () => {
    const app = await launchTripAndChangeClock();

    await app.emitFix(900);

    expect(app.isSoundPlaying).toBe(true);
  });

  test('the signal is not reported lost early', async () => {
    const app = await launchTripAndChangeClock();

    await app.advanceSeconds(59);

    expect(app.status).toMatchObject({ state: 'armed', gpsStatus: 'good' });
  });

  test('the backup alarm still rings', async () => {
    const app = await launchTripAndChangeClock();

    await app.advanceSeconds(10 * 60);

    expect(app.status?.alarmReason).toBe('estimate');
  });

  test('a resumed trip rings at the stop, and not before', async () => {
    const killedApp = await launchTripAndChangeClock();
    const app = await killedApp.killAndRelaunch();
    await app.services.preflight.requestResume();
    await app.advanceSeconds(30);
    expect(app.isSoundPlaying).toBe(false);

    await app.emitFix(900);

    expect(app.isSoundPlaying).toBe(true);
  });
});

test('fixes count when their timestamps switch to a receiver 5 minutes behind', async () => {
  const app = await launchTrip(3000);
  await app.emitFix(2990);

  for (const distanceM of [950, 900]) {
    await app.advanceSeconds(5);
    const fix = app.createFix(distanceM);
    app.platform.location.emitFix({
      ...fix,
      timestamp: fix.timestamp - 5 * 60_000,
    });
  }

  expect(app.isSoundPlaying).toBe(true);
});

test('a position from before the clock was set back is not reused at Start', async () => {
  const app = await launchServices();
  app.setCurrentDistance(0);
  await app.services.position.getRecentFix();
  app.platform.clock.advance(HOUR_MS);
  app.platform.clock.wallTimeMs -= 2 * HOUR_MS;
  app.setCurrentDistance(null);

  await app.services.preflight.requestStart(STOP);

  expect(app.status).toMatchObject({ state: 'armed', distanceM: null });
});

test('trip times are stored in UTC, so that the time zone cannot affect them', async () => {
  const app = await launchServices();
  app.platform.clock.wallTimeMs = Date.parse('2027-03-28T03:30:00+02:00');

  await app.startTrip(3000);

  expect(app.services.storage.activeTrip.store.getState()).toMatchObject({
    startedAt: '2027-03-28T01:30:00.000Z',
    lastFixAt: '2027-03-28T01:30:00.000Z',
  });
});
