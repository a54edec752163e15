// What the app draws on the map. Google Maps aligns a marker by `anchor`, and
// Apple Maps by `centerOffset`. A marker's content must be one native view.

import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import {
  Circle as MapCircle,
  Marker,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';
import { DestinationPin, PIN_HEIGHT } from '../../../components/DestinationPin';
import { PositionDot } from '../../../components/PositionDot';
import { useTheme } from '../../../context/ThemeContext';
import type { Circle, Coordinates } from '../../../domain/geo';

/** Longer than the animation with which DestinationPin appears. */
const PIN_REDRAW_DELAY_MS = 500;

interface DestinationMarkerProps {
  destination: Circle;
}

interface PositionMarkerProps {
  position: Coordinates;
  isStale: boolean;
}

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function DestinationMarker({
  destination,
}: DestinationMarkerProps): ReactElement {
  const { colors } = useTheme();
  const coordinate = convertToLatLng(destination);
  const markerRef = useRef<MapMarker>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Android shows a bitmap of the content and updates it for only a few
    // frames, which would freeze the pin partway through its animation.
    const timerId = setTimeout(
      () => markerRef.current?.redraw(),
      PIN_REDRAW_DELAY_MS
    );
    return () => clearTimeout(timerId);
  }, []);

  return (
    <>
      <MapCircle
        center={coordinate}
        radius={destination.radiusM}
        fillColor={colors.accentOverlay}
        strokeColor={colors.accent}
        strokeWidth={2}
      />
      <Marker
        ref={markerRef}
        coordinate={coordinate}
        anchor={{ x: 0.5, y: 1 }}
        centerOffset={{ x: 0, y: -PIN_HEIGHT / 2 }}
        zIndex={2}
      >
        <View collapsable={false}>
          <DestinationPin />
        </View>
      </Marker>
    </>
  );
}

/** Replaces showsUserLocation, which runs its own high-accuracy request. */
export function PositionMarker({
  position,
  isStale,
}: PositionMarkerProps): ReactElement {
  return (
    <Marker
      // Android shows a bitmap of the content, which a change of colour alone
      // does not redraw.
      key={isStale ? 'stale' : 'live'}
      coordinate={convertToLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={1}
    >
      <View collapsable={false}>
        <PositionDot isStale={isStale} />
      </View>
    </Marker>
  );
}
