// The states of a launch, and the failures that can appear on any screen.

import { test } from './fixtures';
import { ARMED_TRIP } from './sampleData';

test('launch-resume', async ({ app }) => {
  await app.launchApp({}, { activeTrip: ARMED_TRIP });
  await app.expectDialog('Resume your trip?');
});

test('launch-damaged-data', async ({ app }) => {
  await app.launchApp({}, { places: 'not a list' });
  await app.expectText('was damaged');
});

test('launch-failed-read', async ({ app }) => {
  await app.launchApp({ failsReads: true });
  await app.expectText("couldn't be opened");
});

test('crash', async ({ app }) => {
  await app.launchApp({ crashesMap: true });
  await app.expectText('Something went wrong');
});

test('crash-during-trip', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.setControls({ crashesMap: true });
  await app.expectText('Your trip is still running');
});

test('failed-write', async ({ app }) => {
  await app.launchApp({ failsWrites: true });
  await app.startTrip();
  await app.expectText("Couldn't save");
});
