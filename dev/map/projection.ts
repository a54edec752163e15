// Converts between coordinates and the flat plane of the simulated city, whose
// axes point east (x) and north (y), in kilometres.

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../src/domain/geo';

const ORIGIN: Coordinates = { lat: 52.34, lon: 4.87 };
const KM_PER_LAT_DEGREE = METRES_PER_DEGREE / 1000;
const KM_PER_LON_DEGREE =
  KM_PER_LAT_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

export interface Point {
  x: number;
  y: number;
}

export function convertToPoint({ lat, lon }: Coordinates): Point {
  return {
    x: (lon - ORIGIN.lon) * KM_PER_LON_DEGREE,
    y: (lat - ORIGIN.lat) * KM_PER_LAT_DEGREE,
  };
}

export function convertToCoordinates({ x, y }: Point): Coordinates {
  return {
    lat: ORIGIN.lat + y / KM_PER_LAT_DEGREE,
    lon: ORIGIN.lon + x / KM_PER_LON_DEGREE,
  };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the point at `distance` from `from`, in the direction of `to`. */
export function movePoint(from: Point, to: Point, distance: number): Point {
  const fraction = distance / measureDistance(from, to);
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
