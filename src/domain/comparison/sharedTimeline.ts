import { getTimeSpan } from './alignRange';
import type { Alignment } from './alignRuns';
import { createInterpolator, type Interpolator } from './interpolator';
import type { TimeSpan } from './types';

/** An alignment seen from the base run. The interpolators take a base timestamp in milliseconds. */
export interface SharedTimeline {
  /** When the base rider was on shared road. */
  spans: TimeSpan[];
  /** Meaningful only within `spans`. */
  getOtherTimestampMs: Interpolator;
  /** The difference in moving time so far. It stays constant between `spans`. */
  getGapS: Interpolator;
  /** Whether one of `spans` holds both timestamps. */
  isShared(startTimestampMs: number, endTimestampMs: number): boolean;
}

export function createSharedTimeline({ base, other, ranges }: Alignment): SharedTimeline {
  const getBaseMovingTimeS = createInterpolator(base.timestampsMs, base.movingTimesS);
  const getOtherMovingTimeS = createInterpolator(other.timestampsMs, other.movingTimesS);
  const baseTimestampsMs: number[] = [];
  const otherTimestampsMs: number[] = [];
  const gapsS: number[] = [];

  for (const range of ranges) {
    const getDifferenceS = (index: number): number =>
      getBaseMovingTimeS(range.baseTimestampsMs[index]) -
      getOtherMovingTimeS(range.otherTimestampsMs[index]);
    const unsharedDifferenceS = getDifferenceS(0) - (gapsS[gapsS.length - 1] ?? 0);
    range.baseTimestampsMs.forEach((baseTimestampMs, index) => {
      baseTimestampsMs.push(baseTimestampMs);
      otherTimestampsMs.push(range.otherTimestampsMs[index]);
      gapsS.push(getDifferenceS(index) - unsharedDifferenceS);
    });
  }

  const spans = ranges.map((range) => getTimeSpan(range.baseTimestampsMs));
  return {
    spans,
    getOtherTimestampMs: createInterpolator(baseTimestampsMs, otherTimestampsMs),
    getGapS: ranges.length > 0 ? createInterpolator(baseTimestampsMs, gapsS) : () => 0,
    isShared: (startMs, endMs) =>
      spans.some((span) => span.startTimestampMs <= startMs && endMs <= span.endTimestampMs),
  };
}
