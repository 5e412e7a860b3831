import type { Fix } from '../run';
import { MAX_SPEED_MPS } from './fixValidation';
import { computeStraightLineSpeedMps } from './motion';

const RELOCATION_FIX_COUNT = 3;
/** A receiver derives speed from its positions, so a jump corrupts the speeds after it. */
const UNRELIABLE_SPEED_MS = 5000;

export interface GlitchFilter {
  lastAcceptedFix: Fix | null;
  /** Consecutive rejected fixes that agree with each other. */
  rejectedFixes: readonly Fix[];
  lastJumpAtMs: number | null;
}

interface GlitchFilterResult {
  filter: GlitchFilter;
  acceptedFixes: Fix[];
  /** `acceptedFixes` do not connect to the fixes accepted before them. */
  isRelocation: boolean;
}

export const INITIAL_GLITCH_FILTER: GlitchFilter = {
  lastAcceptedFix: null,
  rejectedFixes: [],
  lastJumpAtMs: null,
};

function isJump(from: Fix, to: Fix): boolean {
  return computeStraightLineSpeedMps(from, to) > MAX_SPEED_MPS;
}

function acceptFixes(
  fixes: readonly Fix[],
  lastJumpAtMs: number | null,
): Omit<GlitchFilterResult, 'isRelocation'> {
  return {
    filter: { lastAcceptedFix: fixes[fixes.length - 1], rejectedFixes: [], lastJumpAtMs },
    acceptedFixes: fixes.map((fix) =>
      lastJumpAtMs !== null && fix.t - lastJumpAtMs <= UNRELIABLE_SPEED_MS
        ? { ...fix, speedMps: null }
        : fix,
    ),
  };
}

/**
 * Rejects a fix that implies more than 160 km/h. Three rejected fixes that agree show that the
 * reference was the wrong one, and are accepted together.
 */
export function filterGlitch(filter: GlitchFilter, fix: Fix): GlitchFilterResult {
  if (filter.lastAcceptedFix === null || !isJump(filter.lastAcceptedFix, fix)) {
    return { ...acceptFixes([fix], filter.lastJumpAtMs), isRelocation: false };
  }

  const lastRejectedFix = filter.rejectedFixes.at(-1);
  const rejectedFixes =
    lastRejectedFix && !isJump(lastRejectedFix, fix) ? [...filter.rejectedFixes, fix] : [fix];
  if (rejectedFixes.length === RELOCATION_FIX_COUNT) {
    return { ...acceptFixes(rejectedFixes, fix.t), isRelocation: true };
  }
  return {
    filter: { ...filter, rejectedFixes, lastJumpAtMs: fix.t },
    acceptedFixes: [],
    isRelocation: false,
  };
}
