import { endRecording } from './endings';
import { createTransition, type ArmedState, type Transition } from './state';

/** Across a process restart, a longer gap between fixes interrupts the run. */
const MAX_RESTART_GAP_MS = 120_000;

function hasRestartGap({ track, lastFix, restartedAtMs }: ArmedState, gapEndMs: number): boolean {
  if (track === null || lastFix === null || restartedAtMs === null) return false;
  return restartedAtMs >= lastFix.t && gapEndMs - lastFix.t > MAX_RESTART_GAP_MS;
}

/** Interrupts a run that has had no fix since the restart, nor in the last 2 minutes. */
export function applyInterruptionAtTick(state: ArmedState, timestampMs: number): Transition {
  return createTransition(
    hasRestartGap(state, timestampMs) ? { ...state, status: 'interrupted' } : state,
  );
}

/**
 * Keeps a fix from extending a run whose process was dead for over 2 minutes. Time after the
 * restart does not count: the process was running, so that gap is a tunnel like any other.
 */
export function applyInterruptionAtFix(state: ArmedState, timestampMs: number): Transition {
  const gapEndMs = Math.min(timestampMs, state.restartedAtMs ?? timestampMs);
  if (!hasRestartGap(state, gapEndMs)) return createTransition(state);

  // The rider cannot answer a prompt in the background, so a day saves the run and stays armed.
  if (state.config.autoRearm) return endRecording(state, 'finish', timestampMs);
  return createTransition({ ...state, status: 'interrupted' });
}
