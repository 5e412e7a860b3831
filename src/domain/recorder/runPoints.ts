import { computeDistanceM } from '../geo';
import type { TrackPoint } from '../run';
import { computeRunSummary, splitSegments } from '../runSummary';
import { smoothAltitudes } from './altitudeMedian';
import { isSpeedSpike } from './speedSpike';

const MIN_DISTANCE_M = 20;
const MIN_MOVING_TIME_S = 5;
/** One altitude this far from its median would otherwise set the vertical drop. */
const MAX_ALTITUDE_DEVIATION_M = 30;
/** Keeps a track from a high-rate receiver within the upload limits of 30,000 points and 5 MB. */
const MAX_POINT_COUNT = 25_000;

function clearSpeedSpikes(points: readonly TrackPoint[]): TrackPoint[] {
  return points.map((point, index) =>
    isSpeedSpike(point, points[index - 1], points[index + 1])
      ? { ...point, speedMps: null }
      : point,
  );
}

function clearAltitudeSpikes(points: readonly TrackPoint[]): TrackPoint[] {
  const mediansM = smoothAltitudes(points);
  return points.map((point, index) => {
    const deviationM = point.altitudeM === null ? 0 : Math.abs(point.altitudeM - mediansM[index]);
    if (deviationM <= MAX_ALTITUDE_DEVIATION_M) return point;

    // At a run's ends the median is one-sided, so between sparse fixes a slope deviates too.
    const isSlope = deviationM <= computeDistanceM(point, points[index - 1] ?? points[index + 1]);
    return isSlope ? point : { ...point, altitudeM: null };
  });
}

function downsamplePoints(points: readonly TrackPoint[]): TrackPoint[] {
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0);
}

/** Turns recorded points into a run's: no spikes, no isolated points, segments from 1. */
export function prepareRunPoints(points: readonly TrackPoint[]): TrackPoint[] {
  return splitSegments(downsamplePoints(clearAltitudeSpikes(clearSpeedSpikes(points))))
    .filter((segment) => segment.length > 1)
    .flatMap((segment, index) => segment.map((point) => ({ ...point, segment: index + 1 })));
}

export function isTooShort(points: readonly TrackPoint[]): boolean {
  const { distanceM, movingTimeS } = computeRunSummary(points);
  return distanceM < MIN_DISTANCE_M || movingTimeS < MIN_MOVING_TIME_S;
}
