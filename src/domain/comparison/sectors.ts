import { pairs, range } from 'd3-array';

import { getTimeSpan } from './alignRange';
import { createInterpolator } from './interpolator';
import type { Route } from './route';
import type { SharedTimeline } from './sharedTimeline';
import type { Outcome, Sector, TimeSpan } from './types';

const SECTOR_LENGTH_M = 50;
const EQUAL_TOLERANCE_S = 0.05;
/** A pause, or a rounding error at the end of a shared span, is no sector. */
const MIN_SECTOR_LENGTH_M = 0.5;

export function classifyTimeDifference(timeDifferenceS: number): Outcome {
  if (Math.abs(timeDifferenceS) <= EQUAL_TOLERANCE_S) return 'equal';
  return timeDifferenceS < 0 ? 'faster' : 'slower';
}

/** Cuts `base` at each end of `sharedSpans`, and each part again every `SECTOR_LENGTH_M`. */
function splitRoute(base: Route, sharedSpans: readonly TimeSpan[]): TimeSpan[] {
  const getDistanceM = createInterpolator(base.timestampsMs, base.distancesM);
  const getTimestampMs = createInterpolator(base.distancesM, base.timestampsMs);
  const runSpan = getTimeSpan(base.timestampsMs);
  const partBoundariesMs = [
    runSpan.startTimestampMs,
    ...sharedSpans.flatMap((span) => [span.startTimestampMs, span.endTimestampMs]),
    runSpan.endTimestampMs,
  ];

  return pairs(partBoundariesMs).flatMap(([startMs, endMs]) => {
    const startM = getDistanceM(startMs);
    const endM = getDistanceM(endMs);
    if (endM - startM < MIN_SECTOR_LENGTH_M) return [];

    // A part's last sector takes the remainder, so it is up to one and a half sectors long.
    const cutsM = range(startM + SECTOR_LENGTH_M, endM - SECTOR_LENGTH_M / 2, SECTOR_LENGTH_M);
    const cutsMs = cutsM.map((distanceM) => Math.round(getTimestampMs(distanceM)));
    return pairs([startMs, ...cutsMs, endMs], (startTimestampMs, endTimestampMs) => ({
      startTimestampMs,
      endTimestampMs,
    }));
  });
}

export function computeSectors(base: Route, timeline: SharedTimeline): Sector[] {
  return splitRoute(base, timeline.spans).map((span) => {
    const { startTimestampMs, endTimestampMs } = span;
    const outcome = timeline.isShared(span)
      ? classifyTimeDifference(timeline.getTimeDifferenceS(span))
      : 'unmatched';
    return { startTimestampMs, endTimestampMs, outcome };
  });
}
