import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunActions } from './RunActions';
import { RunEditor, type RunEditorStep } from './RunEditor';
import { RunLoader, type LoadedRun } from './RunLoader';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { RunBadges } from '../../components/run/RunBadges';
import { RunOverview } from '../../components/run/RunOverview';
import { useCityLookup } from '../../hooks/useCityLookup';
import { useRunDates } from '../../hooks/useRunDates';
import type { RootScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';

export function RunDetailScreen({ route }: RootScreenProps<'RunDetail'>): ReactElement {
  return (
    <RunLoader runId={route.params.runId}>{(loadedRun) => <RunDetail {...loadedRun} />}</RunLoader>
  );
}

function RunDetail({ run, points, pins }: LoadedRun): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useRunDates();
  const [editorStep, setEditorStep] = useState<RunEditorStep>('closed');
  useCityLookup(run);

  return (
    <StackScreen
      title={run.name}
      subtitle={joinDetails(formatDateTime(run), run.spotName)}
      titleEditor={{
        label: t('runs.detail.renameNamed', { name: run.name }),
        onPress: () => setEditorStep('name'),
      }}
      actions={
        <IconButton
          icon="ellipsis-h"
          label={t('common.more')}
          onPress={() => setEditorStep('menu')}
        />
      }
    >
      <RunOverview summary={run} points={points} pins={pins} badges={<RunBadges run={run} />}>
        <RunActions run={run} />
      </RunOverview>
      <RunEditor run={run} step={editorStep} onStepChange={setEditorStep} />
    </StackScreen>
  );
}
