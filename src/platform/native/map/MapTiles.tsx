// Mounts the platform's map once it is safe to: with a size and, on Android,
// with an API key. Google Maps crashes the process without either.

import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import NativeDeviceStatusAndroid from '../../specs/NativeDeviceStatusAndroid';
import type { MapTilesProps } from '../../views';
import { NativeMap } from './NativeMap';

function canShowMap(): boolean {
  // Apple Maps needs no key.
  return NativeDeviceStatusAndroid?.hasMapsApiKey() ?? true;
}

export function MapTiles({
  onError,
  ...mapProps
}: MapTilesProps): ReactElement {
  const { scheme } = useTheme();
  const [isSupported] = useState(canShowMap);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isSupported) onError();
  }, [isSupported, onError]);

  return (
    <View
      testID="map-tiles"
      style={StyleSheet.absoluteFill}
      pointerEvents={mapProps.onPress ? 'auto' : 'none'}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {isSupported && height > 0 && (
        <NativeMap
          // Google Maps reads its colour scheme only at creation.
          key={Platform.OS === 'android' ? scheme : undefined}
          height={height}
          {...mapProps}
        />
      )}
    </View>
  );
}
