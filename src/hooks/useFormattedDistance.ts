// The live straight-line distance to a point, as text.

import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { formatDistance } from '../domain/format';
import { computeDistanceM, type Coordinates } from '../domain/geo';
import { isAccuracyUsable } from '../domain/locationFix';

/** Returns null while there is no current, usable position. */
export function useFormattedDistance(point: Coordinates): string | null {
  const { position } = useServices();
  return useStore(position.store, ({ fix, isStale }) =>
    fix && !isStale && isAccuracyUsable(fix.accuracyM)
      ? formatDistance(computeDistanceM(fix, point))
      : null
  );
}
