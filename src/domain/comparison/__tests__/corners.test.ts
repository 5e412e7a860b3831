import {
  buildCourse,
  createStraight,
  createSwitchbackCourse,
  createTurn,
  sliceCourse,
  type CourseSection,
} from '../../../../dev/simulator/course';
import { simulateTrackPoints, type RideOptions } from '../../../../dev/simulator/ride';
import { compareRuns } from '../compareRuns';

const EXACT_RIDE = { gpsErrorM: 0, speedErrorMps: 0, paceVariation: 0, sampleRateHz: 10 };

function findTurnDirections(sections: CourseSection[], options: RideOptions = {}) {
  const course = buildCourse([createStraight(150), ...sections, createStraight(150)]);
  const run = simulateTrackPoints(course, options);
  return compareRuns(run, run).corners.map((corner) => corner.turnDirection);
}

describe('corner detection', () => {
  it('finds a sweeper', () => {
    expect(findTurnDirections([createTurn(-90, 45)])).toEqual(['left']);
  });

  it('separates the halves of an S-bend', () => {
    expect(findTurnDirections([createTurn(120, 15), createTurn(-120, 15)])).toEqual([
      'right',
      'left',
    ]);
  });

  it('ignores a slight bend', () => {
    expect(findTurnDirections([createTurn(25, 40)])).toEqual([]);
  });

  it('ignores GPS drift while the rider stands', () => {
    expect(findTurnDirections([], { stops: [{ distanceM: 150, durationS: 600 }] })).toEqual([]);
  });

  it('numbers only the corners that both riders took', () => {
    const course = createSwitchbackCourse({ legCount: 4 });
    const other = simulateTrackPoints(sliceCourse(course, 180), { seed: 2 });

    expect(compareRuns(simulateTrackPoints(course), other).corners).toMatchObject([
      { number: 1, turnDirection: 'left' },
      { number: 2, turnDirection: 'right' },
    ]);
  });
});

describe('a corner against a rider at 80% of the speed', () => {
  const course = buildCourse([createStraight(200), createTurn(180, 9), createStraight(200)]);
  const [corner] = compareRuns(
    simulateTrackPoints(course, EXACT_RIDE),
    simulateTrackPoints(course, { ...EXACT_RIDE, pace: 0.8 }),
  ).corners;

  it('has its minimum speed between a faster entry and exit', () => {
    const { entrySpeedMps, minSpeedMps, exitSpeedMps } = corner.baseSpeeds;

    expect(minSpeedMps).toBeCloseTo(6, 1);
    expect(Math.min(entrySpeedMps, exitSpeedMps)).toBeGreaterThan(6.5);
  });

  it('has the speeds of the other rider at the same positions', () => {
    expect(corner.otherSpeeds).toEqual({
      entrySpeedMps: expect.closeTo(0.8 * corner.baseSpeeds.entrySpeedMps, 1),
      minSpeedMps: expect.closeTo(0.8 * corner.baseSpeeds.minSpeedMps, 1),
      exitSpeedMps: expect.closeTo(0.8 * corner.baseSpeeds.exitSpeedMps, 1),
    });
  });

  it('gains a quarter of its duration', () => {
    const durationS = (corner.endTimestampMs - corner.startTimestampMs) / 1000;

    expect(corner.timeDifferenceS).toBeCloseTo(-durationS / 4, 1);
  });
});
