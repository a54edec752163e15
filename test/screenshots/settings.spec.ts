// The states of the Settings tab.

import type { Controls } from '../../dev/preview/controls';
import { openTab } from '../browser/actions';
import { test } from './fixtures';
import type { PreviewDriver } from './previewDriver';

async function openSettings(app: PreviewDriver, controls?: Partial<Controls>) {
  await app.launchApp(controls);
  await openTab(app.phone, 'Settings');
}

test('settings-top', async ({ app }) => {
  await openSettings(app);
  await app.expectText('Alarm sound');
});

test('settings-theme', async ({ app, colorScheme }) => {
  await openSettings(app);
  await app.phone.getByRole('radio', { name: String(colorScheme) }).click();
  await app.expectText('Theme');
});

test('settings-tone-picker', async ({ app }) => {
  await openSettings(app);
  await app.pressButton('Alarm sound, Chime');
  await app.phone.getByRole('radio', { name: 'Pulse' }).click();
  await app.expectDialog('Alarm sound');
});

test('settings-test-alarm', async ({ app }) => {
  await openSettings(app);
  await app.pressButton('Test alarm');
  await app.advanceSeconds(3);
  await app.expectText(/Stops in \d s/);
});

test('settings-permissions-granted', async ({ app }) => {
  await openSettings(app);
  await app.scrollToText('Permissions');
  await app.expectText('Off for Dozeline');
});

test('settings-permissions-denied', async ({ app }) => {
  await openSettings(app, {
    locationAlways: false,
    notifications: false,
    fullScreenAllowed: false,
    batteryOptimised: true,
    batterySaverOn: true,
    alarmVolume: 0.1,
  });
  await app.scrollToText('Permissions');
  await app.expectText('Only while using the app');
});

test('settings-about', async ({ app }) => {
  await openSettings(app);
  await app.scrollToText('About and privacy');
  await app.expectText('Version 1.0.0');
});
