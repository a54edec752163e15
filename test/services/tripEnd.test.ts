// Every way to end or replace a trip, and what it leaves running.

import { createPoint, STOP } from '../support/geography';
import { listActiveResources } from '../support/resources';
import {
  flushPromises,
  launchServices,
  launchTrip,
} from '../support/serviceHarness';
import { getStoredData } from '../support/storedData';

describe('edge case 9: nothing of a trip remains', () => {
  test('after Cancel', async () => {
    const app = await launchTrip(9000);
    await app.advanceSeconds(60);

    app.services.trip.endTrip();
    await flushPromises();

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test.each(['notifications', 'lockScreen'] as const)(
    'after Stop from %s',
    async source => {
      const app = await launchTrip(2000);
      await app.emitFix(900);

      await app.platform[source].pressStop();
      await flushPromises();

      expect(listActiveResources(app.platform)).toEqual([]);
    }
  );

  test('after Stop twice quickly', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    app.services.trip.endTrip();
    app.services.trip.endTrip();
    await flushPromises();

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test('after Cancel while Start is pending', async () => {
    const app = await launchServices();

    const attempt = app.services.preflight.requestStart(STOP);
    app.services.preflight.cancelAttempt();
    await attempt;

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test('after Stop from the notification while a replacement is pending', async () => {
    const app = await launchTrip(5000);
    await app.startTrip(5000, { label: 'Harbour' });

    const confirmation = app.services.preflight.confirmPrompt();
    await app.platform.notifications.pressStop();
    await confirmation;
    await flushPromises();

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test('after two quick replacements and Cancel', async () => {
    const app = await launchTrip(5000);

    app.services.trip.startTrip(STOP, null);
    app.services.trip.startTrip(STOP, null);
    app.services.trip.endTrip();
    await flushPromises();

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test('in the notifications of its replacement', async () => {
    const app = await launchTrip(9000);
    await app.advanceSeconds(60);

    app.services.trip.startTrip({ ...STOP, label: 'Harbour' }, null);

    const { shown, scheduled } = app.platform.notifications;
    expect([...shown.keys()]).toEqual(['tripStatus']);
    expect(shown.get('tripStatus')?.title).toBe('Heading to Harbour');
    expect(scheduled.get('geofence')?.body).toBe('Harbour is within 1 km.');
  });
});

test('a replaced trip does not ring at its stop', async () => {
  const app = await launchTrip(2000);
  app.services.trip.startTrip({ ...STOP, ...createPoint(20_000) }, null);

  await app.emitFix(0);

  expect(app.isSoundPlaying).toBe(false);
});

test.each([
  { distanceM: 1500, endReason: 'cancelled' },
  { distanceM: 900, endReason: 'stopped' },
])(
  'a trip ended at $distanceM m is stored as $endReason',
  async ({ distanceM, endReason }) => {
    const app = await launchTrip(2000);
    await app.emitFix(distanceM);

    app.services.trip.endTrip();
    await flushPromises();

    expect(getStoredData(app.platform, 'activeTrip')).toMatchObject({
      state: 'ended',
      endReason,
    });
  }
);

test('a stop request left by an earlier system alarm does not cancel an armed trip', async () => {
  const app = await launchTrip(5000);
  app.platform.lockScreen.hasStopRequest = true;

  app.platform.lifecycle.setActive(true);
  await flushPromises();

  expect(app.status?.state).toBe('armed');
});
