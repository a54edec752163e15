// The stop's name and the very large distance, which is grey when not live.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { splitDistance } from '../../domain/format';
import { isDistanceStale } from '../../domain/tripStatus';
import { describeProgress, getStopName } from '../../domain/tripText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTripStatus } from '../../hooks/useTripStatus';
import { SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';

const UNKNOWN_DISTANCE = { value: '–.–', unit: 'km' };
const COMPACT_SCALE = 0.7;
/** Widths in points at full size, for fitting a long distance on one line. */
const DIGIT_WIDTH = 56;
const UNIT_AND_MARGIN_WIDTH = 100;

export function LiveDistance(): ReactNode {
  const name = useTripStatus(getStopName);
  const progress = useTripStatus(describeProgress);
  const isStale = useTripStatus(isDistanceStale);
  const distance = useTripStatus(({ distanceM }) =>
    distanceM === null ? null : splitDistance(distanceM)
  );
  const { value, unit } = distance ?? UNKNOWN_DISTANCE;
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
    <View>
      <AppText variant="section" color="secondaryText">
        Heading to
      </AppText>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <View
        accessible
        aria-label={distance ? `${value} ${unit}` : 'Distance unknown'}
        style={styles.distance}
      >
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
      <AppText variant="body" color="secondaryText">
        {progress}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.s },
});
