import {
  buildPhaseTrack,
  type PhaseTrackOptions,
  type TrackPhase,
} from '../../../../dev/simulator/phaseTrack';
import { createDriftSampler, createRandom } from '../../../../dev/simulator/random';
import { climbBy, descendBy, rideFor, standFor } from '../../../../dev/testing/trackPhases';
import type { Fix } from '../../run';
import { computeRunSummary } from '../../runSummary';
import { replayFixes, type ReplayOptions } from '../replay';

const AUTO_STOP: ReplayOptions = { mode: 'auto', autoRearm: false };
const ALL_DAY: ReplayOptions = { mode: 'auto', autoRearm: true };
const WALK_KMH = 4;
const CHAIRLIFT_KMH = 8;
const SHUTTLE_KMH = 18;
const STOP = standFor(20);
const SHUTTLE_ROAD = rideFor(150, { climbRateMps: -0.1 });

function replayDistancesM(fixes: Fix[], options: ReplayOptions) {
  return replayFixes(fixes, options).map((run) => Math.round(computeRunSummary(run).distanceM));
}

function recordDistancesM(phases: TrackPhase[], options: ReplayOptions, track?: PhaseTrackOptions) {
  return replayDistancesM(buildPhaseTrack([STOP, ...phases], track), options);
}

function repeatPhases(count: number, phases: TrackPhase[]) {
  return Array.from({ length: count }, () => phases).flat();
}

describe('Auto Stop', () => {
  it('saves a level ride', () => {
    expect(recordDistancesM([rideFor(30), STOP], AUTO_STOP)).toEqual([300]);
  });

  it('excludes a shuttle ride before the descent', () => {
    const phases = [climbBy(100, SHUTTLE_KMH), STOP, descendBy(80), STOP];

    expect(recordDistancesM(phases, AUTO_STOP)).toEqual([800]);
  });

  it('excludes a level drive between the climb and the descent', () => {
    const phases = [climbBy(100, SHUTTLE_KMH), STOP, rideFor(30), STOP, descendBy(80), STOP];

    expect(recordDistancesM(phases, AUTO_STOP)).toEqual([800]);
  });

  it('excludes a chairlift that the rider boards without stopping', () => {
    expect(recordDistancesM([descendBy(80), climbBy(80, CHAIRLIFT_KMH)], AUTO_STOP)).toEqual([
      expect.closeTo(800, -1),
    ]);
  });

  it('keeps a rise of under 20 m in the run', () => {
    const phases = [descendBy(40), climbBy(15, 36), descendBy(40), STOP];

    expect(recordDistancesM(phases, AUTO_STOP)).toEqual([950]);
  });

  it('ignores two consecutive altitude outliers', () => {
    const fixes = buildPhaseTrack([descendBy(80)]);
    fixes[40].altitudeM = fixes[41].altitudeM = 3000;

    expect(replayDistancesM(fixes, AUTO_STOP)).toEqual([800]);
  });
});

describe('Manual Stop', () => {
  it('records a climb, even when autoRearm is set', () => {
    const phases = [descendBy(50), STOP, climbBy(50, SHUTTLE_KMH), STOP];

    expect(recordDistancesM(phases, { mode: 'manual', autoRearm: true })).toEqual([1000]);
  });
});

