import type { Fix } from '../run';
import type { Thresholds } from '../settings';
import { convertKmhToMps } from '../units';
import { computeStepSpeedMps, type Motion } from './motion';

const REQUIRED_FIX_COUNT = 3;
export const MAX_START_ACCURACY_M = 20;
/** An older slow fix would turn waiting time into moving time. */
const MAX_SLOW_FIX_AGE_MS = 5000;
/** Bounds the state while the rider is fast but accuracy is too poor to start. */
const MAX_BUFFERED_FIX_COUNT = 60;

export interface StartTrigger {
  /** The last fix below `startSpeedKmh`. */
  slowFix: Fix | null;
  /** The fixes since `slowFix`. */
  fastFixes: readonly Fix[];
  /** Consecutive fixes that are both fast and accurate. */
  qualifyingCount: number;
}

export const INITIAL_START_TRIGGER: StartTrigger = {
  slowFix: null,
  fastFixes: [],
  qualifyingCount: 0,
};

export function advanceStartTrigger(
  trigger: StartTrigger,
  motion: Motion,
  thresholds: Thresholds,
): StartTrigger {
  const { fix } = motion;
  const startSpeedMps = convertKmhToMps(thresholds.startSpeedKmh);
  const isFast = motion.speedMps >= startSpeedMps;
  // A speed estimated over 5 s lags. Fast steps before it catches up belong to the run.
  const isFastStep = fix.speedMps === null && computeStepSpeedMps(motion) >= startSpeedMps;
  if (!isFast && !isFastStep) return { slowFix: fix, fastFixes: [], qualifyingCount: 0 };

  const isAccurate = fix.accuracyM === null || fix.accuracyM <= MAX_START_ACCURACY_M;
  return {
    slowFix: trigger.slowFix,
    fastFixes: [...trigger.fastFixes, fix].slice(-MAX_BUFFERED_FIX_COUNT),
    qualifyingCount: isFast && isAccurate ? trigger.qualifyingCount + 1 : 0,
  };
}

/** The fixes that open a segment once the trigger has fired; null until then. */
export function getStartFixes(trigger: StartTrigger): readonly Fix[] | null {
  if (trigger.qualifyingCount < REQUIRED_FIX_COUNT) return null;

  const { slowFix, fastFixes } = trigger;
  const isSlowFixRecent = slowFix !== null && fastFixes[0].t - slowFix.t <= MAX_SLOW_FIX_AGE_MS;
  return isSlowFixRecent ? [slowFix, ...fastFixes] : fastFixes;
}
