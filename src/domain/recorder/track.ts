import { computeDistanceM } from '../geo';
import type { TrackPoint } from '../run';
import { computeAverageSpeedMps, isSpeedMostlyMissing } from '../runSummary';
import { isSpeedSpike } from './speedSpike';

/**
 * The points of the unfinished run, as an immutable linked list from the newest point back. Each
 * node holds the totals up to its point, so appending and reading totals take constant time.
 */
export interface Track {
  point: TrackPoint;
  previous: Track | null;
  firstPoint: TrackPoint;
  pointCount: number;
  distanceM: number;
  movingTimeS: number;
  missingSpeedCount: number;
  /** Excludes `point`, which may still turn out to be a spike. */
  maxDeviceSpeedMps: number;
  maxDerivedSpeedMps: number;
}

/** What turns one track into another: keep the points up to `keptUntilMs`, then add the others. */
export interface TrackChange {
  /** -1 when no point is kept. */
  keptUntilMs: number;
  addedPoints: TrackPoint[];
}

function getLastDeviceSpeedMps({ point, previous }: Track, next?: TrackPoint): number {
  return isSpeedSpike(point, previous?.point, next) ? 0 : (point.speedMps ?? 0);
}

function createTrack(point: TrackPoint): Track {
  return {
    point,
    previous: null,
    firstPoint: point,
    pointCount: 1,
    distanceM: 0,
    movingTimeS: 0,
    missingSpeedCount: point.speedMps === null ? 1 : 0,
    maxDeviceSpeedMps: 0,
    maxDerivedSpeedMps: 0,
  };
}

export function appendPoint(track: Track | null, point: TrackPoint): Track {
  if (track === null) return createTrack(point);

  const isSameSegment = track.point.segment === point.segment;
  const distanceM = track.distanceM + (isSameSegment ? computeDistanceM(track.point, point) : 0);
  const movingTimeS = track.movingTimeS + (isSameSegment ? (point.t - track.point.t) / 1000 : 0);
  const threeStepsBack = track.previous?.previous;
  const spanStart = threeStepsBack?.point.segment === point.segment ? threeStepsBack : null;
  const derivedSpeedMps = spanStart
    ? computeAverageSpeedMps(distanceM - spanStart.distanceM, movingTimeS - spanStart.movingTimeS)
    : 0;
  return {
    point,
    previous: track,
    firstPoint: track.firstPoint,
    pointCount: track.pointCount + 1,
    distanceM,
    movingTimeS,
    missingSpeedCount: track.missingSpeedCount + (point.speedMps === null ? 1 : 0),
    maxDeviceSpeedMps: Math.max(track.maxDeviceSpeedMps, getLastDeviceSpeedMps(track, point)),
    maxDerivedSpeedMps: Math.max(track.maxDerivedSpeedMps, derivedSpeedMps),
  };
}

export function appendPoints(track: Track | null, points: readonly TrackPoint[]): Track | null {
  return points.reduce<Track | null>(appendPoint, track);
}

export function getTopSpeedMps(track: Track): number {
  const countsDerivedSpeed = isSpeedMostlyMissing(track.missingSpeedCount, track.pointCount);
  const derivedSpeedMps = countsDerivedSpeed ? track.maxDerivedSpeedMps : 0;
  return Math.max(track.maxDeviceSpeedMps, getLastDeviceSpeedMps(track), derivedSpeedMps);
}

/** Removes the points after `timestampMs`. */
export function truncateTrack(track: Track | null, timestampMs: number): Track | null {
  let node = track;
  while (node && node.point.t > timestampMs) node = node.previous;
  return node;
}

/** The points in time order, without those of `prefix`. */
export function listPoints(track: Track | null, prefix: Track | null = null): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (let node = track; node && node !== prefix; node = node.previous) points.push(node.point);
  return points.reverse();
}

/** Takes time in proportion to the difference, because the tracks share their common prefix. */
export function diffTracks(before: Track | null, after: Track | null): TrackChange {
  let [beforeNode, afterNode] = [before, after];
  while (beforeNode && afterNode && beforeNode !== afterNode) {
    if (beforeNode.pointCount > afterNode.pointCount) beforeNode = beforeNode.previous;
    else afterNode = afterNode.previous;
  }
  const prefix = beforeNode === afterNode ? afterNode : null;
  return { keptUntilMs: prefix?.point.t ?? -1, addedPoints: listPoints(after, prefix) };
}
