import { getLargestFallM } from './altitudeProfile';
import { isTooShort, prepareRunPoints } from './runPoints';
import { MIN_DROP_M, selectDescents } from './selectDescents';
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

/** A smaller fall that leads into a climb is a dip in the lift line or the shuttle road. */
const MIN_DROP_BEFORE_LIFT_M = 20;

type EndReason = 'stop' | 'lift' | 'lap' | 'finish';

/** The drop that the recording's descent needs; null when the whole recording is the run. */
function getRequiredDropM(state: ArmedState, reason: EndReason): number | null {
  if (state.profile === null) return null;
  if (reason === 'lift') return MIN_DROP_BEFORE_LIFT_M;
  return state.config.autoRearm || state.hasClimbed ? MIN_DROP_M : null;
}

/** One outcome for each run in the recording, or the reason why it has none. */
function extractRuns(state: ArmedState, reason: EndReason): RecorderOutcome[] {
  const recordedPoints = listPoints(getMovingTrack(state));
  const requiredDropM = getRequiredDropM(state, reason);
  const ridingSpeedMps = convertKmhToMps(state.config.thresholds.startSpeedKmh);
  const parts =
    requiredDropM === null
      ? [recordedPoints]
      : selectDescents(recordedPoints, ridingSpeedMps, requiredDropM);
  if (parts.length === 0) return [{ type: 'noDescent' }];

  const runs = parts.map(prepareRunPoints).filter((points) => !isTooShort(points));
  if (runs.length === 0) return [{ type: 'tooShort' }];
  return runs.map((points) => ({ type: 'runFinished', points }));
}

export function disarmRecorder(state: ArmedState, ...outcomes: RecorderOutcome[]): Transition {
  return state.config.autoRearm
    ? createTransition(IDLE_STATE, ...outcomes, { type: 'dayEnded' })
    : createTransition(IDLE_STATE, ...outcomes);
}

/** Ends the recording, if there is one, and disarms. */
export function finishRecorder(state: ArmedState): Transition {
  if (state.track === null) return disarmRecorder(state);

  const outcomes = extractRuns(state, 'finish');
  // A day usually ends somewhere other than on a descent, which needs no notice.
  const isExpected = outcomes[0].type === 'noDescent' && state.config.autoRearm;
  return isExpected ? disarmRecorder(state) : disarmRecorder(state, ...outcomes);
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
  const outcomes = extractRuns(state, reason);
  if (outcomes[0].type === 'runFinished' && !state.config.autoRearm) {
    return disarmRecorder(state, ...outcomes);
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
  return outcomes[0].type === 'noDescent'
    ? createTransition(waiting)
    : createTransition(waiting, ...outcomes);
}

/** Whether the rider has been on a climb and nothing since would be saved as a run. */
export function isSkippingClimb({ hasClimbed, track, profile }: ArmedState): boolean {
  if (!hasClimbed) return false;
  return track === null || (profile !== null && getLargestFallM(profile) < MIN_DROP_M);
}
