// The replay's delivery rule and results, on trials that approach from the south.

import { replayTrial } from '../../dev/replay/replayTrial';
import type { FixRow, Trial } from '../../dev/replay/trial';
import { METRES_PER_DEGREE } from '../../src/domain/geo';

function createRow(
  timeS: number,
  distanceM: number,
  accuracyM = 10,
  ageS = 0
): FixRow {
  return [timeS, -distanceM / METRES_PER_DEGREE, 0, accuracyM, ageS];
}

function createTrial(changes: Partial<Trial>): Trial {
  const destination = { lat: 0, lon: 0 };
  const defaults = { id: 'example', durationS: 50, fixes: [] };
  return { ...defaults, destination, radiusM: 1000, ...changes };
}

test('reports the time of the first play and the watch that ran', async () => {
  const fixes = [createRow(0, 1500), createRow(30, 900)];

  expect(await replayTrial(createTrial({ fixes }))).toEqual({
    id: 'example',
    alarmS: 30,
    watches: [{ startS: 0, intervalS: 5, highAccuracy: true }],
  });
});

test('reports a null alarmS if the alarm is due after durationS', async () => {
  const fixes = [createRow(0, 1500), createRow(51, 900)];

  expect((await replayTrial(createTrial({ fixes }))).alarmS).toBeNull();
});

test('chooses "Start anyway" if the first row is inside the radius', async () => {
  const fixes = [createRow(0, 300, 200)];

  expect((await replayTrial(createTrial({ fixes }))).alarmS).toBe(0);
});

test('skips rows until one interval after the last delivered row', async () => {
  const fixes = [
    createRow(0, 1500),
    createRow(7, 1200),
    createRow(11, 950),
    createRow(12, 900),
  ];

  expect((await replayTrial(createTrial({ fixes }))).alarmS).toBe(12);
});

test('delivers the next row to a new watch without waiting', async () => {
  const fixes = [createRow(0, 5000), createRow(20, 3000), createRow(21, 900)];

  expect(await replayTrial(createTrial({ fixes }))).toMatchObject({
    alarmS: 21,
    watches: [
      { startS: 0, intervalS: 20 },
      { startS: 20, intervalS: 5 },
    ],
  });
});

test('reads balancedFixes for a balanced watch', async () => {
  const trial = createTrial({
    fixes: [createRow(0, 12_000)],
    balancedFixes: [createRow(3, 9000)],
  });

  expect((await replayTrial(trial)).watches).toEqual([
    { startS: 0, intervalS: 60, highAccuracy: false },
    { startS: 3, intervalS: 20, highAccuracy: true },
  ]);
});

test('reads fixes for a balanced watch if balancedFixes is absent', async () => {
  const fixes = [createRow(0, 12_000), createRow(60, 9000)];
  const { watches } = await replayTrial(createTrial({ fixes, durationS: 70 }));

  expect(watches.at(-1)).toMatchObject({ startS: 60, intervalS: 20 });
});

test('dates a fix ageS before the clock, so a cached one is discarded', async () => {
  const fixes = [createRow(0, 300, 10, 3600), createRow(10, 5000)];

  expect((await replayTrial(createTrial({ fixes }))).alarmS).toBeNull();
});

test('runs with the default settings unless given changes', async () => {
  const trial = createTrial({ fixes: [createRow(0, 2000)], durationS: 600 });
  const withDefaults = await replayTrial(trial);
  const withChanges = await replayTrial(trial, {
    settingsChanges: { backupAlarmEnabled: false },
  });

  expect(withDefaults.alarmS).not.toBeNull();
  expect(withChanges.alarmS).toBeNull();
});
