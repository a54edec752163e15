// The hint and the recentre button at the bottom of the map.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { useCanLocate } from '../../hooks/useCanLocate';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTripState } from '../../hooks/useTripState';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { getFloatingStyle } from '../../theme/surfaces';

interface Props {
  hasPosition: boolean;
  onRecentre: () => void;
}

/** Memoised, because its parent renders on every fix. */
export const MapControls = memo(function MapControls({
  hasPosition,
  onRecentre,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isLocating = useCanLocate() && !hasPosition;
  const isCompact = useIsCompact();
  const isTripArmed = useTripState() === 'armed';
  const floatingStyle = getFloatingStyle(colors);

  return (
    <View style={styles.controls}>
      <View style={[styles.hint, floatingStyle]}>
        <Icon icon={MapPin} color="accent" size={16} />
        <AppText variant={isCompact ? 'badge' : 'chip'} style={styles.hintText}>
          {isTripArmed
            ? 'Tap the map to change stop'
            : 'Tap the map to pick your stop'}
        </AppText>
      </View>
      {hasPosition && (
        <IconButton
          label="Centre on my position"
          icon={LocateFixed}
          color="accent"
          style={floatingStyle}
          onPress={onRecentre}
        />
      )}
      {isLocating && (
        <View
          accessible
          aria-label="Finding your position"
          style={[styles.spinner, floatingStyle]}
        >
          <ActivityIndicator color={colors.accent} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    // The map provider's logo and legal link must stay visible beneath this.
    bottom: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS.sheet,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
  spinner: {
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADIUS.pill,
  },
});
