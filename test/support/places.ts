// Builds saved places for tests.

import type { PlaceInput } from '../../src/domain/places';
import type { Services } from '../../src/services/createServices';
import { STOP } from './geography';

export function createPlaceInput(
  changes: Partial<PlaceInput> = {}
): PlaceInput {
  const { lat, lon } = STOP;
  return {
    name: 'Gym',
    kind: 'other',
    lat,
    lon,
    defaultRadiusM: 1000,
    ...changes,
  };
}

/** Saves places named "Place 1" to "Place `count`". */
export function addNumberedPlaces({ places }: Services, count: number): void {
  for (let number = 1; number <= count; number += 1) {
    places.addPlace(createPlaceInput({ name: `Place ${number}` }));
  }
}

export function listPlaceNames({ places }: Services): string[] {
  return places.store.getState().map(place => place.name);
}
