import { rideFor } from './trackPhases';
import type { RunUpload } from '../../src/api/types';
import type { TrackPoint } from '../../src/domain/run';
import { buildPhaseTrack } from '../simulator/phaseTrack';
import { convertToTrackPoints } from '../simulator/ride';

export type RunUploadOptions = Partial<Omit<RunUpload, 'track'>> & {
  points?: readonly TrackPoint[];
};

/** By default a level run of 300 m in 30 s in Bormio. */
export function buildRunUpload({
  points = convertToTrackPoints(buildPhaseTrack([rideFor(30)])),
  ...fields
}: RunUploadOptions = {}): RunUpload {
  return {
    clientRunId: crypto.randomUUID(),
    name: 'Morning run',
    sport: 'longboard',
    utcOffsetMinutes: 0,
    track: { version: 1, points: [...points] },
    ...fields,
  };
}
