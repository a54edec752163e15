// The map and the banner ad that the phone shows.

import { HouseBanner } from '../../components/HouseBanner';
import type { PlatformViews } from '../views';
import { MapTiles } from './map/MapTiles';

export const NATIVE_VIEWS: PlatformViews = { MapTiles, AdSlot: HouseBanner };
