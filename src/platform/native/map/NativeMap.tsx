// Google Maps on Android and Apple Maps on iOS: the camera, taps and load events.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  type PoiClickEvent,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { normaliseName } from '../../../domain/names';
import type { MapTilesProps } from '../../views';
import { computePadding, computeRegion } from './camera';
import { DestinationMarker, PositionMarker } from './markers';

const CAMERA_DURATION_MS = 400;

interface NativeMapProps extends Omit<MapTilesProps, 'onError'> {
  height: number;
}

export function NativeMap({
  viewport,
  topInset,
  bottomInset,
  height,
  position,
  isPositionStale,
  destination,
  onPress,
  onLoad,
}: NativeMapProps): ReactElement {
  const { scheme } = useTheme();
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const mapRef = useRef<MapView>(null);
  const [readyCount, setReadyCount] = useState(0);
  const [initialRegion] = useState(() =>
    viewport ? computeRegion(viewport) : undefined
  );
  const isInteractive = onPress !== undefined;

  useEffect(() => {
    if (readyCount === 0 || !viewport) return;
    // Android runs a command before the prop updates of the same frame, and a
    // new mapPadding cancels the camera's animation.
    const frameId = requestAnimationFrame(() =>
      mapRef.current?.animateToRegion(computeRegion(viewport), durationMs)
    );
    return () => cancelAnimationFrame(frameId);
  }, [readyCount, viewport, topInset, bottomInset, height, durationMs]);

  function reportPress(coordinate: LatLng, name: string | null): void {
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude }, name);
  }

  function handleReady(): void {
    // Android recreates the map whenever its tab is shown again, which drops a
    // camera move to a pin that was picked on another tab.
    if (readyCount === 0 || destination) setReadyCount(count => count + 1);
    // Apple Maps never emits onMapLoaded.
    if (Platform.OS === 'ios') onLoad();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    reportPress(nativeEvent.coordinate, null);
  }

  /** Google Maps reports a tap on a station's icon here, not in onPress. */
  function handlePoiPress({ nativeEvent }: PoiClickEvent): void {
    // A name contains the line breaks of its label on the map.
    const name = normaliseName(nativeEvent.name);
    reportPress(nativeEvent.coordinate, name || null);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={computePadding(topInset, bottomInset, height)}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      poiClickEnabled
      onMapReady={handleReady}
      onMapLoaded={() => onLoad()}
      onPress={handlePress}
      onPoiClick={handlePoiPress}
    >
      {position && (
        <PositionMarker position={position} isStale={isPositionStale} />
      )}
      {destination && <DestinationMarker destination={destination} />}
    </MapView>
  );
}
