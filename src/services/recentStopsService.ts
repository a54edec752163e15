// Records and removes recent stops.

import uuid from 'react-native-uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { Destination } from '../domain/destination';
import { upsertRecentStop, type RecentStop } from '../domain/recentStops';
import type { Clock } from '../platform/time';
import type { StoredRecord } from './storage/storedRecord';

export interface RecentStopsService {
  store: StoreApi<RecentStop[]>;
  recordStop(destination: Destination): void;
  removeStop(id: string): void;
  clearStops(): void;
}

export function createRecentStopsService(
  record: StoredRecord<RecentStop[]>,
  clock: Clock
): RecentStopsService {
  return {
    store: record.store,
    recordStop({ label, lat, lon, radiusM }) {
      const usedAt = new Date(clock.getWallTimeMs()).toISOString();
      const stop = { id: uuid.v4(), label, lat, lon, radiusM, usedAt };
      record.update(recents => upsertRecentStop(recents, stop));
    },
    removeStop: id =>
      record.update(recents => recents.filter(recent => recent.id !== id)),
    clearStops: () => record.update(() => []),
  };
}
