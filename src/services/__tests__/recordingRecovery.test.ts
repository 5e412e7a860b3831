import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { descendBy, rideFor, standFor } from '../../../dev/testing/trackPhases';

/** One fix a second for 10 minutes, so an index is also a time in seconds. */
const FIXES = buildPhaseTrack([descendBy(600)]);

let harness: RecordingHarness;

async function reconcileService() {
  await Promise.all([harness.service.reconcile(), jest.runAllTimersAsync()]);
}

beforeEach(async () => {
  harness = await createRecordingHarness();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it.each([
  ['waiting', [standFor(10)]],
  ['recording', [rideFor(30)]],
  ['paused', [rideFor(30), standFor(10)]],
])('shows the same %s state after a restart', async (status, phases) => {
  await harness.armRecorder({ mode: 'manual' });
  harness.deliverFixes(buildPhaseTrack(phases));
  const snapshot = harness.getSnapshot();

  harness.restartProcess(60);
  await reconcileService();

  expect(harness.getSnapshot()).toEqual({ ...snapshot, status });
});

it('stops leftover location updates when nothing is armed', async () => {
  harness.device.areUpdatesRunning = true;

  await reconcileService();

  expect(harness.device.areUpdatesRunning).toBe(false);
});

it('resubscribes to location updates when armed', async () => {
  await harness.armRecorder();
  harness.device.areUpdatesRunning = false;

  await reconcileService();

  expect(harness.device.areUpdatesRunning).toBe(true);
});

it('disarms a recorder that has waited for over 3 h without a fix', async () => {
  await harness.armRecorder();

  harness.restartProcess(3 * 3600 + 1);
  await reconcileService();

  expect(harness.getSnapshot()).toMatchObject({
    status: 'idle',
    outcomes: [{ type: 'waitingTimedOut' }],
  });
});

it('saves the interrupted run of a day and goes on when fixes return', async () => {
  await harness.armRecorder({ autoRearm: true });
  harness.deliverFixes(FIXES.slice(0, 31));

  harness.restartProcess(300);
  harness.deliverFixes(FIXES.slice(330));
  harness.service.finish();

  expect(harness.listSavedRuns()).toMatchObject([{ movingTimeS: 30 }, { movingTimeS: 270 }]);
});

describe('run without a fix for over 2 minutes', () => {
  beforeEach(async () => {
    await harness.armRecorder();
    harness.deliverFixes(FIXES.slice(0, 31));
    harness.device.timestampMs += 121_000;
  });

  it('stays live when the process did not restart', async () => {
    await reconcileService();

    expect(harness.getSnapshot().status).toBe('recording');
  });

  it('is interrupted after a restart', async () => {
    harness.restartProcess();

    await reconcileService();

    expect(harness.getSnapshot()).toMatchObject({ status: 'interrupted', movingTimeS: 30 });
    expect(harness.device.areUpdatesRunning).toBe(false);
  });

  it('stays live when queued batches fill the gap just after the restart', async () => {
    harness.restartProcess();
    setTimeout(() => harness.deliverFixes(FIXES.slice(31, 151)), 1000);

    await reconcileService();

    expect(harness.getSnapshot()).toMatchObject({ status: 'recording', movingTimeS: 150 });
  });

  it('stays interrupted across another restart', async () => {
    harness.restartProcess();
    await reconcileService();

    harness.restartProcess();

    expect(harness.getSnapshot().status).toBe('interrupted');
  });

  it('is saved without the fixes from after the restart', () => {
    harness.restartProcess();
    harness.deliverFixes(FIXES.slice(151));

    harness.service.finish();

    expect(harness.listSavedRuns()).toMatchObject([{ movingTimeS: 30 }]);
  });
});
