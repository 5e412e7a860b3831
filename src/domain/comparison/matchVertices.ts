import { greatest } from 'd3-array';

import { findCandidates, MATCH_RADIUS_M, type Candidate } from './candidates';
import { createEdgeIndex } from './edgeIndex';
import {
  continuePath,
  isJoinBetter,
  isPathOpen,
  joinPath,
  splitPath,
  type MatchPath,
} from './matchPath';
import type { Vertex } from './route';

/** Consecutive base vertices are near the same edges, so they share one index query. */
const VERTICES_PER_QUERY = 8;

/** Between paths of similar score, prefers the one that has more of the other route left. */
const USED_ROUTE_PENALTY_RATIO = 0.25;

/** Two or more matches along which both riders stayed on one road. */
export type MatchRange = Candidate[];

function estimateOtherOdometerM(paths: readonly MatchPath[]): number {
  const likeliestPath = greatest(
    paths,
    (path) => path.scoreM - USED_ROUTE_PENALTY_RATIO * path.match.otherOdometerM,
  );
  return likeliestPath?.match.otherOdometerM ?? 0;
}

/** The highest-scoring path that ends at `candidate`. */
function findBestPathTo(
  candidate: Candidate,
  openPaths: readonly MatchPath[],
  bestPath: MatchPath | null,
): MatchPath {
  let continuation: MatchPath | null = null;
  for (const openPath of openPaths) {
    const path = continuePath(openPath, candidate);
    if (path && (!continuation || path.scoreM > continuation.scoreM)) continuation = path;
  }
  if (continuation && bestPath && !isJoinBetter(bestPath, continuation)) return continuation;
  return joinPath(bestPath, candidate);
}

/**
 * Chooses at most one candidate per base vertex, so that the routes share as much length as
 * possible in the same order (a Viterbi search). The nearest candidate alone is often on the wrong
 * leg of a switchback or on the wrong lap.
 */
export function matchVertices(
  baseVertices: readonly Vertex[],
  otherVertices: readonly Vertex[],
): MatchRange[] {
  if (otherVertices.length < 2) return [];

  const edgeIndex = createEdgeIndex(otherVertices);
  let edges: Uint32Array = new Uint32Array();
  let openPaths: MatchPath[] = [];
  let bestPath: MatchPath | null = null;

  baseVertices.forEach(({ odometerM }, index) => {
    if (index % VERTICES_PER_QUERY === 0) {
      const nextVertices = baseVertices.slice(index, index + VERTICES_PER_QUERY);
      const otherOdometerM = bestPath ? estimateOtherOdometerM([bestPath, ...openPaths]) : 0;
      edges = edgeIndex.findEdges(nextVertices, MATCH_RADIUS_M, otherOdometerM);
    }

    const paths = findCandidates(baseVertices, index, otherVertices, edges).map((candidate) =>
      findBestPathTo(candidate, openPaths, bestPath),
    );
    for (const path of paths) {
      if (!bestPath || path.scoreM > bestPath.scoreM) bestPath = path;
    }
    for (const openPath of openPaths) {
      const wasContinued = paths.some((path) => path.isContinuation && path.previous === openPath);
      if (!wasContinued && isPathOpen(openPath, odometerM)) paths.push(openPath);
    }
    openPaths = paths;
  });

  return splitPath(bestPath).filter((range) => range.length > 1);
}
