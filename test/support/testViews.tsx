// Stand-ins for the map and the banner ad, for tests that render the app.

import { useEffect } from 'react';
import { Text, View } from 'react-native';
import type { MapTilesProps, PlatformViews } from '../../src/platform/views';

export const MAP_LABEL = 'Map tiles';
export const AD_TEXT = 'Banner ad';

function MapTiles({ onLoad }: MapTilesProps) {
  useEffect(() => onLoad(), [onLoad]);
  return <View accessible aria-label={MAP_LABEL} />;
}

function AdSlot() {
  return <Text>{AD_TEXT}</Text>;
}

export const TEST_VIEWS: PlatformViews = { MapTiles, AdSlot };
