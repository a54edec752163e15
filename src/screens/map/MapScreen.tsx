// The home tab: a full-screen map under floating chips and banners, and the ad.

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePositionPolling } from '../../hooks/usePositionPolling';
import { HealthBanner } from './HealthBanner';
import { ShortcutChips } from './ShortcutChips';
import { StopPickerMap } from './StopPickerMap';

/** When the alert circle is drawn small, the pin stands taller than it. */
const PIN_CLEARANCE = 28;

export function MapScreen(): ReactNode {
  const { views } = useServices();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const draftStore = useTripDraftStore();
  const isSheetOpen = useStore(draftStore, ({ draft }) => draft !== null);
  const sheetHeight = useStore(draftStore, state => state.sheetHeight);
  const [mapHeight, setMapHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const heightBelowMap = useSafeAreaFrame().height - mapHeight;
  usePositionPolling();

  return (
    <View style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
      >
        <StopPickerMap
          topInset={headerHeight + (isSheetOpen ? PIN_CLEARANCE : 0)}
          bottomInset={Math.max(0, sheetHeight - heightBelowMap)}
        />
        <View
          style={[styles.header, { paddingTop: insets.top }]}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {!(isSheetOpen && isCompact) && <ShortcutChips />}
          <HealthBanner isSheetOpen={isSheetOpen} />
        </View>
      </View>
      <View aria-hidden={isSheetOpen}>
        <views.AdSlot />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});
