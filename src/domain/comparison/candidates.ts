import { interpolateNumber, type PlanarPoint } from '../geo';
import { computePlanarDistanceM, type Vertex } from './route';

export const MATCH_RADIUS_M = 25;
const MAX_HEADING_DIFFERENCE_DEGREES = 60;
const MIN_HEADING_COSINE = Math.cos((MAX_HEADING_DIFFERENCE_DEGREES * Math.PI) / 180);

/** A point on the other route's line that a base vertex may correspond to. */
export interface Candidate {
  baseVertex: Vertex;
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

/** Null when the edge is too far away, runs in another direction, or its line ends short. */
function projectOntoEdge(
  baseVertex: Vertex,
  direction: PlanarPoint,
  otherVertices: readonly Vertex[],
  edge: number,
): Candidate | null {
  const from = otherVertices[edge];
  const to = otherVertices[edge + 1];
  const edgeX = to.x - from.x;
  const edgeY = to.y - from.y;
  const vertexX = baseVertex.x - from.x;
  const vertexY = baseVertex.y - from.y;
  const squaredLength = edgeX * edgeX + edgeY * edgeY;
  if (squaredLength === 0 || from.polylineIndex !== to.polylineIndex) return null;

  const projection = (vertexX * edgeX + vertexY * edgeY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  const separationX = vertexX - fraction * edgeX;
  const separationY = vertexY - fraction * edgeY;
  const separationM = Math.sqrt(separationX * separationX + separationY * separationY);
  if (separationM > MATCH_RADIUS_M) return null;

  const headingCosine = (direction.x * edgeX + direction.y * edgeY) / Math.sqrt(squaredLength);
  if (headingCosine < MIN_HEADING_COSINE) return null;
  if (projection < 0 && !isEdge(otherVertices, edge - 1)) return null;
  if (projection > 1 && !isEdge(otherVertices, edge + 1)) return null;

  return {
    baseVertex,
    otherOdometerM: interpolateNumber(from.odometerM, to.odometerM, fraction),
    otherPolylineIndex: from.polylineIndex,
    separationM,
  };
}

/**
 * The nearest point of each pass of the other route by a base vertex, in route order. A pass is a
 * sequence of consecutive edges that are in range and run in the base's direction.
 */
export function findCandidates(
  baseVertices: readonly Vertex[],
  baseIndex: number,
  otherVertices: readonly Vertex[],
  edges: Uint32Array,
): Candidate[] {
  const direction = computeDirection(baseVertices, baseIndex);
  const candidates: Candidate[] = [];
  let nextEdgeOfPass = -1;
  for (const edge of edges) {
    const candidate = projectOntoEdge(baseVertices[baseIndex], direction, otherVertices, edge);
    if (candidate === null) continue;

    const lastIndex = candidates.length - 1;
    if (edge !== nextEdgeOfPass) {
      candidates.push(candidate);
    } else if (candidate.separationM < candidates[lastIndex].separationM) {
      candidates[lastIndex] = candidate;
    }
    nextEdgeOfPass = edge + 1;
  }
  return candidates;
}
