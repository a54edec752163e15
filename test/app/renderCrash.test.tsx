// A render error must neither stop a running trip nor hide Stop.

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  queryButton,
  queryHeading,
  renderApp,
  renderTrip,
} from '../support/appHarness';
import { throwError } from '../support/faults';
import { TEST_VIEWS } from '../support/testViews';

jest.useFakeTimers();

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

async function renderTripWithCrashedMap() {
  const MapTiles = jest.fn<null, []>(throwError);
  const app = await renderApp({ views: { ...TEST_VIEWS, MapTiles } });
  await app.startTrip(5000);
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  return { app, MapTiles };
}

test('after Active Trip crashes, the alarm still rings and shows', async () => {
  const { app } = await renderTripWithCrashedMap();

  await app.emitFix(900);

  expect(app.isSoundPlaying).toBe(true);
  expect(screen.getByText("You're nearly there")).toBeOnTheScreen();
});

test('after Active Trip crashes, the trip can be cancelled', async () => {
  const { app } = await renderTripWithCrashedMap();

  await pressButton('Cancel trip');

  expect(app.status?.state).toBe('ended');
});

test('"Try again" returns to the running trip', async () => {
  const { MapTiles } = await renderTripWithCrashedMap();
  MapTiles.mockReturnValue(null);

  await pressButton('Try again');

  expect(queryButton('Minimise trip')).toBeOnTheScreen();
});

test('after the Alarm screen crashes, Stop still stops the alarm', async () => {
  const app = await renderTrip(2000);
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockImplementation(throwError);
  await app.emitFix(900);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockReset();
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  expect(app.isSoundPlaying).toBe(true);

  await pressButton('Stop');

  expect(app.isSoundPlaying).toBe(false);
});
