import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoneButton } from '../../components/layout/DoneButton';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { LocalQueryState } from '../../components/LocalQueryState';
import { StateCard } from '../../components/StateCard';
import type { StoredRun } from '../../database/runTypes';
import { useRun, useRunTrack, type RunTrack } from '../../hooks/useRuns';

export interface LoadedRun extends RunTrack {
  run: StoredRun;
}

interface RunLoaderProps {
  runId: string;
  children: (loadedRun: LoadedRun) => ReactElement;
}

/** Renders `children` once a local run and its track are read, and a whole screen until then. */
export function RunLoader({ runId, children }: RunLoaderProps): ReactElement {
  const { t } = useTranslation();
  const runQuery = useRun(runId);
  const trackQuery = useRunTrack(runId);

  if (runQuery.data && trackQuery.data) return children({ run: runQuery.data, ...trackQuery.data });
  return (
    <StackScreen title={t('runs.detail.title')}>
      <ScreenScrollView>
        {runQuery.data === null ? (
          <StateCard icon="trash-alt" tone="textMuted" title={t('runs.detail.missing')}>
            <DoneButton />
          </StateCard>
        ) : (
          <LocalQueryState query={runQuery.isError ? runQuery : trackQuery} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
