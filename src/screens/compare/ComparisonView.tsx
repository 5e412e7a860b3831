import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RunPair } from './comparedRun';
import { ComparisonMap } from './ComparisonMap';
import { ComparisonTable } from './ComparisonTable';
import { CornerList } from './CornerList';
import { GapChart } from './GapChart';
import { MapLegend } from './MapLegend';
import { ResultSummary } from './ResultSummary';
import { createCornerRows, createTotalsRows } from './tableRows';
import { usePairLabels } from './usePairLabels';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { MIN_OVERLAP_RATIO } from '../../domain/comparison/compareRuns';
import type { Comparison, Corner, PointMatch } from '../../domain/comparison/types';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme';

interface ComparisonViewProps {
  pair: RunPair;
  comparison: Comparison;
}

/** Its cursor and selected corner belong to one `comparison`, so a new one needs a new `key`. */
export function ComparisonView({ pair, comparison }: ComparisonViewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const labels = usePairLabels(pair);
  const [cursor, setCursor] = useState<PointMatch | null>(null);
  const [selectedCorner, setSelectedCorner] = useState<Corner | null>(null);
  const { overlapRatio, matches, sectors, corners } = comparison;
  const hasSharedRoad = overlapRatio > 0;

  return (
    <>
      <ComparisonMap
        pair={pair}
        comparison={comparison}
        cursor={cursor}
        selectedCorner={selectedCorner}
        onSelectCorner={setSelectedCorner}
      />
      <ScreenScrollView hasTopPadding>
        <MapLegend sectors={sectors} otherLabel={labels.other} />
        {overlapRatio < MIN_OVERLAP_RATIO && (
          <Banner
            icon="exclamation-triangle"
            title={t('compare.lowOverlap.title')}
            message={t(`compare.lowOverlap.${hasSharedRoad ? 'someShared' : 'nothingShared'}`)}
          />
        )}
        {hasSharedRoad && (
          <Card style={styles.result}>
            <ResultSummary pair={pair} comparison={comparison} />
            <GapChart matches={matches} cursor={cursor} onCursorChange={setCursor} />
          </Card>
        )}
        {corners.length > 0 && (
          <CornerList
            corners={corners}
            selectedCorner={selectedCorner}
            onSelectCorner={setSelectedCorner}
          />
        )}
        {selectedCorner && (
          <ComparisonTable
            title={t('compare.corner.name', { number: selectedCorner.number })}
            labels={labels}
            rows={createCornerRows(selectedCorner, units)}
          />
        )}
        <ComparisonTable
          title={t('compare.table.totals')}
          labels={labels}
          rows={createTotalsRows(pair, units)}
        />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
