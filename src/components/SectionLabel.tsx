// The uppercase heading of a group of controls.

import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="section" color="secondaryText">
      {children}
    </AppText>
  );
}
