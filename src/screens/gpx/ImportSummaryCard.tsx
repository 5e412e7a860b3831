import { max, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure, FigureRow } from '../../components/Figure';
import { useUnits } from '../../hooks/useSettings';
import type { ImportPreview } from '../../services/gpx/gpxImport';
import { SPACING } from '../../theme';
import { formatDistance, formatLength, formatSpeed } from '../../utils/formatMeasurement';

export function ImportSummaryCard({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { candidates, method } = preview;
  const maxSpeedMps = max(candidates, (run) => run.maxSpeedMps) ?? 0;
  const distanceM = sum(candidates, (run) => run.distanceM);
  const verticalDropM = sum(candidates, (run) => run.verticalDropM);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {t('gpx.found', { count: candidates.length })}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t(`gpx.methods.${method}`)}
        </AppText>
      </View>
      <FigureRow>
        <Figure
          label={t('common.figures.topSpeed')}
          color="accent"
          {...formatSpeed(maxSpeedMps, units)}
        />
        <Figure label={t('common.figures.distance')} {...formatDistance(distanceM, units, 1)} />
        {verticalDropM > 0 && (
          <Figure label={t('common.figures.drop')} {...formatLength(verticalDropM, units)} />
        )}
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { gap: 2 },
});
