// The position that the map and the start check use outside a trip.

import {
  flushPromises,
  launchServices,
  launchTrip,
} from '../support/serviceHarness';

test('polling follows the position until it is stopped', async () => {
  const app = await launchServices();
  const stopPolling = app.services.position.startPolling();
  app.setCurrentDistance(4000);
  await app.advanceSeconds(5);
  const expectedFix = app.createFix(4000);

  stopPolling();
  await app.advanceSeconds(30);

  expect(app.services.position.store.getState().fix).toEqual(expectedFix);
});

test('a position that is no longer refreshed becomes stale', async () => {
  const app = await launchServices();
  app.setCurrentDistance(4000);
  app.services.position.startPolling();
  await flushPromises();

  app.setCurrentDistance(null);
  await app.advanceSeconds(95);

  expect(app.services.position.store.getState().isStale).toBe(true);
});

test('Start reuses a fix from the last 10 s', async () => {
  const app = await launchServices();
  app.setCurrentDistance(4000);
  await app.services.position.getRecentFix();
  await app.advanceSeconds(10);

  await app.startTrip(null);

  expect(app.status?.distanceM).toBeCloseTo(4000);
});

test('no one-shot request is made during a trip', async () => {
  const app = await launchTrip(5000);
  const getCurrentFix = jest.spyOn(app.platform.location, 'getCurrentFix');

  app.services.position.startPolling();
  await app.advanceSeconds(30);

  expect(getCurrentFix).not.toHaveBeenCalled();
});
