// Ordering, merging and capping of recent stops.

import {
  upsertRecentStop,
  type RecentStop,
} from '../../src/domain/recentStops';
import { createPoint } from '../support/geography';

function createStop(
  id: string,
  offsetM: number,
  changes: Partial<RecentStop> = {}
): RecentStop {
  return {
    id,
    ...createPoint(offsetM),
    label: null,
    radiusM: 1000,
    usedAt: '2027-01-01T08:00:00.000Z',
    ...changes,
  };
}

function listIds(recents: RecentStop[]) {
  return recents.map(recent => recent.id);
}

test('a stop 51 m from a recent one is added in front of it', () => {
  const recents = upsertRecentStop(
    [createStop('old', 0)],
    createStop('new', 51)
  );

  expect(listIds(recents)).toEqual(['new', 'old']);
});

test('a stop 49 m from a recent one moves that one to the front', () => {
  const existing = [createStop('other', 900), createStop('old', 0)];

  const recents = upsertRecentStop(existing, createStop('new', 49));

  expect(listIds(recents)).toEqual(['old', 'other']);
});

test('a duplicate takes the time, radius and label just used', () => {
  const changes = {
    label: 'Office',
    radiusM: 500,
    usedAt: '2027-01-02T08:00:00.000Z',
  } as const;

  const recents = upsertRecentStop(
    [createStop('old', 0)],
    createStop('new', 10, changes)
  );

  expect(recents).toEqual([createStop('old', 0, changes)]);
});

test('a duplicate without a label keeps the earlier label', () => {
  const existing = [createStop('old', 0, { label: 'Office' })];

  const recents = upsertRecentStop(existing, createStop('new', 10));

  expect(recents[0]?.label).toBe('Office');
});

test('an eleventh stop displaces the oldest', () => {
  const existing = [...'abcdefghij'].map((id, index) =>
    createStop(id, index * 100)
  );

  const recents = upsertRecentStop(existing, createStop('new', 5000));

  expect(listIds(recents)).toEqual(['new', ...'abcdefghi']);
});
