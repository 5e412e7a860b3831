import type { Fix } from '../../src/domain/run';
import type { TrackPhase } from '../simulator/phaseTrack';
import { DEFAULT_START_TIMESTAMP_MS } from '../simulator/ride';

export function standFor(durationS: number, overrides?: Partial<TrackPhase>): TrackPhase {
  return { speedKmh: 0, durationS, ...overrides };
}

/** Level, northwards at 10 m/s. */
export function rideFor(durationS: number, overrides?: Partial<TrackPhase>): TrackPhase {
  return { speedKmh: 36, durationS, ...overrides };
}

/** Northwards at 10 m/s, losing 1 m a second. */
export function descendBy(dropM: number): TrackPhase {
  return rideFor(dropM, { climbRateMps: -1 });
}

/** Southwards up the 10% slope of `descendBy`. */
export function climbBy(climbM: number, speedKmh: number): TrackPhase {
  const durationS = (climbM * 36) / speedKmh;
  return { speedKmh, durationS, climbRateMps: climbM / durationS, headingDegrees: 180 };
}

/** Seconds since the start of a generated track. */
export function getElapsedS({ t }: Fix): number {
  return (t - DEFAULT_START_TIMESTAMP_MS) / 1000;
}

/** `getElapsedS` of the first and the last fix. */
export function getTimeSpanS(fixes: readonly Fix[]): [number, number] {
  return [getElapsedS(fixes[0]), getElapsedS(fixes[fixes.length - 1])];
}

/** Removes the fixes after `fromS` and before `toS`. */
export function removeFixesBetween(fixes: readonly Fix[], fromS: number, toS: number): Fix[] {
  return fixes.filter((fix) => getElapsedS(fix) <= fromS || getElapsedS(fix) >= toS);
}
