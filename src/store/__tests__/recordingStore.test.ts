import { createMountainCourse } from '../../../dev/simulator/mountainCourse';
import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import { simulateRide } from '../../../dev/simulator/ride';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { climbBy, descendBy, rideFor, standFor } from '../../../dev/testing/trackPhases';
import { computeDistanceM } from '../../domain/geo';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await createRecordingHarness();
  await harness.armRecorder();
});

describe('live figures', () => {
  it.each([true, false])('equal the saved totals, with hasDeviceSpeed %s', (hasDeviceSpeed) => {
    const { fixes } = simulateRide(createMountainCourse(), { hasDeviceSpeed });
    harness.deliverFixes(fixes.slice(0, 100));
    const { distanceM, movingTimeS, maxSpeedMps } = harness.getSnapshot();

    harness.service.finish();

    expect(harness.listSavedRuns()).toMatchObject([
      {
        distanceM: expect.closeTo(distanceM),
        movingTimeS,
        maxSpeedMps: expect.closeTo(maxSpeedMps),
      },
    ]);
  });

  it('never show a speed spike as the top speed', () => {
    const fixes = buildPhaseTrack([rideFor(10)]);
    fixes[5].speedMps = 30;
    const topSpeedsMps = new Set<number>();
    harness.service.store.subscribe((snapshot) => topSpeedsMps.add(snapshot.maxSpeedMps));

    fixes.forEach((fix) => harness.deliverFixes([fix]));

    expect(topSpeedsMps).toEqual(new Set([0, 10]));
  });

  it('stop the moving time during a stop hold', () => {
    harness.deliverFixes(buildPhaseTrack([rideFor(10), standFor(4)]));

    expect(harness.getSnapshot()).toMatchObject({ status: 'recording', movingTimeS: 11 });
  });

  it('include the accuracy and arrival time of a rejected fix', () => {
    harness.deliverFixes(buildPhaseTrack([standFor(3, { accuracyM: 65 })]));

    expect(harness.getSnapshot()).toMatchObject({
      accuracyM: 65,
      lastFixReceivedAtMs: harness.device.timestampMs,
    });
  });

  it('change without replacing the day or the outcomes', () => {
    const { day, outcomes } = harness.getSnapshot();

    harness.deliverFixes(buildPhaseTrack([rideFor(10)]));

    expect(harness.getSnapshot().day).toBe(day);
    expect(harness.getSnapshot().outcomes).toBe(outcomes);
  });
});

describe('trace', () => {
  it('covers a 3 h run evenly with at most 500 vertices', () => {
    harness.deliverFixes(buildPhaseTrack([rideFor(10_800)]));

    const { trace } = harness.getSnapshot();
    const stepsM = trace.slice(1).map((vertex, index) => computeDistanceM(trace[index], vertex));
    expect(trace.length).toBeLessThanOrEqual(500);
    expect(stepsM.reduce((sum, stepM) => sum + stepM)).toBeCloseTo(108_000);
    expect(Math.max(...stepsM)).toBeLessThan(108_000 / 250);
  });

  it('is empty after cancel', () => {
    harness.deliverFixes(buildPhaseTrack([rideFor(10)]));

    harness.service.cancel();

    expect(harness.getSnapshot().trace).toEqual([]);
  });
});

describe('climb', () => {
  it('shows as waiting once it is recognised', () => {
    harness.deliverFixes(buildPhaseTrack([climbBy(35, 18)]));

    expect(harness.getSnapshot()).toMatchObject({ status: 'waiting', isSkippingClimb: true });
  });

  it('changes to recording once the descent has dropped 5 m', () => {
    harness.deliverFixes(buildPhaseTrack([climbBy(35, 18), descendBy(10)]));

    expect(harness.getSnapshot()).toMatchObject({ status: 'recording', isSkippingClimb: false });
  });
});

describe('outcome', () => {
  const falseStart = [rideFor(3), standFor(6)];

  it('survives a restart until it is acknowledged', () => {
    harness.deliverFixes(buildPhaseTrack(falseStart));

    harness.restartProcess();

    expect(harness.getSnapshot().outcomes).toMatchObject([{ type: 'tooShort' }]);
  });

  it('does not return after it is acknowledged', () => {
    harness.deliverFixes(buildPhaseTrack(falseStart));

    harness.service.acknowledgeOutcome(harness.getSnapshot().outcomes[0].id);
    harness.restartProcess();

    expect(harness.getSnapshot().outcomes).toEqual([]);
  });

  it('of a false start is replaced by that of the real run', () => {
    harness.deliverFixes(buildPhaseTrack([...falseStart, rideFor(30), standFor(6)]));

    expect(harness.getSnapshot().outcomes).toMatchObject([{ type: 'runSaved' }]);
  });
});
