// The area that a map's camera shows.

import { computeDistanceM } from '../../src/domain/geo';
import { computeViewport } from '../../src/domain/viewport';
import { createPoint, STOP } from '../support/geography';

test.each([
  { name: 'inside the radius', stop: STOP, position: createPoint(300) },
  { name: '40 km away', stop: STOP, position: createPoint(40_000) },
  {
    name: 'across the antimeridian',
    stop: { lat: -16.8, lon: 179.95, radiusM: 2000 },
    position: { lat: -16.9, lon: -179.8 },
  },
])(
  'the viewport holds the alert circle and a position $name',
  ({ stop, position }) => {
    const viewport = computeViewport(stop, position);

    expect(computeDistanceM(viewport, position)).toBeLessThan(viewport.radiusM);
    expect(computeDistanceM(viewport, stop) + stop.radiusM).toBeLessThan(
      viewport.radiusM
    );
  }
);

test('without a position the viewport is centred on the stop', () => {
  expect(computeViewport(STOP, null)).toMatchObject({
    lat: STOP.lat,
    lon: STOP.lon,
  });
});
