import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportReview } from './ImportReview';
import { ImportStatusCard } from './ImportStatusCard';
import { useGpxImport } from './useGpxImport';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';

export function GpxImportScreen(): ReactElement {
  const { t } = useTranslation();
  const gpxImport = useGpxImport();
  const { state } = gpxImport;
  const hasNewRuns =
    state.status === 'found' && state.preview.candidates.some((run) => !run.isDuplicate);

  return (
    <StackScreen
      title={t('gpx.title')}
      subtitle={state.fileName}
      actions={
        hasNewRuns &&
        !gpxImport.isBusy && (
          <IconButton
            icon="folder-open"
            label={t('gpx.chooseAnotherFile')}
            onPress={gpxImport.chooseFile}
          />
        )
      }
    >
      {hasNewRuns ? (
        <ImportReview key={state.preview.candidates[0].id} preview={state.preview} />
      ) : (
        <ScreenScrollView>
          <ImportStatusCard {...gpxImport} />
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
