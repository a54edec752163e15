// The picked stop's coordinates and its live distance.

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { formatCoordinates } from '../../domain/format';
import type { Coordinates } from '../../domain/geo';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { SPACING } from '../../theme/metrics';

export function TripSetupHeader({ point }: { point: Coordinates }): ReactNode {
  const { closeDraft } = useTripDraftActions();
  const distance = useFormattedDistance(point);

  return (
    <View style={styles.header}>
      <View style={styles.stop}>
        <AppText role="heading" variant="title">
          Your stop
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {formatCoordinates(point)}
        </AppText>
      </View>
      <View style={styles.distance}>
        <AppText variant="title" color={distance ? 'accent' : 'secondaryText'}>
          {distance ?? '– km'}
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {distance ? 'in a straight line' : 'no position yet'}
        </AppText>
      </View>
      <IconButton
        label="Close"
        icon={X}
        style={styles.close}
        onPress={closeDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stop: { flex: 1 },
  distance: { alignItems: 'flex-end' },
  close: { marginRight: -SPACING.s },
});
