import { integrateDeviceSpeeds } from './odometer';
import { computePlanarDistanceM, selectVertices, type Vertex } from './vertices';
import type { LocalProjection } from '../geo';
import type { TrackPoint } from '../run';

/** A run prepared for comparison. Each `Float64Array` has one value per point. */
export interface Route {
  points: readonly TrackPoint[];
  timestampsMs: Float64Array;
  movingTimesS: Float64Array;
  /** By position and without pauses, as in the run's summary. */
  distancesM: Float64Array;
  /** Progress along the line, pauses included; integrated from speeds if `hasDeviceSpeeds`. */
  odometerM: Float64Array;
  hasDeviceSpeeds: boolean;
  lengthM: number;
  vertices: Vertex[];
}

export function buildRoute(points: readonly TrackPoint[], projection: LocalProjection): Route {
  const timestampsMs = new Float64Array(points.length);
  const movingTimesS = new Float64Array(points.length);
  const distancesM = new Float64Array(points.length);
  const lineDistancesM = new Float64Array(points.length);

  timestampsMs[0] = points[0].t;
  let previousPosition = projection.projectCoordinate(points[0]);
  for (let index = 1; index < points.length; index++) {
    const position = projection.projectCoordinate(points[index]);
    const isPause = points[index].segment !== points[index - 1].segment;
    const stepM = computePlanarDistanceM(previousPosition, position);
    const stepS = (points[index].t - points[index - 1].t) / 1000;
    timestampsMs[index] = points[index].t;
    movingTimesS[index] = movingTimesS[index - 1] + (isPause ? 0 : stepS);
    distancesM[index] = distancesM[index - 1] + (isPause ? 0 : stepM);
    lineDistancesM[index] = lineDistancesM[index - 1] + stepM;
    previousPosition = position;
  }

  const speedOdometerM = integrateDeviceSpeeds(points, lineDistancesM);
  const odometerM = speedOdometerM ?? lineDistancesM;
  return {
    points,
    timestampsMs,
    movingTimesS,
    distancesM,
    odometerM,
    hasDeviceSpeeds: speedOdometerM !== null,
    lengthM: distancesM[points.length - 1],
    vertices: selectVertices(points, odometerM, projection),
  };
}
