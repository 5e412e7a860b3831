import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { formatRunFigure } from './formatRunFigure';
import { Button } from '../../../components/Button';
import { CardListItem } from '../../../components/Card';
import { useScreenContentStyle } from '../../../components/layout/Screen';
import { LocalQueryState } from '../../../components/LocalQueryState';
import { RunBadges } from '../../../components/run/RunBadges';
import { RunRow } from '../../../components/run/RunRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { StateCard } from '../../../components/StateCard';
import { useComparisonCandidates } from '../../../hooks/useComparisonCandidates';
import { useRunDates } from '../../../hooks/useRunDates';
import { useUnits } from '../../../hooks/useSettings';
import { useOpenTab } from '../../../navigation/useRootNavigation';
import { SPACING } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';
import type { RunListProps } from '../comparedRun';

function NoOwnRunsCard(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <StateCard
      icon="route"
      title={t('compare.picker.own.empty')}
      message={t('compare.picker.own.emptyMessage')}
    >
      <Button label={t('runs.recordRun')} onPress={() => openTab('Record')} />
    </StateCard>
  );
}

export function OwnRunList({ base, onSelect }: RunListProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { formatDateTime } = useRunDates();
  const contentStyle = useScreenContentStyle();
  const query = useComparisonCandidates(base);
  const runs = query.data ?? [];

  return (
    <FlatList
      data={runs}
      keyExtractor={(run) => run.id}
      contentContainerStyle={contentStyle}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListEmptyComponent={query.isSuccess ? <NoOwnRunsCard /> : <LocalQueryState query={query} />}
      renderItem={({ item: run, index }) => {
        const isFirst = runs[index - 1]?.isSameHill !== run.isSameHill;
        const isLast = runs[index + 1]?.isSameHill !== run.isSameHill;
        return (
          <>
            {isFirst && (
              <SectionTitle
                title={t(`compare.picker.own.${run.isSameHill ? 'sameHill' : 'otherHills'}`)}
              />
            )}
            <CardListItem isFirst={isFirst} isLast={isLast} style={isLast && styles.lastOfSection}>
              <RunRow
                thumbnail={run.thumbnail}
                title={run.name}
                details={joinDetails(formatDateTime(run), run.spotName)}
                figure={formatRunFigure(run, units)}
                badges={<RunBadges run={run} />}
                onPress={() => onSelect({ source: 'local', runId: run.id })}
              />
            </CardListItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  lastOfSection: { marginBottom: SPACING.md },
});
