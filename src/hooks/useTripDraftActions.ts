// Opens, edits and closes the Trip Setup form. While Start is pending, only
// closing the form has an effect, so that a stray touch cannot cancel the trip.

import { useServices } from '../context/ServicesContext';
import {
  CLOSED_DRAFT_STATE,
  useTripDraftStore,
} from '../context/TripDraftContext';
import type { Destination } from '../domain/destination';
import type { Coordinates } from '../domain/geo';
import { createDraft, moveDraft, type TripDraft } from '../domain/tripDraft';

interface TripDraftActions {
  openDestination(destination: Destination): void;
  dropPin(point: Coordinates, pointName: string | null): void;
  editDraft(changes: Partial<TripDraft>): void;
  closeDraft(): void;
  /** Unlike the other actions, this discards a typed name without asking. */
  setDraft(draft: TripDraft | null): void;
}

export function useTripDraftActions(): TripDraftActions {
  const { preflight, settings } = useServices();
  const store = useTripDraftStore();

  function isStartPending(): boolean {
    return preflight.store.getState().isPending;
  }

  function setDraft(draft: TripDraft | null): void {
    if (!draft) preflight.cancelAttempt();
    if (isStartPending()) return;
    store.setState(
      draft ? { draft, nameError: null, question: null } : CLOSED_DRAFT_STATE
    );
  }

  function replaceDraft(nextDraft: TripDraft | null): void {
    if (store.getState().draft?.hasUnsavedName) {
      store.setState({ question: { type: 'discardName', nextDraft } });
    } else {
      setDraft(nextDraft);
    }
  }

  return {
    setDraft,
    openDestination(destination) {
      if (!isStartPending()) replaceDraft(createDraft(destination));
    },
    closeDraft: () => replaceDraft(null),
    dropPin(point, pointName) {
      const { draft } = store.getState();
      const radiusM = settings.store.getState().lastRadiusM;
      setDraft(
        draft
          ? moveDraft(draft, point, pointName)
          : createDraft({ ...point, radiusM, label: pointName })
      );
    },
    editDraft(changes) {
      const { draft } = store.getState();
      if (draft) setDraft({ ...draft, ...changes });
    },
  };
}
