// The two views that an entry point supplies: the map and the banner ad.

import type { ComponentType } from 'react';
import type { Circle, Coordinates } from '../domain/geo';

export interface MapTilesProps {
  /**
   * The area to fit between the insets. The camera moves whenever this object
   * or an inset changes. Null shows the map's default area.
   */
  viewport: Circle | null;
  /** Heights, in points, of what covers the map's top and bottom edges. */
  topInset: number;
  bottomInset: number;
  position: Coordinates | null;
  isPositionStale: boolean;
  /** Drawn as the pin and its alert circle. */
  destination: Circle | null;
  /**
   * `name` is that of the tapped station or landmark, if any. Without this
   * handler the map ignores all gestures.
   */
  onPress?: (point: Coordinates, name: string | null) => void;
  /** Called once the map has drawn its tiles. */
  onLoad: () => void;
  /** Called if this build cannot show a map at all. */
  onError: () => void;
}

export interface PlatformViews {
  MapTiles: ComponentType<MapTilesProps>;
  /** Takes no props, so that no location can reach it. */
  AdSlot: ComponentType;
}
