import type { TrackPoint } from '../run';

const SPIKE_MARGIN_MPS = 10;

/** Whether the device speed is over 10 m/s above each neighbour in its segment that has one. */
export function isSpeedSpike(point: TrackPoint, previous?: TrackPoint, next?: TrackPoint): boolean {
  const previousMps = previous?.segment === point.segment ? previous.speedMps : null;
  const nextMps = next?.segment === point.segment ? next.speedMps : null;
  if (point.speedMps === null || (previousMps === null && nextMps === null)) return false;
  return point.speedMps > Math.max(previousMps ?? 0, nextMps ?? 0) + SPIKE_MARGIN_MPS;
}
