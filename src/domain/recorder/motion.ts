import { computeDistanceM } from '../geo';
import type { Fix } from '../run';
import type { Thresholds } from '../settings';

const SPEED_WINDOW_MS = 5000;
/** Fixes are not exactly 1 s apart, so a duration counts as reached this much early. */
export const TIMING_TOLERANCE_MS = 500;

/** What the start and stop triggers know about the rider's movement. */
export interface Motion {
  /** The latest accepted fix. */
  fix: Fix;
  /** The fixes before it, oldest first, spanning the stop hold and the speed window. */
  history: readonly Fix[];
  /** The device speed, else the straight-line speed over the last 5 s, else 0 on a first fix. */
  speedMps: number;
}

export function computeStraightLineSpeedMps(from: Fix, to: Fix): number {
  return computeDistanceM(from, to) / ((to.t - from.t) / 1000);
}

/** The straight-line speed between the last two fixes; 0 on a first fix. */
export function computeStepSpeedMps({ fix, history }: Motion): number {
  return history.length === 0 ? 0 : computeStraightLineSpeedMps(history[history.length - 1], fix);
}

function estimateSpeedMps(history: readonly Fix[], fix: Fix): number {
  const windowStartMs = fix.t - SPEED_WINDOW_MS - TIMING_TOLERANCE_MS;
  const origin = history.find(({ t }) => t >= windowStartMs) ?? history[history.length - 1];
  return computeStraightLineSpeedMps(origin, fix);
}

export function advanceMotion(motion: Motion | null, fix: Fix, thresholds: Thresholds): Motion {
  if (motion === null) return { fix, history: [], speedMps: fix.speedMps ?? 0 };

  const history = [...motion.history, motion.fix];
  const spanStartMs = fix.t - Math.max(SPEED_WINDOW_MS, thresholds.stopHoldS * 1000);
  while (history.length > 1 && history[1].t <= spanStartMs) history.shift();
  return { fix, history, speedMps: fix.speedMps ?? estimateSpeedMps(history, fix) };
}
