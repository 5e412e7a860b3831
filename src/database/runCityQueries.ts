import type { SqlDatabase } from './sqlDatabase';
import type { Coordinate } from '../domain/geo';

export interface RunStartPosition extends Coordinate {
  runId: string;
}

export interface RunCityQueries {
  countRunsWithoutCity(): number;
  /** Newest first. */
  listRunsWithoutCity(): RunStartPosition[];
}

// The condition of the partial index `runs_without_city`.
const RUNS_WITHOUT_CITY = 'runs WHERE spot_name IS NULL OR country_code IS NULL';

export function createRunCityQueries(database: SqlDatabase): RunCityQueries {
  return {
    countRunsWithoutCity: () =>
      database.getFirstSync<{ runCount: number }>(
        `SELECT COUNT(*) AS runCount FROM ${RUNS_WITHOUT_CITY}`,
        [],
      )?.runCount ?? 0,
    listRunsWithoutCity: () =>
      database.getAllSync(
        `SELECT id AS runId, json_extract(thumbnail_json, '$[0][0]') AS lat,
          json_extract(thumbnail_json, '$[0][1]') AS lng
        FROM ${RUNS_WITHOUT_CITY} ORDER BY started_at_ms DESC`,
        [],
      ),
  };
}
