// Whether location is on and the app may use it in the foreground.

import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useCanLocate(): boolean {
  const { health } = useServices();
  return useStore(
    health.store,
    ({ status }) =>
      status !== null && status.locationServicesOn && status.locationForeground
  );
}
