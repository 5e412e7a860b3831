import type { Thresholds } from '../settings';
import { convertKmhToMps } from '../units';
import { computeStraightLineSpeedMps, TIMING_TOLERANCE_MS, type Motion } from './motion';

function isHoldComplete(durationMs: number, { stopHoldS }: Thresholds): boolean {
  return durationMs >= stopHoldS * 1000 - TIMING_TOLERANCE_MS;
}

/** The speed implied by a gap of `stopHoldS` or more before the latest fix; null without one. */
function computeGapSpeedMps({ fix, history }: Motion, { stopHoldS }: Thresholds): number | null {
  const previousFix = history.at(-1);
  if (!previousFix || fix.t - previousFix.t < stopHoldS * 1000) return null;
  return computeStraightLineSpeedMps(previousFix, fix);
}

export function isStationaryGap(motion: Motion, thresholds: Thresholds): boolean {
  const gapSpeedMps = computeGapSpeedMps(motion, thresholds);
  return gapSpeedMps !== null && gapSpeedMps < convertKmhToMps(thresholds.stopSpeedKmh);
}

/** Returns the time of the first fix of the current stop hold; null while the rider is moving. */
export function advanceStopHold(
  holdStartedAtMs: number | null,
  motion: Motion,
  thresholds: Thresholds,
): number | null {
  if (motion.speedMps >= convertKmhToMps(thresholds.stopSpeedKmh)) return null;

  // Slow fixes on both sides of a tunnel are not one hold.
  const gapSpeedMps = computeGapSpeedMps(motion, thresholds) ?? 0;
  const hasRiddenThroughGap = gapSpeedMps >= convertKmhToMps(thresholds.startSpeedKmh);
  return holdStartedAtMs === null || hasRiddenThroughGap ? motion.fix.t : holdStartedAtMs;
}

/** Where speeds cannot show a stop, after a gap or without a device speed, positions do. */
function findStationaryStartMs(motion: Motion, thresholds: Thresholds): number | null {
  const { fix, history } = motion;
  if (fix.speedMps !== null && computeGapSpeedMps(motion, thresholds) === null) return null;

  const origin = history.findLast(({ t }) => isHoldComplete(fix.t - t, thresholds));
  if (!origin) return null;
  const speedMps = computeStraightLineSpeedMps(origin, fix);
  return speedMps < convertKmhToMps(thresholds.stopSpeedKmh) ? origin.t : null;
}

/** The time at which the rider came to rest, once the stop trigger has fired; null until then. */
export function findStopTimeMs(
  holdStartedAtMs: number | null,
  motion: Motion,
  thresholds: Thresholds,
): number | null {
  if (holdStartedAtMs !== null && isHoldComplete(motion.fix.t - holdStartedAtMs, thresholds)) {
    return holdStartedAtMs;
  }
  return findStationaryStartMs(motion, thresholds);
}
