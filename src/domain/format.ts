// Formats distances, durations and coordinates for display.

import type { AlertRadiusM } from './destination';
import type { Coordinates } from './geo';

export interface DistanceParts {
  value: string;
  unit: 'm' | 'km';
}

/** Rounds before choosing the unit, so that 999.6 m becomes 1.0 km. */
export function splitDistance(distanceM: number): DistanceParts {
  const wholeMetres = Math.round(distanceM);
  return wholeMetres < 1000
    ? { value: String(wholeMetres), unit: 'm' }
    : { value: (distanceM / 1000).toFixed(1), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = splitDistance(distanceM);
  return `${value} ${unit}`;
}

export function formatRadius(radiusM: AlertRadiusM): string {
  return radiusM < 1000 ? `${radiusM} m` : `${radiusM / 1000} km`;
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
