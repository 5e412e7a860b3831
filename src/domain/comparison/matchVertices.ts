import { findCandidates, MATCH_RADIUS_M, type Candidate } from './candidates';
import { createEdgeIndex } from './edgeIndex';
import { splitPath } from './matchPath';
import {
  advanceSearch,
  estimateOtherOdometerM,
  MAX_OPEN_PATH_COUNT,
  type PathSearch,
} from './pathSearch';
import { isTracking, trackPaths } from './tracking';
import { computePlanarDistanceM, type Vertex } from './vertices';

/** While a path tracks the other line, every so many steps a query looks for other passes. */
const QUERY_INTERVAL = 8;

/** Two or more matches along which both riders stayed on one road. */
export type MatchRange = Candidate[];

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
  for (let nextIndex = 0, stepCount = 0; nextIndex < baseVertices.length; stepCount++) {
    const step = trackPaths(search.openPaths, baseVertices, nextIndex, otherVertices);
    const { baseIndex } = step;
    let { candidates } = step;
    const baseVertex = baseVertices[baseIndex];
    const isNearOtherStart = computePlanarDistanceM(baseVertex, otherVertices[0]) <= MATCH_RADIUS_M;
    const isQueryDue = stepCount % QUERY_INTERVAL === 0 || isNearOtherStart;
    const canOpenPath = search.openPaths.length < MAX_OPEN_PATH_COUNT;
    if ((isQueryDue && canOpenPath) || !candidates.some(isTracking)) {
      const nearbyEdges = edgeIndex.findEdges(baseVertex, estimateOtherOdometerM(search));
      candidates = findCandidates(baseVertices, baseIndex, otherVertices, nearbyEdges);
    }
    search = advanceSearch(search, candidates, baseVertex.odometerM);
    nextIndex = baseIndex + 1;
  }
  return splitPath(search.bestPath).filter((range) => range.length > 1);
}
