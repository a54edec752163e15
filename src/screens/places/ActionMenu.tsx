// A row's actions, in a card at the bottom of the screen.

import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DialogBody } from '../../components/DialogBody';
import { Overlay } from '../../components/Overlay';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { RowAction } from './rowAction';

interface Props {
  title: string;
  actions: RowAction[];
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: Props): ReactNode {
  return (
    <Overlay label={title} alignment="flex-end" onDismiss={onClose}>
      <DialogBody
        title={title}
        actions={[{ label: 'Cancel', variant: 'secondary', onPress: onClose }]}
      >
        <Card>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <Touchable
              key={label}
              label={label}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Row
                icon={icon}
                title={label}
                tint={isDestructive ? 'error' : 'accent'}
                titleColor={isDestructive ? 'error' : 'text'}
              />
            </Touchable>
          ))}
        </Card>
      </DialogBody>
    </Overlay>
  );
}
