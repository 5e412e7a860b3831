import type { TrackPoint } from '../run';
import { computePointSpeeds } from '../runSummary';
import { smoothAltitudes } from './altitudeMedian';
import { extendProfile, type AltitudeProfile, type AltitudeSample } from './altitudeProfile';

/** Altitudes this close count as level ground. */
const LEVEL_TOLERANCE_M = 5;
const MAX_RUN_OUT_RISE_M = LEVEL_TOLERANCE_M / 2;
/** On a small hill, 5 m is much of the ride, so a stop must also be this close to an end. */
const MAX_TRIMMED_FALL_RATIO = 0.1;

interface Descent {
  points: TrackPoint[];
  dropM: number;
}

interface SegmentSample extends AltitudeSample {
  segment: number;
}

/** The index in `fall` of its last local maximum within 5 m of its top. */
function findLastSummitIndex(fall: readonly SegmentSample[]): number {
  const minAltitudeM = fall[0].altitudeM - LEVEL_TOLERANCE_M;
  let index = fall.findLastIndex((sample) => sample.altitudeM >= minAltitudeM);
  while (index > 0 && fall[index - 1].altitudeM >= fall[index].altitudeM) index--;
  return index;
}

/**
 * The part of `fall` that is the run. A stop that is level with the top or the bottom is where the
 * rider left or boarded a shuttle, whose road can be slightly higher or lower than the trail. A
 * stop in which the rider walks over half way back to the top ends an abandoned attempt.
 */
function trimFall(fall: readonly SegmentSample[]): SegmentSample[] {
  const topM = fall[0].altitudeM;
  const bottomM = fall[fall.length - 1].altitudeM;
  const marginM = Math.min(LEVEL_TOLERANCE_M, (topM - bottomM) * MAX_TRIMMED_FALL_RATIO);
  let startIndex = findLastSummitIndex(fall);
  for (let index = startIndex + 1; index < fall.length; index++) {
    if (fall[index].segment === fall[index - 1].segment) continue;

    const resumedAtM = fall[index].altitudeM;
    if (resumedAtM <= bottomM + marginM) return fall.slice(startIndex, index);

    const walkedUpM = resumedAtM - fall[index - 1].altitudeM;
    if (topM - resumedAtM <= Math.max(marginM, walkedUpM)) startIndex = index;
  }
  return fall.slice(startIndex);
}

/** The furthest index from `end` in the direction of `step` that is level and in its segment. */
function extendEnd(samples: readonly SegmentSample[], end: SegmentSample, step: 1 | -1): number {
  const isLevel = (sample: SegmentSample | undefined): boolean =>
    sample?.segment === end.segment &&
    Math.abs(sample.altitudeM - end.altitudeM) <= LEVEL_TOLERANCE_M;
  let index = samples.indexOf(end);
  while (isLevel(samples[index + step])) index += step;
  return index;
}

/**
 * The index of the run's last point. A rider who turns back without stopping leaves the first
 * metres of the climb in the run-out, so a run-out that rises ends at its slow-down to a walk.
 */
function findEndIndex(
  points: readonly TrackPoint[],
  samples: readonly SegmentSample[],
  bottom: SegmentSample,
  ridingSpeedMps: number,
): number {
  const endIndex = extendEnd(samples, bottom, 1);
  if (samples[endIndex].altitudeM - bottom.altitudeM <= MAX_RUN_OUT_RISE_M) return endIndex;

  const bottomIndex = samples.indexOf(bottom);
  const runOutSpeedsMps = computePointSpeeds(points.slice(bottomIndex, endIndex + 1));
  const riddenCount = runOutSpeedsMps.findLastIndex((speedMps) => speedMps >= ridingSpeedMps) + 1;
  return Math.min(endIndex, bottomIndex + riddenCount);
}

/** The largest fall in `points`, with its level run-in and run-out. Null without altitudes. */
export function findDescent(points: readonly TrackPoint[], ridingSpeedMps: number): Descent | null {
  const samples = smoothAltitudes(points).map((altitudeM, index): SegmentSample => {
    const { t, lat, lng, segment } = points[index];
    return { t, lat, lng, segment, altitudeM };
  });
  const profile = samples.reduce<AltitudeProfile | null>(extendProfile, null);
  if (profile === null) return null;

  const fall = trimFall(samples.filter(({ t }) => t >= profile.top.t && t <= profile.bottom.t));
  const bottom = fall[fall.length - 1];
  const startIndex = extendEnd(samples, fall[0], -1);
  const endIndex = findEndIndex(points, samples, bottom, ridingSpeedMps);
  const highestM = samples
    .slice(startIndex, samples.indexOf(bottom))
    .reduce((maxM, { altitudeM }) => Math.max(maxM, altitudeM), bottom.altitudeM);
  return { points: points.slice(startIndex, endIndex + 1), dropM: highestM - bottom.altitudeM };
}
