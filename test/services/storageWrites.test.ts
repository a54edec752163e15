// When records are written, and what happens when a write fails.

import { createPlaceInput, listPlaceNames } from '../support/places';
import {
  flushPromises,
  launchServices,
  launchTrip,
} from '../support/serviceHarness';
import { getStoredData } from '../support/storedData';

test('trip progress is written four times a minute', async () => {
  const app = await launchTrip(3900);
  const initialWriteCount = app.platform.storage.writeCount;

  for (let elapsedS = 1; elapsedS <= 60; elapsedS += 1) {
    await app.emitFix(3900 - elapsedS * 10);
  }

  expect(app.platform.storage.writeCount - initialWriteCount).toBe(4);
});

test('the last fix before an outage is written without another fix', async () => {
  const app = await launchTrip(3900);
  await app.emitFix(3880);

  await app.advanceSeconds(15);

  expect(getStoredData(app.platform, 'activeTrip')).toMatchObject({
    lastDistanceM: expect.closeTo(3880),
  });
});

test('a change of trip state is written at once', async () => {
  const app = await launchTrip(2000);

  await app.emitFix(900);

  expect(getStoredData(app.platform, 'activeTrip')).toMatchObject({
    state: 'alarming',
  });
});

test('a slow write cannot overwrite a later one', async () => {
  const { platform, services } = await launchServices();
  const slowWrite = { complete: () => {} };
  jest.spyOn(platform.storage, 'setItem').mockImplementationOnce(
    (key, text) =>
      new Promise(resolve => {
        slowWrite.complete = () => {
          platform.storage.items.set(key, text);
          resolve();
        };
      })
  );
  services.settings.updateSettings({ toneId: 'pulse' });
  await flushPromises();
  services.settings.updateSettings({ toneId: 'siren' });
  await flushPromises();

  slowWrite.complete();
  await flushPromises();

  expect(getStoredData(platform, 'settings')).toMatchObject({
    toneId: 'siren',
  });
});

test('a new default radius also replaces the last one used', async () => {
  const app = await launchTrip(5000, { radiusM: 2000 });

  app.services.settings.setDefaultRadius(500);
  await flushPromises();

  expect(getStoredData(app.platform, 'settings')).toMatchObject({
    defaultRadiusM: 500,
    lastRadiusM: 500,
  });
});

test('a dismissed failure to write trip progress is not reported again', async () => {
  const app = await launchTrip(3900);
  const { storage } = app.services;
  app.platform.storage.failsWrites = true;
  await app.emitFix(3800);
  await app.advanceSeconds(15);
  expect(storage.store.getState().unsavedRecordNames).toEqual(['activeTrip']);

  storage.dismissWriteFailure();
  await app.emitFix(3700);
  await app.advanceSeconds(15);

  expect(storage.store.getState().unsavedRecordNames).toEqual([]);
});

describe('a failed write', () => {
  async function launchWithUnsavedPlace() {
    const app = await launchServices();
    app.platform.storage.failsWrites = true;
    app.services.places.addPlace(createPlaceInput());
    await flushPromises();
    return app;
  }

  test('is reported, and the change stays in memory', async () => {
    const { services } = await launchWithUnsavedPlace();

    expect(services.storage.store.getState().unsavedRecordNames).toEqual([
      'places',
    ]);
    expect(listPlaceNames(services)).toEqual(['Gym']);
  });

  test('is stored by a retry, which clears the report', async () => {
    const { platform, services } = await launchWithUnsavedPlace();
    platform.storage.failsWrites = false;

    await services.storage.synchronise();

    expect(getStoredData(platform, 'places')).toMatchObject([{ name: 'Gym' }]);
    expect(services.storage.store.getState().unsavedRecordNames).toEqual([]);
  });
});
