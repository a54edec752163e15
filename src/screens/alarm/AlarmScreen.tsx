// The full-screen alarm: blue for an arrival, amber for the backup estimate.

import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import {
  describeAlarmDistance,
  getAlarmHeadline,
  getStopName,
} from '../../domain/tripText';
import { useBackPress } from '../../hooks/useBackPress';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useTripStatus } from '../../hooks/useTripStatus';
import { ALARM_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AlarmBackground } from './AlarmBackground';
import { PulsingBell } from './PulsingBell';

export function AlarmScreen(): ReactNode {
  const { trip } = useServices();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const reason = useTripStatus(status => status.alarmReason ?? 'arrival');
  const headline = useTripStatus(getAlarmHeadline);
  const name = useTripStatus(getStopName);
  const distance = useTripStatus(describeAlarmDistance);
  const isEstimate = reason === 'estimate';
  const { bottom: darkColor } = ALARM_COLORS[reason];

  // Only Stop leaves this screen.
  useBackPress(() => {});
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${headline}. ${name}`),
    [headline, name]
  );

  return (
    <View style={[styles.screen, { backgroundColor: darkColor }]}>
      <AlarmBackground reason={reason} />
      <ScrollView
        style={{ marginTop: paddingTop }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <PulsingBell />
        <View style={styles.text}>
          <AppText variant="subtitle" color="onButton" isCentred>
            {headline}
          </AppText>
          <AppText
            role="heading"
            variant="largeTitle"
            color="onButton"
            isCentred
          >
            {name}
          </AppText>
          <AppText
            variant={isEstimate ? 'body' : 'subtitle'}
            maxFontSizeMultiplier={1.3}
            color="onButton"
            isCentred
          >
            {distance}
          </AppText>
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Touchable
          label="Stop"
          haptic="impact"
          style={styles.stop}
          onPress={trip.endTrip}
        >
          <AppText variant="largeTitle" isCentred style={{ color: darkColor }}>
            Stop
          </AppText>
        </Touchable>
        {isEstimate && (
          <TextButton
            label="Not there yet, keep tracking"
            color="onButton"
            onPress={trip.snoozeBackupAlarm}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.l,
    padding: SPACING.l,
  },
  text: { gap: SPACING.s, paddingHorizontal: SPACING.s },
  actions: { gap: SPACING.m, paddingHorizontal: SPACING.l },
  stop: {
    justifyContent: 'center',
    minHeight: 92,
    borderRadius: 28,
    backgroundColor: ALARM_COLORS.foreground,
  },
});
