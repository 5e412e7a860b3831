import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { StatusCard, type StatusAction } from './StatusCard';
import { CONNECTION_ERROR_CODES } from '../../api/apiError';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { QueuedUpload } from '../../database/uploadQueueRepository';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useLocalRunsQuery } from '../../hooks/useRuns';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useUploadRun } from '../../hooks/useUploadRun';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Account } from '../../store/sessionStore';
import { useTheme } from '../../theme';

const STATUS_ICONS = {
  uploading: 'cloud-upload-alt',
  waiting: 'clock',
  offline: 'wifi',
  failed: 'exclamation-triangle',
  signedOut: 'user-clock',
  otherAccount: 'user-clock',
} satisfies Record<string, IconName>;

type QueueStatus = keyof typeof STATUS_ICONS;

function getIdleStatus(entry: QueuedUpload, account: Account | null): QueueStatus {
  if (account === null) return 'signedOut';
  if (account.uid !== entry.ownerUid) return 'otherAccount';
  if (entry.failureMessage === null) return 'waiting';
  return CONNECTION_ERROR_CODES.some((code) => code === entry.failureCode) ? 'offline' : 'failed';
}

export function QueuedUploadCard({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { repositories, uploads } = useServices();
  const { account } = useSession();
  const uploadRun = useUploadRun();
  const runWrite = useLocalWrite();
  const isUploading = useStore(uploads.store, (state) => state.uploadingRunId === runId);
  const { data: entry } = useLocalRunsQuery(['queuedUpload', runId], () =>
    repositories.uploadQueue.getEntry(runId),
  );
  if (!entry) return null;

  const status = isUploading ? 'uploading' : getIdleStatus(entry, account);
  const actions: StatusAction[] = [
    { label: t('upload.queue.cancel'), onPress: () => runWrite(() => uploads.cancelUpload(entry)) },
  ];
  if (status === 'signedOut') {
    actions.push({ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') });
  } else if (status === 'offline' || status === 'failed') {
    actions.push({ label: t('common.retry'), onPress: () => uploadRun(entry) });
  }

  return (
    <StatusCard actions={actions}>
      <Row
        icon={STATUS_ICONS[status]}
        tone={status === 'failed' ? 'negative' : 'info'}
        title={t(`upload.queue.${status}.title`)}
        description={
          status === 'failed' ? (entry.failureMessage ?? '') : t(`upload.queue.${status}.message`)
        }
        accessory={isUploading && <ActivityIndicator color={colors.info} />}
      />
    </StatusCard>
  );
}
