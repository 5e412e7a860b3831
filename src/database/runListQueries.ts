import { computeBounds, selectRuns } from './runRows';
import type { ComparisonCandidate, PageRequest, RunPage, StoredRun } from './runTypes';
import type { SqlDatabase } from './sqlDatabase';
import type { Coordinate } from '../domain/geo';

/** About 50 m of latitude: two lines down one road differ by that much GPS error at most. */
const SAME_HILL_MARGIN_DEGREES = 0.0005;

export interface RunListQueries {
  getRun(id: string): StoredRun | null;
  /** In the order of `ids`, without the runs that no longer exist. */
  getRunsByIds(ids: readonly string[]): StoredRun[];
  /** Newest first. The runs of one local date are contiguous. */
  listRuns(page: PageRequest): RunPage;
  /** Every run but `base`: those whose bounding box meets its own first, then newest first. */
  listComparisonCandidates(
    base: { id: string; thumbnail: readonly Coordinate[] },
    page: PageRequest,
  ): RunPage<ComparisonCandidate>;
  /** A run that only touches an end of the range does not overlap it. */
  findOverlappingRuns(startTimestampMs: number, endTimestampMs: number): StoredRun[];
}

/** `runs` is a query result of up to `limit + 1` rows; the extra row shows that a page follows. */
function createPage<Item>(runs: Item[], { offset, limit }: PageRequest): RunPage<Item> {
  return { runs: runs.slice(0, limit), nextOffset: runs.length > limit ? offset + limit : null };
}

export function createRunListQueries(database: SqlDatabase): RunListQueries {
  function getRunsByIds(ids: readonly string[]): StoredRun[] {
    const runs = selectRuns(database, 'WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(ids),
    ]);
    const runsById = new Map(runs.map((run) => [run.id, run]));
    return ids.flatMap((id) => runsById.get(id) ?? []);
  }

  return {
    getRunsByIds,

    getRun: (id) => selectRuns(database, 'WHERE id = ?', [id])[0] ?? null,

    listRuns(page) {
      const clauses = 'ORDER BY local_date DESC, started_at_ms DESC LIMIT ? OFFSET ?';
      return createPage(selectRuns(database, clauses, [page.limit + 1, page.offset]), page);
    },

    listComparisonCandidates(base, page) {
      const bounds = computeBounds(base.thumbnail);
      const rows = database.getAllSync<{ id: string; isSameHill: number }>(
        `SELECT id, (max_lat >= ? AND min_lat <= ? AND max_lng >= ? AND min_lng <= ?) AS isSameHill
         FROM runs WHERE id != ? ORDER BY isSameHill DESC, started_at_ms DESC LIMIT ? OFFSET ?`,
        [
          bounds.minLat - SAME_HILL_MARGIN_DEGREES,
          bounds.maxLat + SAME_HILL_MARGIN_DEGREES,
          bounds.minLng - SAME_HILL_MARGIN_DEGREES,
          bounds.maxLng + SAME_HILL_MARGIN_DEGREES,
          base.id,
          page.limit + 1,
          page.offset,
        ],
      );
      const candidates = getRunsByIds(rows.map((row) => row.id)).map((run, index) => ({
        ...run,
        isSameHill: rows[index].isSameHill === 1,
      }));
      return createPage(candidates, page);
    },

    findOverlappingRuns: (startTimestampMs, endTimestampMs) =>
      selectRuns(database, 'WHERE started_at_ms < ? AND ended_at_ms > ? ORDER BY started_at_ms', [
        endTimestampMs,
        startTimestampMs,
      ]),
  };
}
