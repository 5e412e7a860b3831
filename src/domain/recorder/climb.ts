import { computeDistanceM, type Coordinate } from '../geo';
import type { AltitudeProfile, AltitudeSample } from './altitudeProfile';

const LIFT_CLIMB_M = 20;
const LAP_CLIMB_M = 5;
const LAP_RADIUS_M = 50;
const MIN_LAP_LENGTH_M = 100;
const MAX_REMAINING_CLIMB_RATIO = 1 / 3;

/** Whether the rider has climbed too far for a rise in the trail. */
export function isOnLift(profile: AltitudeProfile, current: AltitudeSample): boolean {
  return current.altitudeM - profile.lowest.altitudeM >= LIFT_CLIMB_M;
}

/**
 * A lap begins at the recording's `start`, unless the rider pedals or is towed uphill. Then `start`
 * is on the climb, either just below the previous lap's start or at the bottom of the hill.
 */
export function findLapStart(
  profile: AltitudeProfile,
  start: Coordinate,
  previousLapStart: Coordinate | null,
): Coordinate {
  if (previousLapStart && computeDistanceM(start, previousLapStart) <= LAP_RADIUS_M) {
    return previousLapStart;
  }
  return computeDistanceM(start, profile.bottom) <= LAP_RADIUS_M ? profile.top : start;
}

/** Whether the rider is back up a hill that is too small for `isOnLift`. */
export function hasCompletedLap(
  profile: AltitudeProfile,
  current: AltitudeSample,
  lapStart: Coordinate,
): boolean {
  return (
    current.altitudeM - profile.bottom.altitudeM >= LAP_CLIMB_M &&
    computeDistanceM(lapStart, current) <= LAP_RADIUS_M &&
    computeDistanceM(lapStart, profile.bottom) > MIN_LAP_LENGTH_M
  );
}

/**
 * Whether the climb has led most of the way back to the top of the fall. On a hill of about 20 m,
 * `isOnLift` can hold before `hasCompletedLap`; a lift or shuttle leads away from a dip instead.
 */
export function isReturningToTop({ top, bottom }: AltitudeProfile, current: Coordinate): boolean {
  const lengthM = computeDistanceM(top, bottom);
  return (
    lengthM > MIN_LAP_LENGTH_M &&
    computeDistanceM(top, current) <= MAX_REMAINING_CLIMB_RATIO * lengthM
  );
}
