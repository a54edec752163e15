// Chooses how often and how accurately to ask for a position.

const COARSE_MIN_DISTANCE_M = 10_000;
const PRECISE_MARGIN_M = 3000;

export const TRACKING_MODES = ['coarse', 'medium', 'precise'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export const TRACKING_INTERVALS_MS: Record<TrackingMode, number> = {
  coarse: 60_000,
  medium: 20_000,
  precise: 5000,
};

export interface WatchRequest {
  intervalMs: number;
  highAccuracy: boolean;
}

export function selectTrackingMode(
  distanceM: number,
  radiusM: number
): TrackingMode {
  if (distanceM <= radiusM + PRECISE_MARGIN_M) return 'precise';
  return distanceM <= COARSE_MIN_DISTANCE_M ? 'medium' : 'coarse';
}
