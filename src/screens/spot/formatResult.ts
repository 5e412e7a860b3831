import type { LeaderboardEntry, LeaderboardMetric } from '../../api/types';
import { convertSpeed, type UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatNumber, formatSpeed } from '../../utils/formatMeasurement';
import { formatPreciseDuration } from '../../utils/formatTime';
import { formatGap } from '../compare/formatDifference';

/** What a leaderboard ranks by, and the value of its first entry. */
export interface Ranking {
  metric: LeaderboardMetric;
  recordValue: number;
}

interface ResultText {
  value: string;
  unit: string | null;
  /** The difference to the record, or "Record". */
  gap: string;
}

/** Rounds each value to tenths first, so that the gap agrees with the two figures on screen. */
function computeGap(value: number, recordValue: number): number {
  return Math.abs(Math.round(value * 10) - Math.round(recordValue * 10)) / 10;
}

function formatSpeedResult(speedMps: number, recordMps: number, units: UnitSystem): ResultText {
  const gap = computeGap(convertSpeed(speedMps, units), convertSpeed(recordMps, units));
  return { ...formatSpeed(speedMps, units), gap: `−${formatNumber(gap, 1)}` };
}

function formatTimeResult(timeS: number, recordS: number): ResultText {
  const gapS = computeGap(timeS, recordS);
  return { value: formatPreciseDuration(timeS), unit: null, gap: `+${formatGap(gapS)}` };
}

export function formatResult(
  { rank, value }: Pick<LeaderboardEntry, 'rank' | 'value'>,
  { metric, recordValue }: Ranking,
  units: UnitSystem,
): ResultText {
  const result =
    metric === 'speed'
      ? formatSpeedResult(value, recordValue, units)
      : formatTimeResult(value, recordValue);
  return rank === 1 ? { ...result, gap: i18n.t('spots.leaderboard.record') } : result;
}
