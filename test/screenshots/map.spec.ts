// The states of the Map tab.

import { expect } from '@playwright/test';
import { test } from './fixtures';
import { PLACES, RECENT_STOPS } from './sampleData';

const RECORDS = { places: PLACES, recentStops: RECENT_STOPS };

const BANNERS = [
  ['location-off', { locationServicesOn: false }, 'Location is off'],
  ['location', { locationForeground: false }, 'Location is not allowed'],
  ['precise', { preciseLocation: false }, 'Precise location is off'],
  ['background', { locationAlways: false }, 'Background location is not'],
  ['notifications', { notifications: false }, 'Notifications are off'],
  ['do-not-disturb', { doNotDisturbOn: true }, 'Do Not Disturb mutes alarms'],
  ['volume', { alarmVolume: 0.1 }, 'The volume is low'],
  ['battery-saver', { batterySaverOn: true }, 'Battery Saver turns off GPS'],
  ['lock-screen', { fullScreenAllowed: false }, 'on the lock screen'],
  ['battery-optimisation', { batteryOptimised: true }, 'optimisation is on'],
] as const;

test('map-first-run', async ({ app }) => {
  await app.launchApp({ locationForeground: false, notifications: false });
  await app.expectText('Sleep until your stop');
});

test('map-locating', async ({ app }) => {
  await app.launchApp({ isInTunnel: true });
  await expect(app.phone.getByLabel('Finding your position')).toBeVisible();
});

test('map-no-places', async ({ app }) => {
  await app.launchApp();
  await app.expectText('Tap the map to pick your stop');
});

test('map-many-chips', async ({ app }) => {
  await app.launchApp({}, RECORDS);
  await app.expectText('Home');
});

for (const [name, controls, text] of BANNERS) {
  test(`map-banner-${name}`, async ({ app }) => {
    await app.launchApp(controls, RECORDS);
    await app.expectText(text);
  });
}

test('map-offline', async ({ app }) => {
  await app.launchApp({ isOffline: true }, RECORDS);
  await app.expectText('Map needs a connection');
});

test('map-trip-bar', async ({ app }) => {
  await app.launchApp({}, RECORDS);
  await app.startTrip();
  await app.advanceSeconds(65);
  await app.pressButton('Minimise trip');
  await app.expectText('km to Central Station');
});
