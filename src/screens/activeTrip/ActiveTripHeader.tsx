// The minimise button and the two status pills.

import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import type { GpsStatus } from '../../domain/gpsStatus';
import { findCriticalIssue } from '../../domain/health';
import { useTripStatus } from '../../hooks/useTripStatus';
import type { ColorName } from '../../theme/colors';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';

const SIGNAL_BADGES: Record<
  GpsStatus | 'off',
  { text: string; color: ColorName }
> = {
  waiting: { text: 'Finding GPS', color: 'secondaryText' },
  good: { text: 'GPS Good', color: 'success' },
  fair: { text: 'GPS Fair', color: 'accent' },
  weak: { text: 'GPS Weak', color: 'warning' },
  lost: { text: 'GPS Lost', color: 'error' },
  off: { text: 'GPS Off', color: 'error' },
};

export function ActiveTripHeader({
  onMinimise,
}: {
  onMinimise: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const badge = useTripStatus(
    ({ isLocationOff, gpsStatus }) =>
      SIGNAL_BADGES[isLocationOff ? 'off' : gpsStatus]
  );
  const hasCriticalIssue = useStore(useServices().health.store, ({ status }) =>
    Boolean(status && findCriticalIssue(status))
  );
  const isUntracked = useTripStatus(
    ({ isLocationOff, gpsStatus, minutesUntilAlarm }) =>
      isLocationOff || (gpsStatus === 'lost' && minutesUntilAlarm === null)
  );
  const isAtRisk = hasCriticalIssue || isUntracked;
  const alarmColor = isAtRisk ? 'warning' : 'accent';
  const pillStyle = [styles.pill, { backgroundColor: colors.field }];

  return (
    <View style={styles.header}>
      <IconButton
        label="Minimise trip"
        icon={ChevronDown}
        color="text"
        style={styles.minimise}
        onPress={onMinimise}
      />
      <View style={pillStyle}>
        <Icon
          icon={isAtRisk ? BellOff : BellRing}
          color={alarmColor}
          size={16}
        />
        <AppText variant="badge" color={alarmColor}>
          {isAtRisk ? 'Alarm at risk' : 'Alarm set'}
        </AppText>
      </View>
      <View style={pillStyle}>
        <View style={[styles.dot, { backgroundColor: colors[badge.color] }]} />
        <AppText variant="badge" accessibilityLiveRegion="polite">
          {badge.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.s,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.l,
    paddingVertical: SPACING.xs,
  },
  minimise: { marginRight: 'auto' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: SPACING.m,
    borderRadius: CORNER_RADIUS.pill,
  },
  dot: { width: 9, height: 9, borderRadius: CORNER_RADIUS.pill },
});
