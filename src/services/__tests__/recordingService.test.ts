import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { getElapsedS, rideFor, standFor } from '../../../dev/testing/trackPhases';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await createRecordingHarness();
});

describe('Auto Stop', () => {
  const fixes = buildPhaseTrack([standFor(20), rideFor(30, { speedKmh: 15 }), standFor(6)]);

  beforeEach(() => harness.armRecorder({ sport: 'snowboard' }));

  it('keeps no points before movement (acceptance check 1)', () => {
    harness.deliverFixes(fixes.slice(0, 21));

    expect(harness.getSnapshot().status).toBe('waiting');
    expect(harness.repositories.recordingPoints.getPoints()).toEqual([]);
  });

  it('starts the timer at the first movement (acceptance check 1)', () => {
    harness.deliverFixes(fixes.slice(0, 24));

    expect(harness.getSnapshot()).toMatchObject({ status: 'recording', movingTimeS: 3 });
    expect(harness.repositories.recordingPoints.getPoints().map(getElapsedS)).toEqual([
      20, 21, 22, 23,
    ]);
  });

  it('saves the run after 6 s at rest (acceptance check 2)', () => {
    harness.deliverFixes(fixes);

    expect(harness.listSavedRuns()).toMatchObject([
      { id: 'run-1', distanceM: expect.closeTo(125) },
    ]);
    expect(harness.getSnapshot()).toMatchObject({
      status: 'idle',
      outcomes: [{ type: 'runSaved', runId: 'run-1' }],
    });
  });

  it('labels the run with its mode, sport and local start hour', () => {
    harness.deliverFixes(fixes);

    const name = `Run at ${new Date(fixes[20].t).getHours()}`;
    expect(harness.listSavedRuns()).toMatchObject([{ name, mode: 'auto', sport: 'snowboard' }]);
  });

  it('ignores device fixes without accuracy', () => {
    harness.deliverFixes(fixes.map((fix) => ({ ...fix, accuracyM: null })));

    expect(harness.getSnapshot().status).toBe('waiting');
  });

  it('keeps the run when armed a second time', async () => {
    harness.deliverFixes(fixes.slice(0, 40));

    await harness.armRecorder({ mode: 'manual' });

    expect(harness.getSnapshot()).toMatchObject({ status: 'recording', mode: 'auto' });
  });

  it('leaves no run or point after cancel', () => {
    harness.deliverFixes(fixes.slice(0, 40));

    harness.service.cancel();

    expect(harness.listSavedRuns()).toEqual([]);
    expect(harness.repositories.recordingPoints.getPoints()).toEqual([]);
  });
});

describe('Manual Stop (acceptance check 3)', () => {
  const fixes = buildPhaseTrack([rideFor(10), standFor(6), rideFor(10)]);

  beforeEach(() => harness.armRecorder({ mode: 'manual' }));

  it('pauses after 6 s at rest', () => {
    harness.deliverFixes(fixes.slice(0, 17));

    expect(harness.getSnapshot().status).toBe('paused');
  });

  it('resumes in segment 2', () => {
    harness.deliverFixes(fixes);

    expect(harness.getSnapshot().status).toBe('recording');
    expect(harness.repositories.recordingPoints.getPoints().at(-1)?.segment).toBe(2);
  });

  it('saves on Finish, without the pause in the moving time', () => {
    harness.deliverFixes(fixes);

    harness.service.finish();

    expect(harness.listSavedRuns()).toMatchObject([{ mode: 'manual', movingTimeS: 21 }]);
  });
});
