// Holds the Trip Setup form above the screens, so that the map and the Places
// tab can both open it. A store keeps each keystroke from rendering the map.

import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { SaveConflict } from '../domain/places';
import type { TripDraft } from '../domain/tripDraft';
import { useServices } from './ServicesContext';

export type DraftIntent = 'save' | 'start';

export type DraftQuestion =
  | { type: 'discardName'; nextDraft: TripDraft | null }
  | { type: 'saveConflict'; conflict: SaveConflict; intent: DraftIntent };

export interface TripDraftState {
  /** Null while the sheet is closed. */
  draft: TripDraft | null;
  nameError: string | null;
  question: DraftQuestion | null;
  /** Lets the map keep the pin above the sheet. */
  sheetHeight: number;
}

export const CLOSED_DRAFT_STATE: TripDraftState = {
  draft: null,
  nameError: null,
  question: null,
  sheetHeight: 0,
};

const TripDraftContext = createContext<StoreApi<TripDraftState> | null>(null);

export function TripDraftProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { trip } = useServices();
  const [store] = useState(() => createStore(() => CLOSED_DRAFT_STATE));

  useEffect(
    () =>
      trip.store.subscribe(({ status }, previous) => {
        const hasTripStarted = status?.id !== previous.status?.id;
        if (hasTripStarted) store.setState(CLOSED_DRAFT_STATE);
        // An alarm unmounts the sheet. A dialog that later mounted together
        // with the sheet would not receive Back.
        const hasStateChanged = status?.state !== previous.status?.state;
        if (hasStateChanged) store.setState({ question: null });
      }),
    [trip, store]
  );

  return <TripDraftContext value={store}>{children}</TripDraftContext>;
}

export function useTripDraftStore(): StoreApi<TripDraftState> {
  const store = useContext(TripDraftContext);
  if (!store) throw new Error('useTripDraftStore requires a TripDraftProvider');
  return store;
}
