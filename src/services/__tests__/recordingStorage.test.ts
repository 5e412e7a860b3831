import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { rideFor, standFor } from '../../../dev/testing/trackPhases';

const FIXES = buildPhaseTrack([rideFor(60), standFor(6)]);

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await createRecordingHarness();
  await harness.armRecorder();
  harness.deliverFixes(FIXES.slice(0, 20));
});

it('commits a batch that also saves the run in one transaction', () => {
  const withTransactionSync = jest.spyOn(harness.database, 'withTransactionSync');

  harness.deliverFixes(FIXES.slice(20));

  expect(withTransactionSync).toHaveBeenCalledTimes(1);
  expect(harness.listSavedRuns()).toHaveLength(1);
});

it('keeps the unfinished run when saving fails after its first writes', () => {
  harness.database.execSync(
    "CREATE TRIGGER fail BEFORE INSERT ON pins BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  harness.deliverFixes(FIXES.slice(20));
  harness.restartProcess();

  expect(harness.listSavedRuns()).toEqual([]);
  expect(harness.getSnapshot()).toMatchObject({ status: 'recording', movingTimeS: 19 });
});

describe('while writes fail', () => {
  beforeEach(() => {
    harness.database.setWriteFailure(true);
    harness.deliverFixes(FIXES.slice(20, 30));
  });

  it('shows the failure and keeps recording', () => {
    expect(harness.getSnapshot()).toMatchObject({ hasWriteFailed: true, movingTimeS: 29 });
  });

  it('reports a series of failures once', () => {
    harness.deliverFixes(FIXES.slice(30, 40));

    expect(harness.device.reportedErrors).toHaveLength(1);
  });

  it('keeps the earlier points in the database', () => {
    expect(harness.repositories.recordingPoints.getPoints()).toHaveLength(20);
  });

  it('writes the missed points with the first batch that succeeds', () => {
    harness.database.setWriteFailure(false);

    harness.deliverFixes(FIXES.slice(30, 40));

    expect(harness.repositories.recordingPoints.getPoints()).toHaveLength(40);
    expect(harness.getSnapshot().hasWriteFailed).toBe(false);
  });

  it('does not announce a finished run as saved', () => {
    harness.deliverFixes(FIXES.slice(30));

    expect(harness.getSnapshot()).toMatchObject({ hasWriteFailed: true, outcomes: [] });
  });

  it('saves a finished run when reconcile succeeds', async () => {
    harness.deliverFixes(FIXES.slice(30));
    harness.database.setWriteFailure(false);

    await harness.service.reconcile();

    expect(harness.listSavedRuns()).toMatchObject([{ movingTimeS: 61 }]);
    expect(harness.getSnapshot().outcomes).toMatchObject([{ type: 'runSaved' }]);
  });
});
