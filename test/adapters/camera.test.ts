import fc from 'fast-check';
import { computeDistanceM } from '../../src/domain/geo';
import {
  computePadding,
  computeRegion,
} from '../../src/platform/native/map/camera';

describe('computeRegion', () => {
  it.each([0, 51.5, -78])('spans the diameter at latitude %d', lat => {
    const centre = { lat, lon: 10 };
    const region = computeRegion({ ...centre, radiusM: 2000 });
    const north = { lat: lat + region.latitudeDelta / 2, lon: 10 };
    const east = { lat, lon: 10 + region.longitudeDelta / 2 };
    expect(computeDistanceM(centre, north)).toBeCloseTo(2000, 0);
    expect(computeDistanceM(centre, east)).toBeCloseTo(2000, 0);
  });

  it('stays narrow across the antimeridian', () => {
    const region = computeRegion({ lat: -16.8, lon: 179.999, radiusM: 2000 });
    expect(region.longitude).toBe(179.999);
    expect(region.longitudeDelta).toBeLessThan(0.04);
  });

  it('is valid for any viewport, including one at a pole', () => {
    const viewports = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -360, max: 360, noNaN: true }),
      radiusM: fc.double({ min: 0, max: 21_000_000, noNaN: true }),
    });
    fc.assert(
      fc.property(viewports, viewport => {
        const region = computeRegion(viewport);
        const edgeLat = Math.abs(region.latitude) + region.latitudeDelta / 2;
        expect(edgeLat).toBeLessThan(85.05);
        expect(Math.abs(region.longitude)).toBeLessThanOrEqual(180);
        expect(region.latitudeDelta).toBeGreaterThan(0);
        expect(region.longitudeDelta).toBeGreaterThan(0);
        expect(region.longitudeDelta).toBeLessThan(360);
      }),
      { examples: [[{ lat: 90, lon: 180, radiusM: 500 }]] }
    );
  });
});

describe('computePadding', () => {
  it('keeps insets that fit', () => {
    expect(computePadding(100, 300, 800)).toMatchObject({
      top: 100,
      bottom: 300,
    });
  });

  it('leaves part of the map uncovered', () => {
    const { top, bottom } = computePadding(120, 540, 568);
    expect(568 - top - bottom).toBe(64);
  });
});
