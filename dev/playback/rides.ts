import { range } from 'd3-array';

import { computeDistanceM, interpolateCoordinate, interpolateNumber } from '../../src/domain/geo';
import type { Fix } from '../../src/domain/run';
import { createMountainCourse } from '../simulator/mountainCourse';
import { simulateRide } from '../simulator/ride';

const LIFT_SPEED_MPS = 9;

/** A descent of the default course. Each seed gives another pace and GPS error. */
export function generateRide(seed: number): Fix[] {
  const options = { seed, gpsErrorM: 1.5, standingBeforeS: 3, standingAfterS: 8 };
  return simulateRide(createMountainCourse(), options).fixes;
}

/** A straight lift from `bottom` that ends one second before `top`. */
export function createLiftRide(bottom: Fix, top: Fix): Fix[] {
  const durationS = Math.ceil(computeDistanceM(bottom, top) / LIFT_SPEED_MPS);
  return range(durationS).map((elapsedS) => ({
    ...interpolateCoordinate(bottom, top, elapsedS / durationS),
    t: top.t - (durationS - elapsedS) * 1000,
    speedMps: LIFT_SPEED_MPS,
    accuracyM: top.accuracyM,
    altitudeM: interpolateNumber(bottom.altitudeM ?? 0, top.altitudeM ?? 0, elapsedS / durationS),
  }));
}
