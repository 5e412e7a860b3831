import { sum } from 'd3-array';

import { createLocalProjection } from '../geo';
import type { TrackPoint } from '../run';
import { alignRange, type AlignedRange } from './alignRange';
import { matchVertices } from './matchVertices';
import { removeOppositeRanges } from './oppositeRanges';
import { resolveRangeEnds } from './rangeEnds';
import { buildRoute, type Route } from './route';

type Points = readonly TrackPoint[];

export interface Alignment {
  base: Route;
  other: Route;
  /** In the order of both routes. */
  ranges: AlignedRange[];
}

function alignBaseToOther(basePoints: Points, otherPoints: Points): Alignment {
  const projection = createLocalProjection(basePoints[0]);
  const base = buildRoute(basePoints, projection);
  const other = buildRoute(otherPoints, projection);
  const matchRanges = removeOppositeRanges(
    matchVertices(base.vertices, other.vertices),
    base,
    other,
  );
  const anchorRanges = resolveRangeEnds(matchRanges, base, other);
  return { base, other, ranges: anchorRanges.map((anchors) => alignRange(anchors, base, other)) };
}

function swapRuns({ base, other, ranges }: Alignment): Alignment {
  return {
    base: other,
    other: base,
    ranges: ranges.map((range) => ({
      baseTimestampsMs: range.otherTimestampsMs,
      otherTimestampsMs: range.baseTimestampsMs,
    })),
  };
}

function computeTieBreaker(points: Points): number {
  return sum(points, ({ lat, lng }) => lat + lng);
}

/**
 * Finds where two runs share a road, and when each rider passed each position on it. The run with
 * more points is always matched to the line of the run with fewer, so that swapping the base gives
 * the same result with the opposite sign.
 */
export function alignRuns(basePoints: Points, otherPoints: Points): Alignment {
  if (basePoints.length === 0 || otherPoints.length === 0) {
    throw new RangeError(
      `A run is empty: basePoints has ${basePoints.length} points, otherPoints ${otherPoints.length}`,
    );
  }
  const order =
    basePoints.length - otherPoints.length ||
    computeTieBreaker(basePoints) - computeTieBreaker(otherPoints);
  return order >= 0
    ? alignBaseToOther(basePoints, otherPoints)
    : swapRuns(alignBaseToOther(otherPoints, basePoints));
}
