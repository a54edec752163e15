// One row's slice of a card, since a virtualised list cannot wrap a section.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowSeparator } from '../../components/RowSeparator';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS } from '../../theme/metrics';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function SectionRowFrame({
  isFirst,
  isLast,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.top,
        isLast && styles.bottom,
      ]}
    >
      {!isFirst && <RowSeparator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  top: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  bottom: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
});
