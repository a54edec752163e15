// The trip as a line diagram: the passenger, the alert point and the stop.

import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { POSITION_DOT_SIZE, PositionDot } from '../../components/PositionDot';
import { useTheme } from '../../context/ThemeContext';
import { formatRadius } from '../../domain/format';
import { isDistanceStale, type TripStatus } from '../../domain/tripStatus';
import { useTripStatus } from '../../hooks/useTripStatus';
import { CORNER_RADIUS } from '../../theme/metrics';

/** Fixed, not to scale, so that on a long trip it stays clear of the stop. */
const ALERT_POINT_PERCENT = 80;
const LINE_HEIGHT = 8;
const MARKER_WIDTH = 64;

/** Returns how much of the way to the alert point is behind, from 0 to 100. */
function computeProgressPercent(status: TripStatus): number {
  const { distanceM, initialDistanceM, radiusM } = status;
  if (distanceM === null || initialDistanceM === null) return 0;
  if (distanceM <= radiusM) return 100;
  if (distanceM >= initialDistanceM) return 0;
  return Math.round(
    (100 * (initialDistanceM - distanceM)) / (initialDistanceM - radiusM)
  );
}

export function ProgressLine(): ReactNode {
  const { colors } = useTheme();
  const percent = useTripStatus(computeProgressPercent);
  const isStale = useTripStatus(isDistanceStale);
  const radiusM = useTripStatus(status => status.radiusM);
  const animatedPercent = useDerivedValue(() =>
    withTiming(percent, { duration: 600 })
  );
  const travelledStyle = useAnimatedStyle(() => ({
    width: `${(animatedPercent.get() * ALERT_POINT_PERCENT) / 100}%`,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress to the alarm"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.diagram}
    >
      <View style={[styles.line, { backgroundColor: colors.border }]}>
        <View style={[styles.alertZone, { backgroundColor: colors.accent }]} />
        <View style={[styles.marker, styles.alertMarker]}>
          <View style={[styles.alertPoint, { backgroundColor: colors.button }]}>
            <Icon icon={Bell} color="onButton" size={16} />
          </View>
          <MarkerLabel>{formatRadius(radiusM)}</MarkerLabel>
        </View>
        <View style={[styles.marker, styles.stopMarker]}>
          <View
            style={[
              styles.stop,
              { borderColor: colors.text, backgroundColor: colors.background },
            ]}
          />
          <MarkerLabel>Stop</MarkerLabel>
        </View>
        <Animated.View
          style={[
            styles.travelled,
            { backgroundColor: isStale ? colors.secondaryText : colors.accent },
            travelledStyle,
          ]}
        >
          <View style={styles.position}>
            <PositionDot isStale={isStale} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

function MarkerLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText
      variant="detail"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={styles.markerLabel}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  diagram: { height: 62, paddingTop: 16, paddingHorizontal: 14 },
  line: { height: LINE_HEIGHT, borderRadius: CORNER_RADIUS.pill },
  alertZone: {
    position: 'absolute',
    left: `${ALERT_POINT_PERCENT}%`,
    right: 0,
    height: LINE_HEIGHT,
    opacity: 0.3,
  },
  travelled: { height: LINE_HEIGHT, borderRadius: CORNER_RADIUS.pill },
  position: {
    position: 'absolute',
    top: (LINE_HEIGHT - POSITION_DOT_SIZE) / 2,
    right: -POSITION_DOT_SIZE / 2,
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_WIDTH,
    height: LINE_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
  },
  alertMarker: { left: `${ALERT_POINT_PERCENT}%` },
  stopMarker: { left: '100%' },
  markerLabel: { position: 'absolute', top: 26 },
  alertPoint: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: CORNER_RADIUS.pill,
  },
  stop: {
    width: 20,
    height: 20,
    borderWidth: 4,
    borderRadius: CORNER_RADIUS.pill,
  },
});
