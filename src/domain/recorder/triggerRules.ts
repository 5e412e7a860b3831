import type { Fix } from '../run';
import { endRecording } from './endings';
import { advanceMotion, type Motion } from './motion';
import { advanceStartTrigger, getStartFixes, INITIAL_START_TRIGGER } from './startTrigger';
import { chainTransition, createTransition, type ArmedState, type Transition } from './state';
import { advanceStopHold, findStopTimeMs, isStationaryGap } from './stopTrigger';
import { appendPoint, appendPoints, truncateTrack } from './track';

/** The route across a longer gap is unknown, so it adds neither distance nor time. */
const MAX_SEGMENT_GAP_MS = 60_000;

function getLastSegment({ track }: ArmedState): number {
  return track?.point.segment ?? 0;
}

function applyStartTrigger(state: ArmedState, motion: Motion, isContinuous: boolean): Transition {
  const { thresholds } = state.config;
  // Fast fixes on both sides of a stop are not consecutive.
  const isConsecutive =
    isContinuous &&
    (state.startTrigger.fastFixes.length === 0 || !isStationaryGap(motion, thresholds));
  const previousTrigger = isConsecutive ? state.startTrigger : INITIAL_START_TRIGGER;
  const startTrigger = advanceStartTrigger(previousTrigger, motion, thresholds);
  const startFixes = getStartFixes(startTrigger);
  if (startFixes === null) return createTransition({ ...state, motion, startTrigger });

  const segment = getLastSegment(state) + 1;
  const points = startFixes.map((fix) => ({ ...fix, segment }));
  return createTransition({
    ...state,
    status: 'recording',
    // The stop trigger must not see the standstill before this segment.
    motion: { ...motion, history: startFixes.slice(0, -1) },
    startTrigger: INITIAL_START_TRIGGER,
    track: appendPoints(state.track, points),
  });
}

function stopSegment(state: ArmedState, stoppedAtMs: number): Transition {
  const { mode, autoRearm } = state.config;
  const track = truncateTrack(state.track, stoppedAtMs);
  const paused: ArmedState = { ...state, status: 'paused', holdStartedAtMs: null, track };
  // In "Ride all day" the next climb ends the run. Without altitude only a stop can.
  const isPause = mode === 'manual' || (autoRearm && state.profile !== null);
  return isPause ? createTransition(paused) : endRecording(paused, 'stop', stoppedAtMs);
}

function applyStopTrigger(state: ArmedState, motion: Motion, isContinuous: boolean): Transition {
  const { thresholds } = state.config;
  const holdStartedAtMs = advanceStopHold(state.holdStartedAtMs, motion, thresholds);
  const stoppedAtMs = findStopTimeMs(holdStartedAtMs, motion, thresholds);
  if (stoppedAtMs !== null) {
    // The start trigger must not estimate a speed from the segment that just ended.
    const history = motion.history.filter(({ t }) => t >= stoppedAtMs);
    return chainTransition(stopSegment(state, stoppedAtMs), (stopped) =>
      applyStartTrigger(stopped, { ...motion, history }, isContinuous),
    );
  }

  const segment = getLastSegment(state) + (isContinuous ? 0 : 1);
  const track = appendPoint(state.track, { ...motion.fix, segment });
  return createTransition({ ...state, motion, holdStartedAtMs, track });
}

/** Starts, extends or stops a segment with a fix that passed the filters. */
export function applyTriggerRules(state: ArmedState, fix: Fix): Transition {
  const isContinuous = state.motion !== null && fix.t - state.motion.fix.t <= MAX_SEGMENT_GAP_MS;
  const motion = advanceMotion(state.motion, fix, state.config.thresholds);
  return state.status === 'recording'
    ? applyStopTrigger(state, motion, isContinuous)
    : applyStartTrigger(state, motion, isContinuous);
}
