// The large heading of a tab.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

export function ScreenTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="largeTitle" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.m },
});
