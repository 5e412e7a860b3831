import type { Coordinate } from '../geo';
import type { TrackPoint } from '../run';
import { computePointSpeeds } from '../runSummary';
import { smoothAltitudes } from './altitudeMedian';
import { extendProfile, type AltitudeProfile } from './altitudeProfile';
import { LEVEL_TOLERANCE_M, trimFall, type SegmentSample } from './trimFall';

/** A run-in or run-out that rises more than this holds a part of the climb. */
const MAX_EXTENSION_RISE_M = LEVEL_TOLERANCE_M / 2;

export interface Descent {
  points: TrackPoint[];
  dropM: number;
  /** Where half of the drop is done. */
  midpoint: Coordinate;
}

interface DescentSample extends SegmentSample {
  isRiding: boolean;
}

/**
 * The furthest index from `endIndex` in the direction of `step` that is level and in its segment.
 * A rider who turns round without stopping leaves a part of the climb there, so an extension that
 * rises ends where the rider slows down for the turn.
 */
function extendEnd(samples: readonly DescentSample[], endIndex: number, step: 1 | -1): number {
  const end = samples[endIndex];
  const isLevel = (sample: SegmentSample | undefined): boolean =>
    sample?.segment === end.segment &&
    Math.abs(sample.altitudeM - end.altitudeM) <= LEVEL_TOLERANCE_M;
  let levelIndex = endIndex;
  while (isLevel(samples[levelIndex + step])) levelIndex += step;

  const riseM = step * (samples[levelIndex].altitudeM - end.altitudeM);
  if (riseM <= MAX_EXTENSION_RISE_M) return levelIndex;

  let turnIndex = endIndex;
  while (turnIndex !== levelIndex && samples[turnIndex].isRiding) turnIndex += step;
  return turnIndex;
}

/** The largest fall in `points`, with its level run-in and run-out. Null without altitudes. */
export function findDescent(points: readonly TrackPoint[], ridingSpeedMps: number): Descent | null {
  const speedsMps = computePointSpeeds(points);
  const samples = smoothAltitudes(points).map((altitudeM, index): DescentSample => {
    const { t, lat, lng, segment } = points[index];
    return { t, lat, lng, segment, altitudeM, isRiding: speedsMps[index] >= ridingSpeedMps };
  });
  const profile = samples.reduce<AltitudeProfile | null>(extendProfile, null);
  if (profile === null) return null;

  const fall = trimFall(samples.filter(({ t }) => t >= profile.top.t && t <= profile.bottom.t));
  const bottom = fall[fall.length - 1];
  const topIndex = samples.findIndex(({ t }) => t === fall[0].t);
  const bottomIndex = topIndex + fall.length - 1;
  const startIndex = extendEnd(samples, topIndex, -1);
  const endIndex = extendEnd(samples, bottomIndex, 1);
  const highestM = samples
    .slice(startIndex, bottomIndex)
    .reduce((maxM, { altitudeM }) => Math.max(maxM, altitudeM), bottom.altitudeM);
  const dropM = highestM - bottom.altitudeM;
  const midpoint = fall.findLast(({ altitudeM }) => altitudeM >= highestM - dropM / 2) ?? fall[0];
  return { points: points.slice(startIndex, endIndex + 1), dropM, midpoint };
}
