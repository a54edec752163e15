// The small map, which keeps the passenger and the alert circle in view.

import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MapPanel } from '../../components/MapPanel';
import { useServices } from '../../context/ServicesContext';
import { isDistanceStale } from '../../domain/tripStatus';
import { computeViewport } from '../../domain/viewport';
import { useTripStatus } from '../../hooks/useTripStatus';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';

export function TripMap(): ReactNode {
  const fix = useStore(useServices().position.store, state => state.fix);
  const isStale = useTripStatus(isDistanceStale);
  const destination = useTripStatus(({ lat, lon, radiusM }) => ({
    lat,
    lon,
    radiusM,
  }));
  const viewport = useMemo(
    () => computeViewport(destination, fix),
    [destination, fix]
  );

  return (
    <View style={styles.frame}>
      <MapPanel
        viewport={viewport}
        topInset={SPACING.m}
        bottomInset={0}
        position={fix}
        isPositionStale={isStale}
        destination={destination}
        offlineHint="Your alarm works without it."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 116,
    borderRadius: CORNER_RADIUS.card,
    overflow: 'hidden',
  },
});
