import { computePlanarDistanceM, type Vertex } from './vertices';
import { interpolateNumber, type PlanarPoint } from '../geo';

export const MATCH_RADIUS_M = 25;
const MAX_HEADING_DIFFERENCE_DEGREES = 60;
const MIN_HEADING_COSINE = Math.cos((MAX_HEADING_DIFFERENCE_DEGREES * Math.PI) / 180);

/** A point on the other route's line that a base vertex may correspond to. */
export interface Candidate {
  baseVertex: Vertex;
  edge: number;
  otherOdometerM: number;
  otherPolylineIndex: number;
  /** Distance from `baseVertex`. */
  separationM: number;
}

function isEdge(vertices: readonly Vertex[], index: number): boolean {
  return (
    index >= 0 &&
    index < vertices.length - 1 &&
    vertices[index].polylineIndex === vertices[index + 1].polylineIndex
  );
}

/** Unit vector of travel at a vertex; zero for a vertex without neighbours. */
function computeDirection(vertices: readonly Vertex[], index: number): PlanarPoint {
  const from = vertices[isEdge(vertices, index - 1) ? index - 1 : index];
  const to = vertices[isEdge(vertices, index) ? index + 1 : index];
  const lengthM = computePlanarDistanceM(from, to) || 1;
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

/** `projection` is 0 at the edge's start and 1 at its end. */
function isBesideLine(vertices: readonly Vertex[], edge: number, projection: number): boolean {
  return (
    isEdge(vertices, edge) &&
    (projection >= 0 || isEdge(vertices, edge - 1)) &&
    (projection <= 1 || isEdge(vertices, edge + 1))
  );
}

/**
 * The nearest point of each pass of the other route by a base vertex, in route order. A pass is a
 * sequence of consecutive edges that are in range and run in the base's direction.
 */
export function findCandidates(
  baseVertices: readonly Vertex[],
  baseIndex: number,
  otherVertices: readonly Vertex[],
  edges: readonly number[],
): Candidate[] {
  const baseVertex = baseVertices[baseIndex];
  const direction = computeDirection(baseVertices, baseIndex);
  const candidates: Candidate[] = [];
  let nextEdgeOfPass = -1;

  for (const edge of edges) {
    const from = otherVertices[edge];
    const to = otherVertices[edge + 1];
    const edgeX = to.x - from.x;
    const edgeY = to.y - from.y;
    const squaredLength = edgeX * edgeX + edgeY * edgeY;
    const forwardM = direction.x * edgeX + direction.y * edgeY;
    if (forwardM <= MIN_HEADING_COSINE * Math.sqrt(squaredLength)) continue;

    const vertexX = baseVertex.x - from.x;
    const vertexY = baseVertex.y - from.y;
    const projection = (vertexX * edgeX + vertexY * edgeY) / squaredLength;
    const fraction = Math.max(0, Math.min(1, projection));
    const separationX = vertexX - fraction * edgeX;
    const separationY = vertexY - fraction * edgeY;
    const separationM = Math.sqrt(separationX * separationX + separationY * separationY);
    if (separationM > MATCH_RADIUS_M || !isBesideLine(otherVertices, edge, projection)) continue;

    const isNewPass = edge !== nextEdgeOfPass;
    const passIndex = isNewPass ? candidates.length : candidates.length - 1;
    if (isNewPass || separationM < candidates[passIndex].separationM) {
      const otherOdometerM = interpolateNumber(from.odometerM, to.odometerM, fraction);
      const otherPolylineIndex = from.polylineIndex;
      candidates[passIndex] = { baseVertex, edge, otherOdometerM, otherPolylineIndex, separationM };
    }
    nextEdgeOfPass = edge + 1;
  }
  return candidates;
}
