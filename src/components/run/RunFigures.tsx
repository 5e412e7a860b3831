import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RunSummary } from '../../domain/run';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme';
import { formatDistance, formatLength, formatSpeed } from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';
import { Figure, FigureRow } from '../Figure';

interface RunFiguresProps {
  summary: RunSummary;
  /** Shown beside the top speed. */
  badges?: ReactNode;
}

export function RunFigures({ summary, badges }: RunFiguresProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <View style={styles.figures}>
      <View style={styles.headline}>
        <Figure
          label={t('common.figures.topSpeed')}
          variant="headlineFigure"
          color="accent"
          {...formatSpeed(summary.maxSpeedMps, units)}
        />
        <View style={styles.badges}>{badges}</View>
      </View>
      <FigureRow>
        <Figure label={t('common.figures.time')} value={formatDuration(summary.movingTimeS)} />
        <Figure
          label={t('common.figures.distance')}
          {...formatDistance(summary.distanceM, units)}
        />
        <Figure label={t('common.figures.average')} {...formatSpeed(summary.avgSpeedMps, units)} />
        {summary.verticalDropM !== null && (
          <Figure
            label={t('common.figures.drop')}
            {...formatLength(summary.verticalDropM, units)}
          />
        )}
      </FigureRow>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm },
  headline: { flexDirection: 'row', gap: SPACING.sm },
  badges: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs },
});
