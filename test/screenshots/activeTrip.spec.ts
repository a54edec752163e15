// The states of the Active Trip screen.

import { test } from './fixtures';
import { LONG_NAME } from './sampleData';

const ACCURACIES_M = { Good: 8, Fair: 60, Weak: 200 };

test('trip-waiting', async ({ app }) => {
  await app.launchApp({ isInTunnel: true });
  await app.pickStop();
  await app.pressButton('Start trip');
  await app.advanceSeconds(11);
  await app.expectText('Waiting for GPS');
});

for (const [status, accuracyM] of Object.entries(ACCURACIES_M)) {
  test(`trip-gps-${status.toLowerCase()}`, async ({ app }) => {
    await app.launchApp({ accuracyM });
    await app.startTrip();
    await app.advanceSeconds(105);
    await app.expectText(`GPS ${status}`);
  });
}

test('trip-gps-lost', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.advanceSeconds(105);
  await app.setControls({ isInTunnel: true });
  await app.advanceSeconds(65);
  await app.expectText('GPS Lost');
});

test('trip-location-off', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.setControls({ locationServicesOn: false });
  await app.expectText("your alarm can't work");
});

test('trip-health-warning', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.setControls({ notifications: false });
  await app.expectText('Alarm at risk');
});

test('trip-offline', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.setControls({ isOffline: true });
  await app.expectText('Map needs a connection');
});

test('trip-no-label', async ({ app }) => {
  await app.launchApp();
  await app.startTrip('');
  await app.expectText(/^Your stop$/);
});

test('trip-long-name', async ({ app }) => {
  await app.launchApp();
  await app.startTrip(LONG_NAME);
  await app.expectText(LONG_NAME);
});

test('trip-cancel', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.pressButton('Cancel trip');
  await app.expectDialog('Cancel this trip?');
});
