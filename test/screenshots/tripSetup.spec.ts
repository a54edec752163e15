// The states of the Trip Setup sheet and its dialogs.

import { expect } from '@playwright/test';
import { test } from './fixtures';
import type { PreviewDriver } from './previewDriver';
import { MAX_PLACES, PLACES } from './sampleData';

async function openSaveFields(app: PreviewDriver) {
  await app.pickStop();
  await app.phone.getByRole('switch', { name: 'Save place' }).click();
}

test('setup-new-pin', async ({ app }) => {
  await app.launchApp();
  await app.pickStop();
  await app.phone.getByLabel('Label').clear();
  await app.phone.getByLabel('Label').blur();
  await app.expectText('5.0 km');
});

test('setup-from-place', async ({ app }) => {
  await app.launchApp({}, { places: PLACES });
  await app.pressButton('Work');
  await app.expectText('Saved in Places');
});

test('setup-offline', async ({ app }) => {
  await app.launchApp({ isOffline: true }, { places: PLACES });
  await app.pressButton('Work');
  await app.expectText('Saved in Places');
});

test('setup-distance-unknown', async ({ app }) => {
  await app.launchApp({ isInTunnel: true });
  await app.pickStop();
  await app.expectText('no position yet');
});

test('setup-keyboard', async ({ app }) => {
  await app.launchApp();
  await app.reserveKeyboardSpace();
  await app.pickStop('Museum');
  await app.phone.getByLabel('Label').click();
  await expect(app.phone.getByLabel('Label')).toBeInViewport();
});

test('setup-save-place', async ({ app }) => {
  await app.launchApp();
  await openSaveFields(app);
  await app.expectText('Other');
});

test('setup-name-error', async ({ app }) => {
  await app.launchApp();
  await openSaveFields(app);
  await app.phone.getByLabel('Place name').clear();
  await app.pressButton('Save');
  await app.expectText('Give this place a name.');
});

test('setup-place-limit', async ({ app }) => {
  await app.launchApp({}, { places: MAX_PLACES });
  await openSaveFields(app);
  await app.expectText('You have 50 saved places');
});

test('setup-place-limit-dialog', async ({ app }) => {
  await app.launchApp({}, { places: MAX_PLACES });
  await openSaveFields(app);
  await app.pressButton('Start trip');
  await app.expectDialog('No room for another place');
});

for (const kind of ['Home', 'Work']) {
  test(`setup-replace-${kind.toLowerCase()}`, async ({ app }) => {
    await app.launchApp({}, { places: PLACES });
    await openSaveFields(app);
    await app.phone.getByRole('radio', { name: kind }).click();
    await app.pressButton('Save');
    await app.expectDialog(`Replace ${kind}?`);
  });
}

test('setup-discard', async ({ app }) => {
  await app.launchApp();
  await app.pickStop();
  await app.phone.getByLabel('Label').fill('Dentist');
  await app.pressButton('Close');
  await app.expectDialog('Discard this stop?');
});

test('setup-starting', async ({ app }) => {
  await app.launchApp({ isInTunnel: true });
  await app.pickStop();
  await app.pressButton('Start trip');
  await app.expectText('Starting…');
});

test('setup-already-within', async ({ app }) => {
  await app.launchApp();
  await app.pickStop('Market Square');
  await app.pressButton('Start trip');
  await app.expectDialog('You are already within 1 km of this stop');
});

test('setup-replace-trip', async ({ app }) => {
  await app.launchApp({}, { places: PLACES });
  await app.startTrip();
  await app.pressButton('Minimise trip');
  await app.pressButton('Work');
  await app.pressButton('Start trip');
  await app.expectDialog('Replace your current trip?');
});

test('setup-health-warning', async ({ app }) => {
  await app.launchApp({ batteryOptimised: true });
  await app.pickStop();
  await app.expectText('Battery optimisation is on');
});

test('setup-volume-hint', async ({ app }) => {
  await app.launchApp({ alarmVolume: 0.1 });
  await app.pickStop();
  await app.pressButton('Start trip');
  await app.expectDialog('Your volume is low');
});

test('setup-do-not-disturb-hint', async ({ app }) => {
  await app.launchApp({ doNotDisturbOn: true });
  await app.pickStop();
  await app.pressButton('Start trip');
  await app.expectDialog('Do Not Disturb mutes alarms');
});
