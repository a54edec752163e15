// The Trip Setup form: a stop that has been picked but not started yet.

import type { AlertRadiusM, Destination } from './destination';
import type { Coordinates } from './geo';
import { normaliseName, validateLabel, validatePlaceName } from './names';
import type { PlaceInput, PlaceKind } from './places';

export interface TripDraft {
  point: Coordinates;
  radiusM: AlertRadiusM;
  /** The trip's label, which is also the place's name if it is saved. */
  name: string;
  /** True while `name` holds text that the passenger typed and has not saved. */
  hasUnsavedName: boolean;
  /** The kind to save the stop as, or null while "Save place" is off. */
  saveKind: PlaceKind | null;
}

export function createDraft(destination: Destination): TripDraft {
  const { lat, lon, radiusM, label } = destination;
  return {
    point: { lat, lon },
    radiusM,
    name: label ?? '',
    hasUnsavedName: false,
    saveKind: null,
  };
}

/** Keeps a typed name, but not one that belonged to the previous point. */
export function moveDraft(
  draft: TripDraft,
  point: Coordinates,
  pointName: string | null
): TripDraft {
  const name = draft.hasUnsavedName ? draft.name : (pointName ?? '');
  return { ...draft, point, name };
}

export function validateDraftName({
  name,
  saveKind,
}: TripDraft): string | null {
  return saveKind ? validatePlaceName(name) : validateLabel(name);
}

export function convertDraftToDestination(draft: TripDraft): Destination {
  const label = normaliseName(draft.name) || null;
  return { ...draft.point, radiusM: draft.radiusM, label };
}

export function convertDraftToPlace(
  draft: TripDraft,
  kind: PlaceKind
): PlaceInput {
  const name = normaliseName(draft.name);
  return { ...draft.point, name, kind, defaultRadiusM: draft.radiusM };
}
