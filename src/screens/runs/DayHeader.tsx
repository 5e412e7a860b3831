import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardListItem } from '../../components/Card';
import type { RunTotals } from '../../database/runTypes';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme';
import { formatDistance, formatLength } from '../../utils/formatMeasurement';
import type { RunStart } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

interface DayHeaderProps {
  /** Any run of the day. */
  run: RunStart;
  totals: RunTotals;
}

export function DayHeader({ run, totals }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { formatLongDate } = useRunDates();
  const details = joinDetails(
    t('common.runCount', { count: totals.runCount }),
    formatDistance(totals.distanceM, units, 1).text,
    totals.verticalDropM !== null &&
      t('runs.drop', { drop: formatLength(totals.verticalDropM, units).text }),
  );

  return (
    <CardListItem isFirst isLast={false} style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {formatLongDate(run)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {details}
      </AppText>
    </CardListItem>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
