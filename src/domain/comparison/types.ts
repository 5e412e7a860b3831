// Every time difference is the base run's time minus the other's: negative when base is faster.

export type Outcome = 'faster' | 'slower' | 'equal';
export type TurnDirection = 'left' | 'right';

export interface TimeSpan {
  startTimestampMs: number;
  endTimestampMs: number;
}

/** About 50 m of the base route. */
export interface Sector extends TimeSpan {
  outcome: Outcome | 'unmatched';
}

export interface CornerSpeeds {
  entrySpeedMps: number;
  minSpeedMps: number;
  exitSpeedMps: number;
}

/** A turn of the base route. */
export interface Turn extends TimeSpan {
  apexTimestampMs: number;
  turnDirection: TurnDirection;
}

/** A turn that both riders took. */
export interface Corner extends Turn {
  /** Counts from 1. */
  number: number;
  baseSpeeds: CornerSpeeds;
  otherSpeeds: CornerSpeeds;
  timeDifferenceS: number;
}

/** The state of the comparison at one base point. */
export interface PointMatch {
  baseTimestampMs: number;
  /** When the other rider passed the point; null off the shared road. */
  otherTimestampMs: number | null;
  baseDistanceM: number;
  /** The time difference over the shared road up to this point. */
  gapS: number;
  /** The same instant in the other run, had the riders raced: ahead or behind by `gapS`. */
  otherRaceTimestampMs: number;
}

export interface Comparison {
  /** Matched length over the longer route's length. */
  overlapRatio: number;
  /** Over the shared road only; 0 when there is none. */
  timeDifferenceS: number;
  matches: PointMatch[];
  sectors: Sector[];
  corners: Corner[];
}
