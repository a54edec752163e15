// A group of controls under its heading.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { SectionLabel } from './SectionLabel';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s },
});
