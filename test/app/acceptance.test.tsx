// The specification's twelve acceptance checks, against the real app.

import { screen } from '@testing-library/react-native';
import { FakePlatform } from '../fakes/fakePlatform';
import {
  openTab,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  renderApp,
  renderTrip,
  runAndFlush,
  tapMap,
} from '../support/appHarness';
import { createPoint, STOP } from '../support/geography';
import { createPlaceInput } from '../support/places';
import { getStoredData } from '../support/storedData';
import { AD_TEXT } from '../support/testViews';

jest.useFakeTimers();

test('check 1: start from map', async () => {
  const app = await renderApp({ distanceM: 5000 });

  await tapMap();
  await pressControl('radio', '1 km');
  await pressButton('Start trip');

  expect(queryButton('Cancel trip')).toBeOnTheScreen();
  expect(screen.getByLabelText('5.0 km')).toBeOnTheScreen();
  expect(getStoredData(app.platform, 'recentStops')).toHaveLength(1);
});

test('check 2: inside-radius warning', async () => {
  const app = await renderApp({ distanceM: 300 });
  await tapMap();
  await pressControl('radio', '500 m');

  await pressButton('Start trip');
  expect(
    queryHeading('You are already within 500 m of this stop')
  ).toBeOnTheScreen();
  expect(app.isSoundPlaying).toBe(false);

  await pressButton('Start anyway');
  expect(screen.getByText("You're nearly there")).toBeOnTheScreen();
  expect(app.isSoundPlaying).toBe(true);
});

test('check 3: arrival alarm', async () => {
  const app = await renderTrip(2000, { radiusM: 500 });
  await app.emitFix(800, 10);
  await app.emitFix(600, 10);
  expect(app.isSoundPlaying).toBe(false);

  await app.emitFix(450, 10);

  expect(queryHeading('Central Station')).toBeOnTheScreen();
  expect(screen.getByText("You're nearly there")).toBeOnTheScreen();
  expect(screen.getByText('450 m away')).toBeOnTheScreen();
  expect(app.isSoundPlaying).toBe(true);
  expect(app.platform.vibration.isVibrating).toBe(true);
});

test('check 4: lock screen', async () => {
  const app = await renderTrip(2000);
  await runAndFlush(() => app.platform.lifecycle.setActive(false));

  await app.emitFix(900);
  expect(app.platform.lockScreen.shownTitle).toBe(
    "You're nearly there: Central Station"
  );
  expect(app.platform.notifications.shown.has('alarm')).toBe(true);

  await pressButton('Stop');
  expect(app.isSoundPlaying).toBe(false);
  expect(app.platform.vibration.isVibrating).toBe(false);
  expect(getStoredData(app.platform, 'activeTrip')).toMatchObject({
    state: 'ended',
  });
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('check 5: no ad on alarm', async () => {
  const queryAd = () =>
    screen.queryByText(AD_TEXT, { includeHiddenElements: true });
  const app = await renderApp();
  expect(queryAd()).toBeOnTheScreen();

  await app.startTrip(5000);
  expect(queryButton('Cancel trip')).toBeOnTheScreen();
  expect(queryAd()).toBeNull();

  await app.emitFix(900);
  expect(queryButton('Stop')).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});

test('check 6: mode switching', async () => {
  const app = await renderTrip(15_000, { radiusM: 1000 });

  for (const [distanceM, expectedMode] of [
    [10_010, /^Coarse/],
    [9990, /^Medium/],
    [4010, /^Medium/],
    [3990, /^Precise/],
  ] as const) {
    await app.emitFix(distanceM);
    expect(screen.getByText(expectedMode)).toBeOnTheScreen();
  }
});

test('check 7: saved place', async () => {
  await renderApp();

  await tapMap();
  await pressControl('switch', 'Save place');
  await pressControl('radio', 'Work');
  await pressButton('Save');
  expect(queryButton('Work')).toBeOnTheScreen();
  await openTab('Places');
  expect(queryButton('Options for Work')).toBeOnTheScreen();

  await pressButton('Options for Work');
  await pressButton('Delete');
  expect(
    screen.getByText('No saved places yet. Save one from the map.')
  ).toBeOnTheScreen();
  await openTab('Map');
  expect(queryButton('Work')).toBeNull();
});

test('check 8: recent cap', async () => {
  const app = await renderApp();
  await runAndFlush(() => {
    for (let number = 1; number <= 10; number += 1) {
      app.services.recentStops.recordStop({
        ...STOP,
        ...createPoint(number * 100),
        label: `Stop ${number}`,
      });
    }
  });

  await tapMap(STOP, 'Harbour');
  await pressButton('Start trip');
  await pressButton('Minimise trip');
  await openTab('Places');

  expect(screen.getAllByRole('button', { name: /^Options for/ })).toHaveLength(
    10
  );
  expect(queryButton('Harbour')).toBeOnTheScreen();
  expect(queryButton('Stop 1')).toBeNull();
});

describe('check 9: test alarm', () => {
  async function startTestAlarm() {
    const app = await renderApp();
    await openTab('Settings');
    await pressButton('Test alarm');
    return app;
  }

  test('plays for 10 s', async () => {
    const app = await startTestAlarm();

    await app.advanceSeconds(9);
    expect(app.isSoundPlaying).toBe(true);
    expect(app.platform.vibration.isVibrating).toBe(true);

    await app.advanceSeconds(1);
    expect(app.isSoundPlaying).toBe(false);
    expect(app.platform.vibration.isVibrating).toBe(false);
  });

  test('stops when Stop is tapped', async () => {
    const app = await startTestAlarm();

    await pressButton('Stop');

    expect(app.isSoundPlaying).toBe(false);
    expect(app.platform.vibration.isVibrating).toBe(false);
  });
});

test('check 10: denied background', async () => {
  const platform = new FakePlatform();
  platform.permissions.status.locationAlways = false;
  const app = await renderApp({ platform });
  await tapMap();

  await pressButton('Start trip');
  await pressButton('Open settings');

  expect(platform.permissions.openedSettings).toEqual(['locationAlways']);
  expect(app.status).toBeNull();
});

test('check 11: location off', async () => {
  const warning = "Location is off – your alarm can't work";
  const app = await renderTrip(5000);

  await runAndFlush(() => app.platform.setLocationServicesOn(false));
  await app.advanceSeconds(10);

  expect(app.platform.notifications.shown.get('locationOff')?.title).toBe(
    warning
  );
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('check 12: offline', async () => {
  const platform = new FakePlatform();
  platform.connectivity.setOnline(false);
  const app = await renderApp({ platform });
  await runAndFlush(() => app.services.places.addPlace(createPlaceInput()));

  await openTab('Places');
  await pressButton('Gym');
  await pressButton('Start trip');
  await app.emitFix(4200);

  expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('4.2 km')).toBeOnTheScreen();
});
