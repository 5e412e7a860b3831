import { bisectLeft, bisectRight } from 'd3-array';

import { createInterpolator, type Interpolator } from './interpolator';
import type { Anchor } from './rangeEnds';
import type { Route } from './route';
import { smoothOffsets } from './smoothOffsets';
import type { TimeSpan } from './types';

/** A rider within this distance of a position is standing at it. */
const STANDSTILL_TOLERANCE_M = 1e-6;

/** A length of shared road: at each index, the times at which the riders passed one position. */
export interface AlignedRange {
  baseTimestampsMs: Float64Array;
  otherTimestampsMs: Float64Array;
}

export function getTimeSpan(timestampsMs: Float64Array): TimeSpan {
  return {
    startTimestampMs: timestampsMs[0],
    endTimestampMs: timestampsMs[timestampsMs.length - 1],
  };
}

/** From the base odometer to how far the other odometer is ahead of it. */
function createOffsetInterpolator(anchors: readonly Anchor[], isSmoothed: boolean): Interpolator {
  const odometerM = new Float64Array(anchors.length);
  const offsetsM = new Float64Array(anchors.length);
  anchors.forEach(({ baseOdometerM, otherOdometerM }, index) => {
    odometerM[index] = baseOdometerM;
    offsetsM[index] = otherOdometerM - baseOdometerM;
  });
  const getOffsetM = createInterpolator(odometerM, offsetsM);
  if (!isSmoothed) return getOffsetM;

  const lastIndex = odometerM.length - 1;
  const lengthM = odometerM[lastIndex] - odometerM[0];
  const evenOdometerM = odometerM.map((_, index) => odometerM[0] + (lengthM * index) / lastIndex);
  return createInterpolator(evenOdometerM, smoothOffsets(evenOdometerM.map(getOffsetM), lengthM));
}

/** From the arrival at `startOdometerM` to the departure from `endOdometerM`. */
function findTimeSpan(route: Route, startOdometerM: number, endOdometerM: number): TimeSpan {
  const getTimestampMs = createInterpolator(route.odometerM, route.timestampsMs);
  return {
    startTimestampMs: Math.round(getTimestampMs(startOdometerM - STANDSTILL_TOLERANCE_M)),
    endTimestampMs: Math.round(getTimestampMs(endOdometerM + STANDSTILL_TOLERANCE_M)),
  };
}

/** The ends of `span` and every point in between. */
function listTimestamps(route: Route, span: TimeSpan): Float64Array {
  const timestampsMs = route.timestampsMs.slice(
    bisectRight(route.timestampsMs, span.startTimestampMs) - 1,
    bisectLeft(route.timestampsMs, span.endTimestampMs) + 1,
  );
  timestampsMs[0] = span.startTimestampMs;
  timestampsMs[timestampsMs.length - 1] = span.endTimestampMs;
  return timestampsMs;
}

/** Reads the other rider's time at every base point from the first anchor to the last. */
export function alignRange(anchors: readonly Anchor[], base: Route, other: Route): AlignedRange {
  const first = anchors[0];
  const last = anchors[anchors.length - 1];
  const baseSpan = findTimeSpan(base, first.baseOdometerM, last.baseOdometerM);
  const otherSpan = findTimeSpan(other, first.otherOdometerM, last.otherOdometerM);

  const isSmoothed = base.hasDeviceSpeeds && other.hasDeviceSpeeds;
  const getOffsetM = createOffsetInterpolator(anchors, isSmoothed);
  const getBaseOdometerM = createInterpolator(base.timestampsMs, base.odometerM);
  const getOtherTimestampMs = createInterpolator(other.odometerM, other.timestampsMs);

  const baseTimestampsMs = listTimestamps(base, baseSpan);
  const otherTimestampsMs = new Float64Array(baseTimestampsMs.length);
  const lastIndex = baseTimestampsMs.length - 1;
  otherTimestampsMs[0] = otherSpan.startTimestampMs;
  otherTimestampsMs[lastIndex] = otherSpan.endTimestampMs;
  for (let index = 1; index < lastIndex; index++) {
    const baseOdometerM = getBaseOdometerM(baseTimestampsMs[index]);
    const otherOdometerM = baseOdometerM + getOffsetM(baseOdometerM);
    const arrivalMs = getOtherTimestampMs(otherOdometerM - STANDSTILL_TOLERANCE_M);
    const departureMs = getOtherTimestampMs(otherOdometerM + STANDSTILL_TOLERANCE_M);
    const previousMs = otherTimestampsMs[index - 1];
    // While both riders stand at one position, their clocks advance together.
    const standingMs = previousMs + baseTimestampsMs[index] - baseTimestampsMs[index - 1];
    const timestampMs = Math.max(previousMs, arrivalMs, Math.min(standingMs, departureMs));
    otherTimestampsMs[index] = Math.min(Math.round(timestampMs), otherSpan.endTimestampMs);
  }
  return { baseTimestampsMs, otherTimestampsMs };
}
