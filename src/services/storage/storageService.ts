// The four stored records, and the problems to tell the passenger about.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Place } from '../../domain/places';
import type { RecentStop } from '../../domain/recentStops';
import type { Settings } from '../../domain/settings';
import type { ActiveTrip } from '../../domain/trip';
import type { Platform } from '../../platform/platform';
import {
  ACTIVE_TRIP_FORMAT,
  PLACES_FORMAT,
  RECENT_STOPS_FORMAT,
  SETTINGS_FORMAT,
  type RecordFormat,
  type RecordName,
} from './recordFormats';
import {
  createStoredRecord,
  type ReadProblem,
  type StoredRecord,
} from './storedRecord';

export interface StorageState {
  readProblems: { recordName: RecordName; problem: ReadProblem }[];
  unsavedRecordNames: RecordName[];
}

export interface StorageService {
  store: StoreApi<StorageState>;
  places: StoredRecord<Place[]>;
  recentStops: StoredRecord<RecentStop[]>;
  activeTrip: StoredRecord<ActiveTrip | null>;
  settings: StoredRecord<Settings>;
  /** Reads every unread record and writes every unsaved one. */
  synchronise(): Promise<void>;
  dismissReadProblems(): void;
  dismissWriteFailure(): void;
}

export function createStorageService(platform: Platform): StorageService {
  const store = createStore<StorageState>(() => ({
    readProblems: [],
    unsavedRecordNames: [],
  }));
  /** Every change retries a failed read, but a repeated result is not shown. */
  const lastReadResults = new Map<RecordName, ReadProblem | null>();
  let lastTripWriteResult: boolean | null = null;

  function reportRead(
    recordName: RecordName,
    problem: ReadProblem | null
  ): void {
    if (lastReadResults.get(recordName) === problem) return;
    lastReadResults.set(recordName, problem);
    store.setState(({ readProblems }) => {
      const others = readProblems.filter(
        entry => entry.recordName !== recordName
      );
      return {
        readProblems: problem ? [...others, { recordName, problem }] : others,
      };
    });
  }

  function reportWrite(recordName: RecordName, isWritten: boolean): void {
    // Trip progress is written every 15 s, which would undo each dismissal.
    if (recordName === 'activeTrip') {
      if (isWritten === lastTripWriteResult) return;
      lastTripWriteResult = isWritten;
    }
    store.setState(({ unsavedRecordNames }) => {
      const others = unsavedRecordNames.filter(name => name !== recordName);
      return {
        unsavedRecordNames: isWritten ? others : [...others, recordName],
      };
    });
  }

  function createRecord<Value>(
    format: RecordFormat<Value>
  ): StoredRecord<Value> {
    return createStoredRecord(platform, format, {
      onReadResult: problem => reportRead(format.name, problem),
      onWriteResult: isWritten => reportWrite(format.name, isWritten),
    });
  }

  const records = {
    places: createRecord(PLACES_FORMAT),
    recentStops: createRecord(RECENT_STOPS_FORMAT),
    activeTrip: createRecord(ACTIVE_TRIP_FORMAT),
    settings: createRecord(SETTINGS_FORMAT),
  };

  return {
    store,
    ...records,
    async synchronise() {
      lastReadResults.clear();
      lastTripWriteResult = null;
      store.setState({ readProblems: [] });
      await Promise.all(
        Object.values(records).map(record => record.synchronise())
      );
    },
    dismissReadProblems: () => store.setState({ readProblems: [] }),
    dismissWriteFailure: () => store.setState({ unsavedRecordNames: [] }),
  };
}
