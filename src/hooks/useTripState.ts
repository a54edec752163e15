// The state of the latest trip, without its frequently changing progress.

import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { TripState } from '../domain/trip';

export function useTripState(): TripState | null {
  const { trip } = useServices();
  return useStore(trip.store, ({ status }) => status?.state ?? null);
}
