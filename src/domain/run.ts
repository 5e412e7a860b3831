import type { Coordinate } from './geo';

export const SPORTS = ['longboard', 'mountain_bike', 'snowboard', 'ski', 'other'] as const;

export type Sport = (typeof SPORTS)[number];
export type RecordingMode = 'auto' | 'manual';

/** One GPS sample. `t` is epoch milliseconds; a value that the source lacks is null. */
export interface Fix extends Coordinate {
  t: number;
  speedMps: number | null;
  accuracyM: number | null;
  altitudeM: number | null;
}

/** A fix that belongs to a run. `segment` counts from 1 and increments on each resume. */
export interface TrackPoint extends Fix {
  segment: number;
}

export interface RunSummary {
  distanceM: number;
  movingTimeS: number;
  maxSpeedMps: number;
  avgSpeedMps: number;
  /** Highest minus lowest altitude; null when no point has an altitude. */
  verticalDropM: number | null;
}

/** A saved run. Timestamps are ISO 8601 in UTC. */
export interface Run extends RunSummary {
  id: string;
  name: string;
  mode: RecordingMode;
  sport: Sport;
  startedAt: string;
  endedAt: string;
  /** Offset at the time of the ride, so that a run keeps its local date after travel. */
  utcOffsetMinutes: number;
  spotName: string | null;
  countryCode: string | null;
  uploaded: boolean;
  pendingUpload: boolean;
  remoteId: string | null;
  ownerUid: string | null;
  /** Simplified route from start to finish, so that lists read no track points. */
  thumbnail: Coordinate[];
}

export interface Pin extends Coordinate {
  index: number;
  cumDistanceM: number;
  elapsedS: number;
  maxSpeedSoFarMps: number;
  avgSpeedSoFarMps: number;
}
