// The stop that tests travel to, and points at a known distance from it.

import type { Destination } from '../../src/domain/destination';
import { METRES_PER_DEGREE, type Coordinates } from '../../src/domain/geo';

export const STOP: Destination = {
  label: 'Central Station',
  lat: 52.37888,
  lon: 4.90028,
  radiusM: 1000,
};

/** Returns the point `distanceM` due south of `origin`. */
export function createPoint(
  distanceM: number,
  origin: Coordinates = STOP
): Coordinates {
  return { lat: origin.lat - distanceM / METRES_PER_DEGREE, lon: origin.lon };
}
