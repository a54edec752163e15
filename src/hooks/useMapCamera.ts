// Chooses what the main map shows. The camera does not follow each fix, which
// would fight the passenger's own panning.

import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { computeDistanceM, type Circle } from '../domain/geo';
import { computeViewport } from '../domain/viewport';

const DEFAULT_RADIUS_M = 4000;
/** Framing a position farther than this would shrink the circle to a dot. */
const MAX_FRAMED_DISTANCE_M = 8000;

interface MapCamera {
  viewport: Circle | null;
  recentreCamera(): void;
}

export function useMapCamera(destination: Circle | null): MapCamera {
  const { position } = useServices();
  const [centre, setCentre] = useState(position.store.getState().fix);

  useEffect(
    () =>
      position.store.subscribe(({ fix, isStale }, previous) => {
        const hadLivePosition = previous.fix !== null && !previous.isStale;
        if (!isStale && !hadLivePosition) setCentre(fix);
      }),
    [position]
  );

  const viewport = useMemo(() => {
    if (!destination) {
      return (
        centre && {
          lat: centre.lat,
          lon: centre.lon,
          radiusM: DEFAULT_RADIUS_M,
        }
      );
    }
    const isNear =
      centre && computeDistanceM(centre, destination) <= MAX_FRAMED_DISTANCE_M;
    return computeViewport(destination, isNear ? centre : null);
  }, [centre, destination]);

  const recentreCamera = useCallback(() => {
    const { fix } = position.store.getState();
    // A copy moves the camera even if the fix is the same one.
    setCentre(fix && { ...fix });
  }, [position]);

  return { viewport, recentreCamera };
}
