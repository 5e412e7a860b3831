import { normalizeFixes } from '../recorder/fixValidation';
import type { Fix } from '../run';
import { clearImplausibleAltitudes } from './altitudePlausibility';
import { completeTask } from './incrementalTask';
import { parseGpx, type GpxTrack } from './parseGpx';
import { clearImplausibleSpeeds } from './speedPlausibility';

/** A track is still in progress while its next fix follows within this time. */
const MAX_TRACK_GAP_MS = 60_000;

function extractFixes({ points }: GpxTrack): Fix[] {
  const fixes = normalizeFixes(points).filter(
    (fix, index, sortedFixes) => index === 0 || fix.t > sortedFixes[index - 1].t,
  );
  return clearImplausibleAltitudes(clearImplausibleSpeeds(fixes));
}

/**
 * The fixes of all tracks in time order. Where tracks overlap in time, the one in progress wins:
 * alternating between two devices' positions would inflate the distance.
 */
export function mergeTracks(tracks: readonly GpxTrack[]): Fix[] {
  const entries = tracks
    .flatMap((track) =>
      extractFixes(track).map((fix, index, fixes) => ({
        fix,
        track,
        isInProgress: index + 1 < fixes.length && fixes[index + 1].t - fix.t <= MAX_TRACK_GAP_MS,
      })),
    )
    .sort((first, second) => first.fix.t - second.fix.t);

  const mergedFixes: Fix[] = [];
  let trackInProgress: GpxTrack | null = null;
  for (const { fix, track, isInProgress } of entries) {
    if (trackInProgress !== null && track !== trackInProgress) continue;
    mergedFixes.push(fix);
    trackInProgress = isInProgress ? track : null;
  }
  return mergedFixes;
}

/** Reads a whole GPX file as recorder input in one call. Throws `GpxError`. */
export function parseGpxFixes(text: string): Fix[] {
  return mergeTracks(completeTask(parseGpx(text)));
}
