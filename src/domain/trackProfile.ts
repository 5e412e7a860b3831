import { bisector } from 'd3-array';

import { computeDistanceM } from './geo';
import type { TrackPoint } from './run';
import { computePointSpeeds } from './runSummary';

/** A track point with its cumulative distance, and a derived speed where the device gave none. */
export interface ProfilePoint extends TrackPoint {
  speedMps: number;
  distanceM: number;
}

const distanceBisector = bisector((point: ProfilePoint) => point.distanceM);

export function computeTrackProfile(points: readonly TrackPoint[]): ProfilePoint[] {
  const speedsMps = computePointSpeeds(points);
  let distanceM = 0;
  return points.map((point, index) => {
    if (index > 0 && points[index - 1].segment === point.segment) {
      distanceM += computeDistanceM(points[index - 1], point);
    }
    return { ...point, speedMps: speedsMps[index], distanceM };
  });
}

export function findNearestProfilePoint(
  profile: readonly ProfilePoint[],
  distanceM: number,
): ProfilePoint {
  return profile[distanceBisector.center(profile, distanceM)];
}
