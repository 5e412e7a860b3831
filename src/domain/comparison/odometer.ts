import type { TrackPoint } from '../run';

/** The speeds at the ends of a longer step say little about its length. */
const MAX_INTEGRATION_STEP_S = 5;
/** Device speeds are unusable when their integral is this far off the distance by position. */
const MAX_ODOMETER_ERROR_RATIO = 0.3;

/**
 * The distance at each point by device speed, which position error does not affect. Null when most
 * steps lack a speed, or when the speeds contradict `lineDistancesM`.
 */
export function integrateDeviceSpeeds(
  points: readonly TrackPoint[],
  lineDistancesM: Float64Array,
): Float64Array | null {
  const odometerM = new Float64Array(points.length);
  const lastIndex = points.length - 1;
  let integratedStepCount = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const from = points[index - 1];
    const to = points[index];
    const durationS = (to.t - from.t) / 1000;
    const isContinuous = from.segment === to.segment && durationS <= MAX_INTEGRATION_STEP_S;
    let stepM = lineDistancesM[index] - lineDistancesM[index - 1];
    if (isContinuous && from.speedMps !== null && to.speedMps !== null) {
      stepM = ((from.speedMps + to.speedMps) / 2) * durationS;
      integratedStepCount++;
    }
    odometerM[index] = odometerM[index - 1] + stepM;
  }
  const errorRatio = Math.abs(odometerM[lastIndex] / lineDistancesM[lastIndex] - 1);
  const isUsable = integratedStepCount > lastIndex / 2 && errorRatio <= MAX_ODOMETER_ERROR_RATIO;
  return isUsable ? odometerM : null;
}
