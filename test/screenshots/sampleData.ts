// Places, recent stops and trips in the preview's simulated city.

import { LINES, listStops } from '../../dev/map/network';
import { convertToCoordinates } from '../../dev/map/projection';
import type { AlertRadiusM } from '../../src/domain/destination';
import {
  MAX_PLACE_COUNT,
  type Place,
  type PlaceKind,
} from '../../src/domain/places';
import type { RecentStop } from '../../src/domain/recentStops';
import { createTrip } from '../../src/domain/trip';

const MS_PER_HOUR = 3_600_000;
const STOPS = LINES.flatMap(listStops);
const OUTER_STOP_NAMES = ['Lakeside', 'Hillcrest', 'Southfield', 'Harbour'];

export const LONG_NAME = 'International Convention Centre Westgate';

function getStopCoordinates(name: string) {
  const stop = STOPS.find(candidate => candidate.name === name);
  if (!stop) throw new Error(`Unknown stop: name=${name}`);
  return convertToCoordinates(stop);
}

function createPlace(
  name: string,
  kind: PlaceKind,
  stopName: string,
  defaultRadiusM: AlertRadiusM
): Place {
  const createdAt = new Date().toISOString();
  return {
    ...getStopCoordinates(stopName),
    id: name,
    name,
    kind,
    defaultRadiusM,
    createdAt,
    updatedAt: createdAt,
  };
}

function createRecentStop(stopName: string, ageHours: number): RecentStop {
  return {
    ...getStopCoordinates(stopName),
    id: stopName,
    label: stopName,
    radiusM: 1000,
    usedAt: new Date(Date.now() - ageHours * MS_PER_HOUR).toISOString(),
  };
}

export const PLACES = [
  createPlace('Home', 'home', 'Mill Lane', 1000),
  createPlace('Work', 'work', 'Old Town', 500),
  createPlace('Airport', 'other', 'Airport', 2000),
];

export const MAX_PLACES = [
  ...PLACES,
  createPlace(LONG_NAME, 'other', 'Northgate', 1000),
  ...Array.from({ length: MAX_PLACE_COUNT }, (_, index) => {
    const name = OUTER_STOP_NAMES[index % OUTER_STOP_NAMES.length];
    return createPlace(`${name} ${index + 1}`, 'other', name, 1000);
  }),
].slice(0, MAX_PLACE_COUNT);

export const RECENT_STOPS = [
  createRecentStop('Elm Street', 2),
  createRecentStop('Central Station', 26),
  { ...createRecentStop('Harbour', 75), label: null },
];

export const ARMED_TRIP = createTrip(
  'trip',
  {
    ...getStopCoordinates('Central Station'),
    label: 'Central Station',
    radiusM: 1000,
  },
  Date.now()
);
