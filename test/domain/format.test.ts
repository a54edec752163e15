// Display formats of distances, durations and coordinates.

import {
  formatCoordinates,
  formatDistance,
  formatMinutes,
  formatRadius,
} from '../../src/domain/format';

test.each([
  [0, '0 m'],
  [449.5, '450 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [5049, '5.0 km'],
  [123_456, '123.5 km'],
])('a distance of %d m shows as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [500, '500 m'],
  [2000, '2 km'],
] as const)('a radius of %d m shows as %s', (radiusM, expected) => {
  expect(formatRadius(radiusM)).toBe(expected);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [135, '2 h 15 min'],
])('%d minutes show as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test('coordinates show five decimals', () => {
  expect(formatCoordinates({ lat: -33.8688197, lon: 151.2 })).toBe(
    '-33.86882, 151.20000'
  );
});
