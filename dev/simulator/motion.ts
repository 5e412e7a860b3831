import type { Course } from './course';
import type { Random } from './random';
import { interpolateNumber } from '../../src/domain/geo';

const TOP_SPEED_MPS = 18;
const LATERAL_ACCELERATION_MPS2 = 4;
const ACCELERATION_MPS2 = 1.2;
const DECELERATION_MPS2 = 2.2;
/** Pace varies about as often as a rider gets a corner or a tuck right or wrong. */
const PACE_INTERVAL_M = 70;
const MIN_PACE_FACTOR = 0.3;

export interface RideStop {
  distanceM: number;
  durationS: number;
}

export interface MotionOptions {
  /** Scales every speed; 1 peaks near 65 km/h. A function receives the progress, from 0 to 1. */
  pace?: number | ((progress: number) => number);
  /** Relative standard deviation of the pace along the course. */
  paceVariation?: number;
  standingBeforeS?: number;
  standingAfterS?: number;
  stops?: readonly RideStop[];
}

/** The rider's true state. Acceleration is constant between consecutive states of a motion. */
export interface MotionState {
  elapsedS: number;
  distanceM: number;
  speedMps: number;
}

function generatePaces(course: Course, options: MotionOptions, random: Random): number[] {
  const { pace = 1, paceVariation = 0.06 } = options;
  const factors = Array.from({ length: Math.floor(course.lengthM / PACE_INTERVAL_M) + 2 }, () =>
    Math.max(MIN_PACE_FACTOR, 1 + random.sampleNormal(paceVariation)),
  );
  return course.vertices.map((_, distanceM) => {
    const position = distanceM / PACE_INTERVAL_M;
    const index = Math.floor(position);
    const factor = interpolateNumber(factors[index], factors[index + 1], position - index);
    return factor * (typeof pace === 'number' ? pace : pace(distanceM / course.lengthM));
  });
}

/** The highest speed at each vertex that grip, acceleration and braking allow. */
function computeSpeeds(course: Course, paces: number[], stopDistancesM: Set<number>): number[] {
  const speeds = course.vertices.map(({ curvaturePerM }, distanceM) => {
    if (stopDistancesM.has(distanceM)) return 0;
    const gripLimitMps = Math.sqrt(LATERAL_ACCELERATION_MPS2 / Math.abs(curvaturePerM));
    return paces[distanceM] * Math.min(TOP_SPEED_MPS, gripLimitMps);
  });

  function limitSpeed(index: number, neighbourIndex: number, accelerationMps2: number): void {
    const squaredLimit = speeds[neighbourIndex] ** 2 + 2 * accelerationMps2 * paces[index] ** 2;
    speeds[index] = Math.min(speeds[index], Math.sqrt(squaredLimit));
  }

  for (let index = 1; index < speeds.length; index++) {
    limitSpeed(index, index - 1, ACCELERATION_MPS2);
  }
  for (let index = speeds.length - 2; index >= 0; index--) {
    limitSpeed(index, index + 1, DECELERATION_MPS2);
  }
  return speeds;
}

/** One state per metre from rest to rest, and a second one at the end of each stop. */
export function simulateMotion(
  course: Course,
  options: MotionOptions,
  random: Random,
): MotionState[] {
  const { standingBeforeS = 0, standingAfterS = 0, stops = [] } = options;
  const stopDurationsS = new Map(stops.map((stop) => [Math.round(stop.distanceM), stop.durationS]));
  stopDurationsS.set(0, standingBeforeS).set(course.lengthM, standingAfterS);

  const paces = generatePaces(course, options, random);
  const speeds = computeSpeeds(course, paces, new Set(stopDurationsS.keys()));
  const states: MotionState[] = [];
  let elapsedS = 0;
  speeds.forEach((speedMps, distanceM) => {
    if (distanceM > 0) elapsedS += 2 / (speeds[distanceM - 1] + speedMps);
    states.push({ elapsedS, distanceM, speedMps });
    const stopDurationS = stopDurationsS.get(distanceM) ?? 0;
    elapsedS += stopDurationS;
    if (stopDurationS > 0) states.push({ elapsedS, distanceM, speedMps });
  });
  return states;
}

/** The state at every multiple of `intervalS`, up to the first one at or after the motion's end. */
export function sampleMotion(motion: readonly MotionState[], intervalS: number): MotionState[] {
  const samples: MotionState[] = [];
  const getNextSampleTimeS = (): number => samples.length * intervalS;
  for (let index = 1; index < motion.length; index++) {
    const from = motion[index - 1];
    const to = motion[index];
    while (getNextSampleTimeS() < to.elapsedS) {
      const offsetS = getNextSampleTimeS() - from.elapsedS;
      const fraction = offsetS / (to.elapsedS - from.elapsedS);
      const speedMps = interpolateNumber(from.speedMps, to.speedMps, fraction);
      const distanceM = from.distanceM + (offsetS * (from.speedMps + speedMps)) / 2;
      samples.push({ elapsedS: getNextSampleTimeS(), distanceM, speedMps });
    }
  }
  return [...samples, { ...motion[motion.length - 1], elapsedS: getNextSampleTimeS() }];
}
