// The alert distance and the current tracking mode.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { formatRadius } from '../../domain/format';
import {
  TRACKING_INTERVALS_MS,
  type TrackingMode,
} from '../../domain/trackingMode';
import { useTripStatus } from '../../hooks/useTripStatus';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { getCardStyle } from '../../theme/surfaces';

const MODE_NAMES: Record<TrackingMode, string> = {
  coarse: 'Coarse',
  medium: 'Medium',
  precise: 'Precise',
};

export function TrackingDetails(): ReactNode {
  const { colors } = useTheme();
  const radiusM = useTripStatus(status => status.radiusM);
  const mode = useTripStatus(status => status.trackingMode);
  const intervalS = TRACKING_INTERVALS_MS[mode] / 1000;

  return (
    <View style={[styles.card, getCardStyle(colors)]}>
      <Detail name="Alert distance" value={formatRadius(radiusM)} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <Detail
        name="Tracking"
        value={`${MODE_NAMES[mode]} · every ${intervalS} s`}
      />
    </View>
  );
}

function Detail({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="detail" color="secondaryText">
        {name}
      </AppText>
      <AppText variant="chip">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.m,
    padding: SPACING.m,
    borderRadius: CORNER_RADIUS.card,
  },
  detail: { flexGrow: 1, flexShrink: 1, gap: 1 },
  divider: { width: StyleSheet.hairlineWidth },
});
