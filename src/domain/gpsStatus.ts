// Signal quality as the passenger sees it.

import type { TrackingMode } from './trackingMode';

const GOOD_ACCURACY_LIMIT_M = 20;
const FAIR_ACCURACY_LIMIT_M = 100;
const LOST_TIMEOUT_MS = 60_000;
/** Coarse's interval equals the timeout, so a slightly late fix is normal. */
const COARSE_GRACE_PERIOD_MS = 30_000;

export type GpsStatus = 'waiting' | 'good' | 'fair' | 'weak' | 'lost';

export function getLostTimeoutMs(mode: TrackingMode): number {
  return LOST_TIMEOUT_MS + (mode === 'coarse' ? COARSE_GRACE_PERIOD_MS : 0);
}

export function classifyAccuracy(accuracyM: number): GpsStatus {
  if (accuracyM < GOOD_ACCURACY_LIMIT_M) return 'good';
  return accuracyM <= FAIR_ACCURACY_LIMIT_M ? 'fair' : 'weak';
}
