import type { Course, CourseVertex } from './course';
import { sampleMotion, simulateMotion, type MotionOptions, type MotionState } from './motion';
import { createDriftSampler, createRandom } from './random';
import { createLocalProjection, interpolateNumber } from '../../src/domain/geo';
import type { Fix, TrackPoint } from '../../src/domain/run';

export const DEFAULT_START_TIMESTAMP_MS = Date.UTC(2026, 5, 13, 7, 12);
const MIN_REPORTED_ACCURACY_M = 3;
/** A receiver reports the radius that holds 68% of its fixes: 1.5 times the error per axis. */
const ACCURACY_PER_AXIS_ERROR = 1.5;
/** Phones fuse GPS altitude with a barometer, which drifts more slowly than the position. */
const ALTITUDE_DRIFT_TIME_S = 120;

export interface RideOptions extends MotionOptions {
  seed?: number;
  startTimestampMs?: number;
  sampleRateHz?: number;
  /** Standard deviation of the position error on each axis. */
  gpsErrorM?: number;
  /** Correlation time of the position error. */
  gpsDriftTimeS?: number;
  /** Standard deviation of the device speed while moving. At rest it reads exactly 0. */
  speedErrorMps?: number;
  hasDeviceSpeed?: boolean;
}

export interface Ride {
  fixes: Fix[];
  /** The true state at each fix. */
  groundTruth: MotionState[];
  /** The true state at each metre of the course, and at the end of each stop. */
  motion: MotionState[];
}

function interpolateVertex(course: Course, distanceM: number): Omit<CourseVertex, 'curvaturePerM'> {
  const index = Math.min(Math.floor(distanceM), course.lengthM - 1);
  const [from, to] = course.vertices.slice(index, index + 2);
  return {
    x: interpolateNumber(from.x, to.x, distanceM - index),
    y: interpolateNumber(from.y, to.y, distanceM - index),
    altitudeM: interpolateNumber(from.altitudeM, to.altitudeM, distanceM - index),
  };
}

/** Rides `course` from rest to rest and returns what a phone's GPS would report. */
export function simulateRide(course: Course, options: RideOptions = {}): Ride {
  const {
    seed = 1,
    startTimestampMs = DEFAULT_START_TIMESTAMP_MS,
    sampleRateHz = 1,
    gpsErrorM = 3,
    gpsDriftTimeS = 20,
    speedErrorMps = 0.3,
    hasDeviceSpeed = true,
  } = options;
  const random = createRandom(seed);
  const motion = simulateMotion(course, options, random);
  const groundTruth = sampleMotion(motion, 1 / sampleRateHz);

  const { unprojectPoint } = createLocalProjection(course.start);
  const createErrorSampler = (driftTimeS: number): (() => number) =>
    createDriftSampler(random, gpsErrorM, driftTimeS * sampleRateHz);
  const sampleEastErrorM = createErrorSampler(gpsDriftTimeS);
  const sampleNorthErrorM = createErrorSampler(gpsDriftTimeS);
  const sampleAltitudeErrorM = createErrorSampler(ALTITUDE_DRIFT_TIME_S);
  const accuracyM = Math.max(MIN_REPORTED_ACCURACY_M, gpsErrorM * ACCURACY_PER_AXIS_ERROR);

  const fixes = groundTruth.map(({ elapsedS, distanceM, speedMps }): Fix => {
    const { x, y, altitudeM } = interpolateVertex(course, distanceM);
    const speedOffsetMps = speedMps > 0 ? random.sampleNormal(speedErrorMps) : 0;
    return {
      t: startTimestampMs + Math.round(elapsedS * 1000),
      ...unprojectPoint({ x: x + sampleEastErrorM(), y: y + sampleNorthErrorM() }),
      speedMps: hasDeviceSpeed ? Math.max(0, speedMps + speedOffsetMps) : null,
      accuracyM,
      altitudeM: altitudeM + sampleAltitudeErrorM(),
    };
  });
  return { fixes, groundTruth, motion };
}

/** Puts `fixes` into one segment unfiltered, for tests that bypass the recorder. */
export function convertToTrackPoints(fixes: readonly Fix[], segment = 1): TrackPoint[] {
  return fixes.map(({ t, lat, lng, speedMps, accuracyM, altitudeM }) => ({
    t,
    lat,
    lng,
    speedMps,
    accuracyM,
    altitudeM,
    segment,
  }));
}

/** `simulateRide` as the points of a saved run. */
export function simulateTrackPoints(course: Course, options: RideOptions = {}): TrackPoint[] {
  return convertToTrackPoints(simulateRide(course, options).fixes);
}
