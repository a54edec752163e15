// Asks before the Trip Setup form discards typed text or replaces a place.

import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import {
  PLACE_KIND_ICONS,
  PLACE_KIND_NAMES,
} from '../../components/placeKinds';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { MAX_PLACE_COUNT } from '../../domain/places';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { useTripDraftSubmit } from '../../hooks/useTripDraftSubmit';

export function DraftQuestionDialog(): ReactNode {
  const draftStore = useTripDraftStore();
  const question = useStore(draftStore, state => state.question);
  const { editDraft, setDraft } = useTripDraftActions();
  const { submitDraft, submitReplacingPlace } = useTripDraftSubmit();

  function handleCancel(): void {
    draftStore.setState({ question: null });
  }

  function handleStartWithoutSaving(): void {
    editDraft({ saveKind: null });
    submitDraft('start');
  }

  if (!question) return null;
  if (question.type === 'discardName') {
    return (
      <ConfirmDialog
        icon={Pencil}
        title="Discard this stop?"
        message="The name you typed hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => setDraft(question.nextDraft)}
        onCancel={handleCancel}
      />
    );
  }

  const { conflict, intent } = question;
  if (conflict.type === 'limitReached') {
    return (
      <Dialog
        icon={Bookmark}
        tint="warning"
        title="No room for another place"
        message={`Dozeline keeps up to ${MAX_PLACE_COUNT}. Delete one in Places to save this one.`}
        actions={
          intent === 'start'
            ? [
                {
                  label: 'Start without saving',
                  onPress: handleStartWithoutSaving,
                },
                { label: 'Cancel', onPress: handleCancel },
              ]
            : [{ label: 'OK', onPress: handleCancel }]
        }
        onDismiss={handleCancel}
      />
    );
  }

  const { existing } = conflict;
  const kindName = PLACE_KIND_NAMES[existing.kind];
  return (
    <ConfirmDialog
      icon={PLACE_KIND_ICONS[existing.kind]}
      title={`Replace ${kindName}?`}
      message={`You can have one ${kindName}. This stop will replace “${existing.name}”.`}
      confirmLabel="Replace"
      onConfirm={() => submitReplacingPlace(existing, intent)}
      onCancel={handleCancel}
    />
  );
}
