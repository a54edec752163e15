// Chooses the area that a map's camera shows.

import {
  computeDistanceM,
  normaliseLongitude,
  type Circle,
  type Coordinates,
} from './geo';

const PADDING_FACTOR = 1.2;
/** Leaves room around the alert circle for the pin, which stands above it. */
const MIN_RADIUS_FACTOR = 1.5;

/** Returns a circle that holds the alert circle and, if given, `position`. */
export function computeViewport(
  destination: Circle,
  position: Coordinates | null
): Circle {
  const { lat, lon } = destination;
  const minRadiusM = destination.radiusM * MIN_RADIUS_FACTOR;
  const distanceM = position ? computeDistanceM(position, destination) : 0;
  if (!position || distanceM <= minRadiusM) {
    return { lat, lon, radiusM: minRadiusM * PADDING_FACTOR };
  }
  const fraction = (distanceM - minRadiusM) / (2 * distanceM);
  return {
    lat: lat + fraction * (position.lat - lat),
    lon: normaliseLongitude(
      lon + fraction * normaliseLongitude(position.lon - lon)
    ),
    radiusM: ((distanceM + minRadiusM) / 2) * PADDING_FACTOR,
  };
}
