// True from a tap on Start until the trip is armed or a check needs an answer.

import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsStarting(): boolean {
  const { preflight } = useServices();
  return useStore(
    preflight.store,
    ({ isPending, prompt }) => isPending && prompt === null
  );
}
