// Reads and writes the stored text of a record, bypassing the services.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RecordName } from '../../src/services/storage/recordFormats';
import { FakePlatform } from '../fakes/fakePlatform';

export const RECORD_NAMES: RecordName[] = [
  'places',
  'recentStops',
  'activeTrip',
  'settings',
];

/** Returns the committed version 1 sample of a record. */
export function readFixture(recordName: RecordName): string {
  return readFileSync(
    join(__dirname, '../fixtures/version1', `${recordName}.json`),
    'utf8'
  );
}

export function createPlatformWithRecord(
  recordName: RecordName,
  text: string
): FakePlatform {
  const platform = new FakePlatform();
  platform.storage.items.set(`dozeline.${recordName}`, text);
  return platform;
}

export function getStoredText(
  { storage }: FakePlatform,
  recordName: RecordName
): string | undefined {
  return storage.items.get(`dozeline.${recordName}`);
}

export function getStoredData(
  platform: FakePlatform,
  recordName: RecordName
): unknown {
  return JSON.parse(getStoredText(platform, recordName) ?? '{}').data;
}

export function listBackupTexts({ storage }: FakePlatform): string[] {
  return [...storage.items]
    .filter(([key]) => key.includes('.backup.'))
    .map(([, text]) => text);
}
