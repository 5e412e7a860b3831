import { computeDistanceM, createLocalProjection, interpolateCoordinate } from '../geo';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lng: 179.999 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lng: -179.999 };

describe('computeDistanceM', () => {
  it('returns 111,195 m for one degree of latitude', () => {
    expect(computeDistanceM({ lat: 46, lng: 10 }, { lat: 47, lng: 10 })).toBeCloseTo(111_195, 0);
  });

  it('returns the shorter arc across the antimeridian', () => {
    expect(computeDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(222.4, 1);
  });
});

describe('interpolateCoordinate', () => {
  it('interpolates along the shorter arc across the antimeridian', () => {
    const { lng } = interpolateCoordinate(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75);

    expect(lng).toBeCloseTo(-179.9995, 6);
  });
});

describe('createLocalProjection', () => {
  const origin = { lat: 46.475, lng: 10.372 };
  const coordinate = { lat: 46.48, lng: 10.38 };
  const { projectCoordinate, unprojectPoint } = createLocalProjection(origin);

  it('preserves the distance from the origin', () => {
    const { x, y } = projectCoordinate(coordinate);

    expect(Math.hypot(x, y)).toBeCloseTo(computeDistanceM(origin, coordinate), 0);
  });

  it('inverts projectCoordinate with unprojectPoint', () => {
    expect(unprojectPoint(projectCoordinate(coordinate))).toEqual({
      lat: expect.closeTo(coordinate.lat, 9),
      lng: expect.closeTo(coordinate.lng, 9),
    });
  });
});
