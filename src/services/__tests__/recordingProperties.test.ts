import fc from 'fast-check';

import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import { createRecordingHarness } from '../../../dev/testing/recordingHarness';
import { computeDistanceM } from '../../domain/geo';
import { replayFixes } from '../../domain/recorder/replay';
import type { Fix, TrackPoint } from '../../domain/run';
import type { ArmOptions } from '../recordingService';

const SEED = 20260613;
const MAX_SPEED_MPS = 160 / 3.6;

const phaseArbitrary = fc.record({
  speedKmh: fc.constantFrom(0, 0, 1, 6, 15, 40, 90),
  durationS: fc.integer({ min: 1, max: 30 }),
  climbRateMps: fc.constantFrom(-2, -1, 0, 1.5),
  headingDegrees: fc.constantFrom(0, 180),
  accuracyM: fc.constantFrom(5, 5, 5, 5, 25, 40),
  hasDeviceSpeed: fc.constantFrom(true, true, false),
});

const faultArbitrary = fc.record({
  startIndex: fc.nat(200),
  fixCount: fc.constantFrom(1, 2, 4, 10, 130),
  corruptFix: fc.constantFrom<(fix: Fix) => Fix[]>(
    () => [],
    (fix) => [fix, fix],
    (fix) => [{ ...fix, t: fix.t + 0.4 }],
    (fix) => [{ ...fix, lat: 0, lng: 0 }],
    (fix) => [{ ...fix, lng: fix.lng + 0.001 }],
    (fix) => [{ ...fix, lng: fix.lng + 0.1 }],
    (fix) => [{ ...fix, speedMps: 60 }],
    (fix) => [{ ...fix, speedMps: NaN, altitudeM: Infinity }],
  ),
});

/** Ordered fixes with stops, climbs, gaps, jumps and invalid values. */
const fixesArbitrary = fc
  .tuple(
    fc.array(phaseArbitrary, { minLength: 6, maxLength: 16 }),
    fc.array(faultArbitrary, { maxLength: 4 }),
  )
  .map(([phases, faults]) =>
    buildPhaseTrack(phases).flatMap((fix, index) => {
      const fault = faults.find(
        ({ startIndex, fixCount }) => index >= startIndex && index < startIndex + fixCount,
      );
      return fault ? fault.corruptFix(fix) : [fix];
    }),
  );

const batchSizesArbitrary = fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1 });

function splitIntoBatches(fixes: Fix[], batchSizes: number[]) {
  const remainingFixes = [...fixes];
  const batches: Fix[][] = [];
  while (remainingFixes.length > 0) {
    batches.push(remainingFixes.splice(0, batchSizes[batches.length % batchSizes.length]));
  }
  return batches;
}

/** With `onRestart`, the process restarts after every batch. */
async function recordBatches(
  batches: Fix[][],
  options: Partial<ArmOptions>,
  onRestart?: (status: string) => void,
) {
  const harness = await createRecordingHarness();
  await harness.armRecorder(options);
  for (const batch of batches) {
    harness.deliverFixes(batch);
    if (onRestart) {
      harness.restartProcess();
      onRestart(harness.getSnapshot().status);
    }
  }
  harness.service.finish();
  expect(harness.device.reportedErrors).toEqual([]);
  return harness.listSavedRuns().map((run) => harness.repositories.trackPoints.getPoints(run.id));
}

/** The server's rules for an uploaded point. */
function isValidPoint(point: TrackPoint, index: number, points: TrackPoint[]) {
  const isFinitePoint = Object.values(point).every(
    (value) => value === null || Number.isFinite(value),
  );
  if (!isFinitePoint || !Number.isInteger(point.t) || (point.speedMps ?? 0) > MAX_SPEED_MPS)
    return false;
  if (index === 0) return point.segment === 1;

  const previous = points[index - 1];
  const stepS = (point.t - previous.t) / 1000;
  if (point.segment !== previous.segment)
    return stepS > 0 && point.segment === previous.segment + 1;
  return stepS > 0 && computeDistanceM(previous, point) / stepS <= MAX_SPEED_MPS;
}

describe.each([
  ['Auto Stop', { mode: 'auto', autoRearm: false }, ['waiting', 'recording', 'idle']],
  ['Manual Stop', { mode: 'manual', autoRearm: false }, ['waiting', 'recording', 'paused']],
  ['Ride all day', { mode: 'auto', autoRearm: true }, ['waiting', 'recording', 'paused']],
] as const)('%s', (_, options, reachableStatuses) => {
  it('saves the same runs for any batching of the fixes', async () => {
    const property = fc.asyncProperty(fixesArbitrary, batchSizesArbitrary, async (fixes, sizes) => {
      const runs = await recordBatches(splitIntoBatches(fixes, sizes), options);

      expect(runs).toEqual(replayFixes(fixes, options));
    });

    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });

  it('saves the same runs with a process restart after every batch, in every status', async () => {
    const restartedStatuses = new Set<string>();
    const property = fc.asyncProperty(fixesArbitrary, batchSizesArbitrary, async (fixes, sizes) => {
      const batches = splitIntoBatches(fixes, sizes);

      const runs = await recordBatches(batches, options, (status) => restartedStatuses.add(status));

      expect(runs).toEqual(replayFixes(fixes, options));
    });

    await fc.assert(property, { seed: SEED, numRuns: 60 });
    expect(restartedStatuses).toEqual(new Set(reachableStatuses));
  });

  it('saves only points that the server accepts', () => {
    const property = fc.property(fixesArbitrary, (fixes) => {
      const runs = replayFixes(fixes, options);
      fc.pre(runs.length > 0);

      expect(runs.filter((points) => !points.every(isValidPoint))).toEqual([]);
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});
