import { findCandidates, MATCH_RADIUS_M, type Candidate } from './candidates';
import { createEdgeIndex } from './edgeIndex';
import { splitPath, type MatchPath } from './matchPath';
import {
  advanceSearch,
  estimateOtherOdometerM,
  MAX_OPEN_PATH_COUNT,
  type PathSearch,
} from './pathSearch';
import { computePlanarDistanceM, type Vertex } from './vertices';

/** Beyond the distance that the base has covered, a path looks this much further ahead. */
const LOOKAHEAD_M = 10;
/** A path within this distance is on the right road, which makes an index query unnecessary. */
const MAX_TRACKING_SEPARATION_M = 12;
/** Even then, every so many vertices a query looks for other passes of the same road. */
const QUERY_INTERVAL = 8;

/** Two or more matches along which both riders stayed on one road. */
export type MatchRange = Candidate[];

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

function isTracking(candidate: Candidate): boolean {
  return candidate.separationM <= MAX_TRACKING_SEPARATION_M;
}

/**
 * Chooses at most one candidate per base vertex, so that the routes share as much length as
 * possible in the same order. The nearest candidate alone is often on the wrong leg of a switchback
 * or on the wrong lap.
 */
export function matchVertices(
  baseVertices: readonly Vertex[],
  otherVertices: readonly Vertex[],
): MatchRange[] {
  if (otherVertices.length < 2) return [];

  const edgeIndex = createEdgeIndex(otherVertices);
  let search: PathSearch = { openPaths: [], bestPath: null };
  for (let index = 0; index < baseVertices.length; index++) {
    const baseVertex = baseVertices[index];
    const edgesAhead = listEdgesAhead(search.openPaths, baseVertex, otherVertices);
    let candidates = findCandidates(baseVertices, index, otherVertices, edgesAhead);
    const isNearOtherStart = computePlanarDistanceM(baseVertex, otherVertices[0]) <= MATCH_RADIUS_M;
    const isQueryDue = index % QUERY_INTERVAL === 0 || isNearOtherStart;
    const canOpenPath = search.openPaths.length < MAX_OPEN_PATH_COUNT;
    if ((isQueryDue && canOpenPath) || !candidates.some(isTracking)) {
      const nearbyEdges = edgeIndex.findEdges(baseVertex, estimateOtherOdometerM(search));
      candidates = findCandidates(baseVertices, index, otherVertices, nearbyEdges);
    }
    search = advanceSearch(search, candidates, baseVertex.odometerM);
  }
  return splitPath(search.bestPath).filter((range) => range.length > 1);
}
