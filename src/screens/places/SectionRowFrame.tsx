// One row's slice of a card, since a virtualised list cannot wrap a section.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowSeparator } from '../../components/RowSeparator';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS } from '../../theme/metrics';
import { getCardStyle } from '../../theme/surfaces';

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
        getCardStyle(colors),
        isFirst ? styles.closedTop : styles.openTop,
        isLast ? styles.closedBottom : styles.openBottom,
      ]}
    >
      {!isFirst && <RowSeparator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  openTop: { borderTopWidth: 0 },
  openBottom: { borderBottomWidth: 0 },
  closedTop: {
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  closedBottom: {
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
});
