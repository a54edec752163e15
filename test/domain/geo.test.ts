// Distances and coordinate ranges, including the poles and the antimeridian.

import {
  areCoordinatesValid,
  computeDistanceM,
  normaliseLongitude,
} from '../../src/domain/geo';

describe('computeDistanceM', () => {
  test.each([
    ['a point and itself', [52, 5], [52, 5], 0],
    ['one degree of latitude', [10, 20], [11, 20], 111_195],
    ['one degree of longitude at 60° north', [60, 0], [60, 1], 55_597],
    ['either side of the antimeridian', [0, 179.995], [0, -179.995], 1112],
    ['longitudes 180 and -180', [-16.8, 180], [-16.8, -180], 0],
    ['two longitudes of the North Pole', [90, 0], [90, 135], 0],
    ['either side of the South Pole', [-89.995, 0], [-89.995, 180], 1112],
    ['antipodal points', [-82, -179], [82, 1], 20_015_087],
  ] as const)('measures %s', (_name, from, to, expectedM) => {
    const distanceM = computeDistanceM(
      { lat: from[0], lon: from[1] },
      { lat: to[0], lon: to[1] }
    );

    expect(distanceM).toBeCloseTo(expectedM, 0);
  });
});

test.each([
  { lat: 90, lon: 180, expected: true },
  { lat: -90, lon: -180, expected: true },
  { lat: 90.001, lon: 0, expected: false },
  { lat: 0, lon: -180.001, expected: false },
  { lat: NaN, lon: 0, expected: false },
  { lat: 0, lon: Infinity, expected: false },
])('areCoordinatesValid($lat, $lon) is $expected', ({ lat, lon, expected }) => {
  expect(areCoordinatesValid({ lat, lon })).toBe(expected);
});

test.each([
  [5, 5],
  [181, -179],
  [-181, 179],
  [725, 5],
])('normaliseLongitude(%d) is %d', (lon, expected) => {
  expect(normaliseLongitude(lon)).toBe(expected);
});
