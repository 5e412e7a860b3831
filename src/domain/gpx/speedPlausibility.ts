import { mean, median } from 'd3-array';

import { computeDistanceM } from '../geo';
import type { Fix } from '../run';

/** Long enough that position noise is a small part of a span, short enough to be nearly straight. */
const MIN_SPAN_DISTANCE_M = 20;
/** A slower span holds a stop or a gap, where neither speed is meaningful. */
const MAX_SPAN_DURATION_S = 30;
/** The nearest wrong unit, knots, gives a ratio of 1.94. */
const MAX_SPEED_RATIO = 1.35;

/** For each span of movement, the recorded speed over the speed that its positions imply. */
function computeSpeedRatios(fixes: readonly Fix[]): number[] {
  const ratios: number[] = [];
  let start = 0;
  for (let end = 1; end < fixes.length; end++) {
    const distanceM = computeDistanceM(fixes[start], fixes[end]);
    const durationS = (fixes[end].t - fixes[start].t) / 1000;
    if (distanceM < MIN_SPAN_DISTANCE_M) continue;

    const recordedSpeedMps = mean(fixes.slice(start, end + 1), (fix) => fix.speedMps);
    if (recordedSpeedMps !== undefined && durationS <= MAX_SPAN_DURATION_S) {
      ratios.push(recordedSpeedMps / (distanceM / durationS));
    }
    start = end;
  }
  return ratios;
}

/**
 * Keeps the speeds of one track only when they agree with its positions. GPX defines speed in m/s,
 * but some apps write mph, km/h or a constant 0.
 */
export function clearImplausibleSpeeds(fixes: readonly Fix[]): readonly Fix[] {
  const ratio = median(computeSpeedRatios(fixes)) ?? 0;
  const isPlausible = ratio >= 1 / MAX_SPEED_RATIO && ratio <= MAX_SPEED_RATIO;
  return isPlausible ? fixes : fixes.map((fix) => ({ ...fix, speedMps: null }));
}
