// The watch's request and the GPS status as a trip progresses.

import { launchTrip } from '../support/serviceHarness';

describe('the watch', () => {
  test.each([
    { distanceM: 15_000, intervalMs: 60_000, highAccuracy: false },
    { distanceM: 8000, intervalMs: 20_000, highAccuracy: true },
    { distanceM: 3000, intervalMs: 5000, highAccuracy: true },
    { distanceM: null, intervalMs: 5000, highAccuracy: true },
  ])(
    'asks every $intervalMs ms when distanceM is $distanceM',
    async ({ distanceM, ...expected }) => {
      const app = await launchTrip(distanceM);

      expect(app.platform.location.watch).toEqual(expected);
    }
  );

  test('is not restarted while the mode stays the same', async () => {
    const app = await launchTrip(9000);

    await app.emitFix(8000);
    await app.advanceSeconds(20);
    await app.emitFix(7000);

    expect(app.platform.location.watchStartCount).toBe(1);
  });

  test('slows down again when the route leads away from the stop', async () => {
    const app = await launchTrip(3900);

    await app.emitFix(4100);

    expect(app.platform.location.watch?.intervalMs).toBe(20_000);
  });
});

describe('Coarse', () => {
  const ESCALATED_REQUEST = { intervalMs: 60_000, highAccuracy: true };

  test('switches to high accuracy after an ignored fix', async () => {
    const app = await launchTrip(50_000);

    await app.emitFix(49_000, 1500);

    expect(app.platform.location.watch).toEqual(ESCALATED_REQUEST);
  });

  test('switches to high accuracy when a fix is overdue', async () => {
    const app = await launchTrip(50_000);

    await app.advanceSeconds(80);

    expect(app.platform.location.watch).toEqual(ESCALATED_REQUEST);
  });

  test('returns to balanced accuracy once usable fixes keep arriving', async () => {
    const app = await launchTrip(50_000);
    await app.emitFix(50_000, 1500);

    for (let minute = 1; minute <= 15; minute += 1) {
      await app.advanceSeconds(59);
      await app.emitFix(50_000 - minute * 500);
    }

    expect(app.platform.location.watch?.highAccuracy).toBe(false);
  });
});

describe('GPS status', () => {
  test.each([
    { mode: 'Medium', distanceM: 9000, elapsedS: 59, expected: 'good' },
    { mode: 'Medium', distanceM: 9000, elapsedS: 60, expected: 'lost' },
    { mode: 'Coarse', distanceM: 50_000, elapsedS: 89, expected: 'good' },
    { mode: 'Coarse', distanceM: 50_000, elapsedS: 90, expected: 'lost' },
  ])(
    'in $mode is $expected $elapsedS s after a fix',
    async ({ distanceM, elapsedS, expected }) => {
      const app = await launchTrip(distanceM);

      await app.advanceSeconds(elapsedS);

      expect(app.status?.gpsStatus).toBe(expected);
    }
  );

  test('becomes Lost although ignored fixes arrive', async () => {
    const app = await launchTrip(9000);

    for (let count = 0; count < 60; count += 1) await app.emitFix(9000, 800);

    expect(app.status?.gpsStatus).toBe('lost');
  });

  test('becomes Lost while JavaScript timers are frozen', async () => {
    const app = await launchTrip(9000);

    app.platform.clock.advance(60_000);
    app.platform.heartbeat.emitBeat();

    expect(app.status?.gpsStatus).toBe('lost');
  });

  test('follows the accuracy of the first fix after an outage', async () => {
    const app = await launchTrip(9000);
    await app.advanceSeconds(60);

    await app.emitFix(8500, 150);

    expect(app.status?.gpsStatus).toBe('weak');
  });
});

test('edge case 15: 20 minutes at a standstill stay Good and silent', async () => {
  const app = await launchTrip(1500);
  const gpsStatuses = new Set();
  app.services.trip.store.subscribe(({ status }) =>
    gpsStatuses.add(status?.gpsStatus)
  );

  for (let elapsedS = 0; elapsedS < 20 * 60; elapsedS += 5) {
    await app.advanceSeconds(4);
    await app.emitFix(1500 + (elapsedS % 10));
  }

  expect([...gpsStatuses]).toEqual(['good']);
  expect(app.platform.audio.playCount).toBe(0);
});
