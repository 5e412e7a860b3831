import simplify from 'simplify-js';

import { createLocalProjection, type Coordinate } from './geo';

const INITIAL_TOLERANCE_M = 0.5;

/** Returns at most `maxPointCount` of the points (2 or more), always with the first and last. */
export function simplifyRoute<Point extends Coordinate>(
  points: readonly Point[],
  maxPointCount: number,
): Point[] {
  if (points.length <= maxPointCount) return [...points];

  const { projectCoordinate } = createLocalProjection(points[0]);
  let vertices = points.map((point) => ({ ...projectCoordinate(point), point }));
  let toleranceM = INITIAL_TOLERANCE_M;
  while (vertices.length > Math.max(2, maxPointCount)) {
    // simplify-js returns a subset of its input objects, but its types drop the extra fields.
    vertices = simplify(vertices, toleranceM) as typeof vertices;
    toleranceM *= 2;
  }
  return vertices.map((vertex) => vertex.point);
}
