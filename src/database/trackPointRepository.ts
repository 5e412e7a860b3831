import { insertRows } from './insertRows';
import { encodePoint, POINT_COLUMNS } from './pointRows';
import type { SqlDatabase } from './sqlDatabase';
import type { TrackPoint } from '../domain/run';

export interface TrackPointRepository {
  getPoints(runId: string): TrackPoint[];
  insertPoints(runId: string, points: readonly TrackPoint[]): void;
}

export function createTrackPointRepository(database: SqlDatabase): TrackPointRepository {
  return {
    getPoints: (runId) =>
      database.getAllSync<TrackPoint>(
        `SELECT ${POINT_COLUMNS} FROM track_points WHERE run_id = ? ORDER BY t`,
        [runId],
      ),

    insertPoints(runId, points) {
      const rows = points.map((point) => ({ run_id: runId, ...encodePoint(point) }));
      insertRows(database, 'track_points', rows);
    },
  };
}
