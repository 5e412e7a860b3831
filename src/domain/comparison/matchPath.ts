import { MATCH_RADIUS_M, type Candidate } from './candidates';

/** What it costs to join the other route, so that a mere crossing is never worth matching. */
const JOIN_PENALTY_M = 30;
/** The share of a metre's score that is lost at `MATCH_RADIUS_M`. */
const MAX_SEPARATION_PENALTY = 0.8;
/** Between two matches the riders' progress may differ by this much, plus a share of the step. */
const PROGRESS_TOLERANCE_M = 25;
const PROGRESS_TOLERANCE_RATIO = 0.3;
/** The base may go this far without a match, as in a carved turn, and stay on the shared road. */
const MAX_UNMATCHED_LENGTH_M = 25;

/** A sequence of matches in route order, as a linked list that starts at its last match. */
export interface MatchPath {
  match: Candidate;
  /** Metres ridden together, less the penalties. */
  scoreM: number;
  /** Whether both riders stayed on one road between the previous match and this one. */
  isContinuation: boolean;
  previous: MatchPath | null;
}

/** Whether `path` can still be continued after the base vertex at `baseOdometerM`. */
export function isPathOpen(path: MatchPath, baseOdometerM: number): boolean {
  return baseOdometerM - path.match.baseVertex.odometerM <= MAX_UNMATCHED_LENGTH_M;
}

/** Null unless both riders made about the same progress from the end of `path` to `match`. */
export function continuePath(path: MatchPath, match: Candidate): MatchPath | null {
  const baseStepM = match.baseVertex.odometerM - path.match.baseVertex.odometerM;
  const otherStepM = match.otherOdometerM - path.match.otherOdometerM;
  const toleranceM = PROGRESS_TOLERANCE_M + PROGRESS_TOLERANCE_RATIO * baseStepM;
  if (Math.abs(otherStepM - baseStepM) > toleranceM) return null;

  // Cubic, so that ordinary GPS error costs almost nothing and a parallel road costs much.
  const ratio = match.separationM / MATCH_RADIUS_M;
  const weight = 1 - MAX_SEPARATION_PENALTY * ratio * ratio * ratio;
  return {
    match,
    scoreM: path.scoreM + weight * Math.min(baseStepM, otherStepM),
    isContinuation:
      match.baseVertex.polylineIndex === path.match.baseVertex.polylineIndex &&
      match.otherPolylineIndex === path.match.otherPolylineIndex,
    previous: path,
  };
}

/** Joins the other route at `match`, giving up the matches of `path` that lie beyond it. */
export function joinPath(path: MatchPath | null, match: Candidate): MatchPath {
  let previous = path;
  while (previous && previous.match.otherOdometerM > match.otherOdometerM) {
    previous = previous.previous;
  }
  if (previous === null || previous.scoreM <= JOIN_PENALTY_M) {
    return { match, scoreM: 0, isContinuation: false, previous: null };
  }
  return { match, scoreM: previous.scoreM - JOIN_PENALTY_M, isContinuation: false, previous };
}

/** Whether leaving `bestPath` for the last match of `path` scores more than `path` does. */
export function isJoinBetter(bestPath: MatchPath, path: MatchPath): boolean {
  return (
    bestPath.match.otherOdometerM <= path.match.otherOdometerM &&
    bestPath.scoreM - JOIN_PENALTY_M > path.scoreM
  );
}

/** The path's matches in route order, split wherever the routes part. */
export function splitPath(path: MatchPath | null): Candidate[][] {
  const ranges: Candidate[][] = [];
  let matches: Candidate[] = [];
  for (let node = path; node !== null; node = node.previous) {
    matches.push(node.match);
    if (node.isContinuation) continue;
    ranges.push(matches.reverse());
    matches = [];
  }
  return ranges.reverse();
}
