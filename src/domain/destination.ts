// The stop that a trip heads for, with the distance at which its alarm rings.

import type { Coordinates } from './geo';

export const ALERT_RADII_M = [500, 1000, 2000] as const;
export type AlertRadiusM = (typeof ALERT_RADII_M)[number];

export interface Destination extends Coordinates {
  label: string | null;
  radiusM: AlertRadiusM;
}
