import { computeDistanceM } from '../geo';
import type { Fix } from '../run';

/** A step is a discontinuity when it exceeds this noise allowance plus the steepest gradient. */
const ALTITUDE_NOISE_M = 50;
const MAX_GRADIENT = 2;
const MIN_RANGE_FIX_COUNT = 10;

type FixWithAltitude = Fix & { altitudeM: number };

function hasAltitude(fix: Fix): fix is FixWithAltitude {
  return fix.altitudeM !== null;
}

function isDiscontinuity(from: FixWithAltitude, to: FixWithAltitude): boolean {
  const maxStepM = ALTITUDE_NOISE_M + MAX_GRADIENT * computeDistanceM(from, to);
  return Math.abs(to.altitudeM - from.altitudeM) > maxStepM;
}

function splitAtDiscontinuities(fixes: readonly FixWithAltitude[]): Fix[][] {
  const ranges: Fix[][] = [];
  fixes.forEach((fix, index) => {
    if (index === 0 || isDiscontinuity(fixes[index - 1], fix)) ranges.push([]);
    ranges[ranges.length - 1].push(fix);
  });
  return ranges;
}

/**
 * Clears short spikes, and the constant 0 that some apps write for a missing elevation. Both lie
 * in the valid range, so they would count as a descent of the mountain's whole height.
 */
export function clearImplausibleAltitudes(fixes: readonly Fix[]): Fix[] {
  const ranges = splitAtDiscontinuities(fixes.filter(hasAltitude));
  const implausibleRanges = ranges.filter((range) => {
    const isSpike = ranges.length > 1 && range.length < MIN_RANGE_FIX_COUNT;
    return isSpike || range.every((fix) => fix.altitudeM === 0);
  });
  const implausibleFixes = new Set(implausibleRanges.flat());
  return fixes.map((fix) => (implausibleFixes.has(fix) ? { ...fix, altitudeM: null } : fix));
}
