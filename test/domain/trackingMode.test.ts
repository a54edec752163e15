// The boundaries between tracking modes.

import { selectTrackingMode } from '../../src/domain/trackingMode';

test.each([
  [10_001, 1000, 'coarse'],
  [10_000, 1000, 'medium'],
  [4001, 1000, 'medium'],
  [4000, 1000, 'precise'],
  [3501, 500, 'medium'],
  [3500, 500, 'precise'],
  [5001, 2000, 'medium'],
  [5000, 2000, 'precise'],
])(
  '%d m from a stop with a %d m radius is %s',
  (distanceM, radiusM, expected) => {
    expect(selectTrackingMode(distanceM, radiusM)).toBe(expected);
  }
);
