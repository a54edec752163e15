// The preview's MapTiles. It loads no tiles, and draws the simulated city once
// it knows its size.

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapTilesProps } from '../../src/platform/views';
import { useControls } from '../preview/controls';
import type { Size } from './camera';
import { MapSurface } from './MapSurface';

export function FakeMapTiles(props: MapTilesProps): ReactElement {
  const { onLoad } = props;
  const [size, setSize] = useState<Size | null>(null);
  const crashesMap = useControls(controls => controls.crashesMap);
  useEffect(() => onLoad(), [onLoad]);
  if (crashesMap) throw new Error('Simulated render error: crashesMap=true');

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen measures zero, which must not move the camera.
    const isHidden = width === 0 || height === 0;
    const isUnchanged = width === size?.width && height === size.height;
    if (!isHidden && !isUnchanged) setSize({ width, height });
  }

  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <MapSurface {...props} size={size} />}
    </View>
  );
}
