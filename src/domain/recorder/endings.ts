import { getLargestFallM } from './altitudeProfile';
import { findDescent } from './descent';
import { isTooShort, prepareRunPoints } from './runPoints';
import {
  createTransition,
  getMovingTrack,
  IDLE_STATE,
  type ArmedState,
  type RecorderOutcome,
  type Transition,
} from './state';
import { listPoints } from './track';
import { convertKmhToMps } from '../units';

const MIN_DROP_M = 5;
/** A smaller fall that leads into a climb is a dip in the lift line or the shuttle road. */
const MIN_DROP_BEFORE_LIFT_M = 20;

type EndReason = 'stop' | 'lift' | 'lap' | 'finish';

/** The drop that the recording's descent needs; null when the whole recording is the run. */
function getRequiredDropM(state: ArmedState, reason: EndReason): number | null {
  if (reason === 'lift') return MIN_DROP_BEFORE_LIFT_M;
  return state.config.autoRearm || state.hasClimbed ? MIN_DROP_M : null;
}

function extractRun(state: ArmedState, reason: EndReason): RecorderOutcome {
  let points = listPoints(getMovingTrack(state));
  const requiredDropM = getRequiredDropM(state, reason);
  if (requiredDropM !== null && state.profile !== null) {
    const descent = findDescent(points, convertKmhToMps(state.config.thresholds.startSpeedKmh));
    if (descent === null || descent.dropM < requiredDropM) return { type: 'noDescent' };
    points = descent.points;
  }

  points = prepareRunPoints(points);
  return isTooShort(points) ? { type: 'tooShort' } : { type: 'runFinished', points };
}

export function disarmRecorder(state: ArmedState, ...outcomes: RecorderOutcome[]): Transition {
  return state.config.autoRearm
    ? createTransition(IDLE_STATE, ...outcomes, { type: 'dayEnded' })
    : createTransition(IDLE_STATE, ...outcomes);
}

/** Ends the recording, if there is one, and disarms. */
export function finishRecorder(state: ArmedState): Transition {
  if (state.track === null) return disarmRecorder(state);

  const outcome = extractRun(state, 'finish');
  // A day usually ends somewhere other than on a descent, which needs no notice.
  const isExpected = outcome.type === 'noDescent' && state.config.autoRearm;
  return isExpected ? disarmRecorder(state) : disarmRecorder(state, outcome);
}

/**
 * Ends the recording without the rider's request. Only a saved run outside "Ride all day"
 * disarms: a false start or a lift must not cost the real run.
 */
export function endRecording(
  state: ArmedState,
  reason: EndReason,
  timestampMs: number,
): Transition {
  const outcome = extractRun(state, reason);
  if (outcome.type === 'runFinished' && !state.config.autoRearm) {
    return disarmRecorder(state, outcome);
  }

  const waiting: ArmedState = {
    ...state,
    status: 'waiting',
    waitingSinceMs: timestampMs,
    holdStartedAtMs: null,
    hasClimbed: reason === 'lift' || reason === 'lap' || (reason === 'stop' && state.hasClimbed),
    track: null,
    profile: null,
  };
  return outcome.type === 'noDescent'
    ? createTransition(waiting)
    : createTransition(waiting, outcome);
}

/** Whether the rider has been on a climb and nothing since would be saved as a run. */
export function isSkippingClimb({ hasClimbed, track, profile }: ArmedState): boolean {
  if (!hasClimbed) return false;
  return track === null || (profile !== null && getLargestFallM(profile) < MIN_DROP_M);
}
