// A dialog with one action and one way to decline it.

import type { ReactNode } from 'react';
import { Dialog } from './Dialog';
import type { DialogBodyProps } from './DialogBody';

interface Props extends Omit<DialogBodyProps, 'actions' | 'tint'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props): ReactNode {
  return (
    <Dialog
      {...dialogProps}
      tint={isDestructive ? 'error' : 'accent'}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: onConfirm,
        },
        { label: cancelLabel, onPress: onCancel },
      ]}
      onDismiss={onCancel}
    />
  );
}
