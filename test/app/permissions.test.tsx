// Permission prompts, blocking explainers and health warnings.

import { screen } from '@testing-library/react-native';
import type { HealthStatus } from '../../src/domain/health';
import { FakePlatform } from '../fakes/fakePlatform';
import {
  openTab,
  pressButton,
  queryButton,
  queryHeading,
  renderApp,
  runAndFlush,
  tapMap,
  type AppHarness,
} from '../support/appHarness';

jest.useFakeTimers();

const NO_PERMISSIONS = {
  locationForeground: false,
  locationAlways: false,
  notifications: false,
};

function renderWithHealth(changes: Partial<HealthStatus>) {
  const platform = new FakePlatform();
  Object.assign(platform.permissions.status, changes);
  return renderApp({ platform });
}

async function tapStartWithHealth(changes: Partial<HealthStatus>) {
  const app = await renderWithHealth(changes);
  await tapMap();
  await pressButton('Start trip');
  return app;
}

async function changeSystemSettings(
  { platform }: AppHarness,
  changes: Partial<HealthStatus>
) {
  await runAndFlush(() => platform.lifecycle.setActive(false));
  Object.assign(platform.permissions.status, changes);
  await runAndFlush(() => platform.lifecycle.setActive(true));
}

test('Start explains each prompt, in order, and then starts the trip', async () => {
  const app = await tapStartWithHealth(NO_PERMISSIONS);

  for (const title of [
    'Allow location',
    'Allow location while you sleep',
    'Allow notifications',
  ]) {
    expect(queryHeading(title)).toBeOnTheScreen();
    await pressButton('Continue');
  }

  expect(app.platform.permissions.requests).toEqual([
    'locationForeground',
    'locationAlways',
    'notifications',
  ]);
  expect(app.status?.state).toBe('armed');
});

test('the first run prompts for nothing until the passenger agrees', async () => {
  const { platform } = await renderWithHealth(NO_PERMISSIONS);
  expect(platform.permissions.requests).toEqual([]);

  await pressButton('Allow location');

  expect(platform.permissions.requests).toEqual(['locationForeground']);
});

test('a refused prompt becomes the blocking explainer', async () => {
  const app = await tapStartWithHealth({ notifications: false });
  app.platform.permissions.grantsRequests = false;

  await pressButton('Continue');

  expect(queryHeading('Dozeline needs notifications')).toBeOnTheScreen();
  expect(queryButton('Open settings')).toBeOnTheScreen();
});

describe('returning from system settings', () => {
  test('starts the blocked trip without another tap', async () => {
    const app = await tapStartWithHealth({ locationAlways: false });
    await pressButton('Open settings');

    await changeSystemSettings(app, { locationAlways: true });

    expect(queryButton('Cancel trip')).toBeOnTheScreen();
  });

  test('clears the health banner', async () => {
    const app = await renderWithHealth({ batteryOptimised: true });
    expect(screen.getByText('Battery optimisation is on')).toBeOnTheScreen();

    await changeSystemSettings(app, { batteryOptimised: false });

    expect(screen.queryByText('Battery optimisation is on')).toBeNull();
  });
});

test('edge case 6: approximate location blocks Start, with a fix button', async () => {
  const app = await tapStartWithHealth({ preciseLocation: false });
  expect(queryHeading('Dozeline needs precise location')).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(app.platform.permissions.openedSettings).toEqual(['preciseLocation']);
  expect(app.status).toBeNull();
});

test('edge case 12: zero alarm volume shows a hint before the trip', async () => {
  const app = await tapStartWithHealth({ alarmVolume: 0 });
  expect(queryHeading('Your volume is low')).toBeOnTheScreen();
  expect(app.status).toBeNull();

  await pressButton('Start anyway');

  expect(app.status?.state).toBe('armed');
});

test.each([
  ['Location always', { locationAlways: false }, 'locationAlways'],
  ['Notifications', { notifications: false }, 'notifications'],
  ['Lock-screen alarm', { fullScreenAllowed: false }, 'lockScreenAlarm'],
  ['Battery optimisation', { batteryOptimised: true }, 'batteryOptimisation'],
])('the "%s" row opens its system page', async (title, changes, issue) => {
  const { platform } = await renderWithHealth(changes);
  await openTab('Settings');

  await pressButton(`Fix ${title}`);

  expect(platform.permissions.openedSettings).toEqual([issue]);
});

test('Settings omits a row that the platform lacks', async () => {
  await renderWithHealth({ batteryOptimised: null });

  await openTab('Settings');

  expect(screen.getByText('Lock-screen alarm')).toBeOnTheScreen();
  expect(screen.queryByText('Battery optimisation')).toBeNull();
});
