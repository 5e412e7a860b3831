import { buildPhaseTrack } from '../../dev/simulator/phaseTrack';
import { convertToTrackPoints } from '../../dev/simulator/ride';
import type { TrackPoint } from '../../src/domain/run';

/** Far from every demo spot, whose lists other tests assert. */
export const REMOTE_START = { lat: 69.65, lng: 18.96 };

export function buildRemotePoints(
  speedKmh = 36,
  durationS = 10,
  startTimestampMs?: number,
): TrackPoint[] {
  return convertToTrackPoints(
    buildPhaseTrack([{ speedKmh, durationS }], { start: REMOTE_START, startTimestampMs }),
  );
}
