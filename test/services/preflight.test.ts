// The checks between a tap on Start and an armed trip.

import { neverResolve, rejectPromise } from '../support/faults';
import { STOP } from '../support/geography';
import {
  flushPromises,
  launchServices,
  launchTrip,
  type ServiceHarness,
} from '../support/serviceHarness';

function getPrompt({ services }: ServiceHarness) {
  return services.preflight.store.getState().prompt;
}

describe('a successful start', () => {
  test('records the stop as a recent one', async () => {
    const app = await launchTrip(5000);

    expect(app.services.recentStops.store.getState()).toMatchObject([STOP]);
  });

  test('remembers the radius without changing the default', async () => {
    const app = await launchTrip(5000, { radiusM: 2000 });

    expect(app.services.settings.store.getState()).toMatchObject({
      lastRadiusM: 2000,
      defaultRadiusM: 1000,
    });
  });
});

describe('a blocking issue', () => {
  test.each([
    ['locationServicesOn', 'locationServices'],
    ['locationForeground', 'locationForeground'],
    ['preciseLocation', 'preciseLocation'],
    ['locationAlways', 'locationAlways'],
    ['notifications', 'notifications'],
  ] as const)(
    'is found when %s became false after launch',
    async (field, issue) => {
      const app = await launchServices();
      app.platform.permissions.status[field] = false;

      await app.startTrip(5000);

      expect(getPrompt(app)).toEqual({ type: 'blocked', issue });
    }
  );

  test('cannot be confirmed away', async () => {
    const app = await launchServices();
    app.platform.permissions.status.notifications = false;
    await app.startTrip(5000);

    await app.services.preflight.confirmPrompt();

    expect(app.status).toBeNull();
  });

  test('resolved in system settings starts the trip only in the foreground', async () => {
    const app = await launchServices();
    app.platform.setLocationServicesOn(false);
    await app.startTrip(5000);
    app.platform.lifecycle.setActive(false);
    app.platform.setLocationServicesOn(true);
    await flushPromises();
    expect(app.status).toBeNull();

    app.platform.lifecycle.setActive(true);
    await flushPromises();

    expect(app.status?.state).toBe('armed');
  });

  test('resolved after the attempt was cancelled starts nothing', async () => {
    const app = await launchServices();
    app.platform.permissions.status.notifications = false;
    await app.startTrip(5000);
    app.services.preflight.cancelAttempt();

    await app.services.health.requestPermission('notifications');
    await flushPromises();

    expect(app.status).toBeNull();
  });
});

test('Do Not Disturb warns once and does not block', async () => {
  const app = await launchServices();
  app.platform.permissions.status.doNotDisturbOn = true;
  await app.startTrip(5000);
  expect(getPrompt(app)).toEqual({ type: 'inaudible', issue: 'doNotDisturb' });

  await app.services.preflight.confirmPrompt();

  expect(app.status?.state).toBe('armed');
});

test('a health status that was never readable is reported, and can be retried', async () => {
  const app = await launchServices();
  app.services.health.store.setState({ status: null });
  jest
    .spyOn(app.platform.permissions, 'readHealthStatus')
    .mockImplementationOnce(rejectPromise);
  await app.startTrip(5000);
  expect(getPrompt(app)).toEqual({ type: 'healthUnknown' });

  await app.services.preflight.confirmPrompt();

  expect(app.status?.state).toBe('armed');
});

describe('inside the radius', () => {
  test('"Start anyway" rings even if one fix would not meet the trigger', async () => {
    const app = await launchServices();
    app.setCurrentDistance(300, 200);
    await app.services.preflight.requestStart(STOP);

    await app.services.preflight.confirmPrompt();

    expect(app.isSoundPlaying).toBe(true);
  });

  test('a fix with accuracy above 500 m does not open the prompt', async () => {
    const app = await launchServices();
    app.setCurrentDistance(300, 2000);

    await app.services.preflight.requestStart(STOP);

    expect(app.status?.state).toBe('armed');
  });
});

describe('without a fix', () => {
  async function requestStartUnderground() {
    const app = await launchServices();
    jest
      .spyOn(app.platform.location, 'getCurrentFix')
      .mockImplementation(neverResolve);
    await app.startTrip(null);
    return app;
  }

  test('the trip starts after 10 s, waiting for GPS', async () => {
    const app = await requestStartUnderground();
    await app.advanceSeconds(9);
    expect(app.status).toBeNull();

    await app.advanceSeconds(1);

    expect(app.status).toMatchObject({ state: 'armed', gpsStatus: 'waiting' });
  });

  test('the trip starts at once when the phone is locked', async () => {
    const app = await requestStartUnderground();

    app.platform.lifecycle.setActive(false);
    await flushPromises();

    expect(app.status?.state).toBe('armed');
  });
});

test('a trip starts when the phone is locked before the health check ends', async () => {
  const app = await launchServices();
  jest
    .spyOn(app.platform.location, 'getCurrentFix')
    .mockImplementation(neverResolve);

  void app.services.preflight.requestStart(STOP);
  app.platform.lifecycle.setActive(false);
  await flushPromises();

  expect(app.status?.state).toBe('armed');
});

describe('during another trip', () => {
  test('the armed trip is replaced only after confirmation', async () => {
    const app = await launchTrip(5000);
    await app.startTrip(5000, { label: 'Harbour' });
    expect(app.status?.label).toBe('Central Station');

    await app.services.preflight.confirmPrompt();

    expect(app.status?.label).toBe('Harbour');
  });

  test('the alarm withdraws an open replacement prompt', async () => {
    const app = await launchTrip(2000);
    await app.startTrip(2000, { label: 'Harbour' });

    await app.emitFix(900);

    expect(app.services.preflight.store.getState()).toEqual({
      isPending: false,
      prompt: null,
    });
  });

  test('a tap on Start that lands after the trigger does not silence the alarm', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    await app.startTrip(900, { radiusM: 500 });

    expect(app.isSoundPlaying).toBe(true);
  });
});
