// Explains a permission before the system asks for it. If the answer is no, or
// no prompt exists, it becomes the blocking explainer that opens settings.

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { isRuntimePermission, type BlockingIssue } from '../domain/health';
import { Dialog } from './Dialog';
import {
  BLOCKING_EXPLANATIONS,
  DIALOG_ICONS,
  PROMPT_EXPLANATIONS,
} from './healthText';

interface Props {
  issue: BlockingIssue;
  onDismiss: () => void;
}

export function PermissionDialog({ issue, onDismiss }: Props): ReactNode {
  const { health } = useServices();
  const prompted = useStore(health.store, state => state.promptedPermissions);
  const dismissAction = { label: 'Not now', onPress: onDismiss };
  const settingsAction = {
    label: 'Open settings',
    onPress: () => void health.openSettings(issue),
  };

  if (!isRuntimePermission(issue) || prompted.includes(issue)) {
    const { title, body } = BLOCKING_EXPLANATIONS[issue];
    return (
      <Dialog
        icon={DIALOG_ICONS[issue]}
        tint="warning"
        title={title}
        message={body}
        actions={[settingsAction, dismissAction]}
        onDismiss={onDismiss}
      />
    );
  }

  const { title, body } = PROMPT_EXPLANATIONS[issue];
  const promptAction = {
    label: 'Continue',
    onPress: () => void health.requestPermission(issue),
  };
  // "While using" may date from an earlier launch, and iOS prompts only once.
  const mayHaveRefused =
    issue === 'locationAlways' && !prompted.includes('locationForeground');
  return (
    <Dialog
      icon={DIALOG_ICONS[issue]}
      title={title}
      message={body}
      actions={
        mayHaveRefused
          ? [promptAction, settingsAction, dismissAction]
          : [promptAction, dismissAction]
      }
      onDismiss={onDismiss}
    />
  );
}
