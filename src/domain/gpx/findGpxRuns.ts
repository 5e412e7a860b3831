import { group } from 'd3-array';

import { TEXT_LIMITS } from '../limits';
import type { Sport } from '../run';
import { detectRuns, type Detection, type DetectionMethod } from './detectRuns';
import { GpxError } from './gpxError';
import { mergeTracks } from './gpxFixes';
import type { GpxRun } from './gpxRun';
import { parseName } from './gpxValues';
import { scaleProgress, type IncrementalTask } from './incrementalTask';
import { parseGpx, type GpxTrack } from './parseGpx';
import { restoreRun } from './restoreRun';

/** Parsing's share of the progress bar. */
const PARSING_PROGRESS = 0.7;

/** GPX has no vocabulary for a track's `<type>`; these match what apps commonly write. */
const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['snowboard', /snowboard/i],
  ['ski', /ski/i],
  ['longboard', /longboard|skateboard/i],
  ['mountain_bike', /bik(e|ing)|cycling|mtb/i],
];

export interface GpxRuns {
  /** Oldest first. */
  runs: GpxRun[];
  /** `restored` when every run comes from this app's own export. */
  method: DetectionMethod | 'restored';
  suggestedSport: Sport | null;
}

function suggestSport(tracks: readonly GpxTrack[]): Sport | null {
  const types = tracks.map((track) => track.fields.get('type')).join();
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(types))?.[0] ?? null;
}

/** Route planners can give every point the time of the export. */
function hasConstantTime({ points }: GpxTrack): boolean {
  return points.length > 1 && points.every(({ t }) => t === points[0].t);
}

function describeDetectedRuns({ method, runs }: Detection, tracks: readonly GpxTrack[]): GpxRun[] {
  const tracksByTimestamp = new Map<number, GpxTrack>();
  for (const track of tracks) {
    for (const { t } of track.points) tracksByTimestamp.set(t, track);
  }
  // A run's first and last fixes can belong to the tracks of the lift rides around it.
  const runsByTrack = group(runs, (points) =>
    tracksByTimestamp.get(points[Math.floor(points.length / 2)].t),
  );

  return [...runsByTrack].flatMap(([track, trackRuns]) =>
    trackRuns.map((points) => ({
      // The name of a track with several runs describes the day.
      name:
        trackRuns.length === 1 ? parseName(track?.fields.get('name'), TEXT_LIMITS.runName) : null,
      sport: null,
      mode: method === 'wholeTrack' ? 'manual' : 'auto',
      // A time in UTC says nothing about the ride's zone, so the phone's zone applies.
      utcOffsetMinutes: track?.utcOffsetMinutes || -new Date(points[0].t).getTimezoneOffset(),
      spotName: null,
      countryCode: null,
      points,
    })),
  );
}

/** Finds at least one run in a GPX file, or throws `GpxError`. */
export function* findGpxRuns(text: string): IncrementalTask<GpxRuns> {
  const tracks = yield* scaleProgress(parseGpx(text), 0, PARSING_PROGRESS);

  const restoredRuns: GpxRun[] = [];
  const otherTracks: GpxTrack[] = [];
  for (const track of tracks) {
    const run = restoreRun(track);
    if (run) restoredRuns.push(run);
    else otherTracks.push(track);
  }

  const detection = yield* scaleProgress(detectRuns(mergeTracks(otherTracks)), PARSING_PROGRESS, 1);
  const runs = [...restoredRuns, ...describeDetectedRuns(detection, otherTracks)];
  if (runs.length === 0) {
    throw new GpxError({ code: tracks.every(hasConstantTime) ? 'noTimes' : 'noMovement' });
  }

  return {
    runs: runs.sort((first, second) => first.points[0].t - second.points[0].t),
    method: detection.runs.length > 0 ? detection.method : 'restored',
    suggestedSport: suggestSport(otherTracks),
  };
}
