import type { Coordinate } from '../geo';
import type { Fix, RecordingMode, TrackPoint } from '../run';
import type { Thresholds } from '../settings';
import type { AltitudeProfile } from './altitudeProfile';
import { INITIAL_GLITCH_FILTER, type GlitchFilter } from './glitchFilter';
import type { Motion } from './motion';
import { INITIAL_START_TRIGGER, type StartTrigger } from './startTrigger';
import { truncateTrack, type Track } from './track';

export interface RecorderConfig {
  mode: RecordingMode;
  /** "Ride all day". Ignored in manual mode. */
  autoRearm: boolean;
  thresholds: Thresholds;
}

/** Stored as JSON between batches, so a change to this shape needs a database migration. */
export interface ArmedState {
  status: 'waiting' | 'recording' | 'paused' | 'interrupted';
  config: RecorderConfig;
  armedAtMs: number;
  waitingSinceMs: number;
  restartedAtMs: number | null;
  /** The latest fix, also when a filter rejected it. */
  lastFix: Fix | null;
  glitchFilter: GlitchFilter;
  motion: Motion | null;
  startTrigger: StartTrigger;
  holdStartedAtMs: number | null;
  /** The median window. It follows every accepted fix, also while paused. */
  recentAltitudesM: readonly number[];
  /** A climb ended an earlier recording, so this one may have started on the lift. */
  hasClimbed: boolean;
  previousLapStart: Coordinate | null;
  /** Null while waiting. */
  track: Track | null;
  /** The profile of `track`; null without altitudes. */
  profile: AltitudeProfile | null;
}

export type RecorderState = { status: 'idle'; track: null } | ArmedState;

export type RecorderEvent =
  | { type: 'arm'; config: RecorderConfig; timestampMs: number }
  | { type: 'fixes'; fixes: readonly Fix[] }
  /** Evaluates the time limits when no fix arrives to do so. */
  | { type: 'tick'; timestampMs: number }
  /** A new process loaded the state from storage. */
  | { type: 'restart'; timestampMs: number }
  | { type: 'finish' }
  | { type: 'cancel' };

export type RecorderOutcome =
  | { type: 'runFinished'; points: TrackPoint[] }
  | { type: 'tooShort' }
  | { type: 'noDescent' }
  | { type: 'waitingTimedOut' }
  | { type: 'dayEnded' };

export interface Transition {
  state: RecorderState;
  outcomes: readonly RecorderOutcome[];
}

export const IDLE_STATE: RecorderState = { status: 'idle', track: null };

export function createArmedState(config: RecorderConfig, timestampMs: number): ArmedState {
  return {
    status: 'waiting',
    config: { ...config, autoRearm: config.autoRearm && config.mode === 'auto' },
    armedAtMs: timestampMs,
    waitingSinceMs: timestampMs,
    restartedAtMs: null,
    lastFix: null,
    glitchFilter: INITIAL_GLITCH_FILTER,
    motion: null,
    startTrigger: INITIAL_START_TRIGGER,
    holdStartedAtMs: null,
    recentAltitudesM: [],
    hasClimbed: false,
    previousLapStart: null,
    track: null,
    profile: null,
  };
}

export function isAcceptingFixes(state: RecorderState): boolean {
  return state.status !== 'idle' && state.status !== 'interrupted';
}

/** The track up to the first fix of the current stop hold, since a hold is not moving time. */
export function getMovingTrack({ track, holdStartedAtMs }: ArmedState): Track | null {
  return holdStartedAtMs === null ? track : truncateTrack(track, holdStartedAtMs);
}

export function createTransition(state: RecorderState, ...outcomes: RecorderOutcome[]): Transition {
  return { state, outcomes };
}

/** Applies `step` after `transition`, unless that left the recorder idle or interrupted. */
export function chainTransition(
  transition: Transition,
  step: (state: ArmedState) => Transition,
): Transition {
  const { state, outcomes } = transition;
  if (state.status === 'idle' || state.status === 'interrupted') return transition;

  const next = step(state);
  return {
    state: next.state,
    outcomes: next.outcomes.length === 0 ? outcomes : [...outcomes, ...next.outcomes],
  };
}
