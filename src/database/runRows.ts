import type { SqlRow } from './insertRows';
import type { NewRun, StoredRun } from './runTypes';
import type { SqlDatabase, SqlValue } from './sqlDatabase';
import type { Coordinate } from '../domain/geo';
import { computeRunSummary } from '../domain/runSummary';
import { createThumbnail } from '../domain/thumbnail';

/** The fields whose SQLite representation differs from their type in `StoredRun`. */
interface EncodedFields {
  startedAt: number;
  endedAt: number;
  isSpotNameTyped: number;
  uploaded: number;
  pendingUpload: number;
  thumbnail: string;
}

type RunRow = Omit<StoredRun, keyof EncodedFields> & EncodedFields;
type Bounds = Record<'minLat' | 'maxLat' | 'minLng' | 'maxLng', number>;

const SELECT_RUNS = `
  SELECT id, name, mode, sport, started_at_ms AS startedAt, ended_at_ms AS endedAt,
    utc_offset_minutes AS utcOffsetMinutes, local_date AS localDate, distance_m AS distanceM,
    moving_time_s AS movingTimeS, max_speed_mps AS maxSpeedMps, avg_speed_mps AS avgSpeedMps,
    vertical_drop_m AS verticalDropM, spot_name AS spotName, is_spot_name_typed AS isSpotNameTyped,
    country_code AS countryCode, remote_id AS remoteId, owner_uid AS ownerUid,
    remote_id IS NOT NULL AS uploaded, thumbnail_json AS thumbnail,
    EXISTS (SELECT 1 FROM upload_queue WHERE run_id = runs.id) AS pendingUpload
  FROM runs`;

function decodeRun(row: RunRow): StoredRun {
  const vertices: [number, number][] = JSON.parse(row.thumbnail);
  return {
    ...row,
    startedAt: new Date(row.startedAt).toISOString(),
    endedAt: new Date(row.endedAt).toISOString(),
    isSpotNameTyped: row.isSpotNameTyped === 1,
    uploaded: row.uploaded === 1,
    pendingUpload: row.pendingUpload === 1,
    thumbnail: vertices.map(([lat, lng]) => ({ lat, lng })),
  };
}

/** `clauses` is the SQL that follows `FROM runs`. */
export function selectRuns(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[],
): StoredRun[] {
  return database.getAllSync<RunRow>(`${SELECT_RUNS} ${clauses}`, parameters).map(decodeRun);
}

export function computeBounds(route: readonly Coordinate[]): Bounds {
  const bounds = { minLat: 90, maxLat: -90, minLng: 180, maxLng: -180 };
  for (const { lat, lng } of route) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.minLng = Math.min(bounds.minLng, lng);
    bounds.maxLng = Math.max(bounds.maxLng, lng);
  }
  return bounds;
}

export function encodeRun(run: NewRun): SqlRow {
  const { points, spotName = null, countryCode = null } = run;
  const summary = computeRunSummary(points);
  const bounds = computeBounds(points);
  const localStart = new Date(points[0].t + run.utcOffsetMinutes * 60_000);
  return {
    id: run.id,
    name: run.name,
    mode: run.mode,
    sport: run.sport,
    started_at_ms: points[0].t,
    ended_at_ms: points[points.length - 1].t,
    utc_offset_minutes: run.utcOffsetMinutes,
    local_date: localStart.toISOString().split('T')[0],
    distance_m: summary.distanceM,
    moving_time_s: summary.movingTimeS,
    max_speed_mps: summary.maxSpeedMps,
    avg_speed_mps: summary.avgSpeedMps,
    vertical_drop_m: summary.verticalDropM,
    min_lat: bounds.minLat,
    max_lat: bounds.maxLat,
    min_lng: bounds.minLng,
    max_lng: bounds.maxLng,
    spot_name: spotName,
    is_spot_name_typed: Number(spotName !== null),
    country_code: countryCode,
    thumbnail_json: JSON.stringify(createThumbnail(points).map(({ lat, lng }) => [lat, lng])),
  };
}
