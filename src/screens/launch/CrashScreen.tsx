// Replaces the screens after a render error. The trip runs on regardless, so
// this keeps Stop within reach.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { TripState } from '../../domain/trip';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useTripState } from '../../hooks/useTripState';
import { SPACING } from '../../theme/metrics';

const MESSAGES_BY_TRIP_STATE: Record<TripState, string> = {
  armed: 'Your trip is still running, and your alarm will still ring.',
  alarming: 'Your alarm is ringing: you are near your stop.',
  ended: 'Your saved places and settings are safe.',
};

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { trip } = useServices();
  const tripState = useTripState() ?? 'ended';
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <IconCircle icon={TriangleAlert} tint="warning" size={72} />
        <AppText role="heading" variant="title" isCentred>
          Something went wrong
        </AppText>
        <AppText variant="body" color="secondaryText" isCentred>
          {MESSAGES_BY_TRIP_STATE[tripState]}
        </AppText>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        {tripState === 'alarming' ? (
          <Button label="Stop" onPress={trip.endTrip} />
        ) : (
          <Button label="Try again" onPress={resetErrorBoundary} />
        )}
        {tripState === 'armed' && (
          <Button
            label="Cancel trip"
            variant="secondaryDestructive"
            onPress={trip.endTrip}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.m,
    padding: SPACING.xl,
  },
  actions: { gap: SPACING.s, paddingHorizontal: SPACING.l },
});
