import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfilePoint } from '../../domain/trackProfile';
import { useUnits } from '../../hooks/useSettings';
import { SPACING, useTheme, type Theme } from '../../theme';
import { formatDistance, formatLength, formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../Card';
import type { ChartSeries } from '../chart/ChartPlot';
import { DistanceChart } from '../chart/DistanceChart';
import { LegendItem } from '../chart/LegendItem';

interface SpeedChartCardProps {
  profile: readonly ProfilePoint[];
  cursor: ProfilePoint | null;
  onCursorChange: (distanceM: number) => void;
}

function createSeries(profile: readonly ProfilePoint[], colors: Theme['colors']): ChartSeries[] {
  const speeds = profile.map((point) => ({ x: point.distanceM, y: point.speedMps }));
  const altitudes = profile.flatMap(({ distanceM, altitudeM }) =>
    altitudeM === null ? [] : [{ x: distanceM, y: altitudeM }],
  );
  return [
    { points: altitudes, color: colors.info, strokeWidth: 1.25 },
    { points: speeds, color: colors.accentFill, baseline: 0 },
  ].filter((series) => series.points.length > 0);
}

export function SpeedChartCard({
  profile,
  cursor,
  onCursorChange,
}: SpeedChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const series = useMemo(() => createSeries(profile, colors), [profile, colors]);
  const hasAltitude = series.length > 1;

  const speedText = cursor
    ? t('runs.chart.speedAtDistance', {
        speed: formatSpeed(cursor.speedMps, units).text,
        distance: formatDistance(cursor.distanceM, units).text,
      })
    : t('common.figures.speed');
  const altitudeText =
    cursor && cursor.altitudeM !== null
      ? formatLength(cursor.altitudeM, units).text
      : t('runs.chart.altitude');

  return (
    <Card style={styles.card}>
      <View style={styles.legend}>
        <LegendItem color={colors.accentFill} label={speedText} />
        {hasAltitude && <LegendItem color={colors.info} label={altitudeText} />}
      </View>
      <DistanceChart
        label={t('runs.chart.label')}
        series={series}
        totalDistanceM={profile[profile.length - 1].distanceM}
        cursorDistanceM={cursor?.distanceM ?? null}
        cursorText={joinDetails(speedText, hasAltitude && altitudeText)}
        onCursorChange={onCursorChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
