import { insertRows } from './insertRows';
import { createRunListQueries, type RunListQueries } from './runListQueries';
import { encodeRun } from './runRows';
import { createRunStatsQueries, type RunStatsQueries } from './runStatsQueries';
import type { NewRun } from './runTypes';
import type { SqlDatabase, SqlValue } from './sqlDatabase';
import type { Run, Sport } from '../domain/run';

export interface RunRepository extends RunListQueries, RunStatsQueries {
  /** Writes the `runs` row alone. `Repositories.saveRuns` stores a whole run. */
  insertRun(run: NewRun): void;
  renameRun(id: string, name: string): void;
  setSport(id: string, sport: Sport): void;
  setTypedSpotName(id: string, spotName: string): void;
  /** Stores the country, and the name unless the rider has typed one. */
  setLookedUpSpot(id: string, spot: Pick<Run, 'spotName' | 'countryCode'>): void;
  markUploaded(id: string, upload: { remoteId: string; ownerUid: string }): void;
  markNotUploaded(id: string): void;
  markNotUploadedByRemoteId(remoteId: string): void;
  markNotUploadedByOwner(ownerUid: string): void;
  /** Also deletes the run's points, pins and queued upload. */
  deleteRun(id: string): void;
}

export function createRunRepository(database: SqlDatabase): RunRepository {
  function updateRun(id: string, assignments: string, values: SqlValue[]): void {
    database.runSync(`UPDATE runs SET ${assignments} WHERE id = ?`, [...values, id]);
  }

  function clearUploads(column: 'id' | 'remote_id' | 'owner_uid', value: string): void {
    database.runSync(`UPDATE runs SET remote_id = NULL, owner_uid = NULL WHERE ${column} = ?`, [
      value,
    ]);
  }

  return {
    ...createRunListQueries(database),
    ...createRunStatsQueries(database),
    insertRun: (run) => insertRows(database, 'runs', [encodeRun(run)]),
    renameRun: (id, name) => updateRun(id, 'name = ?', [name]),
    setSport: (id, sport) => updateRun(id, 'sport = ?', [sport]),
    setTypedSpotName: (id, spotName) =>
      updateRun(id, 'spot_name = ?, is_spot_name_typed = 1', [spotName]),
    setLookedUpSpot: (id, { spotName, countryCode }) =>
      updateRun(id, 'spot_name = IIF(is_spot_name_typed, spot_name, ?), country_code = ?', [
        spotName,
        countryCode,
      ]),
    markUploaded: (id, { remoteId, ownerUid }) =>
      updateRun(id, 'remote_id = ?, owner_uid = ?', [remoteId, ownerUid]),
    markNotUploaded: (id) => clearUploads('id', id),
    markNotUploadedByRemoteId: (remoteId) => clearUploads('remote_id', remoteId),
    markNotUploadedByOwner: (ownerUid) => clearUploads('owner_uid', ownerUid),
    deleteRun(id) {
      database.runSync('DELETE FROM runs WHERE id = ?', [id]);
    },
  };
}
