import type { LeaderboardEntry, LeaderboardMetric } from '../../api/types';
import type { UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatSpeed } from '../../utils/formatMeasurement';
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

export function formatResult(
  { rank, value }: LeaderboardEntry,
  { metric, recordValue }: Ranking,
  units: UnitSystem,
): ResultText {
  const difference = Math.abs(value - recordValue);
  const result =
    metric === 'speed'
      ? { ...formatSpeed(value, units), gap: `−${formatSpeed(difference, units).value}` }
      : { value: formatPreciseDuration(value), unit: null, gap: `+${formatGap(difference)}` };
  return rank === 1 ? { ...result, gap: i18n.t('spots.leaderboard.record') } : result;
}
