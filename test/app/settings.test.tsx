// The preferences on the Settings tab, and their effect on the app.

import { screen } from '@testing-library/react-native';
import { COLORS } from '../../src/theme/colors';
import {
  openTab,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  tapMap,
} from '../support/appHarness';

jest.useFakeTimers();

async function renderSettingsTab() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

test('the dark theme is kept after a relaunch', async () => {
  const app = await renderSettingsTab();
  await pressControl('radio', 'Dark');

  await app.killAndRelaunch();
  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

test('a chosen tone is previewed until the picker closes', async () => {
  const app = await renderSettingsTab();
  await pressButton('Alarm sound, Chime');

  await pressControl('radio', 'Siren');
  expect(app.platform.audio.playingToneId).toBe('siren');

  await pressButton('Done');
  expect(app.isSoundPlaying).toBe(false);
  expect(queryButton('Alarm sound, Siren')).toBeOnTheScreen();
});

test('with vibration off the test alarm only sounds', async () => {
  const app = await renderSettingsTab();

  await pressControl('switch', 'Vibration');
  await pressButton('Test alarm');

  expect(app.isSoundPlaying).toBe(true);
  expect(app.platform.vibration.isVibrating).toBe(false);
});

test('with the backup alarm off a signal loss does not ring', async () => {
  const app = await renderSettingsTab();
  await pressControl('switch', 'Backup alarm');

  await app.startTrip(1200);
  await app.advanceSeconds(300);

  expect(screen.getByText(/can't ring until it returns/)).toBeOnTheScreen();
  expect(app.isSoundPlaying).toBe(false);
});

test('the default alert distance is preselected in Trip Setup', async () => {
  await renderSettingsTab();
  await pressControl('radio', '500 m');

  await openTab('Map');
  await tapMap();

  expect(screen.getByRole('radio', { name: '500 m' })).toBeChecked();
});

test('the about note shows the version and the device model', async () => {
  await renderSettingsTab();

  expect(screen.getByText('Version 1.0.0 · Simulated phone')).toBeOnTheScreen();
});

test('leaving Settings stops the test alarm', async () => {
  const app = await renderSettingsTab();
  await pressButton('Test alarm');

  await openTab('Map');

  expect(app.isSoundPlaying).toBe(false);
});
