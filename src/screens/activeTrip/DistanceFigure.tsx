// The very large distance, which is grey when it is not live.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import type { DistanceParts } from '../../domain/format';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';

const COMPACT_SCALE = 0.7;
/** Widths in points at full size, for fitting a long distance on one line. */
const DIGIT_WIDTH = 56;
const UNIT_AND_MARGIN_WIDTH = 100;

interface Props extends DistanceParts {
  isStale: boolean;
}

export function DistanceFigure({ value, unit, isStale }: Props): ReactNode {
  const { width } = useSafeAreaFrame();
  const scale = Math.min(
    useIsCompact() ? COMPACT_SCALE : 1,
    (width - UNIT_AND_MARGIN_WIDTH) / (value.length * DIGIT_WIDTH)
  );
  const { fontSize, lineHeight, letterSpacing } = TEXT_STYLES.distance;
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };

  return (
    <View accessible aria-label={`${value} ${unit}`} style={styles.figure}>
      <AppText
        variant="distance"
        color={isStale ? 'secondaryText' : 'text'}
        allowFontScaling={false}
        style={scaledStyle}
      >
        {value}
      </AppText>
      <AppText
        variant="largeTitle"
        color="secondaryText"
        allowFontScaling={false}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.s },
});
