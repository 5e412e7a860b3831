import { computePathLengthM } from './geo';
import type { RunSummary, TrackPoint } from './run';

/** A derived speed is the time-weighted mean of this many point-to-point speeds. */
const DERIVED_SPEED_STEP_COUNT = 3;

export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segment !== points[index - 1].segment) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}

function computeDurationS(segment: readonly TrackPoint[]): number {
  return (segment[segment.length - 1].t - segment[0].t) / 1000;
}

export function computeAverageSpeedMps(distanceM: number, durationS: number): number {
  return durationS > 0 ? distanceM / durationS : 0;
}

/** Path length over time across the 3 steps around each point, or across a shorter segment. */
function computeDerivedSpeeds(points: readonly TrackPoint[]): number[] {
  return splitSegments(points).flatMap((segment) =>
    segment.map((_, index) => {
      const lastStart = segment.length - 1 - DERIVED_SPEED_STEP_COUNT;
      const start = Math.max(0, Math.min(index - 2, lastStart));
      const span = segment.slice(start, start + DERIVED_SPEED_STEP_COUNT + 1);
      return computeAverageSpeedMps(computePathLengthM(span), computeDurationS(span));
    }),
  );
}

/** The speed to display at each point: the device's, or the derived one where that is missing. */
export function computePointSpeeds(points: readonly TrackPoint[]): number[] {
  const hasMissingSpeed = points.some((point) => point.speedMps === null);
  const derivedSpeeds = hasMissingSpeed ? computeDerivedSpeeds(points) : [];
  return points.map((point, index) => point.speedMps ?? derivedSpeeds[index]);
}

/** Position noise inflates derived speeds, so they count for top speed only when this holds. */
export function isSpeedMostlyMissing(missingCount: number, pointCount: number): boolean {
  return missingCount > pointCount / 2;
}

/** The speed with which each point counts towards the top speed. */
export function computeTopSpeedCandidates(points: readonly TrackPoint[]): number[] {
  const deviceSpeeds = points.map((point) => point.speedMps ?? 0);
  const missingCount = points.filter((point) => point.speedMps === null).length;
  if (!isSpeedMostlyMissing(missingCount, points.length)) return deviceSpeeds;
  return computeDerivedSpeeds(points).map((speed, index) => Math.max(speed, deviceSpeeds[index]));
}

function computeVerticalDropM(points: readonly TrackPoint[]): number | null {
  let highestM = -Infinity;
  let lowestM = Infinity;
  for (const { altitudeM } of points) {
    if (altitudeM === null) continue;
    highestM = Math.max(highestM, altitudeM);
    lowestM = Math.min(lowestM, altitudeM);
  }
  return highestM >= lowestM ? highestM - lowestM : null;
}

/** The server computes the same figures; test-vectors/run-summary.json holds both to them. */
export function computeRunSummary(points: readonly TrackPoint[]): RunSummary {
  const segments = splitSegments(points);
  const distanceM = segments.reduce((sum, segment) => sum + computePathLengthM(segment), 0);
  const movingTimeS = segments.reduce((sum, segment) => sum + computeDurationS(segment), 0);
  return {
    distanceM,
    movingTimeS,
    maxSpeedMps: computeTopSpeedCandidates(points).reduce((max, speed) => Math.max(max, speed), 0),
    avgSpeedMps: computeAverageSpeedMps(distanceM, movingTimeS),
    verticalDropM: computeVerticalDropM(points),
  };
}
