import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonPicker } from './ReasonPicker';
import { describeError } from '../../api/describeError';
import type { ReportReason, ReportRequest } from '../../api/types';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { TextField } from '../../components/TextField';
import { isWithinLimit, type TextLimit } from '../../domain/limits';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

const DETAILS_LIMIT: TextLimit = { min: 0, max: 2000 };

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>): ReactElement {
  const { riderUid, riderName, remoteId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const { status } = useSession();
  const closeScreen = useCloseScreen();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (report: ReportRequest) => api.sendReport(report),
    onSuccess: () => showToast(t('friends.report.done'), 'positive'),
    onError: (error) =>
      showToast(t('friends.report.failed', { reason: describeError(error) }), 'negative'),
  });
  const trimmedDetails = details.trim();
  const areDetailsValid = isWithinLimit(details, DETAILS_LIMIT);

  usePreventRemove(trimmedDetails !== '' && !isSuccess, async ({ data }) => {
    const actionId = await showDialog({
      icon: 'flag',
      title: t('friends.report.discard.title'),
      message: t('friends.report.discard.message'),
      actions: [
        { id: 'discard', label: t('friends.report.discard.confirm'), variant: 'destructive' },
      ],
      dismissLabel: t('friends.report.discard.dismiss'),
    });
    if (actionId !== null) navigation.dispatch(data.action);
  });

  // An effect, because the screen can only close after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSuccess) closeScreen();
  }, [isSuccess, closeScreen]);

  function submitReport(): void {
    setWasSubmitted(true);
    if (reason === null || !areDetailsValid) return;
    mutate({ riderUid, runId: remoteId, reason, details: trimmedDetails || null });
  }

  return (
    <StackScreen
      title={remoteId ? t('friends.report.run') : t('friends.report.rider')}
      subtitle={riderName}
    >
      <FormScrollView title={t('friends.report.title')} message={t('friends.report.message')}>
        <ReasonPicker
          reason={reason}
          errorMessage={wasSubmitted && !reason ? t('friends.report.reasonRequired') : null}
          onChange={setReason}
        />
        <TextField
          multiline
          label={t('friends.report.detailsLabel')}
          value={details}
          onChangeText={setDetails}
          errorMessage={
            areDetailsValid ? null : t('friends.report.detailsTooLong', { max: DETAILS_LIMIT.max })
          }
        />
        {status === 'signedOut' ? (
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Button label={t('friends.report.send')} isLoading={isPending} onPress={submitReport} />
        )}
      </FormScrollView>
    </StackScreen>
  );
}
