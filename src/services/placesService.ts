// Adds, edits and deletes saved places.

import uuid from 'react-native-uuid';
import type { StoreApi } from 'zustand/vanilla';
import {
  findSaveConflict,
  insertPlace,
  type Place,
  type PlaceInput,
  type SaveConflict,
} from '../domain/places';
import type { Clock } from '../platform/time';
import type { StoredRecord } from './storage/storedRecord';

export interface PlacesService {
  store: StoreApi<Place[]>;
  /** Returns the conflict that prevented saving, or null once saved. */
  addPlace(input: PlaceInput): SaveConflict | null;
  replacePlace(existingId: string, input: PlaceInput): void;
  editPlace(
    id: string,
    changes: Partial<Pick<Place, 'name' | 'defaultRadiusM'>>
  ): void;
  deletePlace(id: string): void;
  /** Undoes a deletion, unless a place saved since then conflicts with it. */
  restorePlace(place: Place): SaveConflict | null;
}

export function createPlacesService(
  record: StoredRecord<Place[]>,
  clock: Clock
): PlacesService {
  function getTimestamp(): string {
    return new Date(clock.getWallTimeMs()).toISOString();
  }

  function createPlace(input: PlaceInput): Place {
    const createdAt = getTimestamp();
    return { ...input, id: uuid.v4(), createdAt, updatedAt: createdAt };
  }

  function insertUnlessConflicting(place: Place): SaveConflict | null {
    const conflict = findSaveConflict(record.store.getState(), place.kind);
    if (!conflict) record.update(places => insertPlace(places, place));
    return conflict;
  }

  return {
    store: record.store,
    addPlace: input => insertUnlessConflicting(createPlace(input)),
    restorePlace(place) {
      const isRestored = record.store
        .getState()
        .some(({ id }) => id === place.id);
      return isRestored ? null : insertUnlessConflicting(place);
    },
    replacePlace(existingId, input) {
      const place = createPlace(input);
      record.update(places =>
        insertPlace(
          places.filter(({ id }) => id !== existingId),
          place
        )
      );
    },
    editPlace(id, changes) {
      const updatedAt = getTimestamp();
      record.update(places =>
        places.map(place =>
          place.id === id ? { ...place, ...changes, updatedAt } : place
        )
      );
    },
    deletePlace: id =>
      record.update(places => places.filter(place => place.id !== id)),
  };
}
