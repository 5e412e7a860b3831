import { buildCourse, createStraight, sliceCourse } from '../../../../dev/simulator/course';
import { createMountainCourse } from '../../../../dev/simulator/mountainCourse';
import { buildPhaseTrack, type TrackPhase } from '../../../../dev/simulator/phaseTrack';
import {
  convertToTrackPoints,
  simulateRide,
  simulateTrackPoints,
  type RideOptions,
} from '../../../../dev/simulator/ride';
import { replayFixes } from '../../recorder/replay';
import { computeRunSummary } from '../../runSummary';
import { compareRuns } from '../compareRuns';
import type { Sector } from '../types';

const course = createMountainCourse();

function buildRun(phases: TrackPhase[]) {
  return convertToTrackPoints(buildPhaseTrack(phases));
}

function recordRun(options: RideOptions) {
  return replayFixes(simulateRide(course, options).fixes, { mode: 'manual', autoRearm: false })[0];
}

function listDistinctOutcomes(sectors: Sector[]) {
  return [...new Set(sectors.map((sector) => sector.outcome))];
}

describe('time difference', () => {
  it('is negative when the base is faster', () => {
    const base = buildRun([{ speedKmh: 45, durationS: 80 }]);
    const other = buildRun([{ speedKmh: 36, durationS: 100 }]);

    expect(compareRuns(base, other).timeDifferenceS).toBeCloseTo(-20);
  });

  it('changes only its sign when the runs are swapped', () => {
    const first = simulateTrackPoints(course, { seed: 1 });
    const second = simulateTrackPoints(sliceCourse(course, 300, 1800), { seed: 2 });

    expect(compareRuns(first, second).timeDifferenceS).toBeCloseTo(
      -compareRuns(second, first).timeDifferenceS,
    );
  });

  it('equals the difference in moving time between runs with pauses on one route', () => {
    const base = recordRun({ seed: 1, stops: [{ distanceM: 600, durationS: 90 }] });
    const other = recordRun({ seed: 2, stops: [{ distanceM: 1400, durationS: 30 }] });

    expect(compareRuns(base, other).timeDifferenceS).toBeCloseTo(
      computeRunSummary(base).movingTimeS - computeRunSummary(other).movingTimeS,
    );
  });

  it('covers only the shared road', () => {
    const base = buildRun([{ speedKmh: 36, durationS: 100 }]);
    const other = buildRun([{ speedKmh: 45, durationS: 40 }]);

    expect(compareRuns(base, other).timeDifferenceS).toBeCloseTo(10, 1);
  });
});

describe('sectors', () => {
  const steadyRun = buildRun([{ speedKmh: 36, durationS: 100 }]);

  it('are faster in the second half when the base is (acceptance check 8)', () => {
    const base = buildRun([
      { speedKmh: 36, durationS: 50 },
      { speedKmh: 45, durationS: 40 },
    ]);

    const { sectors } = compareRuns(base, steadyRun);

    expect(listDistinctOutcomes(sectors.slice(0, 9))).toEqual(['equal']);
    expect(listDistinctOutcomes(sectors.slice(10))).toEqual(['faster']);
  });

  it('are faster in the second half while the base is still behind (acceptance check 8)', () => {
    const base = buildRun([
      { speedKmh: 18, durationS: 100 },
      { speedKmh: 45, durationS: 40 },
    ]);

    const { sectors } = compareRuns(base, steadyRun);

    expect(listDistinctOutcomes(sectors.slice(0, 10))).toEqual(['slower']);
    expect(listDistinctOutcomes(sectors.slice(10))).toEqual(['faster']);
  });

  it('are unmatched beyond the end of the other run', () => {
    const { sectors } = compareRuns(steadyRun, steadyRun.slice(0, 51));

    expect(listDistinctOutcomes(sectors.slice(0, 10))).toEqual(['equal']);
    expect(listDistinctOutcomes(sectors.slice(10))).toEqual(['unmatched']);
  });

  it('count a short stop against the rider who is otherwise faster', () => {
    const base = buildRun([
      { speedKmh: 45, durationS: 42 },
      { speedKmh: 0, durationS: 4 },
      { speedKmh: 45, durationS: 38 },
    ]);

    const outcomes = compareRuns(base, steadyRun).sectors.map((sector) => sector.outcome);

    expect(outcomes.slice(9, 12)).toEqual(['faster', 'slower', 'faster']);
  });

  it('ignore device speeds that contradict the positions', () => {
    const base = steadyRun.map((point) => ({ ...point, speedMps: 36 }));

    expect(listDistinctOutcomes(compareRuns(base, steadyRun).sectors)).toEqual(['equal']);
  });
});

describe('overlap', () => {
  const fullRun = simulateTrackPoints(course, { seed: 1 });
  const quarterRun = simulateTrackPoints(sliceCourse(course, 510, 1020), { seed: 2 });

  it.each([
    ['longer', fullRun, quarterRun],
    ['shorter', quarterRun, fullRun],
  ])('is a share of the longer route when the base is the %s', (_name, base, other) => {
    expect(compareRuns(base, other).overlapRatio).toBeCloseTo(0.25, 1);
  });

  it('is 0 for runs on different hills', () => {
    const whistler = buildCourse([createStraight(500)], { start: { lat: 50.1, lng: -122.95 } });

    expect(compareRuns(fullRun, simulateTrackPoints(whistler))).toMatchObject({
      overlapRatio: 0,
      timeDifferenceS: 0,
      corners: [],
    });
  });

  it('is 0 for a run of one point', () => {
    expect(compareRuns(fullRun.slice(0, 1), fullRun).overlapRatio).toBe(0);
  });
});

describe('a run against its own copy', () => {
  const stops = [
    { distanceM: 400, durationS: 3 },
    { distanceM: 900, durationS: 60 },
  ];

  it.each([true, false])('is equal throughout with hasDeviceSpeed %s', (hasDeviceSpeed) => {
    const run = recordRun({ stops, hasDeviceSpeed });

    const comparison = compareRuns(run, run);

    expect(comparison).toMatchObject({ overlapRatio: 1, timeDifferenceS: 0 });
    expect(listDistinctOutcomes(comparison.sectors)).toEqual(['equal']);
  });

  it('matches every point to itself', () => {
    const run = recordRun({ stops });

    const { matches } = compareRuns(run, run);

    expect(matches.map((match) => match.otherTimestampMs)).toEqual(run.map((point) => point.t));
  });
});

it('rejects a run without points', () => {
  expect(() => compareRuns([], simulateTrackPoints(course))).toThrow('basePoints has 0 points');
});
