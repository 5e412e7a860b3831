import { useTranslation } from 'react-i18next';

import type { ComparedRun, PairLabels, RunPair } from './comparedRun';
import { useRunDates } from '../../hooks/useRunDates';

/** Short labels that tell two runs apart: their riders, else their dates, else their times. */
export function usePairLabels({ base, other }: RunPair): PairLabels {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useRunDates();
  const formatRider = (run: ComparedRun): string => run.riderName ?? t('compare.you');
  const formatLabel =
    [formatRider, formatShortDate].find((format) => format(base) !== format(other)) ?? formatTime;
  return { base: formatLabel(base), other: formatLabel(other) };
}
