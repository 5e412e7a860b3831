import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DayHeader } from './DayHeader';
import { SwipeableRunRow } from './SwipeableRunRow';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useScreenContentStyle } from '../../components/layout/Screen';
import { TabScreen } from '../../components/layout/TabScreen';
import { LocalQueryState } from '../../components/LocalQueryState';
import { StateCard } from '../../components/StateCard';
import { useRunList } from '../../hooks/useRuns';
import { useOpenTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';

export function RunsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <TabScreen
      title={t('common.tabs.Runs')}
      actions={
        <IconButton
          icon="file-import"
          label={t('runs.importFile')}
          onPress={() => navigation.navigate('GpxImport')}
        />
      }
    >
      <RunList />
    </TabScreen>
  );
}

function RunList(): ReactElement {
  const contentStyle = useScreenContentStyle();
  const query = useRunList();
  const entries = query.data ?? [];

  return (
    <FlatList
      data={entries}
      keyExtractor={({ run }) => run.id}
      contentContainerStyle={contentStyle}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListEmptyComponent={query.isSuccess ? <NoRunsCard /> : <LocalQueryState query={query} />}
      renderItem={({ item: { run, dayTotals }, index }) => {
        const isFirstOfDay = entries[index - 1]?.run.localDate !== run.localDate;
        const isLastOfDay = entries[index + 1]?.run.localDate !== run.localDate;
        return (
          <>
            {isFirstOfDay && <DayHeader run={run} totals={dayTotals} />}
            <CardListItem
              isFirst={false}
              isLast={isLastOfDay}
              style={isLastOfDay && styles.lastOfDay}
            >
              <SwipeableRunRow run={run} />
            </CardListItem>
          </>
        );
      }}
    />
  );
}

function NoRunsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openTab = useOpenTab();
  return (
    <StateCard icon="mountain" title={t('runs.empty')}>
      <Button label={t('runs.recordRun')} onPress={() => openTab('Record')} />
      <Button
        label={t('runs.importFile')}
        variant="link"
        onPress={() => navigation.navigate('GpxImport')}
      />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  lastOfDay: { marginBottom: SPACING.md },
});
