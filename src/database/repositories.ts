import { migrateDatabase } from './migrateDatabase';
import { createPinRepository, type PinRepository } from './pinRepository';
import {
  createRecordingPointRepository,
  type RecordingPointRepository,
} from './recordingPointRepository';
import {
  createRecordingSessionRepository,
  type RecordingSessionRepository,
} from './recordingSessionRepository';
import { createRunCityQueries, type RunCityQueries } from './runCityQueries';
import { createRunRepository, type RunRepository } from './runRepository';
import type { NewRun } from './runTypes';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import type { SqlDatabase } from './sqlDatabase';
import { createTrackPointRepository, type TrackPointRepository } from './trackPointRepository';
import { createTransactionRunner, type TransactionRunner } from './transactionRunner';
import {
  createUploadCancellationRepository,
  type UploadCancellationRepository,
} from './uploadCancellationRepository';
import { createUploadQueueRepository, type UploadQueueRepository } from './uploadQueueRepository';
import { computePins } from '../domain/pins';

export interface Repositories {
  runs: RunRepository;
  trackPoints: TrackPointRepository;
  pins: PinRepository;
  settings: SettingsRepository;
  recordingSession: RecordingSessionRepository;
  recordingPoints: RecordingPointRepository;
  runCities: RunCityQueries;
  uploadQueue: UploadQueueRepository;
  uploadCancellations: UploadCancellationRepository;
  runInTransaction: TransactionRunner;
  /** Stores all of the runs, with their summaries, points, pins and thumbnails, or none. */
  saveRuns(newRuns: readonly NewRun[]): void;
}

/** Migrates `database` first, so it throws `NewerDatabaseError` for a newer release's file. */
export function createRepositories(database: SqlDatabase): Repositories {
  migrateDatabase(database);

  const runs = createRunRepository(database);
  const trackPoints = createTrackPointRepository(database);
  const pins = createPinRepository(database);
  const runInTransaction = createTransactionRunner(database);

  function saveRun(run: NewRun): void {
    if (run.points.length === 0) throw new RangeError(`Run ${run.id} has no points`);
    runs.insertRun(run);
    trackPoints.insertPoints(run.id, run.points);
    pins.insertPins(run.id, computePins(run.points));
  }

  return {
    runs,
    trackPoints,
    pins,
    settings: createSettingsRepository(database),
    recordingSession: createRecordingSessionRepository(database),
    recordingPoints: createRecordingPointRepository(database),
    runCities: createRunCityQueries(database),
    uploadQueue: createUploadQueueRepository(database),
    uploadCancellations: createUploadCancellationRepository(database),
    runInTransaction,
    saveRuns: (newRuns) => runInTransaction(() => newRuns.forEach(saveRun)),
  };
}
