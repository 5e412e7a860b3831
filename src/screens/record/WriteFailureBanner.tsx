import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';

export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { recording } = useServices();
  const hasWriteFailed = useRecording((snapshot) => snapshot.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <Banner
      icon="exclamation-triangle"
      tone="negative"
      message={t('record.writeFailed')}
      actions={[{ label: t('common.retry'), onPress: () => recording.reconcile() }]}
    />
  );
}
