import type { Fix } from '../run';
import { applyClimbRules } from './climbRules';
import { disarmRecorder, finishRecorder } from './endings';
import { normalizeFixes } from './fixValidation';
import { filterGlitch } from './glitchFilter';
import { applyInterruptionAtFix, applyInterruptionAtTick } from './interruption';
import {
  chainTransition,
  createArmedState,
  createTransition,
  type ArmedState,
  type RecorderEvent,
  type RecorderState,
  type Transition,
} from './state';
import { applyTimeLimits } from './timeLimits';
import { applyTriggerRules } from './triggerRules';

const MAX_ACCURACY_M = 30;

function filterAndRecordFix(state: ArmedState, fix: Fix): Transition {
  if (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M) {
    return createTransition({ ...state, lastFix: fix });
  }

  const { filter, acceptedFixes, isRelocation } = filterGlitch(state.glitchFilter, fix);
  // Without motion to continue from, the next fix starts a new segment.
  const motion = isRelocation ? null : state.motion;
  let transition = createTransition({ ...state, lastFix: fix, glitchFilter: filter, motion });
  for (const acceptedFix of acceptedFixes) {
    transition = chainTransition(transition, (next) => applyClimbRules(next, acceptedFix));
    transition = chainTransition(transition, (next) => applyTriggerRules(next, acceptedFix));
  }
  return transition;
}

function reduceFix(state: ArmedState, fix: Fix): Transition {
  const isStale = state.lastFix === null ? fix.t < state.armedAtMs : fix.t <= state.lastFix.t;
  if (isStale) return createTransition(state);

  let transition = applyInterruptionAtFix(state, fix.t);
  transition = chainTransition(transition, (next) => applyTimeLimits(next, fix.t));
  return chainTransition(transition, (next) => filterAndRecordFix(next, fix));
}

/** The recording state machine. It reads no clock: time comes from fixes and events. */
export function reduceRecorder(state: RecorderState, event: RecorderEvent): Transition {
  const unchanged = createTransition(state);
  if (state.status === 'idle') {
    return event.type === 'arm'
      ? createTransition(createArmedState(event.config, event.timestampMs))
      : unchanged;
  }

  switch (event.type) {
    case 'arm':
      return unchanged;
    case 'fixes':
      return normalizeFixes(event.fixes).reduce(
        (transition, fix) => chainTransition(transition, (next) => reduceFix(next, fix)),
        unchanged,
      );
    case 'tick':
      return chainTransition(applyInterruptionAtTick(state, event.timestampMs), (next) =>
        applyTimeLimits(next, event.timestampMs),
      );
    case 'restart':
      return createTransition({ ...state, restartedAtMs: event.timestampMs });
    case 'finish':
      return finishRecorder(state);
    case 'cancel':
      return disarmRecorder(state);
  }
}
