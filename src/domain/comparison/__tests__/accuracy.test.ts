import { measureAccuracy } from '../../../../dev/simulator/comparisonAccuracy';
import { createSwitchbackCourse } from '../../../../dev/simulator/course';
import { compareRuns } from '../compareRuns';

describe('100 simulated pairs on switchbacks 13 m apart', () => {
  const accuracy = measureAccuracy(compareRuns, {
    createCourse: () => createSwitchbackCourse(),
    firstSeed: 20_000,
    pairCount: 100,
  });

  it('have matched times within 0.6 s at the 95th percentile', () => {
    expect(accuracy.timeErrorP95S).toBeLessThanOrEqual(0.6);
  });

  it('have the right outcome in 95% of the sectors that differ', () => {
    expect(accuracy.correctSectorRatio).toBeGreaterThanOrEqual(0.95);
  });

  it('have a corner at 95% of the hairpins', () => {
    expect(accuracy.foundHairpinRatio).toBeGreaterThanOrEqual(0.95);
  });

  it('have at most one false corner in ten runs', () => {
    expect(accuracy.falseCornersPerRun).toBeLessThanOrEqual(0.1);
  });
});
