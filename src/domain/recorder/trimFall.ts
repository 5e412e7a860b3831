import { computeDistanceM, computePathLengthM } from '../geo';
import type { AltitudeSample } from './altitudeProfile';

/** Altitudes this close count as level ground. */
export const LEVEL_TOLERANCE_M = 5;
/** No more than this share of a fall is trimmed from either end. */
const MAX_TRIMMED_DROP_RATIO = 0.1;
/** Loading or unloading a shuttle takes at least this long. */
const MIN_SHUTTLE_STOP_MS = 120_000;
const MAX_SHUTTLE_GRADIENT_RATIO = 0.5;

export interface SegmentSample extends AltitudeSample {
  segment: number;
}

type Samples = readonly SegmentSample[];

function computeDropM(samples: Samples): number {
  return samples[0].altitudeM - samples[samples.length - 1].altitudeM;
}

function computeGradient(samples: Samples): number {
  return computeDropM(samples) / computePathLengthM(samples);
}

/** Whether `part`, at one end of `fall`, is a small share of its drop and much less steep. */
function isShuttleRoad(part: Samples, fall: Samples): boolean {
  return (
    computeDropM(part) <= MAX_TRIMMED_DROP_RATIO * computeDropM(fall) &&
    computeGradient(part) <= MAX_SHUTTLE_GRADIENT_RATIO * computeGradient(fall)
  );
}

/** Whether the rider walked over half way back up to `start`, by altitude or by position. */
function hasWalkedBack(
  start: AltitudeSample,
  stop: AltitudeSample,
  resume: AltitudeSample,
): boolean {
  const climbM = resume.altitudeM - stop.altitudeM;
  return (
    climbM > 0 &&
    (start.altitudeM - resume.altitudeM <= climbM ||
      computeDistanceM(start, resume) <= computeDistanceM(stop, resume))
  );
}

/** The index in `fall` of its last local maximum within 5 m of its top. */
function findLastSummitIndex(fall: Samples): number {
  const minAltitudeM = fall[0].altitudeM - LEVEL_TOLERANCE_M;
  let index = fall.findLastIndex((sample) => sample.altitudeM >= minAltitudeM);
  while (index > 0 && fall[index - 1].altitudeM >= fall[index].altitudeM) index--;
  return index;
}

/**
 * The part of `fall` that is the run. A shuttle's road can be higher or lower than the trail, so
 * the run is bounded by a stop that is level with the top or the bottom, or that is long and next
 * to such a road. A stop in which the rider walks over half way back up ends an abandoned attempt.
 */
export function trimFall(fall: Samples): SegmentSample[] {
  const topM = fall[0].altitudeM;
  const bottomM = fall[fall.length - 1].altitudeM;
  const marginM = Math.min(LEVEL_TOLERANCE_M, (topM - bottomM) * MAX_TRIMMED_DROP_RATIO);
  let startIndex = findLastSummitIndex(fall);
  for (let index = startIndex + 1; index < fall.length; index++) {
    const [stop, resume] = [fall[index - 1], fall[index]];
    if (stop.segment === resume.segment) continue;

    const isLongStop = resume.t - stop.t >= MIN_SHUTTLE_STOP_MS;
    const isAtBottom = resume.altitudeM <= bottomM + marginM;
    if (isAtBottom || (isLongStop && isShuttleRoad(fall.slice(index), fall))) {
      return fall.slice(startIndex, index);
    }

    const isAtTop =
      resume.altitudeM >= topM - marginM || hasWalkedBack(fall[startIndex], stop, resume);
    if (isAtTop || (isLongStop && isShuttleRoad(fall.slice(0, index), fall))) startIndex = index;
  }
  return fall.slice(startIndex);
}
