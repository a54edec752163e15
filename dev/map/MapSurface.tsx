// The map at a known size: the diagram, the alert circle, the pin and the
// position, under one camera.

import type { CSSProperties, ReactElement } from 'react';
import { DestinationPin } from '../../src/components/DestinationPin';
import { PositionDot } from '../../src/components/PositionDot';
import { useTheme } from '../../src/context/ThemeContext';
import type { Coordinates } from '../../src/domain/geo';
import type { MapTilesProps } from '../../src/platform/views';
import { projectPoint, unprojectPixel, type Size } from './camera';
import { Diagram } from './Diagram';
import { convertToCoordinates, convertToPoint } from './projection';
import { Stops } from './Stops';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';

interface MapSurfaceProps extends MapTilesProps {
  size: Size;
}

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { size, position, isPositionStale, destination, onPress } = props;
  const { scheme, colors } = useTheme();
  const [camera, moveCamera] = useCamera(props, size);
  const gestures = useMapGestures(moveCamera, pixel =>
    onPress?.(convertToCoordinates(unprojectPixel(camera, pixel)), null)
  );

  function getTransform(coordinates: Coordinates): CSSProperties {
    const { x, y } = projectPoint(camera, convertToPoint(coordinates));
    return { transform: `translate(${x}px, ${y}px)` };
  }

  return (
    <div
      className="map"
      data-interactive={Boolean(onPress)}
      style={{ colorScheme: scheme, backgroundColor: colors.mapSurface }}
      {...(onPress && gestures)}
    >
      <svg width="100%" height="100%">
        <Diagram camera={camera} />
        {destination && (
          <circle
            style={getTransform(destination)}
            r={(destination.radiusM / 1000) * camera.pixelsPerKm}
            fill={colors.accentOverlay}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        )}
        <Stops
          camera={camera}
          size={size}
          topInset={props.topInset}
          onPress={
            onPress && (stop => onPress(convertToCoordinates(stop), stop.name))
          }
        />
      </svg>
      {position && (
        <div className="map-overlay" style={getTransform(position)}>
          <PositionDot isStale={isPositionStale} />
        </div>
      )}
      {destination && (
        <div
          key={`${destination.lat},${destination.lon}`}
          className="map-overlay map-pin"
          style={getTransform(destination)}
        >
          <DestinationPin />
        </div>
      )}
    </div>
  );
}
