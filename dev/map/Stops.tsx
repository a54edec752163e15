// Draws the named stops that are in view. With `onPress`, each is a button.

import type { ReactElement, SVGProps } from 'react';
import { getSymbolScale, projectPoint, type Camera, type Size } from './camera';
import {
  INTERCHANGE,
  LINES,
  listStops,
  type LabelSide,
  type Stop,
} from './network';

const MIN_LABELLED_PIXELS_PER_KM = 22;
const LABEL_HALF_HEIGHT = 6;
const MAX_TOUCH_RADIUS = 22;
const TOUCH_RADIUS_KM = 0.6;

const LABEL_POSITIONS: Record<LabelSide, SVGProps<SVGTextElement>> = {
  left: { x: -14, y: 4, textAnchor: 'end' },
  right: { x: 14, y: 4 },
  topLeft: { x: -10, y: -7, textAnchor: 'end' },
  topRight: { x: 14, y: -13 },
  bottomRight: { x: 10, y: 15 },
};

const STOP_LINE_IDS = new Map(
  LINES.flatMap(line => listStops(line).map(stop => [stop, line.id] as const))
);

interface StopsProps {
  camera: Camera;
  size: Size;
  topInset: number;
  onPress?: (stop: Stop) => void;
}

export function Stops({
  camera,
  size,
  topInset,
  onPress,
}: StopsProps): ReactElement {
  const touchRadius = Math.min(
    MAX_TOUCH_RADIUS,
    TOUCH_RADIUS_KM * camera.pixelsPerKm
  );

  function getButtonProps(stop: Stop): SVGProps<SVGGElement> {
    if (!onPress) return { 'aria-hidden': true };
    return {
      role: 'button',
      tabIndex: 0,
      'aria-label': stop.name,
      onClick: event => {
        event.stopPropagation();
        onPress(stop);
      },
      onKeyDown: event => {
        if (event.key === 'Enter') onPress(stop);
      },
    };
  }

  return (
    <g>
      {[...STOP_LINE_IDS].map(([stop, lineId]) => {
        const { x, y } = projectPoint(camera, stop);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        const isInterchange = stop === INTERCHANGE;
        // A label under the app's chips or banner would show in fragments.
        const hasLabel =
          camera.pixelsPerKm >= MIN_LABELLED_PIXELS_PER_KM &&
          y > topInset + LABEL_HALF_HEIGHT;
        return (
          <g
            key={stop.name}
            className="map-stop"
            data-line={isInterchange ? 'interchange' : lineId}
            transform={`translate(${x} ${y})`}
            {...getButtonProps(stop)}
          >
            <circle r={touchRadius} fill="transparent" />
            <circle
              className="map-stop-marker"
              r={isInterchange ? 7 : 5.5}
              transform={`scale(${getSymbolScale(camera)})`}
            />
            {hasLabel && (
              <text {...LABEL_POSITIONS[stop.labelSide]}>{stop.name}</text>
            )}
          </g>
        );
      })}
    </g>
  );
}
