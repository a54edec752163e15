// The boundaries between GPS statuses.

import { classifyAccuracy } from '../../src/domain/gpsStatus';

test.each([
  [19.9, 'good'],
  [20, 'fair'],
  [100, 'fair'],
  [100.1, 'weak'],
])('an accuracy of %d m is %s', (accuracyM, expected) => {
  expect(classifyAccuracy(accuracyM)).toBe(expected);
});