describe('Ride all day', () => {
  it.each([CHAIRLIFT_KMH, SHUTTLE_KMH])('saves each descent between climbs at %i km/h', (kmh) => {
    const phases = repeatPhases(3, [climbBy(100, kmh), STOP, descendBy(100), STOP]);

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([1000, 1000, 1000]);
  });

  it('keeps a descent with a 10-minute stop as one run', () => {
    expect(recordDistancesM([descendBy(50), standFor(600), descendBy(50)], ALL_DAY)).toEqual([
      1000,
    ]);
  });

  it('ends a run after a 20-minute pause', () => {
    const phases = [descendBy(50), standFor(1210), descendBy(30)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([500, 300]);
  });

  it('keeps a level run-in and run-out', () => {
    const phases = [rideFor(10), descendBy(50), rideFor(20), STOP, climbBy(50, SHUTTLE_KMH)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([800]);
  });

  it('excludes a dip of under 20 m in the shuttle road', () => {
    const phases = [
      climbBy(50, SHUTTLE_KMH),
      { ...descendBy(15), headingDegrees: 180 },
      climbBy(50, SHUTTLE_KMH),
    ];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([]);
  });

  it('excludes a shuttle road that passes just below the end of the trail', () => {
    const valleyRoad = rideFor(60, { climbRateMps: -0.05 });
    const phases = [descendBy(100), STOP, valleyRoad, climbBy(100, SHUTTLE_KMH)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([1000]);
  });

  it('excludes a shuttle road that passes just above the start of the trail', () => {
    const ridgeRoad = rideFor(60, { climbRateMps: -0.05 });
    const phases = [climbBy(100, SHUTTLE_KMH), ridgeRoad, STOP, descendBy(100)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([1000]);
  });

  it('excludes a shuttle road that descends 15 m after a long stop at the bottom', () => {
    const phases = [descendBy(200), standFor(180), SHUTTLE_ROAD, climbBy(215, SHUTTLE_KMH)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([2000]);
  });

  it('excludes a shuttle road that descends 15 m to a long stop at the top', () => {
    const phases = [climbBy(215, SHUTTLE_KMH), SHUTTLE_ROAD, standFor(180), descendBy(200)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([2000]);
  });

  it('keeps the last 15 m of a trail after a long stop', () => {
    const phases = [descendBy(200), standFor(180), descendBy(15)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([2150]);
  });

  it('excludes an abandoned attempt that the rider walks back from', () => {
    const phases = [
      rideFor(8, { climbRateMps: -2 }),
      STOP,
      climbBy(10, WALK_KMH),
      STOP,
      rideFor(5),
      descendBy(50),
    ];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([550]);
  });

  it('saves a lap whose drop reads 19 m when the walk back reads 24 m', () => {
    const descent = rideFor(76, { climbRateMps: -0.25 });
    const walkBack = { speedKmh: 3.6, durationS: 760, climbRateMps: 24 / 760, headingDegrees: 180 };

    expect(recordDistancesM([descent, STOP, walkBack], ALL_DAY)).toEqual([760]);
  });

  it('saves nothing for a fall of under 5 m', () => {
    expect(recordDistancesM([rideFor(30), descendBy(4), STOP], ALL_DAY)).toEqual([]);
  });

  it('saves nothing for a fall that the rider walks down between level rides', () => {
    const walkDown = { speedKmh: WALK_KMH, durationS: 300, climbRateMps: -0.1 };

    expect(recordDistancesM([rideFor(30), STOP, walkDown, rideFor(30)], ALL_DAY)).toEqual([]);
  });

  it('saves a run at each stop without altitude', () => {
    const phases = [rideFor(30), STOP, rideFor(40), STOP];

    expect(recordDistancesM(phases, ALL_DAY, { startAltitudeM: null })).toEqual([300, 400]);
  });
});

describe('laps of a small hill', () => {
  it.each([WALK_KMH, 12])('saves each lap with a return at %i km/h', (kmh) => {
    const phases = repeatPhases(6, [descendBy(12), STOP, climbBy(12, kmh), STOP]);

    expect(recordDistancesM(phases, ALL_DAY)).toEqual(Array(6).fill(120));
  });

  it('saves each lap when the rider arms at the bottom and pedals up', () => {
    const phases = repeatPhases(6, [climbBy(12, 12), STOP, descendBy(12), STOP]);

    expect(recordDistancesM(phases, ALL_DAY)).toEqual(Array(6).fill(120));
  });

  it('saves each lap when the recording begins on the way to the hill', () => {
    const laps = repeatPhases(4, [descendBy(12), STOP, climbBy(12, WALK_KMH), STOP]);

    expect(recordDistancesM([rideFor(40), STOP, ...laps], ALL_DAY)).toEqual(Array(4).fill(120));
  });

  it('saves each lap of a hill under 100 m long', () => {
    const phases = repeatPhases(4, [descendBy(8), STOP, climbBy(8, WALK_KMH), STOP]);

    expect(recordDistancesM(phases, ALL_DAY)).toEqual(Array(4).fill(80));
  });

  it('ends a lap where the rider turns round without a stop', () => {
    const phases = [descendBy(12), standFor(2), climbBy(12, 12)];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([120]);
  });

  it('starts a lap where the rider turns round without a stop', () => {
    const phases = [climbBy(12, 12), standFor(3), descendBy(12), STOP];

    expect(recordDistancesM(phases, ALL_DAY)).toEqual([120]);
  });

  it.each([1, 2, 3])('saves each lap with 1.5 m of altitude drift, seed %i', (seed) => {
    const sampleDriftM = createDriftSampler(createRandom(seed), 1.5, 120);
    const phases = repeatPhases(6, [STOP, descendBy(12), STOP, climbBy(12, WALK_KMH)]);
    const fixes = buildPhaseTrack(phases).map((fix) => ({
      ...fix,
      altitudeM: Number(fix.altitudeM) + sampleDriftM(),
    }));

    expect(replayDistancesM(fixes, ALL_DAY)).toEqual(Array(6).fill(120));
  });
});
