// Shows the question at which the pre-flight checks stopped.

import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { AUDIO_HINTS, DIALOG_ICONS } from '../../components/healthText';
import { PermissionDialog } from '../../components/PermissionDialog';
import { useServices } from '../../context/ServicesContext';
import { formatRadius } from '../../domain/format';

export function PreflightDialog(): ReactNode {
  const { health, preflight, trip } = useServices();
  const prompt = useStore(preflight.store, state => state.prompt);
  const armedLabel = useStore(trip.store, ({ status }) => status?.label);
  const handlers = {
    onConfirm: () => void preflight.confirmPrompt(),
    onCancel: preflight.cancelAttempt,
  };

  if (!prompt) return null;
  switch (prompt.type) {
    case 'blocked':
      return (
        <PermissionDialog issue={prompt.issue} onDismiss={handlers.onCancel} />
      );
    case 'healthUnknown':
      return (
        <ConfirmDialog
          icon={TriangleAlert}
          title="Couldn't check your permissions"
          message="Dozeline can't be sure that your alarm would ring, so the trip hasn't started."
          confirmLabel="Try again"
          {...handlers}
        />
      );
    case 'inaudible':
      return (
        <Dialog
          icon={DIALOG_ICONS[prompt.issue]}
          tint="warning"
          title={AUDIO_HINTS[prompt.issue].title}
          message={AUDIO_HINTS[prompt.issue].body}
          actions={[
            { label: 'Start anyway', onPress: handlers.onConfirm },
            {
              label: 'Open settings',
              onPress: () => void health.openSettings(prompt.issue),
            },
            { label: 'Cancel', onPress: handlers.onCancel },
          ]}
          onDismiss={handlers.onCancel}
        />
      );
    case 'replaceTrip':
      return (
        <ConfirmDialog
          icon={Repeat}
          title="Replace your current trip?"
          message={`The alarm for ${armedLabel ?? 'your current stop'} will be cancelled.`}
          confirmLabel="Replace trip"
          cancelLabel="Keep current trip"
          {...handlers}
        />
      );
    case 'alreadyWithin':
      return (
        <ConfirmDialog
          icon={MapPin}
          title={`You are already within ${formatRadius(prompt.radiusM)} of this stop`}
          message="The alarm would ring straight away."
          confirmLabel="Start anyway"
          cancelLabel="Change distance"
          {...handlers}
        />
      );
  }
}
