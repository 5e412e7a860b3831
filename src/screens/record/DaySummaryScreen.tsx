import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { DayFigures } from './DayFigures';
import { AppText } from '../../components/AppText';
import { CardListItem } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { DoneButton } from '../../components/layout/DoneButton';
import { useScreenContentStyle } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { LocalQueryState } from '../../components/LocalQueryState';
import { LocalRunRow } from '../../components/run/LocalRunRow';
import { StateCard } from '../../components/StateCard';
import type { StoredRun } from '../../database/runTypes';
import { useDeleteRun } from '../../hooks/useDeleteRun';
import { useRunDates } from '../../hooks/useRunDates';
import { useRunsByIds } from '../../hooks/useRuns';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';

export function DaySummaryScreen({ route }: RootScreenProps<'DaySummary'>): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useRunDates();
  const query = useRunsByIds(route.params.runIds);
  const runs = query.data ?? [];

  if (runs.length > 0) {
    return (
      <StackScreen title={t('record.day.title')} subtitle={formatLongDate(runs[0])}>
        <DayRunList runs={runs} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('record.day.title')}>
      <ScreenScrollView>
        {query.isSuccess ? (
          <StateCard icon="mountain" title={t('record.day.empty')}>
            <DoneButton />
          </StateCard>
        ) : (
          <LocalQueryState query={query} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

function DayRunList({ runs }: { runs: StoredRun[] }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const deleteRun = useDeleteRun();

  return (
    <FlatList
      data={runs}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <CardListItem isFirst isLast={false}>
          <DayFigures runs={runs} />
        </CardListItem>
      }
      renderItem={({ item: run, index }) => (
        <CardListItem isFirst={false} isLast={index === runs.length - 1} style={styles.item}>
          <View style={styles.run}>
            <LocalRunRow run={run} />
          </View>
          <IconButton
            icon="trash-alt"
            color="textMuted"
            label={t('runs.deleteNamed', { name: run.name })}
            onPress={() => deleteRun(run)}
          />
        </CardListItem>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <AppText variant="secondary" color="textMuted" align="center">
            {t('record.day.removeHint')}
          </AppText>
          <DoneButton />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  run: { flex: 1, marginRight: -SPACING.sm },
  footer: { gap: SPACING.lg, paddingTop: SPACING.lg },
});
