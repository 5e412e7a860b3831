import { deviation } from 'd3-array';

import { computeDistanceM, createLocalProjection } from '../../../src/domain/geo';
import { computeRunSummary } from '../../../src/domain/runSummary';
import { buildCourse, createStraight, createSwitchbackCourse } from '../course';
import { createMountainCourse } from '../mountainCourse';
import { simulateRide, simulateTrackPoints } from '../ride';

describe('simulateRide', () => {
  const course = createMountainCourse();

  it('returns the same fixes for the same seed', () => {
    expect(simulateRide(course, { seed: 7 })).toEqual(simulateRide(course, { seed: 7 }));
  });

  it('starts at the start coordinate', () => {
    const start = { lat: 50.1, lng: -122.95 };

    const { fixes } = simulateRide(createMountainCourse({ start }), { gpsErrorM: 0 });

    expect(computeDistanceM(fixes[0], start)).toBeCloseTo(0);
  });

  it('covers the length of the course', () => {
    const points = simulateTrackPoints(course, { gpsErrorM: 0, sampleRateHz: 10 });

    expect(computeRunSummary(points).distanceM).toBeCloseTo(course.lengthM, -1);
  });

  it('brakes for a hairpin', () => {
    const { motion } = simulateRide(createSwitchbackCourse());

    expect(motion[130].speedMps).toBeLessThan(motion[70].speedMps / 2);
  });

  it('is stationary for the duration of a stop', () => {
    const { groundTruth } = simulateRide(course, { stops: [{ distanceM: 500, durationS: 12 }] });

    expect(groundTruth.filter((state) => state.distanceM === 500)).toHaveLength(12);
  });

  it('applies gpsErrorM as the standard deviation per axis', () => {
    const straight = buildCourse([createStraight(100_000)]);
    const { projectCoordinate } = createLocalProjection(straight.start);

    const { fixes } = simulateRide(straight, { gpsErrorM: 3 });

    expect(deviation(fixes, (fix) => projectCoordinate(fix).x)).toBeCloseTo(3, 0);
  });
});
