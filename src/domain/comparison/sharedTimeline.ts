import { getTimeSpan } from './alignRange';
import type { Alignment } from './alignRuns';
import { createInterpolator, type Interpolator } from './interpolator';
import type { TimeSpan } from './types';

/** An alignment seen from the base run. The interpolators take a base timestamp in milliseconds. */
export interface SharedTimeline {
  /** When the base rider was on shared road. */
  spans: TimeSpan[];
  /** Outside `spans`, it moves evenly from the end of one to the start of the next. */
  getOtherTimestampMs: Interpolator;
  /** The difference in moving time so far. It stays constant between `spans`. */
  getGapS: Interpolator;
  /** The time that the base lost within `span`. */
  getTimeDifferenceS(span: TimeSpan): number;
  /** Whether one of `spans` holds all of `span`. */
  isShared(span: TimeSpan): boolean;
}

export function createSharedTimeline({ base, other, ranges }: Alignment): SharedTimeline {
  const getBaseMovingTimeS = createInterpolator(base.timestampsMs, base.movingTimesS);
  const getOtherMovingTimeS = createInterpolator(other.timestampsMs, other.movingTimesS);
  // Both runs start level, which also defines the interpolators when nothing is shared.
  const baseTimestampsMs = [base.timestampsMs[0]];
  const otherTimestampsMs = [ranges[0]?.otherTimestampsMs[0] ?? other.timestampsMs[0]];
  const gapsS = [0];

  for (const range of ranges) {
    const getDifferenceS = (index: number): number =>
      getBaseMovingTimeS(range.baseTimestampsMs[index]) -
      getOtherMovingTimeS(range.otherTimestampsMs[index]);
    const unsharedDifferenceS = getDifferenceS(0) - gapsS[gapsS.length - 1];
    range.baseTimestampsMs.forEach((baseTimestampMs, index) => {
      baseTimestampsMs.push(baseTimestampMs);
      otherTimestampsMs.push(range.otherTimestampsMs[index]);
      gapsS.push(getDifferenceS(index) - unsharedDifferenceS);
    });
  }

  const spans = ranges.map((range) => getTimeSpan(range.baseTimestampsMs));
  const getGapS = createInterpolator(baseTimestampsMs, gapsS);
  return {
    spans,
    getOtherTimestampMs: createInterpolator(baseTimestampsMs, otherTimestampsMs),
    getGapS,
    getTimeDifferenceS: (span) => getGapS(span.endTimestampMs) - getGapS(span.startTimestampMs),
    isShared: ({ startTimestampMs: startMs, endTimestampMs: endMs }) =>
      spans.some((span) => span.startTimestampMs <= startMs && endMs <= span.endTimestampMs),
  };
}
