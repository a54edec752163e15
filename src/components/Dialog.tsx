// A question or notice above the screens. It is open while it is mounted.

import type { ReactNode } from 'react';
import { DialogBody, type DialogBodyProps } from './DialogBody';
import { Overlay } from './Overlay';

interface Props extends DialogBodyProps {
  onDismiss?: () => void;
}

export function Dialog({ onDismiss, ...bodyProps }: Props): ReactNode {
  return (
    <Overlay label={bodyProps.title} onDismiss={onDismiss}>
      <DialogBody {...bodyProps} />
    </Overlay>
  );
}
