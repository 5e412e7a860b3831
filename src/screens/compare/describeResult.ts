import { greatest } from 'd3-array';

import type { RunPair } from './comparedRun';
import { formatGap } from './formatDifference';
import { classifyTimeDifference } from '../../domain/comparison/sectors';
import type { Comparison, Corner, PointMatch } from '../../domain/comparison/types';
import type { UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatDistance } from '../../utils/formatMeasurement';

type CornerResult = Pick<Corner, 'number' | 'timeDifferenceS'>;

/** Null when the result over the shared road is also the difference between the whole runs. */
export function describeSharedPart(
  { base, other }: RunPair,
  { timeDifferenceS, overlapRatio }: Comparison,
  units: UnitSystem,
): string | null {
  const unsharedDifferenceS = base.movingTimeS - other.movingTimeS - timeDifferenceS;
  if (classifyTimeDifference(unsharedDifferenceS) === 'equal') return null;

  const sharedM = overlapRatio * Math.max(base.distanceM, other.distanceM);
  return i18n.t('compare.result.sharedPart', { distance: formatDistance(sharedM, units).text });
}

/** Names the corner that contributed most to the result, if any did. */
export function describeDecisiveCorner(
  timeDifferenceS: number,
  corners: readonly CornerResult[],
): string | null {
  const outcome = classifyTimeDifference(timeDifferenceS);
  if (outcome === 'equal') return null;

  const computeShare = (corner: CornerResult): number => corner.timeDifferenceS / timeDifferenceS;
  const corner = greatest(corners, computeShare);
  if (!corner || classifyTimeDifference(corner.timeDifferenceS) !== outcome) return null;

  // Gains and losses cancel out, so a share can exceed 1, and several can exceed a half.
  const isMajority =
    computeShare(corner) <= 1 && corners.filter((other) => computeShare(other) > 0.5).length === 1;
  return i18n.t(`compare.result.${isMajority ? 'mostInCorner' : outcome}`, {
    number: corner.number,
    duration: formatGap(corner.timeDifferenceS),
  });
}

export function describeGap(match: PointMatch, units: UnitSystem): string {
  const outcome =
    match.otherTimestampMs === null ? 'unmatched' : classifyTimeDifference(match.gapS);
  return i18n.t(`compare.gap.${outcome}`, {
    duration: formatGap(match.gapS),
    distance: formatDistance(match.baseDistanceM, units).text,
  });
}
