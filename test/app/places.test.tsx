// The Places tab: editing saved places and removing recent stops.

import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  runAndFlush,
} from '../support/appHarness';
import { createPoint, STOP } from '../support/geography';
import { createPlaceInput, listPlaceNames } from '../support/places';
import { getStoredData } from '../support/storedData';

jest.useFakeTimers();

const NO_RECENTS_TEXT = 'Your recent stops will appear here.';

/** Gym is saved, and Harbour and Airport are recent. */
async function renderPlacesTab() {
  const app = await renderApp();
  const { places, recentStops } = app.services;
  await runAndFlush(() => {
    places.addPlace(createPlaceInput());
    recentStops.recordStop({ ...STOP, ...createPoint(8000), label: 'Airport' });
    recentStops.recordStop({ ...STOP, ...createPoint(9000), label: 'Harbour' });
  });
  await openTab('Places');
  return app;
}

async function chooseAction(rowTitle: string, actionLabel: string) {
  await pressButton(`Options for ${rowTitle}`);
  await pressButton(actionLabel);
}

test('a fresh install shows both empty states', async () => {
  await renderApp();

  await openTab('Places');

  expect(
    screen.getByText('No saved places yet. Save one from the map.')
  ).toBeOnTheScreen();
  expect(screen.getByText(NO_RECENTS_TEXT)).toBeOnTheScreen();
});

describe('a saved place', () => {
  test('can be renamed', async () => {
    await renderPlacesTab();
    await chooseAction('Gym', 'Rename');

    await enterText('Place name', 'Pool');
    await pressButton('Save');

    expect(queryButton('Pool')).toBeOnTheScreen();
    expect(queryButton('Gym')).toBeNull();
  });

  test('cannot be given a blank name', async () => {
    const app = await renderPlacesTab();
    await chooseAction('Gym', 'Rename');

    await enterText('Place name', ' ');
    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: 'Give this place a name.' })
    ).toBeOnTheScreen();
    expect(listPlaceNames(app.services)).toEqual(['Gym']);
  });

  test('can be given another alert distance', async () => {
    await renderPlacesTab();
    await chooseAction('Gym', 'Change alert distance');

    await pressControl('radio', '2 km');
    await pressButton('Done');

    expect(screen.getByText('5.0 km away · alert at 2 km')).toBeOnTheScreen();
  });

  test('is restored by Undo after Delete', async () => {
    const app = await renderPlacesTab();
    const storedPlaces = getStoredData(app.platform, 'places');
    await chooseAction('Gym', 'Delete');
    expect(queryButton('Gym')).toBeNull();

    await pressButton('Undo');

    expect(queryButton('Gym')).toBeOnTheScreen();
    expect(getStoredData(app.platform, 'places')).toEqual(storedPlaces);
  });
});

describe('a recent stop', () => {
  test('shows how long ago it was used', async () => {
    const app = await renderPlacesTab();
    await openTab('Map');

    app.platform.clock.advance(2 * 3_600_000);
    await openTab('Places');

    expect(screen.getAllByText('2 hours ago · alert at 1 km')).toHaveLength(2);
  });

  test('can be removed alone', async () => {
    await renderPlacesTab();

    await chooseAction('Airport', 'Remove');

    expect(queryButton('Airport')).toBeNull();
    expect(queryButton('Harbour')).toBeOnTheScreen();
  });

  test('starts a repeat trip in two taps from the map', async () => {
    const app = await renderPlacesTab();
    await openTab('Map');

    await pressButton('Airport');
    await pressButton('Start trip');

    expect(app.status).toMatchObject({ state: 'armed', label: 'Airport' });
  });
});

test('"Clear recents" keeps the saved places', async () => {
  await renderPlacesTab();

  await pressButton('Clear recents');
  await pressButton('Clear');

  expect(screen.getByText(NO_RECENTS_TEXT)).toBeOnTheScreen();
  expect(queryButton('Gym')).toBeOnTheScreen();
});
