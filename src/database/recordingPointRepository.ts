import { insertRows } from './insertRows';
import { encodePoint, POINT_COLUMNS } from './pointRows';
import type { SqlDatabase } from './sqlDatabase';
import type { TrackChange } from '../domain/recorder/track';
import type { TrackPoint } from '../domain/run';

/** The points of the unfinished run. */
export interface RecordingPointRepository {
  getPoints(): TrackPoint[];
  applyChange(change: TrackChange): void;
}

export function createRecordingPointRepository(database: SqlDatabase): RecordingPointRepository {
  return {
    getPoints: () =>
      database.getAllSync<TrackPoint>(
        `SELECT ${POINT_COLUMNS} FROM recording_points ORDER BY t`,
        [],
      ),

    applyChange({ keptUntilMs, addedPoints }) {
      database.runSync('DELETE FROM recording_points WHERE t > ?', [keptUntilMs]);
      insertRows(database, 'recording_points', addedPoints.map(encodePoint));
    },
  };
}
