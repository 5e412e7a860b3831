import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from './ProgressBar';
import { useCancellation } from './useCancellation';
import { useExportMutation } from './useExportMutation';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import { exportAllRuns, GPX_MIME_TYPE } from '../../services/gpx/gpxExport';
import { showToast } from '../../store/toastStore';

export function ExportAllRunsRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { createSignal, abortSignal } = useCancellation();
  const [progress, setProgress] = useState(0);
  /** The files of an export that needed several. The share sheet takes one at a time. */
  const [partUris, setPartUris] = useState<string[]>([]);

  const shareFile = useExportMutation((uri: string) =>
    services.sharing.shareFile(uri, GPX_MIME_TYPE),
  );
  const writeFiles = useExportMutation<void>(async () => {
    const uris = await exportAllRuns(services, { onProgress: setProgress, signal: createSignal() });
    if (uris === null) return;
    if (uris.length === 0) showToast(t('gpx.export.noRuns'));
    else if (uris.length === 1) shareFile.mutate(uris[0]);
    else setPartUris(uris);
  });

  const heading = { icon: 'file-export', tone: 'info', title: t('gpx.export.title') } as const;

  if (writeFiles.isPending) {
    return (
      <Row
        {...heading}
        accessory={
          <Button label={t('common.cancel')} variant="link" size="compact" onPress={abortSignal} />
        }
      >
        <ProgressBar label={heading.title} progress={progress} />
      </Row>
    );
  }
  if (partUris.length > 0) {
    return (
      <Row {...heading} description={t('gpx.export.parts', { total: partUris.length })}>
        {partUris.map((uri, index) => (
          <Button
            key={uri}
            label={t('gpx.export.sharePart', { number: index + 1, total: partUris.length })}
            icon="share-alt"
            variant="secondary"
            size="compact"
            isDisabled={shareFile.isPending}
            onPress={() => shareFile.mutate(uri)}
          />
        ))}
      </Row>
    );
  }
  return (
    <Row
      {...heading}
      description={t('gpx.export.description')}
      onPress={shareFile.isPending ? undefined : () => writeFiles.mutate()}
    />
  );
}
