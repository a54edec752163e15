// What the passenger sees after a kill, and when storage fails.

import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  renderApp,
  renderTrip,
} from '../support/appHarness';
import {
  createPlatformWithRecord,
  getStoredData,
  readFixture,
} from '../support/storedData';

jest.useFakeTimers();

describe('after a kill', () => {
  test('Resume reopens the armed trip', async () => {
    const killedApp = await renderTrip(6000);
    await killedApp.killAndRelaunch(120);

    await pressButton('Resume');

    expect(queryHeading('Central Station')).toBeOnTheScreen();
    expect(screen.getByLabelText('6.0 km')).toBeOnTheScreen();
  });

  test('"End trip" ends it and shows the map', async () => {
    const killedApp = await renderTrip(6000);
    const app = await killedApp.killAndRelaunch(120);

    await pressButton('End trip');

    expect(getStoredData(app.platform, 'activeTrip')).toMatchObject({
      state: 'ended',
    });
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('a Resume that is blocked and dismissed is offered again', async () => {
    const killedApp = await renderTrip(6000);
    killedApp.platform.permissions.status.preciseLocation = false;
    await killedApp.killAndRelaunch();

    await pressButton('Resume');
    await pressButton('Not now');

    expect(queryHeading('Resume your trip?')).toBeOnTheScreen();
  });

  test('an alarming trip shows the Alarm screen and rings again', async () => {
    const killedApp = await renderTrip(2000);
    await killedApp.emitFix(900);

    const app = await killedApp.killAndRelaunch();

    expect(queryButton('Stop')).toBeOnTheScreen();
    expect(app.isSoundPlaying).toBe(true);
  });
});

describe('when the UI mounts again in a running process', () => {
  test('an armed trip opens without a question', async () => {
    const app = await renderTrip(6000);
    screen.unmount();

    await app.mountApp();

    expect(queryButton('Cancel trip')).toBeOnTheScreen();
  });

  test('a minimised trip opens too', async () => {
    const app = await renderTrip(6000);
    await pressButton('Minimise trip');
    screen.unmount();

    await app.mountApp();

    expect(queryButton('Cancel trip')).toBeOnTheScreen();
  });

  test('Stop silences an alarm that began meanwhile', async () => {
    const app = await renderTrip(2000);
    screen.unmount();
    await app.emitFix(900);
    await app.mountApp();

    await pressButton('Stop');

    expect(app.isSoundPlaying).toBe(false);
  });
});

describe('stored data', () => {
  test.each([
    ['{"version":1,"data":[', /saved places was damaged/],
    [
      '{"version":2,"data":[]}',
      /newer version of Dozeline stored your saved places/,
    ],
  ])('%s is explained', async (text, expected) => {
    await renderApp({ platform: createPlatformWithRecord('places', text) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('that is unreadable at first appears after "Try again"', async () => {
    const platform = createPlatformWithRecord('places', readFixture('places'));
    platform.storage.failsReads = true;
    await renderApp({ platform });
    platform.storage.failsReads = false;

    await pressButton('Try again');

    expect(queryButton('Home')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function renderUnsavedChange() {
    const app = await renderApp();
    app.platform.storage.failsWrites = true;
    await openTab('Settings');
    await pressControl('radio', '2 km');
    return app;
  }

  test('shows an error and keeps the change', async () => {
    await renderUnsavedChange();

    expect(
      screen.getByRole('alert', { name: /Couldn't save/ })
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '2 km' })).toBeChecked();
  });

  test('is stored by Retry', async () => {
    const { platform } = await renderUnsavedChange();
    platform.storage.failsWrites = false;

    await pressButton('Retry');

    expect(getStoredData(platform, 'settings')).toMatchObject({
      defaultRadiusM: 2000,
    });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows the error again if Retry fails too', async () => {
    await renderUnsavedChange();

    await pressButton('Retry');

    expect(
      screen.getByRole('alert', { name: /Couldn't save/ })
    ).toBeOnTheScreen();
  });
});

test("the write notice's Retry also offers a trip that it reads for the first time", async () => {
  const platform = createPlatformWithRecord(
    'activeTrip',
    readFixture('activeTrip')
  );
  platform.storage.failsReads = true;
  await renderApp({ platform });
  await pressButton('Continue');
  await openTab('Settings');
  await pressControl('radio', '2 km');
  platform.storage.failsReads = false;

  await pressButton('Retry');

  expect(queryHeading('Resume your trip?')).toBeOnTheScreen();
});
