import { selectRuns } from './runRows';
import type { RunStats, RunTotals, StoredRun } from './runTypes';
import type { SqlDatabase } from './sqlDatabase';
import { SPORTS, type Sport } from '../domain/run';

const TOTALS_COLUMNS = `
  COUNT(*) AS runCount, TOTAL(distance_m) AS distanceM, TOTAL(moving_time_s) AS movingTimeS,
  COALESCE(MAX(max_speed_mps), 0) AS maxSpeedMps, SUM(vertical_drop_m) AS verticalDropM`;

/** A tie for a best figure goes to the earlier run. */
export interface RunStatsQueries {
  /** Totals over all runs of each date, by date. A date without runs is absent. */
  getDayTotals(localDates: readonly string[]): Record<string, RunTotals>;
  /** The run with the highest top speed in each sport. */
  getPersonalBestRunIds(): Partial<Record<Sport, string>>;
  /** Covers the runs that started at or after `sinceTimestampMs`, or all runs without it. */
  getStats(sinceTimestampMs?: number): RunStats;
}

export function createRunStatsQueries(database: SqlDatabase): RunStatsQueries {
  function findBestRun(column: string, sinceTimestampMs: number): StoredRun | null {
    const clauses = `WHERE id = (
      SELECT id FROM runs WHERE started_at_ms >= ? ORDER BY ${column} DESC, started_at_ms LIMIT 1
    )`;
    return selectRuns(database, clauses, [sinceTimestampMs])[0] ?? null;
  }

  return {
    getDayTotals(localDates) {
      const rows = database.getAllSync<RunTotals & { localDate: string }>(
        `SELECT local_date AS localDate, ${TOTALS_COLUMNS} FROM runs
         WHERE local_date IN (SELECT value FROM json_each(?)) GROUP BY local_date`,
        [JSON.stringify(localDates)],
      );
      return Object.fromEntries(rows.map(({ localDate, ...totals }) => [localDate, totals]));
    },

    getPersonalBestRunIds() {
      const runIds: Partial<Record<Sport, string>> = {};
      for (const sport of SPORTS) {
        const row = database.getFirstSync<{ id: string }>(
          'SELECT id FROM runs WHERE sport = ? ORDER BY max_speed_mps DESC, started_at_ms LIMIT 1',
          [sport],
        );
        if (row) runIds[sport] = row.id;
      }
      return runIds;
    },

    getStats(sinceTimestampMs = Number.MIN_SAFE_INTEGER) {
      const [totals] = database.getAllSync<RunTotals>(
        `SELECT ${TOTALS_COLUMNS} FROM runs WHERE started_at_ms >= ?`,
        [sinceTimestampMs],
      );
      return {
        ...totals,
        topSpeedRun: findBestRun('max_speed_mps', sinceTimestampMs),
        bestAverageRun: findBestRun('avg_speed_mps', sinceTimestampMs),
        longestRun: findBestRun('distance_m', sinceTimestampMs),
      };
    },
  };
}
