import { downsamplePoints } from '../chart/downsamplePoints';

const PEAK = { x: 4321, y: 99 };
const POINTS = Array.from({ length: 10_800 }, (_, x) =>
  x === PEAK.x ? PEAK : { x, y: Math.sin(x) },
);

describe('downsamplePoints', () => {
  it('returns at most maxPointCount points', () => {
    expect(downsamplePoints(POINTS, 300).length).toBeLessThanOrEqual(300);
  });

  it('retains a single-point peak', () => {
    expect(downsamplePoints(POINTS, 300)).toContain(PEAK);
  });
});
