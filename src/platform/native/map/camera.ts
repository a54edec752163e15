// Converts a viewport and its insets into values that both native maps accept.
// Each of them throws on a region or a padding that it cannot fit.

import type { EdgePadding, Region } from 'react-native-maps';
import {
  METRES_PER_DEGREE,
  normaliseLongitude,
  RADIANS_PER_DEGREE,
  type Circle,
} from '../../../domain/geo';

/** The Mercator projection ends here. */
const MAX_LAT = 85;
/** Google Maps reads a span of 360 degrees as zero. */
const MAX_LON_SPAN = 350;
const MIN_RADIUS_M = 50;
const MIN_VISIBLE_HEIGHT = 64;

function clamp(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

/** A region is a centre and a span, so it can cross the antimeridian. */
export function computeRegion({ lat, lon, radiusM }: Circle): Region {
  const halfLatSpan = Math.min(
    Math.max(radiusM, MIN_RADIUS_M) / METRES_PER_DEGREE,
    MAX_LAT
  );
  const parallelScale = Math.cos(clamp(lat, MAX_LAT) * RADIANS_PER_DEGREE);
  return {
    latitude: clamp(lat, MAX_LAT - halfLatSpan),
    longitude: normaliseLongitude(lon),
    latitudeDelta: 2 * halfLatSpan,
    longitudeDelta: Math.min((2 * halfLatSpan) / parallelScale, MAX_LON_SPAN),
  };
}

/** Shrinks insets that would cover the whole map, such as a sheet's. */
export function computePadding(
  topInset: number,
  bottomInset: number,
  mapHeight: number
): EdgePadding {
  const availableHeight = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const bottom = Math.min(bottomInset, availableHeight);
  const top = Math.min(topInset, availableHeight - bottom);
  return { top, bottom, left: 0, right: 0 };
}
