import { MATCH_RADIUS_M } from './candidates';
import type { MatchRange } from './matchVertices';
import type { Route } from './route';
import { computePlanarDistanceM, type Vertex } from './vertices';

/** Where one rider covers less than this share of the other's step, their roads fork. */
const MIN_PROGRESS_RATIO = 0.75;
/** Starts, or finishes, that are this close along the road cannot be told apart by GPS. */
const SAME_END_TOLERANCE_M = 15;
/** A range that ends within this distance of a common start or finish is extended to it. */
const MAX_SAME_END_EXTENSION_M = 50;
/** About one step between fixes: a range is extended this far to the end of one route. */
const MAX_EXTENSION_M = 20;

/** Both odometers at one position on the shared road. */
export interface Anchor {
  baseOdometerM: number;
  otherOdometerM: number;
}

function isParallelStep(from: Anchor, to: Anchor): boolean {
  const baseStepM = to.baseOdometerM - from.baseOdometerM;
  const otherStepM = to.otherOdometerM - from.otherOdometerM;
  return Math.min(baseStepM, otherStepM) > MIN_PROGRESS_RATIO * Math.max(baseStepM, otherStepM);
}

/** Removes the matches beyond a fork, where two roads are still in range of each other. */
function trimForks(range: MatchRange): Anchor[] {
  const anchors = range.map(({ baseVertex, otherOdometerM }) => ({
    baseOdometerM: baseVertex.odometerM,
    otherOdometerM,
  }));
  let start = 0;
  let end = anchors.length - 1;
  while (start < end && !isParallelStep(anchors[start], anchors[start + 1])) start++;
  while (start < end && !isParallelStep(anchors[end - 1], anchors[end])) end--;
  return start < end ? anchors.slice(start, end + 1) : [];
}

/**
 * Moves the outermost anchor to the nearby start, or finish, of the routes. Where both routes end
 * together, end is matched to end: riders are slow there, so a few metres of GPS error would
 * otherwise add seconds to the result.
 */
function extendAnchor(anchor: Anchor, baseEnd: Vertex, otherEnd: Vertex): Anchor {
  const baseRemainderM = baseEnd.odometerM - anchor.baseOdometerM;
  const otherRemainderM = otherEnd.odometerM - anchor.otherOdometerM;
  const isSameEnd =
    Math.abs(baseRemainderM) <= MAX_SAME_END_EXTENSION_M &&
    Math.abs(baseRemainderM - otherRemainderM) <= SAME_END_TOLERANCE_M &&
    computePlanarDistanceM(baseEnd, otherEnd) <= MATCH_RADIUS_M;
  if (isSameEnd) return { baseOdometerM: baseEnd.odometerM, otherOdometerM: otherEnd.odometerM };

  const extensionM =
    Math.abs(baseRemainderM) < Math.abs(otherRemainderM) ? baseRemainderM : otherRemainderM;
  if (Math.abs(extensionM) > MAX_EXTENSION_M) return anchor;
  return {
    baseOdometerM: anchor.baseOdometerM + extensionM,
    otherOdometerM: anchor.otherOdometerM + extensionM,
  };
}

/** Decides where each range starts and ends. */
export function resolveRangeEnds(ranges: MatchRange[], base: Route, other: Route): Anchor[][] {
  const anchorRanges = ranges.map(trimForks).filter((anchors) => anchors.length > 0);
  if (anchorRanges.length === 0) return [];

  const firstRange = anchorRanges[0];
  firstRange[0] = extendAnchor(firstRange[0], base.vertices[0], other.vertices[0]);

  const lastRange = anchorRanges[anchorRanges.length - 1];
  lastRange[lastRange.length - 1] = extendAnchor(
    lastRange[lastRange.length - 1],
    base.vertices[base.vertices.length - 1],
    other.vertices[other.vertices.length - 1],
  );
  return anchorRanges;
}
