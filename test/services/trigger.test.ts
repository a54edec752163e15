// Which sequences of fixes ring the arrival alarm. The radius is 1 km.

import type { LocationFix } from '../../src/domain/locationFix';
import { STOP } from '../support/geography';
import { launchServices, launchTrip } from '../support/serviceHarness';

const THREE_HOURS_MS = 3 * 3_600_000;

describe('the trigger', () => {
  test.each([
    {
      name: 'one fix inside at 50 m accuracy',
      fixes: [[999, 50]],
      expected: true,
    },
    {
      name: 'one fix inside at 51 m accuracy',
      fixes: [[999, 51]],
      expected: false,
    },
    {
      name: 'two fixes inside at 500 m accuracy',
      fixes: [
        [900, 500],
        [800, 500],
      ],
      expected: true,
    },
    {
      name: 'two fixes inside at 501 m accuracy',
      fixes: [
        [900, 501],
        [800, 501],
      ],
      expected: false,
    },
    {
      name: 'two accurate fixes just outside',
      fixes: [
        [1002, 5],
        [1001, 5],
      ],
      expected: false,
    },
    {
      name: 'inside, outside, then inside',
      fixes: [
        [900, 80],
        [1100, 80],
        [900, 80],
      ],
      expected: false,
    },
    {
      name: 'inside, ignored, then inside',
      fixes: [
        [900, 80],
        [3000, 900],
        [900, 80],
      ],
      expected: true,
    },
  ] as const)('$name: ringing is $expected', async ({ fixes, expected }) => {
    const app = await launchTrip(2000);

    for (const [distanceM, accuracyM] of fixes) {
      await app.emitFix(distanceM, accuracyM);
    }

    expect(app.isSoundPlaying).toBe(expected);
  });

  test('starts the sound before anything is awaited', async () => {
    const app = await launchTrip(2000);

    app.platform.location.emitFix(app.createFix(900));

    expect(app.isSoundPlaying).toBe(true);
  });

  test.each([
    {
      name: 'across the antimeridian',
      stop: { lat: -16.8, lon: 179.998 },
      position: { lat: -16.8, lon: -179.998 },
    },
    {
      name: 'at the North Pole',
      stop: { lat: 90, lon: 0 },
      position: { lat: 89.995, lon: -120 },
    },
    {
      name: 'across the South Pole',
      stop: { lat: -89.997, lon: 10 },
      position: { lat: -89.997, lon: -170 },
    },
  ])('rings for a stop $name', async ({ stop, position }) => {
    const app = await launchTrip(2000, stop);

    app.platform.location.emitFix({ ...app.createFix(0), ...position });

    expect(app.isSoundPlaying).toBe(true);
  });
});

describe('a discarded fix', () => {
  test.each<Partial<LocationFix>>([
    { lat: NaN },
    { lon: 181 },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { timestamp: Infinity },
  ])('with %p changes nothing', async changes => {
    const app = await launchTrip(2000);
    const statusBefore = app.status;

    app.platform.location.emitFix({ ...app.createFix(0), ...changes });

    expect(app.status).toBe(statusBefore);
  });

  test('that repeats the previous one does not count twice', async () => {
    const app = await launchTrip(2000);
    const fix = app.createFix(900, 80);

    app.platform.location.emitFix(fix);
    app.platform.location.emitFix(fix);

    expect(app.status?.state).toBe('armed');
  });

  test('that is older than the previous one does not move the distance', async () => {
    const app = await launchTrip(2000);
    const olderFix = app.createFix(1900);
    await app.emitFix(1800);

    app.platform.location.emitFix(olderFix);

    expect(app.status?.distanceM).toBeCloseTo(1800);
  });
});

test('edge case 3: a fix on the pin with 2,500 m accuracy changes nothing', async () => {
  const app = await launchTrip(5000);

  await app.emitFix(0, 2500);

  expect(app.status).toMatchObject({
    state: 'armed',
    distanceM: expect.closeTo(5000),
    trackingMode: 'medium',
  });
});

describe('edge case 4: a fix counted inside the radius', () => {
  test('does not carry over from a cancelled trip', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900, 80);
    app.services.trip.endTrip();
    app.services.trip.startTrip(STOP, null);

    await app.emitFix(900, 80);

    expect(app.status?.state).toBe('armed');
  });

  test('does not carry over from a replaced trip', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900, 80);
    app.services.trip.startTrip(STOP, null);

    await app.emitFix(900, 80);

    expect(app.status?.state).toBe('armed');
  });
});

describe('edge case 5: a cached fix from the stop, 3 hours old', () => {
  test('does not open the "already within" prompt', async () => {
    const app = await launchServices();
    const cachedFix = app.createFix(0);
    app.platform.clock.advance(THREE_HOURS_MS);
    app.platform.location.readCurrentFix = () => cachedFix;

    await app.services.preflight.requestStart(STOP);

    expect(app.status).toMatchObject({ state: 'armed', gpsStatus: 'waiting' });
  });

  test('does not ring as the first fix of the watch', async () => {
    const app = await launchServices();
    const cachedFix = app.createFix(0);
    app.platform.clock.advance(THREE_HOURS_MS);
    await app.startTrip(null);

    app.platform.location.emitFix(cachedFix);

    expect(app.status).toMatchObject({ state: 'armed', distanceM: null });
  });
});
