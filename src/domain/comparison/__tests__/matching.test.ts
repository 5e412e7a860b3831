import { max, range } from 'd3-array';

import {
  buildCourse,
  createStraight,
  createSwitchbackCourse,
  createTurn,
  DEFAULT_START,
  sliceCourse,
  type Course,
} from '../../../../dev/simulator/course';
import { createMountainCourse } from '../../../../dev/simulator/mountainCourse';
import {
  convertToTrackPoints,
  simulateRide,
  simulateTrackPoints,
  type Ride,
} from '../../../../dev/simulator/ride';
import { createLocalProjection } from '../../geo';
import { compareRuns } from '../compareRuns';
import { createInterpolator } from '../interpolator';

/** Far below the length of a leg or a lap, and above what GPS error explains. */
const TOLERANCE_M = 20;
const SEEDS = [1, 2, 3, 4, 5];
const { unprojectPoint } = createLocalProjection(DEFAULT_START);

/** Each base fix's true distance, and the other rider's true distance at its matched time. */
function matchDistances(base: Ride, other: Ride) {
  const getOtherM = createInterpolator(
    other.fixes.map((fix) => fix.t),
    other.groundTruth.map((state) => state.distanceM),
  );
  const { matches } = compareRuns(
    convertToTrackPoints(base.fixes),
    convertToTrackPoints(other.fixes),
  );
  return matches.map(({ otherTimestampMs }, index) => ({
    baseM: base.groundTruth[index].distanceM,
    otherM: otherTimestampMs === null ? null : getOtherM(otherTimestampMs),
  }));
}

type Matches = ReturnType<typeof matchDistances>;

function matchCourses(base: Course, other: Course, seed = 1) {
  return matchDistances(simulateRide(base, { seed }), simulateRide(other, { seed: seed + 100 }));
}

function selectBetween(matches: Matches, startM: number, endM = Infinity) {
  return matches.filter(({ baseM }) => baseM >= startM && baseM <= endM);
}

/** An unmatched fix is an infinite error. */
function computeMaxErrorM(matches: Matches, expectedOffsetM = 0) {
  return max(matches, ({ baseM, otherM }) =>
    Math.abs((otherM ?? Infinity) - baseM - expectedOffsetM),
  );
}

function countMatched(matches: Matches) {
  return matches.filter(({ otherM }) => otherM !== null).length;
}

function reverseCourse(course: Course) {
  return { ...course, vertices: [...course.vertices].reverse() };
}

function createOval(lapCount: number) {
  return buildCourse(range(2 * lapCount).flatMap(() => [createStraight(137), createTurn(180, 20)]));
}

describe.each(SEEDS)('with seed %i', (seed) => {
  const switchbacks = createSwitchbackCourse();
  const lowerSwitchbacks = sliceCourse(switchbacks, 280);

  it('stays on the same leg of a switchback', () => {
    const matches = matchCourses(switchbacks, switchbacks, seed);

    expect(computeMaxErrorM(matches)).toBeLessThan(TOLERANCE_M);
  });

  it('finds the start of a base that begins two legs lower', () => {
    const matches = matchCourses(lowerSwitchbacks, switchbacks, seed);

    expect(computeMaxErrorM(matches, 280)).toBeLessThan(TOLERANCE_M);
  });

  it('leaves the legs above the start of the other run unmatched', () => {
    const matches = matchCourses(switchbacks, lowerSwitchbacks, seed);

    expect(countMatched(selectBetween(matches, 0, 260))).toBe(0);
    expect(computeMaxErrorM(selectBetween(matches, 300), -280)).toBeLessThan(TOLERANCE_M);
  });

  it.each([
    ['switchbacks', switchbacks],
    ['a mountain road', createMountainCourse({ seed })],
  ])('matches nothing on %s in reverse', (_name, course) => {
    expect(countMatched(matchCourses(course, reverseCourse(course), seed))).toBe(0);
  });

  it('follows a route that crosses itself', () => {
    const loop = buildCourse([createStraight(200), createTurn(270, 25), createStraight(200)]);

    expect(computeMaxErrorM(matchCourses(loop, loop, seed))).toBeLessThan(TOLERANCE_M);
  });

  it.each([3, 60])('matches each of %i laps to the same lap', (lapCount) => {
    const matches = matchCourses(createOval(lapCount), createOval(lapCount), seed);

    expect(computeMaxErrorM(matches)).toBeLessThan(TOLERANCE_M);
  });

  it('matches the first lap of a run that starts part of the way round', () => {
    const matches = matchCourses(sliceCourse(createOval(5), 100), createOval(5), seed);

    expect(computeMaxErrorM(matches, 100)).toBeLessThan(TOLERANCE_M);
  });

  it('matches a shorter run to consecutive laps of a longer one', () => {
    const matches = selectBetween(matchCourses(createOval(4), createOval(12), seed), 20, 1580);
    const lapOffsetM = 400 * Math.round((matches[0].otherM ?? NaN) / 400);

    expect(computeMaxErrorM(matches, lapOffsetM)).toBeLessThan(TOLERANCE_M);
  });
});

