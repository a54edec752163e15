// Opening stored data that is valid, damaged, newer than the app or unreadable.

import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { RecordName } from '../../src/services/storage/recordFormats';
import { createPlaceInput, listPlaceNames } from '../support/places';
import {
  flushPromises,
  launchServices,
  type ServiceHarness,
} from '../support/serviceHarness';
import {
  createPlatformWithRecord,
  getStoredData,
  getStoredText,
  listBackupTexts,
  readFixture,
  RECORD_NAMES,
} from '../support/storedData';

function parseFixture(recordName: RecordName) {
  return JSON.parse(readFixture(recordName)).data;
}

function launchWithText(recordName: RecordName, text: string) {
  return launchServices(createPlatformWithRecord(recordName, text));
}

function launchWithData(recordName: RecordName, data: unknown) {
  return launchWithText(recordName, JSON.stringify({ version: 1, data }));
}

function getReadProblems({ services }: ServiceHarness) {
  return services.storage.store.getState().readProblems;
}

/** Updates all four records. */
async function updateRecords(app: ServiceHarness) {
  app.services.places.addPlace(createPlaceInput());
  await app.startTrip(5000);
}

describe.each(RECORD_NAMES)('%s', recordName => {
  const sampleText = readFixture(recordName);

  test('opens from its version 1 sample', async () => {
    const app = await launchWithText(recordName, sampleText);

    expect(app.services.storage[recordName].store.getState()).toEqual(
      parseFixture(recordName)
    );
    expect(getReadProblems(app)).toEqual([]);
  });

  test.each([
    ['truncated', sampleText.slice(0, sampleText.length / 2)],
    ['empty', ''],
    ['without an envelope', JSON.stringify(parseFixture(recordName))],
    ['without data', '{"version":1}'],
    ['of the wrong shape', '{"version":1,"data":"text"}'],
  ])('is reported and backed up when %s', async (_name, text) => {
    const app = await launchWithText(recordName, text);

    expect(getReadProblems(app)).toEqual([{ recordName, problem: 'damaged' }]);
    expect(listBackupTexts(app.platform)).toEqual([text]);
  });

  test('is reported and never overwritten when a newer version wrote it', async () => {
    const text = '{"version":2,"data":{"entries":[]}}';
    const app = await launchWithText(recordName, text);

    await updateRecords(app);

    expect(getReadProblems(app)).toEqual([
      { recordName, problem: 'newerVersion' },
    ]);
    expect(getStoredText(app.platform, recordName)).toBe(text);
  });

  test('is reported and never overwritten while it is unreadable', async () => {
    const platform = createPlatformWithRecord(recordName, sampleText);
    platform.storage.failsReads = true;
    const app = await launchServices(platform);

    await updateRecords(app);

    expect(getReadProblems(app)).toContainEqual({
      recordName,
      problem: 'readFailed',
    });
    expect(getStoredText(platform, recordName)).toBe(sampleText);
  });
});

describe('partly invalid data', () => {
  test.each(['places', 'recentStops'] as const)(
    'keeps the valid entries of %s',
    async recordName => {
      const [first, second] = parseFixture(recordName);

      const app = await launchWithData(recordName, [
        first,
        null,
        { ...first, lat: 91 },
        second,
      ]);

      expect(getStoredData(app.platform, recordName)).toEqual([first, second]);
    }
  );

  test('keeps the valid settings', async () => {
    const settings = parseFixture('settings');

    const app = await launchWithData('settings', {
      ...settings,
      toneId: 'bell',
    });

    expect(app.services.settings.store.getState()).toEqual({
      ...settings,
      toneId: DEFAULT_SETTINGS.toneId,
    });
  });

  test('keeps a trip whose progress is invalid', async () => {
    const trip = parseFixture('activeTrip');

    const app = await launchWithData('activeTrip', {
      ...trip,
      lastFixAt: 'soon',
    });

    expect(app.services.trip.store.getState().interruptedTrip).toEqual({
      ...trip,
      lastFixAt: null,
    });
  });

  test('does not offer a trip whose stop is invalid', async () => {
    const app = await launchWithData('activeTrip', {
      ...parseFixture('activeTrip'),
      lat: null,
    });

    expect(app.services.trip.store.getState().interruptedTrip).toBeNull();
  });
});

describe('damaged data', () => {
  const DAMAGED_TEXT = '{"version":1,"data":[{"na';

  test('is reported on one launch only', async () => {
    const killedApp = await launchWithText('places', DAMAGED_TEXT);

    const app = await killedApp.killAndRelaunch();

    expect(getReadProblems(app)).toEqual([]);
  });

  test('is not overwritten while its backup cannot be written', async () => {
    const platform = createPlatformWithRecord('places', DAMAGED_TEXT);
    jest
      .spyOn(platform.storage, 'setItem')
      .mockImplementation(async (key, text) => {
        if (key.includes('.backup.')) throw new Error(`Disk full: key=${key}`);
        platform.storage.items.set(key, text);
      });
    const app = await launchServices(platform);

    await updateRecords(app);

    expect(getStoredText(platform, 'places')).toBe(DAMAGED_TEXT);
  });
});

describe('data that is unreadable at first', () => {
  async function launchUnreadable(
    recordName: RecordName,
    text = readFixture(recordName)
  ) {
    const platform = createPlatformWithRecord(recordName, text);
    platform.storage.failsReads = true;
    return launchServices(platform);
  }

  async function retryReads({ platform, services }: ServiceHarness) {
    await flushPromises();
    platform.storage.failsReads = false;
    await services.launch.loadApp();
  }

  test('is merged with the changes made meanwhile', async () => {
    const app = await launchUnreadable('places');
    app.services.places.addPlace(createPlaceInput());

    await retryReads(app);

    const nextApp = await app.killAndRelaunch();
    expect(listPlaceNames(nextApp.services)).toEqual([
      'Home',
      'Café Zuid ☕',
      'Gym',
    ]);
  });

  test('keeps one Home, and both places, if another Home was saved meanwhile', async () => {
    const app = await launchUnreadable('places');
    app.services.places.addPlace(
      createPlaceInput({ name: 'Flat', kind: 'home' })
    );

    await retryReads(app);

    expect(app.services.places.store.getState()).toMatchObject([
      { name: 'Home', kind: 'home' },
      { name: 'Café Zuid ☕', kind: 'other' },
      { name: 'Flat', kind: 'other' },
    ]);
  });

  test('offers the stored trip after a retry', async () => {
    const app = await launchUnreadable('activeTrip');

    await retryReads(app);

    expect(app.services.trip.store.getState().interruptedTrip).toEqual(
      parseFixture('activeTrip')
    );
  });

  test('is no longer reported once a later change has read it', async () => {
    const app = await launchUnreadable('places');
    app.platform.storage.failsReads = false;

    await updateRecords(app);

    expect(getReadProblems(app)).toEqual([]);
  });

  test('is reported again if it then proves to be damaged', async () => {
    const app = await launchUnreadable('places', '[');
    app.services.storage.dismissReadProblems();
    app.platform.storage.failsReads = false;

    await updateRecords(app);

    expect(getReadProblems(app)).toEqual([
      { recordName: 'places', problem: 'damaged' },
    ]);
  });

  test('is not reported again by every change', async () => {
    const app = await launchUnreadable('places');
    app.services.storage.dismissReadProblems();

    await updateRecords(app);

    expect(getReadProblems(app)).toEqual([]);
  });
});
