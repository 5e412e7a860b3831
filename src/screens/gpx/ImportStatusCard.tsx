import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from './ProgressBar';
import type { GpxImport } from './useGpxImport';
import { Button } from '../../components/Button';
import { StateCard } from '../../components/StateCard';
import type { GpxProblem } from '../../domain/gpx/gpxError';
import { i18n } from '../../i18n';
import { useOpenTab } from '../../navigation/useRootNavigation';

function describeProblem(problem: GpxProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return i18n.t('gpx.problems.tooLarge.message', problem);
    case 'malformed':
      return i18n.t('gpx.problems.malformed.message', problem);
    case 'invalidTime':
    case 'invalidCoordinate':
      return i18n.t(`gpx.problems.${problem.code}.message`, problem);
    default:
      return i18n.t(`gpx.problems.${problem.code}.message`);
  }
}

/** Every state of the import in which there are no new runs to review. */
export function ImportStatusCard({
  state,
  isBusy,
  chooseFile,
  cancelReading,
}: GpxImport): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const chooseButton = (
    <Button
      label={t(state.status === 'idle' ? 'gpx.chooseFile' : 'gpx.chooseAnotherFile')}
      icon="folder-open"
      isLoading={isBusy}
      onPress={chooseFile}
    />
  );

  switch (state.status) {
    case 'idle':
      return (
        <StateCard icon="file-import" title={t('gpx.intro.title')} message={t('gpx.intro.message')}>
          {chooseButton}
        </StateCard>
      );
    case 'reading':
      return (
        <StateCard icon="route" title={t('gpx.reading.title')} message={t('gpx.reading.message')}>
          <ProgressBar label={t('gpx.reading.title')} progress={state.progress} />
          <Button label={t('common.cancel')} variant="secondary" onPress={cancelReading} />
        </StateCard>
      );
    case 'found':
      return (
        <StateCard
          icon="check"
          tone="positive"
          title={t('gpx.alreadyImported.title')}
          message={t('gpx.alreadyImported.message', { count: state.preview.candidates.length })}
        >
          {chooseButton}
          <Button
            label={t('gpx.alreadyImported.showRuns')}
            variant="link"
            onPress={() => openTab('Runs')}
          />
        </StateCard>
      );
    case 'failed':
      return (
        <StateCard
          icon="exclamation-triangle"
          tone="negative"
          title={t(`gpx.problems.${state.problem.code}.title`)}
          message={describeProblem(state.problem)}
        >
          {chooseButton}
        </StateCard>
      );
  }
}
