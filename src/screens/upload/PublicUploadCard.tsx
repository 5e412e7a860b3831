import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RankRow } from './RankRow';
import { StatusCard, type StatusAction } from './StatusCard';
import { hasErrorCode } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import { Row } from '../../components/Row';
import type { Run } from '../../domain/run';
import { usePublicRun } from '../../hooks/usePublicRun';
import { useRemoveUpload } from '../../hooks/useRemoveUpload';
import { useChangeRuns } from '../../hooks/useRuns';
import { useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface PublicUploadCardProps {
  run: Run;
  remoteId: string;
}

export function PublicUploadCard({ run, remoteId }: PublicUploadCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { account } = useSession();
  const { data: detail, error, refetch } = usePublicRun(remoteId);
  const removeUpload = useRemoveUpload();
  const changeRuns = useChangeRuns();

  // The upload, or its account, was deleted from another phone.
  const isDeleted = hasErrorCode(error, 'not_found');
  const markNotUploaded = useEffectEvent(() =>
    changeRuns((runs) => runs.markNotUploadedByRemoteId(remoteId)),
  );
  useEffect(() => {
    if (isDeleted) markNotUploaded();
  }, [isDeleted]);

  const actions: StatusAction[] = [];
  if (account === null) {
    actions.push({ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') });
  } else if (account.uid === run.ownerUid) {
    const onPress = (): unknown => removeUpload({ remoteId, name: run.name });
    actions.push({ label: t('upload.remove.action'), onPress });
  }
  if (account && error && !detail) {
    actions.push({ label: t('common.retry'), onPress: () => refetch() });
  }

  function describeMissingRank(): string {
    if (account === null) return t('upload.public.signIn');
    if (error) return t('upload.public.rankUnavailable', { reason: describeError(error) });
    return t('upload.public.loadingRank');
  }

  return (
    <StatusCard actions={actions}>
      {detail ? (
        <RankRow detail={detail} />
      ) : (
        <Row
          icon="globe"
          tone="positive"
          title={t('upload.public.title')}
          description={describeMissingRank()}
        />
      )}
    </StatusCard>
  );
}
