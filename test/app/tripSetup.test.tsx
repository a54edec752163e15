// Picking a stop, the Trip Setup form, and saving a place from it.

import { fireEvent, screen } from '@testing-library/react-native';
import { FakePlatform } from '../fakes/fakePlatform';
import {
  enterText,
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
import {
  addNumberedPlaces,
  createPlaceInput,
  listPlaceNames,
} from '../support/places';

jest.useFakeTimers();

describe('picking a stop', () => {
  test('shows its coordinates and distance', async () => {
    await renderApp({ distanceM: 5000 });

    await tapMap();

    expect(screen.getByText('52.37888, 4.90028')).toBeOnTheScreen();
    expect(screen.getByText('5.0 km')).toBeOnTheScreen();
  });

  test.each([
    { lat: 91, lon: 0 },
    { lat: 0, lon: -181 },
    { lat: NaN, lon: 0 },
  ])('rejects ($lat, $lon) with a message', async point => {
    await renderApp();

    await tapMap(point);

    expect(
      screen.getByRole('alert', { name: /isn't on the map/ })
    ).toBeOnTheScreen();
    expect(queryButton('Start trip')).toBeNull();
  });

  test("elsewhere drops the previous point's name", async () => {
    await renderApp();
    await tapMap(STOP, 'Harbour');

    await tapMap(createPoint(9000));

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
  });

  test('elsewhere keeps a typed label', async () => {
    await renderApp();
    await tapMap();
    await enterText('Label', 'Dentist');

    await tapMap(createPoint(9000), 'Harbour');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dentist');
  });

  test('preselects the radius of the previous trip', async () => {
    const app = await renderTrip(5000, { radiusM: 2000 });
    await runAndFlush(app.services.trip.endTrip);

    await tapMap();

    expect(screen.getByRole('radio', { name: '2 km' })).toBeChecked();
  });

  test("from a chip fills in the place's name and radius", async () => {
    const app = await renderApp();
    await runAndFlush(() =>
      app.services.places.addPlace(createPlaceInput({ defaultRadiusM: 500 }))
    );

    await pressButton('Gym');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
    expect(screen.getByRole('radio', { name: '500 m' })).toBeChecked();
  });
});

describe('Start', () => {
  test('tapped twice starts one trip', async () => {
    const app = await renderApp();
    const startTrip = jest.spyOn(app.services.trip, 'startTrip');
    await tapMap();
    const button = screen.getByRole('button', { name: 'Start trip' });

    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(startTrip).toHaveBeenCalledTimes(1);
    expect(app.status?.state).toBe('armed');
  });

  test('is abandoned when the sheet is closed during the wait for a fix', async () => {
    const app = await renderApp({ distanceM: null });
    jest
      .spyOn(app.platform.location, 'getCurrentFix')
      .mockReturnValue(new Promise(() => {}));
    await tapMap();
    await pressButton('Start trip');

    await pressButton('Close');
    await app.advanceSeconds(11);

    expect(app.status).toBeNull();
  });

  test('returns to the form on "Change distance"', async () => {
    const app = await renderApp({ distanceM: 800 });
    await tapMap();
    await pressButton('Start trip');

    await pressButton('Change distance');
    await pressControl('radio', '500 m');
    await pressButton('Start trip');

    expect(app.status).toMatchObject({ state: 'armed', radiusM: 500 });
  });

  test('refuses a very long pasted label', async () => {
    const app = await renderApp();
    await tapMap();

    await enterText('Label', 'a'.repeat(10_000));
    await pressButton('Start trip');

    expect(
      screen.getByRole('alert', { name: /40 characters or fewer/ })
    ).toBeOnTheScreen();
    expect(app.status).toBeNull();
  });

  test.each([
    ['Replace trip', 'Harbour'],
    ['Keep current trip', 'Central Station'],
  ])(
    'during a trip, answered with "%s", leaves %s armed',
    async (answer, label) => {
      const app = await renderTrip(5000);
      await pressButton('Minimise trip');
      await tapMap(createPoint(9000), 'Harbour');
      await pressButton('Start trip');

      await pressButton(answer);

      expect(app.status).toMatchObject({ state: 'armed', label });
    }
  );
});

test('a typed label is not discarded without a question', async () => {
  await renderApp();
  await tapMap();
  await enterText('Label', 'Dentist');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dentist');
});

describe('Save place', () => {
  async function fillInPlace(name: string, kindName = 'Other') {
    await tapMap();
    await pressControl('switch', 'Save place');
    await pressControl('radio', kindName);
    await enterText('Place name', name);
  }

  test('saves without starting a trip', async () => {
    const app = await renderApp();
    await fillInPlace('  Dentist ');
    await pressControl('radio', '2 km');

    await pressButton('Save');

    expect(app.services.places.store.getState()).toMatchObject([
      {
        name: 'Dentist',
        kind: 'other',
        defaultRadiusM: 2000,
        lat: STOP.lat,
        lon: STOP.lon,
      },
    ]);
    expect(app.status).toBeNull();
  });

  test('requires a name', async () => {
    const app = await renderApp();
    await fillInPlace(' ');

    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: 'Give this place a name.' })
    ).toBeOnTheScreen();
    expect(listPlaceNames(app.services)).toEqual([]);
  });

  test('saves once when Start is blocked and tapped again', async () => {
    const app = await renderApp();
    app.platform.permissions.status.notifications = false;
    await fillInPlace('Dentist');

    await pressButton('Start trip');
    await pressButton('Not now');
    await pressButton('Start trip');

    expect(listPlaceNames(app.services)).toEqual(['Dentist']);
  });

  test.each([
    ['Replace', 'House'],
    ['Cancel', 'Flat'],
  ])(
    'a second Home, answered with "%s", leaves %s',
    async (answer, expectedName) => {
      const app = await renderApp();
      await runAndFlush(() =>
        app.services.places.addPlace(
          createPlaceInput({ ...createPoint(9000), name: 'Flat', kind: 'home' })
        )
      );
      await fillInPlace('House', 'Home');
      await pressButton('Save');
      expect(queryHeading('Replace Home?')).toBeOnTheScreen();

      await pressButton(answer);

      expect(listPlaceNames(app.services)).toEqual([expectedName]);
    }
  );

  test('at the 50-place limit offers to start without saving', async () => {
    const app = await renderApp();
    await runAndFlush(() => addNumberedPlaces(app.services, 50));
    await tapMap(createPoint(9000), 'Dentist');
    await pressControl('switch', 'Save place');
    await pressButton('Start trip');

    await pressButton('Start without saving');

    expect(app.status?.label).toBe('Dentist');
    expect(listPlaceNames(app.services)).toHaveLength(50);
  });

  test.each(['<b>Tom & Jo</b>', 'محطة مصر', 'Home 🏠👨‍👩‍👧‍👦'])(
    'edge case 18: %s shows as typed everywhere',
    async name => {
      const app = await renderApp();
      await fillInPlace(name);

      await pressButton('Start trip');
      expect(queryHeading(name)).toBeOnTheScreen();
      expect(app.platform.notifications.shown.get('tripStatus')?.title).toBe(
        `5.0 km to ${name}`
      );

      await app.emitFix(900);
      expect(queryHeading(name)).toBeOnTheScreen();
      expect(app.platform.notifications.shown.get('alarm')?.body).toBe(name);

      await pressButton('Stop');
      expect(screen.getByText(name)).toBeOnTheScreen();

      await openTab('Places');
      expect(screen.getAllByText(name)).toHaveLength(2);
    }
  );
});

describe('while Start waits for a position', () => {
  async function renderPendingStart() {
    const app = await renderApp({ distanceM: null });
    app.platform.location.getCurrentFix = () => new Promise(() => {});
    await tapMap();
    await pressButton('Start trip');
    return app;
  }

  test('a stray tap on the map neither cancels nor moves the trip', async () => {
    const app = await renderPendingStart();

    await tapMap(createPoint(3000));
    await app.advanceSeconds(10);

    expect(app.status).toMatchObject({ state: 'armed', lat: STOP.lat });
  });

  test('Close cancels the trip', async () => {
    const app = await renderPendingStart();

    await pressButton('Close');
    await app.advanceSeconds(10);

    expect(app.status).toBeNull();
  });
});

test('a place named Home is saved as Home by default', async () => {
  await renderApp();
  await tapMap();
  await enterText('Label', ' home');

  await pressControl('switch', 'Save place');

  expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
});

test('the battery warning stays in view while the sheet is open', async () => {
  const platform = new FakePlatform();
  platform.permissions.status.batteryOptimised = true;
  await renderApp({ platform });

  await tapMap();

  expect(screen.getByText('Battery optimisation is on')).toBeOnTheScreen();
});
