import type { Fix, RecordingMode, TrackPoint } from '../run';
import { DEFAULT_SETTINGS, type Thresholds } from '../settings';
import { normalizeFixes } from './fixValidation';
import { reduceRecorder } from './reducer';
import { IDLE_STATE, type RecorderEvent, type RecorderState } from './state';

export interface ReplayOptions {
  mode: RecordingMode;
  autoRearm: boolean;
  /** Defaults to those of the default settings. */
  thresholds?: Thresholds;
  /** Arms again also after the first run, so that a file of several days is read whole. */
  rearmsWhenIdle?: boolean;
}

/** A recorder that is armed at its first fix and keeps its runs in memory. */
interface Replay {
  options: ReplayOptions;
  state: RecorderState;
  runs: TrackPoint[][];
}

function applyEvent({ options, state, runs }: Replay, event: RecorderEvent): Replay {
  const transition = reduceRecorder(state, event);
  let nextRuns = runs;
  for (const outcome of transition.outcomes) {
    if (outcome.type === 'runFinished') nextRuns = [...nextRuns, outcome.points];
  }
  return { options, state: transition.state, runs: nextRuns };
}

function feedFix(replay: Replay, fix: Fix): Replay {
  const { mode, autoRearm, thresholds = DEFAULT_SETTINGS, rearmsWhenIdle } = replay.options;
  const event: RecorderEvent = { type: 'fixes', fixes: [fix] };
  const next = applyEvent(replay, event);
  // A stale fix from hours before the ride makes waiting time out, which must not end the replay.
  const shouldArm = next.state.status === 'idle' && (rearmsWhenIdle || next.runs.length === 0);
  if (!shouldArm) return next;

  const config = { mode, autoRearm, thresholds };
  return applyEvent(applyEvent(next, { type: 'arm', config, timestampMs: fix.t }), event);
}

export function startReplay(options: ReplayOptions): Replay {
  return { options, state: IDLE_STATE, runs: [] };
}

/** Any split of the same ordered fixes into calls gives the same result. */
export function feedReplay(replay: Replay, fixes: readonly Fix[]): Replay {
  return normalizeFixes(fixes).reduce(feedFix, replay);
}

/** Acts as Finish, and returns the points of each run. */
export function finishReplay(replay: Replay): TrackPoint[][] {
  return applyEvent(replay, { type: 'finish' }).runs;
}

export function replayFixes(fixes: readonly Fix[], options: ReplayOptions): TrackPoint[][] {
  return finishReplay(feedReplay(startReplay(options), fixes));
}
