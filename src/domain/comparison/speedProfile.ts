import { bisectRight } from 'd3-array';

import { computePointSpeeds } from '../runSummary';
import { createInterpolator, type Interpolator } from './interpolator';
import type { Route } from './route';
import type { SpanSpeeds, TimeSpan } from './types';

export interface SpeedProfile {
  /** Takes a timestamp in milliseconds. */
  getSpeedMps: Interpolator;
  /** A pause within `span` counts as a speed of 0. */
  getSpanSpeeds(span: TimeSpan): SpanSpeeds;
}

export function createSpeedProfile({ points, timestampsMs }: Route): SpeedProfile {
  const speedsMps = computePointSpeeds(points);
  const getSpeedMps = createInterpolator(timestampsMs, speedsMps);

  function getSpanSpeeds({ startTimestampMs, endTimestampMs }: TimeSpan): SpanSpeeds {
    const entrySpeedMps = getSpeedMps(startTimestampMs);
    const exitSpeedMps = getSpeedMps(endTimestampMs);
    let minSpeedMps = Math.min(entrySpeedMps, exitSpeedMps);
    const firstIndex = bisectRight(timestampsMs, startTimestampMs);
    for (let index = firstIndex; timestampsMs[index] < endTimestampMs; index++) {
      const adjoinsPause = points[index - 1].segment !== points[index + 1].segment;
      minSpeedMps = Math.min(minSpeedMps, adjoinsPause ? 0 : speedsMps[index]);
    }
    return { entrySpeedMps, minSpeedMps, exitSpeedMps };
  }

  return { getSpeedMps, getSpanSpeeds };
}
