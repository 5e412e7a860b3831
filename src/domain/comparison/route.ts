import type { LocalProjection, PlanarPoint } from '../geo';
import type { TrackPoint } from '../run';

/** Over a shorter step, GPS noise rather than the rider sets the direction. */
const MIN_VERTEX_SPACING_M = 5;
/** When a rider moves further than this during a pause, the line in between is unknown. */
const MAX_PAUSE_DISPLACEMENT_M = 25;
/** The speeds at the ends of a longer step say little about its length. */
const MAX_INTEGRATION_STEP_S = 5;
/** Device speeds are unusable when their integral is this far off the distance by position. */
const MAX_ODOMETER_ERROR_RATIO = 0.3;

export interface Vertex extends PlanarPoint {
  pointIndex: number;
  odometerM: number;
  /** Increments where the line is interrupted. Only vertices of one polyline are connected. */
  polylineIndex: number;
}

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
  /** The line, thinned so that neither the sample rate nor standing still changes its shape. */
  vertices: Vertex[];
}

export function computePlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Null when most steps lack a speed, or when the speeds contradict `lineDistancesM`. */
function integrateDeviceSpeeds(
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

function selectVertices(
  points: readonly TrackPoint[],
  positions: readonly PlanarPoint[],
  odometerM: Float64Array,
): Vertex[] {
  const vertices = [
    { x: positions[0].x, y: positions[0].y, pointIndex: 0, odometerM: 0, polylineIndex: 0 },
  ];
  let polylineIndex = 0;
  for (let pointIndex = 1; pointIndex < points.length; pointIndex++) {
    const { segment } = points[pointIndex];
    const startsSegment = points[pointIndex - 1].segment !== segment;
    const endsSegment =
      pointIndex === points.length - 1 || points[pointIndex + 1].segment !== segment;
    const previous = vertices[vertices.length - 1];
    const spacingM = computePlanarDistanceM(previous, positions[pointIndex]);
    const progressM = odometerM[pointIndex] - previous.odometerM;
    const hasMoved = Math.min(spacingM, progressM) >= MIN_VERTEX_SPACING_M;
    if (!hasMoved && !startsSegment && !endsSegment) continue;

    if (startsSegment && spacingM > MAX_PAUSE_DISPLACEMENT_M) polylineIndex++;
    const { x, y } = positions[pointIndex];
    vertices.push({ x, y, pointIndex, odometerM: odometerM[pointIndex], polylineIndex });
  }
  return vertices;
}

export function buildRoute(points: readonly TrackPoint[], projection: LocalProjection): Route {
  const positions = points.map(projection.projectCoordinate);
  const timestampsMs = new Float64Array(points.length);
  const movingTimesS = new Float64Array(points.length);
  const distancesM = new Float64Array(points.length);
  const lineDistancesM = new Float64Array(points.length);

  timestampsMs[0] = points[0].t;
  for (let index = 1; index < points.length; index++) {
    const isPause = points[index].segment !== points[index - 1].segment;
    const stepM = computePlanarDistanceM(positions[index - 1], positions[index]);
    const stepS = (points[index].t - points[index - 1].t) / 1000;
    timestampsMs[index] = points[index].t;
    movingTimesS[index] = movingTimesS[index - 1] + (isPause ? 0 : stepS);
    distancesM[index] = distancesM[index - 1] + (isPause ? 0 : stepM);
    lineDistancesM[index] = lineDistancesM[index - 1] + stepM;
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
    vertices: selectVertices(points, positions, odometerM),
  };
}