describe('a shortcut that rejoins', () => {
  const direct = buildCourse([createStraight(660)]);
  const detour = buildCourse([
    createStraight(300),
    createTurn(90, 10),
    createStraight(100),
    createTurn(-180, 20),
    createStraight(100),
    createTurn(90, 10),
    createStraight(300),
  ]);
  const savedM = detour.lengthM - direct.lengthM;

  it('resumes matching after the shortcut', () => {
    const matches = selectBetween(matchCourses(direct, detour), 380);

    expect(computeMaxErrorM(matches, savedM)).toBeLessThan(TOLERANCE_M);
  });

  it('keeps the matches before the shortcut', () => {
    const matches = selectBetween(matchCourses(direct, detour), 0, 280);

    expect(computeMaxErrorM(matches)).toBeLessThan(TOLERANCE_M);
  });

  it('leaves the detour unmatched', () => {
    expect(countMatched(selectBetween(matchCourses(detour, direct), 330, 560))).toBe(0);
  });
});

describe('another road', () => {
  const road = simulateRide(buildCourse([createStraight(400)]), { gpsErrorM: 0 });

  function rideStraight(x: number, y: number, startHeadingDegrees: number) {
    const placement = { start: unprojectPoint({ x, y }), startHeadingDegrees };
    return simulateRide(buildCourse([createStraight(400)], placement), { gpsErrorM: 0 });
  }

  it('matches when it is parallel and 24 m away', () => {
    expect(countMatched(matchDistances(road, rideStraight(24, 0, 0)))).toBe(road.fixes.length);
  });

  it('does not match when it is parallel and 26 m away', () => {
    expect(countMatched(matchDistances(road, rideStraight(26, 0, 0)))).toBe(0);
  });

  it('does not match where it crosses', () => {
    expect(countMatched(matchDistances(road, rideStraight(-200, 200, 90)))).toBe(0);
  });
});

describe('recordings that differ', () => {
  const course = createMountainCourse();

  it.each([
    ['25 Hz', { sampleRateHz: 25 }],
    ['a fix every 4 s', { sampleRateHz: 0.25 }],
    ['no device speed', { hasDeviceSpeed: false }],
    ['half the speed', { pace: 0.5 }],
  ])('matches against a run with %s', (_name, options) => {
    const matches = matchDistances(
      simulateRide(course),
      simulateRide(course, { seed: 2, ...options }),
    );

    expect(computeMaxErrorM(matches)).toBeLessThan(TOLERANCE_M);
  });

  it('matches across the antimeridian', () => {
    const fiji = createSwitchbackCourse({ start: { lat: -16.8, lng: 179.9995 } });

    expect(computeMaxErrorM(matchCourses(fiji, fiji))).toBeLessThan(TOLERANCE_M);
  });

  it('does not match the road that the other run skipped between two segments', () => {
    const base = simulateTrackPoints(buildCourse([createStraight(1500)]));
    const other = [...base.slice(0, 30), ...convertToTrackPoints(base.slice(50), 2)];

    const { matches } = compareRuns(base, other);

    const unmatchedIndexes = range(base.length).filter((index) => !matches[index].otherTimestampMs);
    expect(unmatchedIndexes).toEqual(range(30, 50));
  });
});
