import type { SqlRow } from './insertRows';
import type { TrackPoint } from '../domain/run';

/** Selects a `TrackPoint` from `track_points` or `recording_points`. */
export const POINT_COLUMNS =
  't, lat, lng, speed_mps AS speedMps, accuracy_m AS accuracyM, altitude_m AS altitudeM, segment';

export function encodePoint(point: TrackPoint): SqlRow {
  return {
    t: point.t,
    lat: point.lat,
    lng: point.lng,
    speed_mps: point.speedMps,
    accuracy_m: point.accuracyM,
    altitude_m: point.altitudeM,
    segment: point.segment,
  };
}
