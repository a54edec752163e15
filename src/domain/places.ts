// Saved places and the limits on them.

import type { AlertRadiusM, Destination } from './destination';
import type { Coordinates } from './geo';

export const MAX_PLACE_COUNT = 50;

/** In display order. */
export const PLACE_KINDS = ['home', 'work', 'other'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface PlaceInput extends Coordinates {
  name: string;
  kind: PlaceKind;
  defaultRadiusM: AlertRadiusM;
}

export interface Place extends PlaceInput {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type SaveConflict =
  { type: 'kindTaken'; existing: Place } | { type: 'limitReached' };

/** Returns what prevents adding a place of `kind` to `places`. */
export function findSaveConflict(
  places: Place[],
  kind: PlaceKind
): SaveConflict | null {
  const existing =
    kind === 'other' ? undefined : places.find(place => place.kind === kind);
  if (existing) return { type: 'kindTaken', existing };
  return places.length >= MAX_PLACE_COUNT ? { type: 'limitReached' } : null;
}

/**
 * Orders Home, then Work, then the others from oldest to newest. A second Home
 * or Work, saved while the stored places were unreadable, becomes an Other.
 */
export function insertPlace(places: Place[], place: Place): Place[] {
  const isKindTaken =
    findSaveConflict(places, place.kind)?.type === 'kindTaken';
  const inserted: Place = isKindTaken ? { ...place, kind: 'other' } : place;
  return [...places, inserted].sort(
    (first, second) =>
      PLACE_KINDS.indexOf(first.kind) - PLACE_KINDS.indexOf(second.kind) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

export function convertPlaceToDestination(place: Place): Destination {
  const { name, lat, lon, defaultRadiusM } = place;
  return { label: name, lat, lon, radiusM: defaultRadiusM };
}
