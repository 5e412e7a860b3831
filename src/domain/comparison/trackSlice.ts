import { bisector } from 'd3-array';

import type { TimeSpan } from './types';
import { interpolateCoordinate } from '../geo';
import type { TrackPoint } from '../run';

const timeBisector = bisector((point: TrackPoint) => point.t);

/** Only time and position are interpolated. During a pause the rider is where the pause began. */
export function interpolatePoint(points: readonly TrackPoint[], timestampMs: number): TrackPoint {
  const nextIndex = timeBisector.right(points, timestampMs, 1);
  const from = points[nextIndex - 1];
  const to = points[nextIndex];
  if (nextIndex === points.length || from.segment !== to.segment) return from;

  const fraction = (timestampMs - from.t) / (to.t - from.t);
  return { ...from, ...interpolateCoordinate(from, to, fraction), t: timestampMs };
}

/** The points within `span`, between interpolated points at its ends. */
export function sliceTrack(
  points: readonly TrackPoint[],
  { startTimestampMs, endTimestampMs }: TimeSpan,
): TrackPoint[] {
  return [
    interpolatePoint(points, startTimestampMs),
    ...points.slice(
      timeBisector.right(points, startTimestampMs),
      timeBisector.left(points, endTimestampMs),
    ),
    interpolatePoint(points, endTimestampMs),
  ];
}
