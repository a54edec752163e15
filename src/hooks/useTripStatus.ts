// Selects from the trip's status, for components that exist only during a trip.

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import type { TripStatus } from '../domain/tripStatus';

/** Renders again only when the selection changes, compared shallowly. */
export function useTripStatus<Selection>(
  select: (status: TripStatus) => Selection
): Selection {
  const { trip } = useServices();
  return useStore(
    trip.store,
    useShallow(({ status }) => {
      if (!status) throw new Error('useTripStatus requires a started trip');
      return select(status);
    })
  );
}
