import { sum } from 'd3-array';

import type { TrackPoint } from '../run';
import { getTimeSpan } from './alignRange';
import { alignRuns, type Alignment } from './alignRuns';
import { compareCorners } from './corners';
import { createInterpolator } from './interpolator';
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

function listPointMatches({ base, other }: Alignment, timeline: SharedTimeline): PointMatch[] {
  const getMovingTimeS = createInterpolator(other.timestampsMs, other.movingTimesS);
  const getTimestampMs = createInterpolator(other.movingTimesS, other.timestampsMs);
  return base.points.map(({ t }, index) => {
    const isShared = timeline.isShared({ startTimestampMs: t, endTimestampMs: t });
    const otherTimestampMs = timeline.getOtherTimestampMs(t);
    const gapS = timeline.getGapS(t);
    return {
      baseTimestampMs: t,
      otherTimestampMs: isShared ? Math.round(otherTimestampMs) : null,
      baseDistanceM: base.distancesM[index],
      gapS,
      otherRaceTimestampMs: getTimestampMs(getMovingTimeS(otherTimestampMs) + gapS),
    };
  });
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
    matches: listPointMatches(alignment, timeline),
    sectors: computeSectors(alignment.base, timeline),
    corners: compareCorners(alignment, timeline),
  };
}
