import { disarmRecorder, endRecording, finishRecorder } from './endings';
import { createTransition, type ArmedState, type Transition } from './state';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_RUN_MS = 3 * HOUR_MS;
const MAX_WAITING_MS = 3 * HOUR_MS;
const MAX_DAY_MS = 12 * HOUR_MS;
const MAX_DAY_PAUSE_MS = 20 * MINUTE_MS;

export function applyTimeLimits(state: ArmedState, timestampMs: number): Transition {
  const { track, config } = state;
  if (config.autoRearm && timestampMs - state.armedAtMs > MAX_DAY_MS) return finishRecorder(state);

  if (track === null) {
    return timestampMs - state.waitingSinceMs > MAX_WAITING_MS
      ? disarmRecorder(state, { type: 'waitingTimedOut' })
      : createTransition(state);
  }

  const isRunTooLong = timestampMs - track.firstPoint.t > MAX_RUN_MS;
  if (!config.autoRearm) return isRunTooLong ? finishRecorder(state) : createTransition(state);

  const isPauseTooLong = timestampMs - track.point.t >= MAX_DAY_PAUSE_MS;
  return isRunTooLong || isPauseTooLong
    ? endRecording(state, 'finish', timestampMs)
    : createTransition(state);
}
