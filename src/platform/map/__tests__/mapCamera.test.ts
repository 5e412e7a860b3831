import { computeFitTargets, computeRegion } from '../mapCamera';

describe('computeRegion', () => {
  it('spans the short way across the antimeridian', () => {
    const region = computeRegion([
      { lat: -16.8, lng: 179.99 },
      { lat: -16.82, lng: -179.97 },
    ]);

    expect(region.longitude).toBeCloseTo(-179.99, 6);
    expect(region.longitudeDelta).toBeCloseTo(0.04, 6);
  });

  it('applies the minimum span to a single coordinate', () => {
    expect(computeRegion([{ lat: 46, lng: 10 }])).toEqual({
      latitude: 46,
      longitude: 10,
      latitudeDelta: 0.002,
      longitudeDelta: 0.002,
    });
  });
});

describe('computeFitTargets', () => {
  it('surrounds a single coordinate with two distinct corners', () => {
    expect(computeFitTargets([{ lat: 46, lng: 10 }])).toEqual([
      { latitude: 46, longitude: 10 },
      { latitude: 45.999, longitude: 9.999 },
      { latitude: 46.001, longitude: 10.001 },
    ]);
  });
});
