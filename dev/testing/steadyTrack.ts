import type { Coordinate } from '../../src/domain/geo';
import type { TrackPoint } from '../../src/domain/run';
import { buildPhaseTrack } from '../simulator/phaseTrack';
import { convertToTrackPoints } from '../simulator/ride';

/** A straight run at exactly `speedKmh`, by default for 30 s in Bormio. */
export function buildSteadyTrack(
  speedKmh: number,
  { durationS = 30, start }: { durationS?: number; start?: Coordinate } = {},
): TrackPoint[] {
  return convertToTrackPoints(buildPhaseTrack([{ speedKmh, durationS }], { start }));
}
