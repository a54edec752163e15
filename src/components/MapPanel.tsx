// The platform's map, under a placeholder while it is offline, slow or absent.
// The map stays mounted, so that a late load clears the placeholder.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import type { MapTilesProps } from '../platform/views';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const LOAD_TIMEOUT_MS = 10_000;

interface Props extends Omit<MapTilesProps, 'onLoad' | 'onError'> {
  /** Tells the passenger what still works without the map. */
  offlineHint: string;
  /** Shown over the map, but not over the placeholder. */
  children?: ReactNode;
}

export function MapPanel({
  offlineHint,
  children,
  ...mapProps
}: Props): ReactNode {
  const { device, views } = useServices();
  const { colors } = useTheme();
  const isOnline = useStore(device.store, state => state.isOnline);
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading'
  );
  const isUnavailable = !isOnline || loadState === 'failed';
  const placeholderStyle = {
    backgroundColor: colors.mapSurface,
    paddingTop: mapProps.topInset,
    paddingBottom: mapProps.bottomInset,
  };

  useEffect(() => {
    if (loadState !== 'loading') return;
    const timeout = setTimeout(() => setLoadState('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [loadState]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.mapSurface }]}>
      <View
        style={styles.panel}
        aria-hidden={isUnavailable}
        collapsable={false}
      >
        <views.MapTiles
          {...mapProps}
          onLoad={() => setLoadState('loaded')}
          onError={() => setLoadState('failed')}
        />
      </View>
      {isUnavailable ? (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.placeholder,
            placeholderStyle,
          ]}
        >
          <IconCircle icon={WifiOff} tint="neutral" size={48} />
          <View>
            <AppText variant="label" isCentred>
              Map needs a connection
            </AppText>
            <AppText variant="detail" color="secondaryText" isCentred>
              {offlineHint}
            </AppText>
          </View>
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.xl,
  },
});
