// Submits the Trip Setup form: validates it, saves the place if asked to, and
// only then starts the trip.

import { Keyboard } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import {
  useTripDraftStore,
  type DraftIntent,
} from '../context/TripDraftContext';
import { normaliseName } from '../domain/names';
import type { Place } from '../domain/places';
import {
  convertDraftToDestination,
  convertDraftToPlace,
  validateDraftName,
  type TripDraft,
} from '../domain/tripDraft';
import { useTripDraftActions } from './useTripDraftActions';

interface TripDraftSubmit {
  submitDraft(intent: DraftIntent): void;
  submitReplacingPlace(existing: Place, intent: DraftIntent): void;
}

export function useTripDraftSubmit(): TripDraftSubmit {
  const { device, places, preflight } = useServices();
  const { setToast } = useToast();
  const { setDraft } = useTripDraftActions();
  const store = useTripDraftStore();

  function startTrip(draft: TripDraft): void {
    void preflight.requestStart(convertDraftToDestination(draft));
  }

  function handleSaved(draft: TripDraft, intent: DraftIntent): void {
    if (intent === 'start') {
      // If a check blocks this Start, the next one must not save again.
      setDraft({ ...draft, saveKind: null, hasUnsavedName: false });
      startTrip(draft);
    } else {
      setDraft(null);
      setToast({ text: `Saved ${normaliseName(draft.name)}` });
    }
  }

  return {
    submitDraft(intent) {
      const { draft } = store.getState();
      if (!draft) return;
      const nameError = validateDraftName(draft);
      if (nameError) {
        device.triggerHaptic('warning');
        store.setState({ nameError });
        return;
      }
      Keyboard.dismiss();
      if (!draft.saveKind) {
        startTrip(draft);
        return;
      }
      const conflict = places.addPlace(
        convertDraftToPlace(draft, draft.saveKind)
      );
      if (conflict) {
        store.setState({
          question: { type: 'saveConflict', conflict, intent },
        });
      } else {
        handleSaved(draft, intent);
      }
    },
    submitReplacingPlace(existing, intent) {
      const { draft } = store.getState();
      if (!draft) return;
      places.replacePlace(
        existing.id,
        convertDraftToPlace(draft, existing.kind)
      );
      handleSaved(draft, intent);
    },
  };
}
