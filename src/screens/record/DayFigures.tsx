import { max, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure, FigureRow } from '../../components/Figure';
import type { RunSummary } from '../../domain/run';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme';
import {
  formatDistance,
  formatLength,
  formatNumber,
  formatSpeed,
} from '../../utils/formatMeasurement';

export function DayFigures({ runs }: { runs: readonly RunSummary[] }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const hasAltitude = runs.some((run) => run.verticalDropM !== null);
  const verticalDropM = sum(runs, (run) => run.verticalDropM);
  const distanceM = sum(runs, (run) => run.distanceM);
  const maxSpeedMps = max(runs, (run) => run.maxSpeedMps) ?? 0;

  return (
    <View style={styles.figures}>
      <FigureRow>
        <Figure label={t('common.figures.runs')} color="accent" value={formatNumber(runs.length)} />
        {hasAltitude && (
          <Figure label={t('common.figures.drop')} {...formatLength(verticalDropM, units)} />
        )}
        <Figure label={t('common.figures.distance')} {...formatDistance(distanceM, units, 1)} />
        <Figure label={t('common.figures.topSpeed')} {...formatSpeed(maxSpeedMps, units)} />
      </FigureRow>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
