// Saving, editing and deleting places.

import {
  addNumberedPlaces,
  createPlaceInput,
  listPlaceNames,
} from '../support/places';
import { launchServices } from '../support/serviceHarness';

const HOME = createPlaceInput({ name: 'Flat', kind: 'home' });

async function launchWithPlace(input = HOME) {
  const app = await launchServices();
  app.services.places.addPlace(input);
  const [place] = app.services.places.store.getState();
  if (!place) throw new Error(`addPlace saved nothing: name=${input.name}`);
  return { app, services: app.services, place };
}

test('Home comes first, then Work, then the others as saved', async () => {
  const { services } = await launchServices();

  addNumberedPlaces(services, 2);
  services.places.addPlace(createPlaceInput({ name: 'Office', kind: 'work' }));
  services.places.addPlace(HOME);

  expect(listPlaceNames(services)).toEqual([
    'Flat',
    'Office',
    'Place 1',
    'Place 2',
  ]);
});

test.each(['home', 'work'] as const)(
  'a second %s conflicts with the first',
  async kind => {
    const { services, place } = await launchWithPlace(
      createPlaceInput({ kind })
    );

    const conflict = services.places.addPlace(createPlaceInput({ kind }));

    expect(conflict).toEqual({ type: 'kindTaken', existing: place });
    expect(services.places.store.getState()).toEqual([place]);
  }
);

test('a 51st place is refused', async () => {
  const { services } = await launchServices();
  addNumberedPlaces(services, 50);

  const conflict = services.places.addPlace(createPlaceInput());

  expect(conflict).toEqual({ type: 'limitReached' });
  expect(listPlaceNames(services)).toHaveLength(50);
});

test('Home can be replaced when 50 places are saved', async () => {
  const { services, place } = await launchWithPlace();
  addNumberedPlaces(services, 49);
  const newHome = { ...HOME, name: 'House' };
  expect(services.places.addPlace(newHome)?.type).toBe('kindTaken');

  services.places.replacePlace(place.id, newHome);

  expect(services.places.store.getState()[0]).toMatchObject(newHome);
  expect(listPlaceNames(services)).toHaveLength(50);
});

test('an edit changes only the given field and updatedAt', async () => {
  const { app, services, place } = await launchWithPlace();
  await app.advanceSeconds(5);

  services.places.editPlace(place.id, { defaultRadiusM: 500 });

  expect(services.places.store.getState()).toEqual([
    { ...place, defaultRadiusM: 500, updatedAt: '2027-01-11T08:00:05.000Z' },
  ]);
});

describe('undoing a deletion', () => {
  test('restores the place at its index', async () => {
    const { app, services, place } = await launchWithPlace(createPlaceInput());
    await app.advanceSeconds(1);
    addNumberedPlaces(services, 1);
    services.places.deletePlace(place.id);

    services.places.restorePlace(place);

    expect(listPlaceNames(services)).toEqual(['Gym', 'Place 1']);
  });

  test('twice restores the place once', async () => {
    const { services, place } = await launchWithPlace(createPlaceInput());
    services.places.deletePlace(place.id);

    services.places.restorePlace(place);
    services.places.restorePlace(place);

    expect(listPlaceNames(services)).toEqual(['Gym']);
  });

  test('is refused once another Home has been saved', async () => {
    const { services, place } = await launchWithPlace();
    services.places.deletePlace(place.id);
    services.places.addPlace({ ...HOME, name: 'House' });

    expect(services.places.restorePlace(place)?.type).toBe('kindTaken');
  });
});
