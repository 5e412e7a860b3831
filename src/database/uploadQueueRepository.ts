import type { SqlDatabase } from './sqlDatabase';
import type { ApiErrorCode } from '../api/apiError';

/** Identifies a run's public copy, as the server does. */
export interface UploadKey {
  runId: string;
  ownerUid: string;
}

export interface QueuedUpload extends UploadKey {
  failureCode: ApiErrorCode | null;
  failureMessage: string | null;
}

export interface UploadQueueRepository {
  /** Does nothing when the run is already queued, by any account. */
  insertEntry(key: UploadKey, queuedAtMs: number): void;
  getEntry(runId: string): QueuedUpload | null;
  /** Oldest first. */
  listEntries(ownerUid: string): QueuedUpload[];
  recordFailure(runId: string, code: ApiErrorCode | null, message: string): void;
  deleteEntry(runId: string): void;
  deleteEntriesByOwner(ownerUid: string): void;
}

const SELECT_ENTRIES = `
  SELECT run_id AS runId, owner_uid AS ownerUid,
    failure_code AS failureCode, failure_message AS failureMessage
  FROM upload_queue`;

export function createUploadQueueRepository(database: SqlDatabase): UploadQueueRepository {
  return {
    insertEntry: ({ runId, ownerUid }, queuedAtMs) =>
      database.runSync(
        'INSERT OR IGNORE INTO upload_queue (run_id, owner_uid, queued_at_ms) VALUES (?, ?, ?)',
        [runId, ownerUid, queuedAtMs],
      ),
    getEntry: (runId) => database.getFirstSync(`${SELECT_ENTRIES} WHERE run_id = ?`, [runId]),
    listEntries: (ownerUid) =>
      database.getAllSync(`${SELECT_ENTRIES} WHERE owner_uid = ? ORDER BY queued_at_ms, rowid`, [
        ownerUid,
      ]),
    recordFailure: (runId, code, message) =>
      database.runSync(
        'UPDATE upload_queue SET failure_code = ?, failure_message = ? WHERE run_id = ?',
        [code, message, runId],
      ),
    deleteEntry: (runId) => database.runSync('DELETE FROM upload_queue WHERE run_id = ?', [runId]),
    deleteEntriesByOwner: (ownerUid) =>
      database.runSync('DELETE FROM upload_queue WHERE owner_uid = ?', [ownerUid]),
  };
}
