// The Active Trip screen: signal status, minimising and cancelling.

import { screen } from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderTrip,
  runAndFlush,
} from '../support/appHarness';
import { installBackButton } from '../support/backButton';

jest.useFakeTimers();

test('before the first fix it waits for GPS', async () => {
  await renderTrip(null);

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test.each([
  [10, 'GPS Good'],
  [60, 'GPS Fair'],
  [300, 'GPS Weak'],
])('an accuracy of %d m shows as "%s"', async (accuracyM, expected) => {
  const app = await renderTrip(5000);

  await app.emitFix(4990, accuracyM);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a lost signal says when the backup alarm will ring', async () => {
  const app = await renderTrip(9000);

  await app.advanceSeconds(60);

  expect(screen.getByText('GPS Lost')).toBeOnTheScreen();
  expect(screen.getByText(/wake you in about \d+ min/)).toBeOnTheScreen();
});

test('Back minimises the trip to a live bar, which reopens it', async () => {
  const pressBack = installBackButton();
  const app = await renderTrip(5000);

  await pressBack();
  await app.emitFix(4200);
  await pressButton(/^Open trip: 4\.2 km to Central Station/);

  expect(queryButton('Cancel trip')).toBeOnTheScreen();
});

test.each([
  ['Cancel trip', 'ended'],
  ['Keep trip', 'armed'],
])(
  'the cancel dialog, answered with "%s", leaves the trip %s',
  async (answer, expected) => {
    const app = await renderTrip(5000);
    await pressButton('Cancel trip');

    await pressButton(answer);

    expect(app.status?.state).toBe(expected);
  }
);

test('a permission revoked mid-trip puts the alarm at risk', async () => {
  const app = await renderTrip(5000);
  app.platform.permissions.status.notifications = false;

  await runAndFlush(() => app.platform.lifecycle.setActive(true));

  expect(screen.getByText('Alarm at risk')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
