// The stop's name, the distance to it and the time until the alarm.

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { splitDistance } from '../../domain/format';
import { isDistanceStale } from '../../domain/tripStatus';
import { describeProgress, getStopName } from '../../domain/tripText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTripStatus } from '../../hooks/useTripStatus';
import { SPACING } from '../../theme/metrics';
import { DistanceFigure } from './DistanceFigure';

export function LiveDistance(): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const name = useTripStatus(getStopName);
  const progress = useTripStatus(describeProgress);
  const isStale = useTripStatus(isDistanceStale);
  const distance = useTripStatus(({ distanceM }) =>
    distanceM === null ? null : splitDistance(distanceM)
  );

  return (
    <View style={!isCompact && styles.spacious}>
      <AppText variant="section" color="secondaryText">
        Heading to
      </AppText>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      {distance ? (
        <>
          <DistanceFigure {...distance} isStale={isStale} />
          <AppText variant="body" color="secondaryText">
            {progress}
          </AppText>
        </>
      ) : (
        <View style={styles.searching}>
          <View aria-hidden>
            <ActivityIndicator color={colors.secondaryText} />
          </View>
          <AppText
            variant="largeTitle"
            color="secondaryText"
            style={styles.searchingText}
          >
            {progress}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingTop: SPACING.m, paddingBottom: SPACING.xs },
  searching: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: 96,
  },
  searchingText: { flex: 1 },
});
