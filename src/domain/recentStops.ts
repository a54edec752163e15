// The stops of recent trips, most recent first.

import type { Destination } from './destination';
import { computeDistanceM, type Coordinates } from './geo';

const MAX_RECENT_COUNT = 10;
const SAME_STOP_DISTANCE_M = 50;

export interface RecentStop extends Destination {
  id: string;
  usedAt: string;
}

export function isSameStop(first: Coordinates, second: Coordinates): boolean {
  return computeDistanceM(first, second) <= SAME_STOP_DISTANCE_M;
}

/** Moves a duplicate to the front, with the radius and any label just used. */
export function upsertRecentStop(
  recents: RecentStop[],
  stop: RecentStop
): RecentStop[] {
  const duplicate = recents.find(recent => isSameStop(recent, stop));
  const newest = duplicate
    ? {
        ...duplicate,
        label: stop.label ?? duplicate.label,
        radiusM: stop.radiusM,
        usedAt: stop.usedAt,
      }
    : stop;
  const others = recents.filter(recent => recent !== duplicate);
  return [newest, ...others].slice(0, MAX_RECENT_COUNT);
}
