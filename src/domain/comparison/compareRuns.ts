import { sum } from 'd3-array';

import type { TrackPoint } from '../run';
import { getTimeSpan } from './alignRange';
import { alignRuns, type Alignment } from './alignRuns';
import { compareCorners } from './corners';
import { createInterpolator } from './interpolator';
import type { Route } from './route';
import { computeSectors } from './sectors';
import { createSharedTimeline, type SharedTimeline } from './sharedTimeline';
import type { Comparison, PointMatch } from './types';

/** Below this overlap ratio the routes barely overlap. */
export const MIN_OVERLAP_RATIO = 0.3;

/** Measured along the longer route, so that noise that inflates its length cancels out. */
function computeOverlapRatio({ base, other, ranges }: Alignment): number {
  const isBaseLonger = base.lengthM >= other.lengthM;
  const { timestampsMs, distancesM, lengthM } = isBaseLonger ? base : other;
  const getDistanceM = createInterpolator(timestampsMs, distancesM);
  const matchedLengthM = sum(ranges, (range) => {
    const span = getTimeSpan(isBaseLonger ? range.baseTimestampsMs : range.otherTimestampsMs);
    return getDistanceM(span.endTimestampMs) - getDistanceM(span.startTimestampMs);
  });
  return lengthM > 0 ? matchedLengthM / lengthM : 0;
}

function listPointMatches(base: Route, timeline: SharedTimeline): PointMatch[] {
  return base.points.map(({ t }, index) => ({
    baseTimestampMs: t,
    otherTimestampMs: timeline.isShared({ startTimestampMs: t, endTimestampMs: t })
      ? Math.round(timeline.getOtherTimestampMs(t))
      : null,
    baseDistanceM: base.distancesM[index],
    gapS: timeline.getGapS(t),
  }));
}

/** docs/comparison.md describes each step. */
export function compareRuns(
  basePoints: readonly TrackPoint[],
  otherPoints: readonly TrackPoint[],
): Comparison {
  const alignment = alignRuns(basePoints, otherPoints);
  const timeline = createSharedTimeline(alignment);
  return {
    overlapRatio: computeOverlapRatio(alignment),
    timeDifferenceS: timeline.getGapS(Infinity),
    matches: listPointMatches(alignment.base, timeline),
    sectors: computeSectors(alignment.base, timeline),
    corners: compareCorners(alignment, timeline),
  };
}
