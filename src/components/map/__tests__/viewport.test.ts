import { createUniformPadding, fitViewport } from '../viewport';

const SIZE = { width: 200, height: 100 };
const PADDING = createUniformPadding(10);

describe('fitViewport', () => {
  it('centres a single coordinate', () => {
    const coordinate = { lat: 46, lng: 10 };

    expect(fitViewport([coordinate], SIZE, PADDING).getPosition(coordinate)).toEqual({
      x: 100,
      y: 50,
    });
  });

  it('positions the northernmost coordinate at the top padding', () => {
    const north = { lat: 46.01, lng: 10 };

    const viewport = fitViewport([{ lat: 46, lng: 10 }, north], SIZE, PADDING);

    expect(viewport.getPosition(north).y).toBeCloseTo(10);
  });

  it('keeps east on the right across the antimeridian', () => {
    const east = { lat: 0, lng: -179.99 };

    const viewport = fitViewport([{ lat: 0, lng: 179.99 }, east], SIZE, PADDING);

    expect(viewport.getPosition(east).x).toBeCloseTo(190);
  });
});
