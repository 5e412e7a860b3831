import { findCandidates, type Candidate } from './candidates';
import { continuePath, type MatchPath } from './matchPath';
import type { Vertex } from './vertices';

/** Beyond the distance that the base has covered, a path looks this much further ahead. */
const LOOKAHEAD_M = 10;
/** A path within this distance is on the right road. */
const MAX_TRACKING_SEPARATION_M = 12;
/** GPS error drifts slowly, so closer matches on a shared road add time but no accuracy. */
const MAX_STRIDE_M = 40;
/** Every vertex is matched this close to a route's start or finish, where a shared range ends. */
const END_MARGIN_M = 100;

interface TrackingStep {
  baseIndex: number;
  candidates: Candidate[];
}

export function isTracking(candidate: Candidate): boolean {
  return candidate.separationM <= MAX_TRACKING_SEPARATION_M;
}

/** The edges on which `paths` can continue at `baseVertex`. Both lists are in route order. */
function listEdgesAhead(
  paths: readonly MatchPath[],
  baseVertex: Vertex,
  otherVertices: readonly Vertex[],
): number[] {
  const edges: number[] = [];
  let edge = 0;
  for (const { match } of paths) {
    const baseStepM = baseVertex.odometerM - match.baseVertex.odometerM;
    const maxOdometerM = match.otherOdometerM + baseStepM + LOOKAHEAD_M;
    edge = Math.max(edge, match.edge);
    while (edge < otherVertices.length - 1 && otherVertices[edge].odometerM <= maxOdometerM) {
      edges.push(edge++);
    }
  }
  return edges;
}

function createStep(
  paths: readonly MatchPath[],
  baseVertices: readonly Vertex[],
  baseIndex: number,
  otherVertices: readonly Vertex[],
): TrackingStep {
  const edges = listEdgesAhead(paths, baseVertices[baseIndex], otherVertices);
  return { baseIndex, candidates: findCandidates(baseVertices, baseIndex, otherVertices, edges) };
}

function isNearEnd(vertices: readonly Vertex[], odometerM: number): boolean {
  return (
    odometerM < vertices[0].odometerM + END_MARGIN_M ||
    odometerM > vertices[vertices.length - 1].odometerM - END_MARGIN_M
  );
}

/** A step that skips vertices. Null unless `path` stays on the other line, away from its ends. */
function createStride(
  path: MatchPath,
  baseVertices: readonly Vertex[],
  nextIndex: number,
  otherVertices: readonly Vertex[],
): TrackingStep | null {
  const startM = path.match.baseVertex.odometerM;
  if (isNearEnd(baseVertices, startM) || isNearEnd(otherVertices, path.match.otherOdometerM)) {
    return null;
  }

  let endIndex = nextIndex;
  while (baseVertices[endIndex + 1]?.odometerM <= startM + MAX_STRIDE_M) endIndex++;
  const step = createStep([path], baseVertices, endIndex, otherVertices);
  const isContinued = step.candidates.some((next) => isTracking(next) && continuePath(path, next));
  return isContinued ? step : null;
}

/**
 * Follows `paths` along the other line. A single path takes a stride where it can. Otherwise the
 * step ends at `nextIndex`, so that a fork is found precisely.
 */
export function trackPaths(
  paths: readonly MatchPath[],
  baseVertices: readonly Vertex[],
  nextIndex: number,
  otherVertices: readonly Vertex[],
): TrackingStep {
  const stride =
    paths.length === 1 ? createStride(paths[0], baseVertices, nextIndex, otherVertices) : null;
  return stride ?? createStep(paths, baseVertices, nextIndex, otherVertices);
}
