// The passenger's position on a map or progress line, grey when it is not live.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS } from '../theme/metrics';

export const POSITION_DOT_SIZE = 36;

export function PositionDot({ isStale }: { isStale: boolean }): ReactNode {
  const { colors } = useTheme();
  const haloColor = isStale ? colors.neutralOverlay : colors.accentOverlay;
  const dotColors = {
    backgroundColor: isStale ? colors.secondaryText : colors.button,
    borderColor: colors.onButton,
  };
  return (
    <View style={[styles.halo, { backgroundColor: haloColor }]}>
      <View style={[styles.dot, dotColors]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    borderRadius: CORNER_RADIUS.pill,
  },
  dot: {
    width: 19,
    height: 19,
    borderWidth: 3,
    borderRadius: CORNER_RADIUS.pill,
  },
});
