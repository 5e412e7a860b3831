import { setTimeout as flushPromises } from 'node:timers/promises';

import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { climbBy, descendBy, standFor } from '../../../dev/testing/trackPhases';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await createRecordingHarness();
});

describe('Ride all day', () => {
  const lap = [standFor(10), descendBy(50), standFor(10), climbBy(50, 18)];

  beforeEach(async () => {
    await harness.armRecorder({ autoRearm: true });
    harness.deliverFixes(buildPhaseTrack([...lap, ...lap, standFor(10), descendBy(30)]));
  });

  it('counts saved runs without an outcome for each', () => {
    expect(harness.getSnapshot()).toMatchObject({
      day: { runIds: ['run-1', 'run-2'], runCount: 2, verticalDropM: 100 },
      outcomes: [],
    });
  });

  it('keeps location updates running after a save', async () => {
    await flushPromises();

    expect(harness.device.areUpdatesRunning).toBe(true);
  });

  it('includes the unfinished descent when the day ends', () => {
    harness.service.finish();

    expect(harness.getSnapshot().outcomes).toMatchObject([
      { type: 'dayEnded', runIds: ['run-1', 'run-2', 'run-3'] },
    ]);
  });

  it('discards only the unfinished descent on cancel', () => {
    harness.service.cancel();

    expect(harness.listSavedRuns()).toMatchObject([{ id: 'run-1' }, { id: 'run-2' }]);
  });

  it('excludes a deleted run from the totals after reloadDay', () => {
    harness.repositories.runs.deleteRun('run-1');

    harness.service.reloadDay();

    expect(harness.getSnapshot().day).toEqual({
      runIds: ['run-2'],
      runCount: 1,
      verticalDropM: 50,
    });
  });

  it('starts the next day with no runs', async () => {
    harness.service.finish();

    await harness.armRecorder({ autoRearm: true });

    expect(harness.getSnapshot().day.runCount).toBe(0);
  });
});
