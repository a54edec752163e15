// The questions that a launch can raise, one at a time.

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { ResumeDialog } from './ResumeDialog';
import { UnreadableDataDialog } from './UnreadableDataDialog';

export function LaunchDialogs(): ReactNode {
  const { preflight, storage, trip } = useServices();
  const interruptedTrip = useStore(trip.store, state => state.interruptedTrip);
  const hasPrompt = useStore(preflight.store, state => state.prompt !== null);
  const hasReadProblem = useStore(
    storage.store,
    state => state.readProblems.length > 0
  );

  if (hasPrompt) return null;
  if (interruptedTrip) {
    return <ResumeDialog interruptedTrip={interruptedTrip} />;
  }
  return hasReadProblem ? <UnreadableDataDialog /> : null;
}
