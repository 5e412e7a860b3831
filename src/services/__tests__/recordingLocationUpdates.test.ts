import { setTimeout as flushPromises } from 'node:timers/promises';

import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import {
  createRecordingHarness,
  type RecordingHarness,
} from '../../../dev/testing/recordingHarness';
import { rideFor, standFor } from '../../../dev/testing/trackPhases';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await createRecordingHarness();
});

describe('location updates', () => {
  it('stop once the run is saved', async () => {
    await harness.armRecorder();

    harness.deliverFixes(buildPhaseTrack([rideFor(10), standFor(6)]));
    await flushPromises();

    expect(harness.device.areUpdatesRunning).toBe(false);
  });

  it('stop when fixes arrive while idle', async () => {
    harness.device.areUpdatesRunning = true;

    harness.deliverFixes(buildPhaseTrack([rideFor(1)]));
    await flushPromises();

    expect(harness.device.areUpdatesRunning).toBe(false);
  });

  it('leave the recorder idle when they cannot start', async () => {
    const startUpdates = jest.fn().mockRejectedValue(new Error('Services disabled'));
    harness = await createRecordingHarness({ location: { startUpdates, stopUpdates: jest.fn() } });

    await expect(harness.armRecorder()).rejects.toThrow('Services disabled');

    expect(harness.getSnapshot().status).toBe('idle');
  });

  it('start only after a slow stop has completed', async () => {
    const completedCalls: string[] = [];
    const startUpdates = async () => void completedCalls.push('start');
    const stopUpdates = () => flushPromises().then(() => void completedCalls.push('stop'));
    harness = await createRecordingHarness({ location: { startUpdates, stopUpdates } });
    await harness.armRecorder();
    harness.service.cancel();
    await Promise.resolve();

    await harness.armRecorder();

    expect(completedCalls).toEqual(['start', 'stop', 'start']);
  });
});
