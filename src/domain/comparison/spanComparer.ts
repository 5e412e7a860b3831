import type { Alignment } from './alignRuns';
import type { SharedTimeline } from './sharedTimeline';
import { createSpeedProfile } from './speedProfile';
import type { SpanComparison, TimeSpan } from './types';

/** A rider below this speed counts as stopped: a small speed error is then a large time error. */
const MIN_TIMING_SPEED_MPS = 1.5;
const MAX_INTEGRATION_STEP_MS = 500;

/** Compares the riders over a span of the base run that lies wholly on shared road. */
export type SpanComparer = (span: TimeSpan) => SpanComparison;

export function createSpanComparer(
  { base, other }: Alignment,
  { getOtherTimestampMs, getGapS }: SharedTimeline,
): SpanComparer {
  const baseProfile = createSpeedProfile(base);
  const otherProfile = createSpeedProfile(other);

  /** Over one distance, the riders' times are inversely proportional to their speeds. */
  function integrateTimeDifferenceS({ startTimestampMs, endTimestampMs }: TimeSpan): number {
    const stepCount = Math.ceil((endTimestampMs - startTimestampMs) / MAX_INTEGRATION_STEP_MS);
    const stepMs = (endTimestampMs - startTimestampMs) / stepCount;
    let differenceMs = 0;
    for (let step = 0; step < stepCount; step++) {
      const timestampMs = startTimestampMs + (step + 0.5) * stepMs;
      const otherSpeedMps = otherProfile.getSpeedMps(getOtherTimestampMs(timestampMs));
      differenceMs += stepMs * (1 - baseProfile.getSpeedMps(timestampMs) / otherSpeedMps);
    }
    return differenceMs / 1000;
  }

  return (span) => {
    const baseSpeeds = baseProfile.getSpanSpeeds(span);
    const otherSpeeds = otherProfile.getSpanSpeeds({
      startTimestampMs: getOtherTimestampMs(span.startTimestampMs),
      endTimestampMs: getOtherTimestampMs(span.endTimestampMs),
    });
    // Over a short span, device speeds are far more precise than the positions at its two ends.
    const canUseSpeeds =
      base.hasDeviceSpeeds &&
      other.hasDeviceSpeeds &&
      Math.min(baseSpeeds.minSpeedMps, otherSpeeds.minSpeedMps) >= MIN_TIMING_SPEED_MPS;
    const timeDifferenceS = canUseSpeeds
      ? integrateTimeDifferenceS(span)
      : getGapS(span.endTimestampMs) - getGapS(span.startTimestampMs);
    return { baseSpeeds, otherSpeeds, timeDifferenceS };
  };
}
