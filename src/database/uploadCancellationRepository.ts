import type { SqlDatabase } from './sqlDatabase';
import type { UploadKey } from './uploadQueueRepository';

/** Cancelled uploads of which the server may still hold a copy. A row outlives its local run. */
export interface UploadCancellationRepository {
  insertCancellation(key: UploadKey): void;
  hasCancellation(key: UploadKey): boolean;
  listCancellations(ownerUid: string): UploadKey[];
  deleteCancellation(key: UploadKey): void;
  deleteCancellationsByOwner(ownerUid: string): void;
}

const MATCHES_KEY = 'run_id = ? AND owner_uid = ?';

export function createUploadCancellationRepository(
  database: SqlDatabase,
): UploadCancellationRepository {
  return {
    insertCancellation: ({ runId, ownerUid }) =>
      database.runSync(
        'INSERT OR IGNORE INTO upload_cancellations (run_id, owner_uid) VALUES (?, ?)',
        [runId, ownerUid],
      ),
    hasCancellation: ({ runId, ownerUid }) =>
      database.getFirstSync(`SELECT 1 FROM upload_cancellations WHERE ${MATCHES_KEY}`, [
        runId,
        ownerUid,
      ]) !== null,
    listCancellations: (ownerUid) =>
      database.getAllSync(
        'SELECT run_id AS runId, owner_uid AS ownerUid FROM upload_cancellations WHERE owner_uid = ?',
        [ownerUid],
      ),
    deleteCancellation: ({ runId, ownerUid }) =>
      database.runSync(`DELETE FROM upload_cancellations WHERE ${MATCHES_KEY}`, [runId, ownerUid]),
    deleteCancellationsByOwner: (ownerUid) =>
      database.runSync('DELETE FROM upload_cancellations WHERE owner_uid = ?', [ownerUid]),
  };
}
