import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon, type IconName } from '../../components/Icon';
import { IconChip } from '../../components/IconChip';
import { Touchable } from '../../components/Touchable';
import type { RunStats } from '../../database/runTypes';
import { useUnits } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING, type Tone } from '../../theme';
import {
  formatDistance,
  formatLength,
  formatNumber,
  formatSpeed,
} from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';

export function StatTiles({ stats }: { stats: RunStats }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { bestAverageRun, longestRun } = stats;

  return (
    <View style={styles.grid}>
      <StatTile
        icon="flag-checkered"
        tone="accent"
        label={t('common.figures.runs')}
        value={formatNumber(stats.runCount)}
      />
      <StatTile
        icon="road"
        tone="info"
        label={t('common.figures.distance')}
        {...formatDistance(stats.distanceM, units, 1)}
      />
      <StatTile
        icon="stopwatch"
        tone="positive"
        label={t('stats.movingTime')}
        value={formatDuration(stats.movingTimeS)}
      />
      <StatTile
        icon="mountain"
        tone="negative"
        label={t('stats.verticalDrop')}
        {...formatLength(stats.verticalDropM ?? 0, units)}
      />
      <StatTile
        icon="tachometer-alt"
        tone="accent"
        label={t('stats.bestAverage')}
        runId={bestAverageRun?.id}
        {...formatSpeed(bestAverageRun?.avgSpeedMps ?? 0, units)}
      />
      <StatTile
        icon="route"
        tone="info"
        label={t('stats.longestRun')}
        runId={longestRun?.id}
        {...formatDistance(longestRun?.distanceM ?? 0, units)}
      />
    </View>
  );
}

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  unit?: string;
  /** The run that set this record; the tile opens it. */
  runId?: string;
}

function StatTile({ icon, tone, label, value, unit, runId }: StatTileProps): ReactElement {
  const navigation = useRootNavigation();
  const card = (
    <Card style={styles.card}>
      <View style={styles.icons}>
        <IconChip icon={icon} tone={tone} />
        {runId !== undefined && <Icon name="chevron-right" size={11} color="textMuted" />}
      </View>
      <Figure variant="largeFigure" label={label} value={value} unit={unit} />
    </Card>
  );

  if (runId === undefined) return <View style={styles.tile}>{card}</View>;
  return (
    <Touchable onPress={() => navigation.navigate('RunDetail', { runId })} style={styles.tile}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: SPACING.md },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
