// Wires the services to a Platform. An entry point calls this once, outside
// React, so that a trip keeps running while no screen is mounted.

import type { Platform } from '../platform/platform';
import { createAlarmService, type AlarmService } from './alarm/alarmService';
import { createDeviceService, type DeviceService } from './deviceService';
import { createHealthService, type HealthService } from './healthService';
import { createLaunchService, type LaunchService } from './launchService';
import { createPlacesService, type PlacesService } from './placesService';
import { createPositionService, type PositionService } from './positionService';
import {
  createRecentStopsService,
  type RecentStopsService,
} from './recentStopsService';
import { createSettingsService, type SettingsService } from './settingsService';
import {
  createStorageService,
  type StorageService,
} from './storage/storageService';
import {
  createPreflightService,
  type PreflightService,
} from './trip/preflightService';
import { createTripAlerts } from './trip/tripAlerts';
import { createTripService, type TripService } from './trip/tripService';

export interface Services {
  alarm: AlarmService;
  device: DeviceService;
  health: HealthService;
  launch: LaunchService;
  places: PlacesService;
  position: PositionService;
  preflight: PreflightService;
  recentStops: RecentStopsService;
  settings: SettingsService;
  storage: StorageService;
  trip: TripService;
}

export function createServices(platform: Platform): Services {
  const { clock } = platform;
  const storage = createStorageService(platform);
  const settings = createSettingsService(storage.settings);
  const places = createPlacesService(storage.places, clock);
  const recentStops = createRecentStopsService(storage.recentStops, clock);
  const device = createDeviceService(platform);
  const health = createHealthService(platform);
  const position = createPositionService(platform);
  const alarm = createAlarmService(platform, settings);
  const trip = createTripService({
    platform,
    record: storage.activeTrip,
    alerts: createTripAlerts(platform, alarm, settings),
    position,
    settings,
  });
  const preflight = createPreflightService({
    device,
    health,
    position,
    recentStops,
    settings,
    trip,
  });
  const launch = createLaunchService({ platform, health, storage, trip });

  return {
    alarm,
    device,
    health,
    launch,
    places,
    position,
    preflight,
    recentStops,
    settings,
    storage,
    trip,
  };
}
