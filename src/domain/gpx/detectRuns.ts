import { computeDistanceM } from '../geo';
import { feedReplay, finishReplay, startReplay, type ReplayOptions } from '../recorder/replay';
import type { Fix, TrackPoint } from '../run';
import { DEFAULT_SETTINGS } from '../settings';
import { scaleProgress, type IncrementalTask } from './incrementalTask';

const CHUNK_FIX_COUNT = 500;
/** A receiver at rest drifts along a path of any length, but stays within this radius. */
const MIN_DISPLACEMENT_M = 30;

const RIDE_ALL_DAY: ReplayOptions = { mode: 'auto', autoRearm: true, rearmsWhenIdle: true };
const KEEP_EVERY_FIX: ReplayOptions = {
  mode: 'manual',
  autoRearm: false,
  rearmsWhenIdle: true,
  thresholds: { ...DEFAULT_SETTINGS, startSpeedKmh: 0, stopSpeedKmh: 0 },
};

/** Without altitude the recorder cannot tell a descent from a lift, and splits at `stops`. */
export type DetectionMethod = 'descents' | 'stops' | 'wholeTrack';

export interface Detection {
  method: DetectionMethod;
  runs: TrackPoint[][];
}

function* replayInChunks(
  fixes: readonly Fix[],
  options: ReplayOptions,
): IncrementalTask<TrackPoint[][]> {
  let replay = startReplay(options);
  for (let start = 0; start < fixes.length; start += CHUNK_FIX_COUNT) {
    yield start / fixes.length;
    replay = feedReplay(replay, fixes.slice(start, start + CHUNK_FIX_COUNT));
  }
  return finishReplay(replay);
}

function hasMovement(points: readonly TrackPoint[]): boolean {
  return points.some((point) => computeDistanceM(points[0], point) >= MIN_DISPLACEMENT_M);
}

/** The runs that "Ride all day" would have saved from `fixes`, or else the whole track. */
export function* detectRuns(fixes: readonly Fix[]): IncrementalTask<Detection> {
  const runs = yield* scaleProgress(replayInChunks(fixes, RIDE_ALL_DAY), 0, 0.8);
  if (runs.length > 0) {
    const hasAltitude = fixes.some((fix) => fix.altitudeM !== null);
    return { method: hasAltitude ? 'descents' : 'stops', runs };
  }

  const wholeTrackRuns = yield* scaleProgress(replayInChunks(fixes, KEEP_EVERY_FIX), 0.8, 1);
  return { method: 'wholeTrack', runs: wholeTrackRuns.filter(hasMovement) };
}
