import { matchVertices, type MatchRange } from './matchVertices';
import type { Route } from './route';
import type { Vertex } from './vertices';

/** How many times longer a range in the opposite direction must be to overrule a range. */
const MIN_LENGTH_RATIO = 1.5;

function reverseVertices(vertices: readonly Vertex[]): Vertex[] {
  return vertices.map((vertex) => ({ ...vertex, odometerM: -vertex.odometerM })).reverse();
}

function computeRangeLengthM(range: MatchRange): number {
  return range[range.length - 1].baseVertex.odometerM - range[0].baseVertex.odometerM;
}

/** Whether `oppositeRange` is much longer than `range` and covers its middle on both routes. */
function isOverruled(range: MatchRange, oppositeRange: MatchRange): boolean {
  const middle = range[Math.floor(range.length / 2)];
  const first = oppositeRange[0];
  const last = oppositeRange[oppositeRange.length - 1];
  return (
    computeRangeLengthM(oppositeRange) > MIN_LENGTH_RATIO * computeRangeLengthM(range) &&
    middle.baseVertex.pointIndex <= first.baseVertex.pointIndex &&
    middle.baseVertex.pointIndex >= last.baseVertex.pointIndex &&
    middle.otherOdometerM >= first.otherOdometerM &&
    middle.otherOdometerM <= last.otherOdometerM
  );
}

/**
 * When the other rider takes the same switchbacks in reverse, each neighbouring leg is in range and
 * runs in the base's direction. Matching the reversed base exposes those false ranges.
 */
export function removeOppositeRanges(
  ranges: MatchRange[],
  base: Route,
  other: Route,
): MatchRange[] {
  const maxLengthM = Math.min(base.lengthM, other.lengthM) / MIN_LENGTH_RATIO;
  if (ranges.every((range) => computeRangeLengthM(range) > maxLengthM)) return ranges;

  const oppositeRanges = matchVertices(reverseVertices(base.vertices), other.vertices);
  return ranges.filter((range) => !oppositeRanges.some((opposite) => isOverruled(range, opposite)));
}
