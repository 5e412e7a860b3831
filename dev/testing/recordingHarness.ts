import { createRepositories, type Repositories } from '../../src/database/repositories';
import type { StoredRun } from '../../src/database/runTypes';
import type { Fix } from '../../src/domain/run';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  createRecordingService,
  type ArmOptions,
  type RecordingService,
  type RecordingServiceDependencies,
} from '../../src/services/recordingService';
import type { RecordingSnapshot } from '../../src/store/recordingStore';
import { createSqliteDatabase, type FakeSqlDatabase } from '../fakes/sqlite';
import { DEFAULT_START_TIMESTAMP_MS } from '../simulator/ride';

/** The recording service on an in-memory database, with a clock that follows delivered fixes. */
export interface RecordingHarness {
  database: FakeSqlDatabase;
  repositories: Repositories;
  service: RecordingService;
  device: { timestampMs: number; areUpdatesRunning: boolean; reportedErrors: unknown[] };
  /** Auto Stop with the default thresholds, unless `options` says otherwise. */
  armRecorder(options?: Partial<ArmOptions>): Promise<void>;
  /** Delivers `fixes` as one batch. */
  deliverFixes(fixes: readonly Fix[]): void;
  /** Replaces `service`, so that only the database survives. */
  restartProcess(downtimeS?: number): void;
  getSnapshot(): RecordingSnapshot;
  /** Oldest first. */
  listSavedRuns(): StoredRun[];
}

export async function createRecordingHarness(
  overrides: Partial<RecordingServiceDependencies> = {},
): Promise<RecordingHarness> {
  const database = await createSqliteDatabase();
  const repositories = createRepositories(database);
  const device: RecordingHarness['device'] = {
    timestampMs: DEFAULT_START_TIMESTAMP_MS,
    areUpdatesRunning: false,
    reportedErrors: [],
  };
  let runCount = 0;
  const dependencies: RecordingServiceDependencies = {
    repositories,
    location: {
      async startUpdates() {
        device.areUpdatesRunning = true;
      },
      async stopUpdates() {
        device.areUpdatesRunning = false;
      },
    },
    clock: { getTimestampMs: () => device.timestampMs },
    crashReporter: { reportError: (error) => device.reportedErrors.push(error) },
    createUuid: () => `run-${++runCount}`,
    getDefaultRunName: (localHour) => `Run at ${localHour}`,
    getNotification: () => ({ title: 'Recording', body: 'Test' }),
    ...overrides,
  };

  const harness: RecordingHarness = {
    database,
    repositories,
    device,
    service: createRecordingService(dependencies),
    armRecorder: (options) =>
      harness.service.arm({
        mode: 'auto',
        autoRearm: false,
        sport: 'longboard',
        thresholds: DEFAULT_SETTINGS,
        ...options,
      }),
    deliverFixes(fixes) {
      for (const { t } of fixes) device.timestampMs = Math.max(device.timestampMs, t);
      harness.service.handleFixes(fixes);
    },
    restartProcess(downtimeS = 0) {
      device.timestampMs += downtimeS * 1000;
      harness.service = createRecordingService(dependencies);
    },
    getSnapshot: () => harness.service.store.getState(),
    listSavedRuns: () => repositories.runs.listRuns({ offset: 0, limit: runCount }).runs.reverse(),
  };
  return harness;
}
