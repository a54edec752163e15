// The armed trip. Each part selects its own data, so a fix renders only the
// parts that it changes.

import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useBackPress } from '../../hooks/useBackPress';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACING } from '../../theme/metrics';
import { ActiveTripHeader } from './ActiveTripHeader';
import { LiveDistance } from './LiveDistance';
import { ProgressLine } from './ProgressLine';
import { TrackingDetails } from './TrackingDetails';
import { TrackingWarning } from './TrackingWarning';
import { TripMap } from './TripMap';

export function ActiveTripScreen(): ReactNode {
  const { trip } = useServices();
  const paddingBottom = useBottomPadding();
  const isCompact = useIsCompact();
  const gap = isCompact ? SPACING.s : SPACING.m;
  const [isConfirming, setIsConfirming] = useState(false);

  function handleMinimise(): void {
    trip.setMinimised(true);
  }
  useBackPress(handleMinimise);

  return (
    <Screen>
      <ActiveTripHeader onMinimise={handleMinimise} />
      <ScrollView
        contentContainerStyle={[styles.content, { gap }]}
        alwaysBounceVertical={false}
      >
        {/* On a short screen a warning further down would be out of view. */}
        {isCompact && <TrackingWarning />}
        <LiveDistance />
        <ProgressLine />
        {!isCompact && <TrackingWarning />}
        <TripMap />
        <TrackingDetails />
      </ScrollView>
      <View style={[styles.footer, { paddingTop: gap, paddingBottom }]}>
        <Button
          label="Cancel trip"
          variant="secondaryDestructive"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          icon={BellOff}
          title="Cancel this trip?"
          message="Dozeline will stop tracking, and your alarm won't ring."
          confirmLabel="Cancel trip"
          cancelLabel="Keep trip"
          isDestructive
          onConfirm={trip.endTrip}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.l },
  footer: { paddingHorizontal: SPACING.l },
});
