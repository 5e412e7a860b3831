import type { LocalProjection, PlanarPoint } from '../geo';
import type { TrackPoint } from '../run';

/** Over a shorter step, GPS noise rather than the rider sets the direction. */
const MIN_VERTEX_SPACING_M = 5;
/** When a rider moves further than this during a pause, the line in between is unknown. */
const MAX_PAUSE_DISPLACEMENT_M = 25;

export interface Vertex extends PlanarPoint {
  pointIndex: number;
  odometerM: number;
  /** Increments where the line is interrupted. Only vertices of one polyline are connected. */
  polylineIndex: number;
}

export function computePlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Thins a run so that neither its sample rate nor standing still changes the shape of its line. */
export function selectVertices(
  points: readonly TrackPoint[],
  odometerM: Float64Array,
  { projectCoordinate }: LocalProjection,
): Vertex[] {
  const start = projectCoordinate(points[0]);
  const vertices = [{ x: start.x, y: start.y, pointIndex: 0, odometerM: 0, polylineIndex: 0 }];
  for (let pointIndex = 1; pointIndex < points.length; pointIndex++) {
    const { segment } = points[pointIndex];
    const startsSegment = points[pointIndex - 1].segment !== segment;
    const endsSegment =
      pointIndex === points.length - 1 || points[pointIndex + 1].segment !== segment;

    const previous = vertices[vertices.length - 1];
    const { x, y } = projectCoordinate(points[pointIndex]);
    const { polylineIndex } = previous;
    const vertex = { x, y, pointIndex, odometerM: odometerM[pointIndex], polylineIndex };
    const spacingM = computePlanarDistanceM(previous, vertex);
    const progressM = Math.min(spacingM, vertex.odometerM - previous.odometerM);

    if (startsSegment && spacingM > MAX_PAUSE_DISPLACEMENT_M) vertex.polylineIndex++;
    if (progressM >= MIN_VERTEX_SPACING_M || startsSegment || endsSegment) vertices.push(vertex);
  }
  return vertices;
}
