import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECTOR_COLORS } from './routePolylines';
import { LegendItem } from '../../components/chart/LegendItem';
import type { Sector } from '../../domain/comparison/types';
import { SPACING, useTheme } from '../../theme';

const OUTCOMES = ['faster', 'slower', 'equal', 'unmatched'] as const;

interface MapLegendProps {
  sectors: readonly Sector[];
  otherLabel: string;
}

/** Names the colours that are on the map. */
export function MapLegend({ sectors, otherLabel }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outcomes = OUTCOMES.filter((outcome) =>
    sectors.some((sector) => sector.outcome === outcome),
  );
  return (
    <View style={styles.legend}>
      {outcomes.map((outcome) => (
        <LegendItem
          key={outcome}
          isCompact
          color={colors[SECTOR_COLORS[outcome]]}
          label={t(`compare.legend.${outcome}`)}
        />
      ))}
      <LegendItem isCompact color={colors.info} label={otherLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
});
