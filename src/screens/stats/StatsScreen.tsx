import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from './StatTiles';
import { TopSpeedCard } from './TopSpeedCard';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabScreen } from '../../components/layout/TabScreen';
import { LocalQueryState } from '../../components/LocalQueryState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocalRunsQuery } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';

const PERIODS = ['allTime', 'last30Days'] as const;
const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('allTime');
  const query = useLocalRunsQuery(['stats', period], (runs) =>
    period === 'allTime' ? runs.getStats() : runs.getStats(clock.getTimestampMs() - THIRTY_DAYS_MS),
  );

  return (
    <TabScreen title={t('common.tabs.Stats')}>
      <ScreenScrollView>
        <SegmentedControl
          label={t('stats.period')}
          options={PERIODS.map((value) => ({ value, label: t(`stats.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {query.data ? (
          <>
            <TopSpeedCard run={query.data.topSpeedRun} />
            <StatTiles stats={query.data} />
          </>
        ) : (
          <LocalQueryState query={query} />
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}
