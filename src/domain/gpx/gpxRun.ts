import type { Run, Sport, TrackPoint } from '../run';

export const BYTES_PER_MB = 1_000_000;
/** The largest file that import accepts, and so the largest that export writes. */
export const MAX_GPX_SIZE_BYTES = 25 * BYTES_PER_MB;

/** The track extension that marks a run as exported by this app. */
export const EXPORT_MARKER_ELEMENT = 'DroplineRun';

/** A run as a GPX file describes it. `name` and `sport` are null when the file does not say. */
export interface GpxRun extends Pick<
  Run,
  'mode' | 'utcOffsetMinutes' | 'spotName' | 'countryCode'
> {
  name: string | null;
  sport: Sport | null;
  points: readonly TrackPoint[];
}
