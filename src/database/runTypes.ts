import type { Run, TrackPoint } from '../domain/run';

/** A finished run before storage, which derives the other fields of `Run` from `points`. */
export interface NewRun extends Pick<Run, 'id' | 'name' | 'mode' | 'sport' | 'utcOffsetMinutes'> {
  points: readonly TrackPoint[];
  /** Counts as typed by the rider. */
  spotName?: string | null;
  countryCode?: string | null;
}

export interface StoredRun extends Run {
  /** The date where the run started, as YYYY-MM-DD. */
  localDate: string;
  isSpotNameTyped: boolean;
}

export interface ComparisonCandidate extends StoredRun {
  isSameHill: boolean;
}

export interface PageRequest {
  offset: number;
  limit: number;
}

export interface RunPage<Item = StoredRun> {
  runs: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface RunTotals {
  runCount: number;
  distanceM: number;
  movingTimeS: number;
  maxSpeedMps: number;
  /** Null when no run has an altitude. */
  verticalDropM: number | null;
}

export interface RunStats extends RunTotals {
  topSpeedRun: StoredRun | null;
  bestAverageRun: StoredRun | null;
  longestRun: StoredRun | null;
}
