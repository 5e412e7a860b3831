import { greatest } from 'd3-array';

import type { Candidate } from './candidates';
import { continuePath, isJoinBetter, isPathOpen, joinPath, type MatchPath } from './matchPath';

/** Between paths of similar score, prefers the one that has more of the other route left. */
const USED_ROUTE_PENALTY_RATIO = 0.25;
/** Bounds the work per base vertex on a route of many laps. */
export const MAX_OPEN_PATH_COUNT = 8;

/** The state of a Viterbi beam search after one base vertex. */
export interface PathSearch {
  /** The paths that the next vertex can continue, in the other route's order. */
  openPaths: MatchPath[];
  bestPath: MatchPath | null;
}

function computePriority(path: MatchPath): number {
  return path.scoreM - USED_ROUTE_PENALTY_RATIO * path.match.otherOdometerM;
}

/** Where on the other route the base most likely is. */
export function estimateOtherOdometerM({ openPaths, bestPath }: PathSearch): number {
  const paths = bestPath ? [bestPath, ...openPaths] : [];
  return greatest(paths, computePriority)?.match.otherOdometerM ?? 0;
}

/** The highest-scoring path that ends at `candidate`. */
function findBestPathTo(candidate: Candidate, { openPaths, bestPath }: PathSearch): MatchPath {
  let continuation: MatchPath | null = null;
  for (const openPath of openPaths) {
    const path = continuePath(openPath, candidate);
    if (path && (!continuation || path.scoreM > continuation.scoreM)) continuation = path;
  }
  if (continuation && bestPath && !isJoinBetter(bestPath, continuation)) return continuation;
  return joinPath(bestPath, candidate);
}

/** Keeps the likeliest paths, in the other route's order. */
function prunePaths(paths: MatchPath[]): MatchPath[] {
  return paths
    .sort((first, second) => computePriority(second) - computePriority(first))
    .slice(0, MAX_OPEN_PATH_COUNT)
    .sort((first, second) => first.match.edge - second.match.edge);
}

export function advanceSearch(
  search: PathSearch,
  candidates: readonly Candidate[],
  baseOdometerM: number,
): PathSearch {
  const openPaths: MatchPath[] = [];
  let { bestPath } = search;
  for (const candidate of candidates) {
    const path = findBestPathTo(candidate, search);
    openPaths.push(path);
    if (!bestPath || path.scoreM > bestPath.scoreM) bestPath = path;
  }

  for (const oldPath of search.openPaths) {
    const wasContinued = openPaths.some((path) => path.isContinuation && path.previous === oldPath);
    if (!wasContinued && isPathOpen(oldPath, baseOdometerM)) openPaths.push(oldPath);
  }

  // Candidates arrive in route order, so the usual case needs no sorting.
  const needsPruning = openPaths.length > Math.min(candidates.length, MAX_OPEN_PATH_COUNT);
  return { openPaths: needsPruning ? prunePaths(openPaths) : openPaths, bestPath };
}
